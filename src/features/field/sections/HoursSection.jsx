import { useTimeZone } from '../../../app/useProfile';
import { MenuGroup, MenuRow, Section } from '../../../design-system';
import { formatDuration } from '../../../lib/timeOfDay';
import { RecordRow } from '../components/RecordRow';
import { useNow } from '../hooks/useNow';
import { countEntryMinutes, formatEntryPeriod } from '../timeEntries';

export function HoursSection({ work: { timeEntries } }) {
  const timeZone = useTimeZone();
  const now = useNow();
  if (timeEntries.length === 0) return null;

  const minuteCounts = timeEntries.map((entry) => countEntryMinutes(entry, now));
  const totalMinutes = minuteCounts.reduce((sum, minutes) => sum + (minutes ?? 0), 0);

  return (
    <Section title="Hours">
      <MenuGroup>
        {timeEntries.map((entry, index) => (
          <RecordRow
            key={entry.id}
            record={entry}
            timeLabel={formatEntryPeriod(entry, now, timeZone)}
            value={minuteCounts[index] !== null && formatDuration(minuteCounts[index])}
            text={entry.reason && `“${entry.reason}”`}
          />
        ))}
        {timeEntries.length > 1 && (
          <MenuRow title="Total" value={formatDuration(totalMinutes)} emphasized />
        )}
      </MenuGroup>
    </Section>
  );
}
