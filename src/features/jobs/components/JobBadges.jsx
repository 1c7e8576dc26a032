import { View } from 'react-native';
import { Badge, createThemedStyles } from '../../../design-system';
import { getJobStatusBadge, JOB_TYPES } from '../jobTypes';

export function JobBadges({ job }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Badge {...JOB_TYPES[job.type]} />
      <Badge {...getJobStatusBadge(job)} />
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
