import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Truck from 'lucide-react-native/icons/truck';
import { useTimeZone } from '../../../app/useProfile';
import { MenuGroup, MenuRow } from '../../../design-system';
import { formatDate } from '../../../lib/dates';
import { formatDuration } from '../../../lib/timeOfDay';
import { CrewTile } from '../../crews/components/CrewMarks';
import { formatClientDates, formatTimeWindow } from '../jobTimes';

export function JobVisit({ job }) {
  const timeZone = useTimeZone();
  const { start, crew, durationMinutes, footage } = job;
  const clientDates = formatClientDates(job);
  const workload = [`${formatDuration(durationMinutes)} on site`, footage && `${footage} ft`];

  return (
    <MenuGroup>
      <MenuRow
        icon={CalendarDays}
        title={start ? formatDate(start, timeZone, 'EEEE, MMM d, yyyy') : 'No date yet'}
        subtitle={start && formatTimeWindow(job, timeZone)}
      />
      <MenuRow
        icon={Truck}
        tone="neutral"
        leading={crew && <CrewTile crew={crew} />}
        title={crew?.name ?? 'No crew yet'}
        subtitle={workload.filter(Boolean).join(' · ')}
      />
      {clientDates && (
        <MenuRow icon={CalendarRange} title={clientDates} subtitle="The client's dates" />
      )}
    </MenuGroup>
  );
}
