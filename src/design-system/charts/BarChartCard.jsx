import { scaleBand, scaleLinear } from 'd3-scale';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { Card } from '../components/Card';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { createThemedStyles } from '../theme/createThemedStyles';
import { useTheme } from '../theme/ThemeContext';
import { ChartHeadline } from './ChartHeadline';

const PLOT_HEIGHT = 140;
const VALUE_LABEL_HEIGHT = 22;
const BAR_PADDING = 0.4;
const BAR_RADIUS = 6;
const MIN_BAR_HEIGHT = 3;
const TICK_COUNT = 3;
const TICK_LABEL_WIDTH = 50;
// Wider than a column of a dense chart, whose labels overlap their unlabelled neighbours.
const AXIS_LABEL_WIDTH = 64;
const MAX_LABEL_FONT_SCALE = 1.15;

function Bars({ bars, width, yScale }) {
  const { colors } = useTheme();
  const hasHighlight = bars.some((bar) => bar.isHighlighted);
  const xScale = scaleBand(bars.keys(), [0, width])
    .paddingInner(BAR_PADDING)
    .paddingOuter(BAR_PADDING / 2);

  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      {yScale.ticks(TICK_COUNT).map((tick) => (
        <Line key={tick} x2={width} y1={yScale(tick)} y2={yScale(tick)} stroke={colors.divider} />
      ))}
      {bars.map(({ key, value, color = 'primary', isHighlighted }, index) => {
        const height = Math.max(Math.abs(yScale(value) - yScale(0)), MIN_BAR_HEIGHT);
        const signColor = value < 0 ? colors.danger : colors[color];
        return (
          <Rect
            key={key}
            x={xScale(index)}
            y={value < 0 ? yScale(0) : yScale(0) - height}
            width={xScale.bandwidth()}
            height={height}
            rx={Math.min(BAR_RADIUS, height / 2, xScale.bandwidth() / 3)}
            fill={value === 0 ? colors.track : signColor}
            fillOpacity={hasHighlight && !isHighlighted && value !== 0 ? 0.6 : 1}
          />
        );
      })}
    </Svg>
  );
}

function TickLabels({ yScale, formatTick }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.tickLabels}>
      {yScale.ticks(TICK_COUNT).map((tick) => (
        <Text
          key={tick}
          variant="caption"
          color="textTertiary"
          tabular
          maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
          style={[styles.tickLabel, { top: yScale(tick) }]}
        >
          {formatTick(tick)}
        </Text>
      ))}
    </View>
  );
}

function Column({ bar, yScale, onPress }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={bar.accessibilityLabel} onPress={onPress} style={styles.column}>
      {bar.value !== 0 && Boolean(bar.valueLabel) && (
        <Text
          variant="captionStrong"
          align="center"
          tabular
          numberOfLines={1}
          adjustsFontSizeToFit
          style={[styles.value, { top: yScale(Math.max(bar.value, 0)) - VALUE_LABEL_HEIGHT }]}
        >
          {bar.valueLabel}
        </Text>
      )}
      {Boolean(bar.label) && (
        <Text
          variant={bar.isHighlighted ? 'captionStrong' : 'caption'}
          color={bar.isHighlighted ? 'primary' : 'textSecondary'}
          align="center"
          maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
          style={styles.axisLabel}
        >
          {bar.label}
        </Text>
      )}
    </Touchable>
  );
}

/**
 * `bars` is `[{ key, label?, value, valueLabel?, accessibilityLabel, color?, isHighlighted? }]`.
 * Each bar's whole column is a button that calls `onPressBar(bar)`. For bars that are too narrow
 * for a `valueLabel`, `formatTick(value)` labels the grid lines.
 */
export function BarChartCard({ headline, caption, bars, formatTick, onPressHeadline, onPressBar }) {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const values = bars.map((bar) => bar.value);
  const yScale = scaleLinear(
    [Math.min(0, ...values), Math.max(1, ...values)],
    [PLOT_HEIGHT - 1, VALUE_LABEL_HEIGHT],
  );
  // A labelled scale ends on a grid line, so that no bar rises above the last label.
  if (formatTick) yScale.nice(TICK_COUNT);

  return (
    <Card style={styles.card}>
      <ChartHeadline headline={headline} caption={caption} onPress={onPressHeadline} />
      <View style={styles.plot}>
        {formatTick && <TickLabels yScale={yScale} formatTick={formatTick} />}
        <View
          style={styles.columns}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          <View aria-hidden style={StyleSheet.absoluteFill}>
            <Bars bars={bars} width={width} yScale={yScale} />
          </View>
          {bars.map((bar) => (
            <Column key={bar.key} bar={bar} yScale={yScale} onPress={() => onPressBar(bar)} />
          ))}
        </View>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing, typography }) => ({
  card: { gap: spacing.md },
  plot: { flexDirection: 'row' },
  tickLabels: { width: TICK_LABEL_WIDTH },
  tickLabel: { position: 'absolute', marginTop: -typography.caption.lineHeight / 2 },
  columns: { flex: 1, flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', paddingTop: PLOT_HEIGHT + spacing.sm },
  value: { position: 'absolute', left: 0, right: 0 },
  axisLabel: { width: AXIS_LABEL_WIDTH, pointerEvents: 'none' },
}));
