import { useState } from 'react';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';
import { createThemedStyles, Text, useTheme } from '../../../design-system';
import { findPathMidpoint } from '../../../lib/geometry';
import { projectShape } from '../projection';

const GAP = 9;

function findAnchor(points, kind, isBelow) {
  'worklet';
  if (kind !== 'area') return findPathMidpoint(points);
  const xValues = points.map(([x]) => x);
  const yValues = points.map(([, y]) => y);
  return [
    (Math.min(...xValues) + Math.max(...xValues)) / 2,
    isBelow ? Math.max(...yValues) : Math.min(...yValues),
  ];
}

/** Centered above `shape`, or below a dashed one so that it clears a line just above that. */
export function ShapeLabel({ shape, label, color, isDashed, isSelected, size, transform, drag }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });

  const animatedStyle = useAnimatedStyle(() => {
    const points = projectShape(shape, transform.get(), drag.get());
    const [x, y] = findAnchor(points, shape.kind, isDashed);
    const isVisible = width > 0 && x >= 0 && x <= size.width && y >= 0;
    return {
      opacity: isVisible ? 1 : 0,
      transform: [
        { translateX: clamp(x - width / 2, 0, size.width - width) },
        { translateY: isDashed || y < GAP + height ? y + GAP : y - GAP - height },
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
