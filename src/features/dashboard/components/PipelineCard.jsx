import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import {
  Card,
  createThemedStyles,
  ProgressMeter,
  Section,
  Text,
  Touchable,
} from '../../../design-system';
import { formatCurrency } from '../../../lib/money';
import { ROUTES } from '../../../navigation/routeNames';
import { STAGES } from '../../pipeline/stages';

export function PipelineCard({ dashboard: { pipelineCounts, pipelineValues } }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const maxCount = Math.max(...Object.values(pipelineCounts));

  return (
    <Section title="Pipeline">
      <Card style={styles.card}>
        {STAGES.map(({ value: stage, label, tone }) => {
          const count = pipelineCounts[stage];
          const valueLabel = formatCurrency(pipelineValues[stage]);
          return (
            <Touchable
              key={stage}
              aria-label={`${label}, ${count}, ${valueLabel}`}
              onPress={() => navigation.navigate(ROUTES.Pipeline, { stage })}
              style={styles.row}
            >
              <View style={styles.labels}>
                <Text variant="bodyStrong" style={styles.label}>
                  {label}
                </Text>
                <Text variant="footnote" color="textSecondary" tabular>
                  {valueLabel}
                </Text>
                <Text variant="subheading" align="right" tabular style={styles.count}>
                  {count}
                </Text>
              </View>
              <View aria-hidden>
                <ProgressMeter value={count} max={maxCount} tone={tone} style={styles.meter} />
              </View>
            </Touchable>
          );
        })}
      </Card>
    </Section>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { paddingTop: spacing.sm, paddingBottom: spacing.md },
  row: { gap: spacing.xs, paddingVertical: 7 },
  labels: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  label: { flex: 1 },
  count: { minWidth: spacing.xl },
  meter: { height: 6 },
}));
