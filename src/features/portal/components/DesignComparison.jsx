import { useIsFocused } from '@react-navigation/native';
import ChevronsLeftRight from 'lucide-react-native/icons/chevrons-left-right';
import { lazy, Suspense, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMediaUrl } from '../../../api/useMediaUrl';
import { createThemedStyles, Photo, Text, Touchable, useTheme } from '../../../design-system';
import { formatDesignTitle } from '../../designs/describeDesign';

// Keeps Gesture Handler and Reanimated out of the portal's first load.
const AnimatedMockup = lazy(async () => ({
  default: (await import('../../designs/components/AnimatedMockup')).AnimatedMockup,
}));
const BeforeAfterDivider = lazy(async () => ({
  default: (await import('../../designs/components/BeforeAfterDivider')).BeforeAfterDivider,
}));

function ComparisonToggle({ isOn, onPress }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const contentColor = isOn ? 'onFill' : 'nightStart';
  return (
    <View style={styles.corner}>
      <Touchable
        role="checkbox"
        aria-checked={isOn}
        hitSlop={4}
        onPress={onPress}
        style={[styles.toggle, isOn && styles.activeToggle]}
      >
        <ChevronsLeftRight size={16} color={colors[contentColor]} />
        <Text variant="label" color={contentColor}>
          Before and after
        </Text>
      </Touchable>
    </View>
  );
}

/** The animated design, with a toggle that adds the before/after divider. `style` sizes it. */
export function DesignComparison({ design, style }) {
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
      <Suspense fallback={still}>
        {isComparing ? (
          <BeforeAfterDivider photo={design.photo} width={layout.width} height={layout.height}>
            {mockup}
          </BeforeAfterDivider>
        ) : (
          mockup
        )}
      </Suspense>
      <ComparisonToggle isOn={isComparing} onPress={() => setIsComparing(!isComparing)} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  corner: { position: 'absolute', right: spacing.lg, bottom: spacing.md },
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 36,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.onNight,
  },
  activeToggle: { backgroundColor: colors.primaryFill },
}));
