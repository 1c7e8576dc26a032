import { View } from 'react-native';
import { Badge, createThemedStyles } from '../../../design-system';
import { SyncBadge } from '../../../offline/SyncBadge';

const JOB_CHANGE_LABELS = {
  moved: 'Job was moved',
  reassigned: 'Job was reassigned',
  cancelled: 'Job was cancelled',
};

/** The sync state and the flags of a time entry or note. */
export function RecordBadges({ record: { syncStatus = 'sent', needsReview, jobChange } }) {
  const styles = useStyles();
  if (syncStatus === 'sent' && !needsReview && !jobChange) return null;
  return (
    <View style={styles.row}>
      <SyncBadge status={syncStatus} />
      {needsReview && <Badge label="Needs review" tone="warning" />}
      {jobChange && <Badge label={JOB_CHANGE_LABELS[jobChange]} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
}));
