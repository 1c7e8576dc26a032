import { useIsFocused } from '@react-navigation/native';
import ChevronsLeftRight from 'lucide-react-native/icons/chevrons-left-right';
import { lazy, Suspense, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMediaUrl } from '../../../api/useMediaUrl';
import { Chip, createThemedStyles, DarkThemeScope, Photo } from '../../../design-system';
import { formatDesignTitle } from '../../designs/describeDesign';

// Keeps Gesture Handler and Reanimated out of the portal's first load.
const AnimatedMockup = lazy(async () => ({
  default: (await import('../../designs/components/AnimatedMockup')).AnimatedMockup,
}));
const BeforeAfterDivider = lazy(async () => ({
  default: (await import('../../designs/components/BeforeAfterDivider')).BeforeAfterDivider,
}));

/** The animated design, with a chip that adds the before/after divider. `style` sizes it. */
export function DesignComparison({ design, style }) {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const getMediaUrl = useMediaUrl();
  const [layout, setLayout] = useState(null);
  const [isComparing, setIsComparing] = useState(false);
  const label = `Your house with its lights on: ${formatDesignTitle(design)}`;
  const still = (
    <Photo
      uri={getMediaUrl(design.mockup.url)}
      label={label}
      radius={0}
      style={StyleSheet.absoluteFill}
    />
  );
  const mockup = (
    <AnimatedMockup
      mockup={design.mockup}
      frames={design.frames}
      timing={design.timing}
      animation={design.animation}
      isPaused={!isFocused}
      label={label}
      style={StyleSheet.absoluteFill}
    />
  );

  return (
    <View onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)} style={style}>
      <DarkThemeScope>
        <Suspense fallback={still}>
          {isComparing ? (
            <BeforeAfterDivider photo={design.photo} width={layout.width} height={layout.height}>
              {mockup}
            </BeforeAfterDivider>
          ) : (
            mockup
          )}
        </Suspense>
        <View style={styles.toggle}>
          <Chip
            label="Before and after"
            icon={ChevronsLeftRight}
            selected={isComparing}
            onPress={() => setIsComparing(!isComparing)}
          />
        </View>
      </DarkThemeScope>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  toggle: { position: 'absolute', right: spacing.lg, bottom: spacing.sm },
}));
