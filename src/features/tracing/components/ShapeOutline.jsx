import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { useTheme } from '../../../design-system';
import { projectShape } from '../projection';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const AREA_FILL_OPACITY = 0.18;
const MARKER_RADIUS = 10;
const RING_RADIUS = 16;
const DASH_PATTERN = [6, 6];
const CASING_WIDTH = 3;

function buildOutlinePath(points, isClosed) {
  'worklet';
  return `M${points.join('L')}${isClosed ? 'Z' : ''}`;
}

function buildCirclesPath(centers, radius) {
  'worklet';
  const arc = `a${radius},${radius} 0 1 0`;
  return centers
    .map(([x, y]) => `M${x - radius},${y}${arc} ${2 * radius},0${arc} ${-2 * radius},0`)
    .join('');
}

/** Drawn in canvas points, so strokes and handles keep their size at any zoom. */
export function ShapeOutline({ shape, color, isDashed, isSelected, transform, drag }) {
  const { colors } = useTheme();
  const isClosed = shape.kind === 'area';
  const strokeWidth = isSelected ? 3 : 2;
  const pointRadius = isSelected ? 6 : 3.5;
  const handleRadius = shape.kind === 'marker' ? MARKER_RADIUS : pointRadius;

  const outlineProps = useAnimatedProps(() => ({
    d: buildOutlinePath(projectShape(shape, transform.get(), drag.get()), isClosed),
  }));
  const handleProps = useAnimatedProps(() => ({
    d: buildCirclesPath(projectShape(shape, transform.get(), drag.get()), handleRadius),
  }));

  return (
    <>
      <AnimatedPath
        animatedProps={outlineProps}
        fill="none"
        stroke={colors.imageScrim}
        strokeWidth={strokeWidth + CASING_WIDTH}
        strokeLinejoin="round"
      />
      <AnimatedPath
        animatedProps={outlineProps}
        fill={isClosed ? color : 'none'}
        fillOpacity={AREA_FILL_OPACITY}
        stroke={color}
        strokeWidth={strokeWidth}
        strokeLinejoin="round"
        strokeDasharray={isDashed ? DASH_PATTERN : undefined}
      />
      <AnimatedPath
        animatedProps={handleProps}
        fill={isSelected ? colors.onNight : color}
        stroke={colors.background}
        strokeWidth={1.5}
      />
    </>
  );
}

/** Marks the point that the next tap moves. */
export function PointRing({ point, transform }) {
  const { colors } = useTheme();
  const ringProps = useAnimatedProps(() => ({
    d: buildCirclesPath(projectShape({ points: [point] }, transform.get(), null), RING_RADIUS),
  }));
  return (
    <AnimatedPath
      animatedProps={ringProps}
      fill={colors.imageScrim}
      fillOpacity={0.4}
      stroke={colors.onNight}
      strokeWidth={2.5}
    />
  );
}
