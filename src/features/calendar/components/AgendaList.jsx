import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import {
  Badge,
  Card,
  createThemedStyles,
  IconButton,
  IconTile,
  PagedList,
  Text,
} from '../../../design-system';
import { formatDate } from '../../../lib/dates';
import { formatCount } from '../../../lib/numbers';
import { formatDuration, formatTimeRange } from '../../../lib/timeOfDay';
import { CrewDot } from '../../crews/components/CrewMarks';
import { BookingSheet } from '../../jobs/components/BookingSheet';
import { getJobStatusBadge, JOB_TYPES } from '../../jobs/jobTypes';
import { sumDurations } from '../weeks';

const EMPTY = {
  icon: CalendarOff,
  title: 'Nothing booked',
  message: 'No jobs in the next few weeks. Add one with the plus button.',
};

function listRows(jobsByDate, firstDate) {
  return Object.entries(jobsByDate)
    .filter(([date]) => date >= firstDate)
    .flatMap(([date, jobs]) => [{ id: date, date, jobs }, ...jobs]);
}

function DayHeading({ date, jobs }) {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <Text role="heading" aria-level={2} variant="subheading">
        {formatDate(date, undefined, 'EEEE, MMM d')}
      </Text>
      <Text variant="footnote" color="textSecondary">
        {`${formatCount(jobs.length, 'job')} · ${formatDuration(sumDurations(jobs))}`}
      </Text>
    </View>
  );
}

function AgendaRow({ job, crew, onOpen, onReschedule }) {
  const styles = useStyles();
  const { label, tone, icon } = JOB_TYPES[job.type];
  const isMovable = job.status === 'scheduled';
  return (
    <View style={styles.row}>
      <Card onPress={() => onOpen(job)} style={[styles.card, isMovable && styles.cardWithButton]}>
        <IconTile icon={icon} tone={tone} size={44} />
        <View style={styles.body}>
          <Text variant="subheading" numberOfLines={1}>
            {job.clientName}
          </Text>
          <Text variant="footnote" color="textSecondary">
            {formatTimeRange(job.startMinute, job.endMinute)}
          </Text>
          <View style={styles.crew}>
            {crew && <CrewDot crew={crew} />}
            <Text variant="footnote" color="textTertiary" numberOfLines={1} style={styles.body}>
              {`${crew?.name ?? 'No crew'} · ${label}`}
            </Text>
          </View>
        </View>
        {!isMovable && <Badge {...getJobStatusBadge(job)} />}
      </Card>
      {isMovable && (
        <IconButton
          icon={CalendarClock}
          label={`Reschedule ${job.clientName}`}
          variant="plain"
          color="primary"
          onPress={() => onReschedule(job)}
          style={styles.button}
        />
      )}
    </View>
  );
}

/** The jobs from `firstDate` on, under a heading for each day. */
export function AgendaList({ firstDate, jobsByDate, crewsById, onOpenJob, onRefresh }) {
  const [rescheduledId, setRescheduledId] = useState(null);
  const rows = useMemo(() => listRows(jobsByDate, firstDate), [jobsByDate, firstDate]);

  function renderRow({ item }) {
    if (item.jobs) return <DayHeading date={item.date} jobs={item.jobs} />;
    return (
      <AgendaRow
        job={item}
        crew={crewsById[item.crewId]}
        onOpen={onOpenJob}
        onReschedule={(job) => setRescheduledId(job.id)}
      />
    );
  }

  return (
    <>
      <PagedList
        key={firstDate}
        items={rows}
        renderItem={renderRow}
        getItemType={(item) => (item.jobs ? 'heading' : 'job')}
        empty={EMPTY}
        onRefresh={onRefresh}
      />
      <BookingSheet
        job={rows.find((row) => row.id === rescheduledId) ?? null}
        onClose={() => setRescheduledId(null)}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    paddingTop: spacing.sm,
  },
  row: { justifyContent: 'center' },
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  cardWithButton: { paddingRight: sizes.touchTarget + spacing.sm },
  body: { flex: 1 },
  crew: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  button: { position: 'absolute', right: spacing.xs },
}));
