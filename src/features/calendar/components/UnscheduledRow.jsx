import CalendarRange from 'lucide-react-native/icons/calendar-range';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import {
  Badge,
  Card,
  CheckMark,
  createThemedStyles,
  IconButton,
  Text,
} from '../../../design-system';
import { formatDuration } from '../../../lib/timeOfDay';
import { formatClientDates } from '../../jobs/jobTimes';
import { JOB_TYPES } from '../../jobs/jobTypes';

const DEPOSIT_BADGES = {
  paid: { label: 'Deposit paid', tone: 'success' },
  unpaid: { label: 'Deposit unpaid', tone: 'warning' },
};

export function UnscheduledRow({ job, showsSeason, isSelected, onToggle, onOpen }) {
  const styles = useStyles();
  const clientDates = formatClientDates(job);
  const details = [formatDuration(job.durationMinutes), job.property?.address];

  return (
    <View style={styles.row}>
      <Card
        role="checkbox"
        aria-checked={isSelected}
        onPress={onToggle}
        style={[styles.card, isSelected && styles.selectedCard]}
      >
        <CheckMark isChecked={isSelected} />
        <View style={styles.body}>
          <View>
            <Text variant="subheading" numberOfLines={1}>
              {job.client.name}
            </Text>
            <Text variant="footnote" color="textSecondary" numberOfLines={1}>
              {details.filter(Boolean).join(' · ')}
            </Text>
          </View>
          <View style={styles.badges}>
            <Badge {...JOB_TYPES[job.type]} />
            {showsSeason && <Badge label={`${job.season} season`} tone="neutral" />}
            {clientDates && <Badge label={clientDates} tone="neutral" icon={CalendarRange} />}
            {job.depositStatus && <Badge {...DEPOSIT_BADGES[job.depositStatus]} />}
          </View>
        </View>
      </Card>
      <IconButton
        icon={ChevronRight}
        label={`Open ${job.client.name}'s job`}
        variant="plain"
        color="textTertiary"
        onPress={onOpen}
        style={styles.openButton}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, sizes, spacing }) => ({
  row: { justifyContent: 'center' },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 14,
    paddingRight: sizes.touchTarget,
  },
  selectedCard: { borderColor: colors.primary },
  body: { flex: 1, gap: spacing.sm },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  openButton: { position: 'absolute', right: 2 },
}));
