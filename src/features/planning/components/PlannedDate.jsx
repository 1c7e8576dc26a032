import Truck from 'lucide-react-native/icons/truck';
import { useTimeZone } from '../../../app/useProfile';
import { MenuGroup, MenuRow } from '../../../design-system';
import { formatDate } from '../../../lib/dates';
import { formatCount } from '../../../lib/numbers';
import { CrewTile } from '../../crews/components/CrewMarks';
import { useCrews } from '../../crews/useCrews';
import { formatTimeWindow } from '../../jobs/jobTimes';
import { formatDriveTime } from '../../routes/routeText';

/** One date of a plan, with a row for each crew that gets new jobs. */
export function PlannedDate({ date, crewDays, jobType, onPressDay }) {
  const timeZone = useTimeZone();
  const { crews } = useCrews();
  return (
    <MenuGroup title={formatDate(date, timeZone, 'EEEE, MMM d')}>
      {crewDays.map((day) => {
        const crew = crews.find(({ id }) => id === day.crewId);
        const crewName = crew?.name ?? 'Removed crew';
        const hours = formatTimeWindow({ start: day.departure, end: day.finish }, timeZone);
        return (
          <MenuRow
            key={day.crewId}
            title={`${crewName} · ${formatCount(day.newJobIds.length, jobType)}`}
            subtitle={`${hours} · ${formatDriveTime(day.driveMinutes)} drive`}
            icon={Truck}
            leading={crew && <CrewTile crew={crew} />}
            onPress={() => onPressDay({ ...day, crewName })}
          />
        );
      })}
    </MenuGroup>
  );
}
