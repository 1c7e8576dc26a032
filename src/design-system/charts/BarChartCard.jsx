import { scaleBand, scaleLinear } from 'd3-scale';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { Card } from '../components/Card';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { createThemedStyles } from '../theme/createThemedStyles';
import { useTheme } from '../theme/ThemeContext';

const PLOT_HEIGHT = 140;
const VALUE_LABEL_HEIGHT = 22;
const BAR_PADDING = 0.4;
const BAR_RADIUS = 6;
const MIN_BAR_HEIGHT = 3;

function Bars({ bars, width, yScale }) {
  const { colors } = useTheme();
  const xScale = scaleBand(bars.keys(), [0, width])
    .paddingInner(BAR_PADDING)
    .paddingOuter(BAR_PADDING / 2);

  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      {yScale.ticks(3).map((tick) => (
        <Line key={tick} x2={width} y1={yScale(tick)} y2={yScale(tick)} stroke={colors.divider} />
      ))}
      {bars.map(({ key, value, isHighlighted }, index) => {
        const height = Math.max(Math.abs(yScale(value) - yScale(0)), MIN_BAR_HEIGHT);
        const signColor = value < 0 ? colors.danger : colors.primary;
        return (
          <Rect
            key={key}
            x={xScale(index)}
            y={value < 0 ? yScale(0) : yScale(0) - height}
            width={xScale.bandwidth()}
            height={height}
            rx={Math.min(BAR_RADIUS, height / 2)}
            fill={value === 0 ? colors.track : signColor}
            fillOpacity={isHighlighted || value === 0 ? 1 : 0.6}
          />
        );
      })}
    </Svg>
  );
}

/**
 * `bars` is `[{ key, label, value, valueLabel, accessibilityLabel, isHighlighted? }]`. Each bar's
 * whole column is a button that calls `onPressBar(bar)`.
 */
export function BarChartCard({ headline, caption, bars, onPressBar }) {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const values = bars.map((bar) => bar.value);
  const yScale = scaleLinear(
    [Math.min(0, ...values), Math.max(1, ...values)],
    [PLOT_HEIGHT - 1, VALUE_LABEL_HEIGHT],
  );

  return (
    <Card style={styles.card}>
      <View>
        <Text variant="title" tabular>
          {headline}
        </Text>
        <Text variant="footnote" color="textSecondary">
          {caption}
        </Text>
      </View>
      <View
        style={styles.columns}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Bars bars={bars} width={width} yScale={yScale} />
        </View>
        {bars.map((bar) => (
          <Touchable
            key={bar.key}
            aria-label={bar.accessibilityLabel}
            onPress={() => onPressBar(bar)}
            style={styles.column}
          >
            {bar.value !== 0 && (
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
            <Text
              variant={bar.isHighlighted ? 'captionStrong' : 'caption'}
              color={bar.isHighlighted ? 'primary' : 'textSecondary'}
              align="center"
            >
              {bar.label}
            </Text>
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { gap: spacing.md },
  columns: { flexDirection: 'row' },
  column: { flex: 1, paddingTop: PLOT_HEIGHT + spacing.sm },
  value: { position: 'absolute', left: 0, right: 0 },
}));
