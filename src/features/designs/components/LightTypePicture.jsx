import { useId } from 'react';
import Svg, {
  Circle,
  Defs,
  Ellipse,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import { useTheme } from '../../../design-system';
import { BULB_COLOURS } from '../lightOptions';

const WIDTH = 84;
const HEIGHT = 48;
const EAVE_Y = 12;
const ICICLE_DROP_LENGTHS = [3, 5, 2, 4];

/** Returns `count` x positions, evenly spaced around the middle. */
function spreadPositions(count, spacing) {
  return Array.from(
    { length: count },
    (_, index) => WIDTH / 2 + (index - (count - 1) / 2) * spacing,
  );
}

function hangBulbs(count, spacing, radius) {
  const y = EAVE_Y + 3 + radius * 1.7;
  return spreadPositions(count, spacing).map((x) => ({ x, y, radius, stretch: 1.7 }));
}

const BULBS = {
  c9: hangBulbs(3, 19, 4.2),
  c7: hangBulbs(5, 13.5, 2.9),
  mini: hangBulbs(11, 7, 1.3),
  icicle: spreadPositions(9, 8.5).flatMap((x, dropIndex) =>
    Array.from(
      { length: ICICLE_DROP_LENGTHS[dropIndex % ICICLE_DROP_LENGTHS.length] },
      (_, row) => ({
        x,
        y: EAVE_Y + 4 + row * 5.5,
        radius: 1.1,
        stretch: 1,
      }),
    ),
  ),
  permanent: spreadPositions(3, 19).map((x) => ({ x, y: EAVE_Y + 1.5, radius: 2.2, stretch: 0.6 })),
};

/** A strand of `lightType` under an eave, in the bulb colours of `sequence`. */
export function LightTypePicture({ lightType, sequence }) {
  const { colors } = useTheme();
  const idPrefix = useId().replace(/\W/g, '');

  return (
    <Svg
      width="100%"
      height={HEIGHT}
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      preserveAspectRatio="xMidYMid slice"
    >
      <Defs>
        {[...new Set(sequence)].flatMap((colour) => [
          <RadialGradient key={`${colour}Glow`} id={`${idPrefix}${colour}Glow`}>
            <Stop offset="0" stopColor={BULB_COLOURS[colour].hex} stopOpacity={0.75} />
            <Stop offset="0.45" stopColor={BULB_COLOURS[colour].hex} stopOpacity={0.22} />
            <Stop offset="1" stopColor={BULB_COLOURS[colour].hex} stopOpacity={0} />
          </RadialGradient>,
          <LinearGradient
            key={`${colour}Beam`}
            id={`${idPrefix}${colour}Beam`}
            x1="0"
            y1="0"
            x2="0"
            y2="1"
          >
            <Stop offset="0" stopColor={BULB_COLOURS[colour].hex} stopOpacity={0.9} />
            <Stop offset="1" stopColor={BULB_COLOURS[colour].hex} stopOpacity={0} />
          </LinearGradient>,
        ])}
      </Defs>
      <Rect width={WIDTH} height={HEIGHT} fill={colors.nightStart} />
      <Rect width={WIDTH} height={EAVE_Y} fill={colors.background} />
      <Rect y={EAVE_Y - 2} width={WIDTH} height={2} fill={colors.onNight} opacity={0.22} />
      {BULBS[lightType].map(({ x, y, radius, stretch }, index) => {
        const colour = sequence[index % sequence.length];
        return (
          <G key={`${x},${y}`}>
            {lightType === 'permanent' && (
              <Path
                d={`M${x - 2},${y}q-8,8 -9,32h22q-1,-24 -9,-32z`}
                fill={`url(#${idPrefix}${colour}Beam)`}
              />
            )}
            <Circle cx={x} cy={y} r={radius * 4} fill={`url(#${idPrefix}${colour}Glow)`} />
            {stretch > 1 && (
              <Rect
                x={x - radius * 0.55}
                y={EAVE_Y}
                width={radius * 1.1}
                height={4}
                fill={colors.track}
              />
            )}
            <Ellipse
              cx={x}
              cy={y}
              rx={radius}
              ry={radius * stretch}
              fill={BULB_COLOURS[colour].hex}
            />
            <Ellipse
              cx={x}
              cy={y}
              rx={radius * 0.42}
              ry={radius * stretch * 0.5}
              fill={colors.onNight}
              opacity={0.85}
            />
          </G>
        );
      })}
    </Svg>
  );
}
