import { useId } from 'react';

const LIGHT_COLORS = {
  land: '#F1EFEA',
  house: '#DEDAD2',
  park: '#CFE8C4',
  water: '#B5DBF2',
  road: '#FFFFFF',
  curb: '#DAD6CE',
};
const DARK_COLORS = {
  land: '#1F1B2B',
  house: '#302A42',
  park: '#1E3630',
  water: '#1B3350',
  road: '#453E5C',
  curb: '#181423',
};

const BLOCK_WIDTH = 150;
const BLOCK_HEIGHT = 84;
const COLUMN_COUNT = 3;
const ROW_COUNT = 4;
const HOUSE_OFFSETS = [16, 41, 66, 91, 116];
const PARK_BLOCK_INDEX = 11;

const BLOCK_OUTLINE = `M0 0H${BLOCK_WIDTH}V${BLOCK_HEIGHT}H0Z`;
const blockTransforms = Array.from({ length: COLUMN_COUNT * ROW_COUNT }, (_, index) => {
  const x = (index % COLUMN_COUNT) * BLOCK_WIDTH;
  const y = Math.floor(index / COLUMN_COUNT) * BLOCK_HEIGHT;
  return `translate(${x} ${y})`;
});

function Houses({ blockIndex, color }) {
  return HOUSE_OFFSETS.map((x, index) => {
    const depth = 14 + ((blockIndex + index * 2) % 3) * 3;
    return (
      <g key={x} fill={color}>
        <rect x={x} y="15" width="18" height={depth} rx="2" />
        <rect x={x} y={36 + depth} width="18" height={33 - depth} rx="2" />
      </g>
    );
  });
}

function Park({ colors }) {
  return (
    <>
      <rect width={BLOCK_WIDTH} height={BLOCK_HEIGHT} fill={colors.park} />
      <path d="M58 30c18-14 56-8 62 8s-14 26-34 22-42-16-28-30Z" fill={colors.water} />
    </>
  );
}

/** Fills its parent SVG with suburban blocks, with a house at (`originX`, `originY`). */
export function StreetPattern({ isDark, originX, originY }) {
  const patternId = useId();
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;
  return (
    <>
      <pattern
        id={patternId}
        width={BLOCK_WIDTH * COLUMN_COUNT}
        height={BLOCK_HEIGHT * ROW_COUNT}
        patternUnits="userSpaceOnUse"
        patternTransform={`translate(${originX} ${originY}) rotate(-12) translate(-75 -24)`}
      >
        {blockTransforms.map((transform, index) => (
          <g key={transform} transform={transform}>
            {index === PARK_BLOCK_INDEX ? (
              <Park colors={colors} />
            ) : (
              <Houses blockIndex={index} color={colors.house} />
            )}
          </g>
        ))}
        {[
          { stroke: colors.curb, strokeWidth: 13 },
          { stroke: colors.road, strokeWidth: 10 },
        ].map((layer) => (
          <g key={layer.strokeWidth} fill="none" {...layer}>
            {blockTransforms.map((transform) => (
              <path key={transform} transform={transform} d={BLOCK_OUTLINE} />
            ))}
          </g>
        ))}
      </pattern>
      <rect width="100%" height="100%" fill={colors.land} />
      <rect width="100%" height="100%" fill={`url(#${patternId})`} />
    </>
  );
}
