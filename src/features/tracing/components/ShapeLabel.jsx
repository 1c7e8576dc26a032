import { useState } from 'react';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';
import { createThemedStyles, Text, useTheme } from '../../../design-system';
import { findPathMidpoint } from '../../../lib/geometry';
import { projectShape } from '../projection';

const GAP = 9;

/** Sits at the middle of `shape`: above it, or below a dashed one, which is often just under a line. */
export function ShapeLabel({ shape, label, color, isDashed, isSelected, size, transform, drag }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });

  const animatedStyle = useAnimatedStyle(() => {
    const [x, y] = findPathMidpoint(projectShape(shape, transform.get(), drag.get()));
    const isVisible = width > 0 && x >= 0 && x <= size.width;
    return {
      opacity: isVisible ? 1 : 0,
      transform: [
        { translateX: clamp(x - width / 2, 0, size.width - width) },
        { translateY: isDashed ? y + GAP : y - GAP - height },
      ],
    };
  });

  return (
    <Animated.View
      onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
      style={[styles.label, isSelected && { backgroundColor: color }, animatedStyle]}
    >
      <Text
        variant="captionStrong"
        tabular
        numberOfLines={1}
        style={{ color: isSelected ? colors.background : color }}
      >
        {label}
      </Text>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  label: {
    position: 'absolute',
    top: 0,
    left: 0,
    paddingHorizontal: 7,
    paddingVertical: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
}));
