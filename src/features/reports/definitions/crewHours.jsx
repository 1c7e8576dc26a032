import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Clock from 'lucide-react-native/icons/clock';
import Truck from 'lucide-react-native/icons/truck';
import { api } from '../../../api/api';
import { useTimeZone } from '../../../app/useProfile';
import { Badge, IconTile, Notice, Section } from '../../../design-system';
import { ComparisonBars } from '../../../design-system/charts/ComparisonBars';
import { formatRecentTime } from '../../../lib/dates';
import { formatCount } from '../../../lib/numbers';
import { formatDuration } from '../../../lib/timeOfDay';
import { ROUTES } from '../../../navigation/routeNames';
import { CrewTile } from '../../crews/components/CrewMarks';
import { JOB_TYPES } from '../../jobs/jobTypes';
import { BreakdownCard } from '../components/BreakdownCard';
import { RecordCard } from '../components/RecordCard';
import { TileRow } from '../components/TileRow';
import { describeVariance, formatHours } from '../formatFigures';
import { DEFAULT_PRESET } from '../ranges';

const NO_JOBS = { jobCount: 0, workedMinutes: 0, estimatedMinutes: 0 };

function getCrewFilter(row) {
  return row.crew?.id ?? 'none';
}

function CrewCard({ row, maxMinutes, openRecords }) {
  const title = row.crew?.name ?? 'No crew';
  const bars = [
    { label: 'Worked', value: row.workedMinutes, tone: 'primary' },
    { label: 'Estimated', value: row.estimatedMinutes, tone: 'neutral' },
  ].map((bar) => ({ ...bar, valueLabel: formatHours(bar.value) }));

  return (
    <BreakdownCard
      leading={row.crew ? <CrewTile crew={row.crew} /> : <IconTile icon={Truck} tone="neutral" />}
      title={title}
      subtitle={formatCount(row.jobCount, 'job')}
      badge={<Badge {...describeVariance(row)} />}
      details={<ComparisonBars bars={bars} max={maxMinutes} />}
      onPress={() => openRecords(title, { crewId: getCrewFilter(row) })}
    />
  );
}

function CrewHoursFigures({ report: { rows, total }, openRecords }) {
  const timedRows = rows.filter((row) => row.jobCount > 0);
  const maxMinutes = Math.max(...rows.flatMap((row) => [row.workedMinutes, row.estimatedMinutes]));

  function openJobs() {
    openRecords('Finished jobs');
  }

  return (
    <>
      {total.jobCount > 0 && (
        <>
          <TileRow
            tiles={[
              {
                icon: Clock,
                tone: describeVariance(total).tone,
                label: 'Worked',
                value: formatHours(total.workedMinutes),
                caption: describeVariance(total).label,
                onPress: openJobs,
              },
              {
                icon: CalendarClock,
                label: 'Estimated',
                value: formatHours(total.estimatedMinutes),
                caption: formatCount(total.jobCount, 'job'),
                onPress: openJobs,
              },
            ]}
          />
          <Section title="By crew">
            {timedRows.map((row) => (
              <CrewCard
                key={getCrewFilter(row)}
                row={row}
                maxMinutes={maxMinutes}
                openRecords={openRecords}
              />
            ))}
          </Section>
        </>
      )}
      {total.untimedJobCount > 0 && (
        <Notice
          tone="warning"
          title={`${formatCount(total.untimedJobCount, 'finished job')} left out`}
          message="A clock-in or clock-out is missing. An admin can add it in Timesheets."
          action={{
            label: 'See which',
            onPress: () => openRecords('Missing hours', { isTimed: false }),
          }}
        />
      )}
    </>
  );
}

function JobHoursCard({ job }) {
  const timeZone = useTimeZone();
  const { label, icon, tone } = JOB_TYPES[job.type];
  return (
    <RecordCard
      icon={icon}
      tone={tone}
      title={job.clientName}
      subtitle={job.start ? `${label} · ${formatRecentTime(job.start, timeZone)}` : label}
      value={formatDuration(job.workedMinutes)}
      caption={`Est. ${formatDuration(job.estimatedMinutes)}`}
      routeName={ROUTES.JobDetail}
      params={{ jobId: job.id }}
    />
  );
}

function summarizeRecords({ rows, total }, { crewId, isTimed = true }) {
  if (!isTimed) {
    const headline = formatCount(total.untimedJobCount, 'job');
    return { headline, caption: 'Finished, with a clock-in or clock-out missing' };
  }
  const figures = crewId ? (rows.find((row) => getCrewFilter(row) === crewId) ?? NO_JOBS) : total;
  return {
    headline: `${formatHours(figures.workedMinutes)} worked`,
    caption: `${formatHours(figures.estimatedMinutes)} estimated for ${formatCount(figures.jobCount, 'job')}`,
  };
}

export const crewHoursReport = {
  title: 'Crew hours',
  subtitle: 'Hours worked against estimates',
  icon: Clock,
  tone: 'primary',
  basis:
    'Finished jobs scheduled in these dates. Worked adds up everyone’s clocked hours. Estimated is the job’s length times the people assigned to it.',
  defaultPreset: DEFAULT_PRESET,
  endpoint: api.endpoints.getCrewHoursReport,
  recordsEndpoint: api.endpoints.listCrewHoursRecords,
  hasRecords: ({ rows }) => rows.length > 0,
  empty: {
    title: 'No finished jobs',
    message: 'Hours appear here once a crew has clocked out and marked a job done.',
  },
  Figures: CrewHoursFigures,
  renderRecord: (job) => <JobHoursCard job={job} />,
  summarizeRecords,
};
