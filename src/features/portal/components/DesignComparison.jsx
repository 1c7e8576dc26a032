import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AnimatedMockup } from '../../designs/components/AnimatedMockup';
import { BeforeAfterDivider } from '../../designs/components/BeforeAfterDivider';
import { formatDesignTitle } from '../../designs/describeDesign';

/** Covers the box that `style` gives it with the animated design and a before/after divider. */
export function DesignComparison({ design, tagStyle, style }) {
  const isFocused = useIsFocused();
  const [layout, setLayout] = useState(null);

  return (
    <View onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)} style={style}>
      {layout && (
        <BeforeAfterDivider
          photo={design.photo}
          width={layout.width}
          height={layout.height}
          tagStyle={tagStyle}
        >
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
