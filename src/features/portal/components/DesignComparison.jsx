import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AnimatedMockup } from '../../designs/components/AnimatedMockup';
import { BeforeAfterDivider } from '../../designs/components/BeforeAfterDivider';
import { formatDesignTitle } from '../../designs/describeDesign';
import { useMediaBox } from '../hooks/useMediaBox';

/** The animated design with a before/after divider, as wide as its parent. */
export function DesignComparison({ design, style }) {
  const isFocused = useIsFocused();
  const box = useMediaBox(design.photo);
  const [layout, setLayout] = useState(null);

  return (
    <View onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)} style={[box, style]}>
      {layout && (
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
      )}
    </View>
  );
}
