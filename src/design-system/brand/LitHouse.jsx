import { useId } from 'react';
import Svg, {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import { useTheme } from '../theme/ThemeContext';

// The scene is wider than any phone and is cropped at the sides, so it also fills a browser.
const VIEW_BOX = '-600 0 1560 170';
const SCENE_WIDTH = 1560;
const SCENE_HEIGHT = 170;
const GROUND_Y = 170;
const BULB_SPACING = 11.5;

const ROOF_COLOR = '#120A2E';
const WALL_COLOR = '#1F1149';
const WALL_GLOW_COLOR = '#6B4560';
const SNOW_COLOR = '#5B43A8';
const TREE_COLOR = '#28135C';

// Each strand is a straight run of bulbs: [x1, y1, x2, y2].
const STRANDS = [
  [52, 92, 118, 92],
  [122, 82, 186, 22],
  [194.5, 30, 250, 82],
  [252, 102, 282, 74],
  [291, 82, 322, 110],
];
// [x, y, width, height]
const WINDOWS = [
  [72, 104, 16, 22],
  [96, 104, 16, 22],
  [148, 92, 20, 26],
  [204, 92, 20, 26],
  [274, 102, 16, 16],
];
// [centerX, height]
const TREES = [
  [-520, 90],
  [-470, 120],
  [-330, 100],
  [-290, 130],
  [-180, 95],
  [-90, 125],
  [-45, 100],
  [-8, 135],
  [26, 105],
  [346, 120],
  [378, 145],
  [430, 100],
  [520, 125],
  [565, 95],
  [690, 130],
  [735, 100],
  [880, 115],
];

function calculateBulbPositions([x1, y1, x2, y2]) {
  const gapCount = Math.round(Math.hypot(x2 - x1, y2 - y1) / BULB_SPACING);
  return Array.from({ length: gapCount + 1 }, (_, index) => ({
    x: x1 + ((x2 - x1) * index) / gapCount,
    y: y1 + ((y2 - y1) * index) / gapCount,
  }));
}

const BULBS = STRANDS.flatMap(calculateBulbPositions);

function Tree({ centerX, height }) {
  const top = GROUND_Y - height;
  const tiers = [0, 1, 2].map((tier) => {
    const halfWidth = height * (0.13 + tier * 0.065);
    const tierHeight = height * (0.34 + tier * 0.11);
    return `M${centerX} ${top + tier * height * 0.2}l${halfWidth} ${tierHeight}h${-2 * halfWidth}Z`;
  });
  return <Path d={tiers.join('')} fill={TREE_COLOR} />;
}

function LitWindow({ x, y, width, height }) {
  const { colors } = useTheme();
  return (
    <G>
      <Rect x={x} y={y} width={width} height={height} rx={1.5} fill={colors.bulb} opacity={0.85} />
      <Path
        d={`M${x + width / 2} ${y}v${height}M${x} ${y + height / 2}h${width}`}
        stroke={WALL_COLOR}
        strokeWidth={1.5}
      />
    </G>
  );
}

/** A house at night with bulbs along its roofline. Center it in a view that clips overflow. */
export function LitHouse({ height }) {
  const { colors } = useTheme();
  const glowId = useId();
  const wallId = useId();

  return (
    <Svg width={(height * SCENE_WIDTH) / SCENE_HEIGHT} height={height} viewBox={VIEW_BOX}>
      <Defs>
        <RadialGradient id={glowId}>
          <Stop offset="0" stopColor={colors.bulb} stopOpacity={0.75} />
          <Stop offset="0.4" stopColor={colors.bulb} stopOpacity={0.22} />
          <Stop offset="1" stopColor={colors.bulb} stopOpacity={0} />
        </RadialGradient>
        <LinearGradient id={wallId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={WALL_GLOW_COLOR} />
          <Stop offset="0.6" stopColor={WALL_COLOR} />
        </LinearGradient>
      </Defs>

      {TREES.map(([centerX, treeHeight]) => (
        <Tree key={centerX} centerX={centerX} height={treeHeight} />
      ))}
      <Path d="M-600 170V146Q-300 128 0 142T480 140T960 146V170Z" fill={SNOW_COLOR} />

      <Path d="M58 90H140V170H58Z" fill={`url(#${wallId})`} />
      <Path d="M92 40h14v22H92ZM46 90 74 56H170V90Z" fill={ROOF_COLOR} />
      <Path d="M240 108 282 70 316 102V170H240Z" fill={`url(#${wallId})`} />
      <Path
        d="M238 110 282 69 326 110"
        fill="none"
        stroke={ROOF_COLOR}
        strokeWidth={7}
        strokeLinecap="round"
      />
      <Path d="M128 72 186 18 244 72V170H128Z" fill={`url(#${wallId})`} />
      <Path
        d="M117 81 186 16 255 81"
        fill="none"
        stroke={ROOF_COLOR}
        strokeWidth={8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />

      <Circle cx={186} cy={62} r={8} fill={colors.bulb} opacity={0.85} />
      <Path d="M186 54v16M178 62h16" stroke={WALL_COLOR} strokeWidth={1.5} />
      <Path d="M176 170V106a10 10 0 0 1 20 0V170Z" fill={colors.primaryFill} />
      {WINDOWS.map(([x, y, width, windowHeight]) => (
        <LitWindow key={x} x={x} y={y} width={width} height={windowHeight} />
      ))}

      {BULBS.map(({ x, y }) => (
        <G key={`${x},${y}`}>
          <Circle cx={x} cy={y} r={13} fill={`url(#${glowId})`} />
          <Circle cx={x} cy={y} r={2.6} fill={colors.bulb} />
          <Circle cx={x} cy={y} r={1.3} fill={colors.bulbCore} />
        </G>
      ))}
    </Svg>
  );
}
