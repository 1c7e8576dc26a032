import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../../design-system';

const SIZE = 88;
const GARAGE_PATH = 'M9,38L44,15L79,38M15,34V73H73V34M24,73V46H64V73M24,55H64M24,64H64';
const DOOR_CORNERS = [
  [24, 46],
  [64, 46],
  [64, 73],
  [24, 73],
];

/** A garage with the points that the user is asked to tap. */
export function ScaleIllustration({ isRectangle }) {
  const { colors, radii } = useTheme();
  const points = isRectangle ? DOOR_CORNERS : DOOR_CORNERS.slice(0, 2);
  return (
    <Svg aria-hidden width={SIZE} height={SIZE}>
      <Rect width={SIZE} height={SIZE} rx={radii.card} fill={colors.primaryTint} />
      <Path
        d={GARAGE_PATH}
        fill="none"
        stroke={colors.primary}
        strokeWidth={1.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path d={`M${points.join('L')}Z`} fill="none" stroke={colors.bulb} strokeWidth={2.5} />
      {points.map(([x, y]) => (
        <Circle key={`${x},${y}`} cx={x} cy={y} r={4} fill={colors.onNight} />
      ))}
    </Svg>
  );
}
