import { useTimeZone } from '../../../app/useProfile';
import { MenuGroup, Section } from '../../../design-system';
import { RecordRow } from '../components/RecordRow';
import { formatRecordTime } from '../timeEntries';

export function NotesSection({ work: { notes } }) {
  const timeZone = useTimeZone();
  if (notes.length === 0) return null;
  return (
    <Section title="Crew notes">
      <MenuGroup>
        {notes.map((note) => (
          <RecordRow
            key={note.id}
            record={note}
            timeLabel={formatRecordTime(note.recordedAt, timeZone)}
            text={note.text}
          />
        ))}
      </MenuGroup>
    </Section>
  );
}
