import { View } from 'react-native';
import { useTimeZone } from '../../../app/useProfile';
import { Card, createThemedStyles, Text, useTheme } from '../../../design-system';
import { formatCurrency } from '../../../lib/money';
import { formatDaysInStage, getStage, getStageIndex, STAGES } from '../stages';
import { StageBadge } from './StageBadge';

const PROGRESS_STAGES = STAGES.filter((stage) => stage.value !== 'lost');

/** The value, and the opportunity's progress from New Lead to Won. */
export function StageCard({ opportunity }) {
  const styles = useStyles();
  const { tones } = useTheme();
  const timeZone = useTimeZone();
  const { stage, value, stageChangedAt, lostReason } = opportunity;
  const reachedStyle = { backgroundColor: tones[getStage(stage).tone].text };

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <View>
          <Text variant={value > 0 ? 'title' : 'subheading'} tabular>
            {value > 0 ? formatCurrency(value) : 'No value yet'}
          </Text>
          <Text variant="footnote" color="textSecondary">
            {formatDaysInStage(stageChangedAt, timeZone)}
          </Text>
        </View>
        <StageBadge stage={stage} />
      </View>
      {stage === 'lost' ? (
        Boolean(lostReason) && <Text color="textSecondary">{`Reason: ${lostReason}`}</Text>
      ) : (
        <View aria-hidden style={styles.progress}>
          {PROGRESS_STAGES.map((step, index) => (
            <View
              key={step.value}
              style={[styles.step, index <= getStageIndex(stage) && reachedStyle]}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  card: { gap: spacing.md },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  progress: { flexDirection: 'row', gap: spacing.xs },
  step: { flex: 1, height: 6, borderRadius: radii.pill, backgroundColor: colors.track },
}));
