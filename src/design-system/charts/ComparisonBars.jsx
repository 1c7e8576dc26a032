import { View } from 'react-native';
import { ProgressMeter } from '../components/ProgressMeter';
import { Text } from '../components/Text';
import { createThemedStyles } from '../theme/createThemedStyles';

/** Horizontal bars on one scale from 0 to `max`. `bars` is `[{ label, value, valueLabel, tone }]`. */
export function ComparisonBars({ bars, max }) {
  const styles = useStyles();
  return (
    <View style={styles.bars}>
      {bars.map(({ label, value, valueLabel, tone }) => (
        <View key={label} style={styles.bar}>
          <View style={styles.labels}>
            <Text variant="footnote" color="textSecondary">
              {label}
            </Text>
            <Text variant="label" tabular>
              {valueLabel}
            </Text>
          </View>
          <View aria-hidden>
            <ProgressMeter value={value} max={max} tone={tone} />
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  bars: { gap: spacing.md },
  bar: { gap: spacing.xs },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
}));
