import { useIsFocused } from '@react-navigation/native';
import { lazy, Suspense, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMediaUrl } from '../../../api/useMediaUrl';
import { Photo } from '../../../design-system';
import { formatDesignTitle } from '../../designs/describeDesign';
import { useMediaBox } from '../hooks/useMediaBox';

// Keeps Gesture Handler and Reanimated out of the portal's first load.
const AnimatedMockup = lazy(async () => ({
  default: (await import('../../designs/components/AnimatedMockup')).AnimatedMockup,
}));
const BeforeAfterDivider = lazy(async () => ({
  default: (await import('../../designs/components/BeforeAfterDivider')).BeforeAfterDivider,
}));

/** The animated design with a before/after divider, as wide as its parent. */
export function DesignComparison({ design, style }) {
  const isFocused = useIsFocused();
  const box = useMediaBox(design.photo);
  const [layout, setLayout] = useState(null);
  const getMediaUrl = useMediaUrl();
  // The divider's first frame shows only this photo.
  const photo = (
    <Photo uri={getMediaUrl(design.photo.url)} radius={0} style={StyleSheet.absoluteFill} />
  );

  return (
    <View onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)} style={[box, style]}>
      {layout && (
        <Suspense fallback={photo}>
          <BeforeAfterDivider photo={design.photo} width={layout.width} height={layout.height}>
            <AnimatedMockup
              mockup={design.mockup}
              frames={design.frames}
              timing={design.timing}
              animation={design.animation}
              isPaused={!isFocused}
              label={`Your house with its lights on: ${formatDesignTitle(design)}`}
              style={StyleSheet.absoluteFill}
            />
          </BeforeAfterDivider>
        </Suspense>
      )}
    </View>
  );
}
