import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Card } from '../components/Card';
import { Divider } from '../components/Divider';
import { MenuRow } from '../components/MenuRow';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { createThemedStyles } from '../theme/createThemedStyles';
import { useTheme } from '../theme/ThemeContext';

const SIZE = 168;
const CENTER = SIZE / 2;
const RING_WIDTH = 22;
const RADIUS = (SIZE - RING_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const SLICE_GAP = 3;
const MIN_ARC_LENGTH = 1;
const MAX_CENTER_FONT_SCALE = 1.15;

/** Returns each positive slice with the `offset` and `length` of its arc along the ring. */
function calculateArcs(slices) {
  const positiveSlices = slices.filter((slice) => slice.value > 0);
  const total = positiveSlices.reduce((sum, slice) => sum + slice.value, 0);
  const gap = positiveSlices.length > 1 ? SLICE_GAP : 0;
  let offset = 0;
  return positiveSlices.map((slice) => {
    const length = (slice.value / total) * CIRCUMFERENCE;
    const arc = { ...slice, offset, length: Math.max(length - gap, MIN_ARC_LENGTH) };
    offset += length;
    return arc;
  });
}

function Ring({ slices }) {
  const { colors } = useTheme();
  const arcs = calculateArcs(slices);
  const ring = { cx: CENTER, cy: CENTER, r: RADIUS, fill: 'none', strokeWidth: RING_WIDTH };

  return (
    <Svg width={SIZE} height={SIZE}>
      {arcs.length === 0 && <Circle {...ring} stroke={colors.track} />}
      {arcs.map(({ key, color, offset, length }) => (
        <Circle
          key={key}
          {...ring}
          stroke={colors[color]}
          strokeDasharray={[length, CIRCUMFERENCE]}
          // A stroke starts at three o'clock, and the first slice at twelve.
          transform={`rotate(${(offset / CIRCUMFERENCE) * 360 - 90} ${CENTER} ${CENTER})`}
        />
      ))}
    </Svg>
  );
}

/**
 * `slices` is `[{ key, label, value, valueLabel, color }]`, where `color` is a key of
 * `theme.colors`. The legend has a button for every slice; the ring draws only positive ones.
 */
export function DonutChartCard({ headline, caption, slices, onPressHeadline, onPressSlice }) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <Card padded={false}>
      <Touchable
        aria-label={`${headline}, ${caption}`}
        onPress={onPressHeadline}
        style={styles.donut}
      >
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Ring slices={slices} />
        </View>
        <Text variant="title" tabular maxFontSizeMultiplier={MAX_CENTER_FONT_SCALE}>
          {headline}
        </Text>
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_CENTER_FONT_SCALE}>
          {caption}
        </Text>
      </Touchable>
      {slices.map((slice) => (
        <View key={slice.key}>
          <Divider />
          <MenuRow
            aria-label={`${slice.label}, ${slice.valueLabel}`}
            leading={<View style={[styles.swatch, { backgroundColor: colors[slice.color] }]} />}
            title={slice.label}
            value={slice.valueLabel}
            emphasized
            onPress={() => onPressSlice(slice)}
          />
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  donut: {
    width: SIZE,
    height: SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: spacing.xl,
  },
  swatch: { width: spacing.md, height: spacing.md, borderRadius: spacing.xs },
}));
