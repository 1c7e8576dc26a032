import { useTimeZone } from '../../../app/useProfile';
import { MenuGroup, Section } from '../../../design-system';
import { RecordRow } from '../../field/components/RecordRow';
import { describeAudit, formatClockTime } from '../describeEntry';

export function AuditTrail({ audits }) {
  const timeZone = useTimeZone();
  if (audits.length === 0) return null;
  return (
    <Section title="History">
      <MenuGroup>
        {audits.map((audit) => (
          <RecordRow
            key={audit.id}
            record={audit}
            timeLabel={formatClockTime(audit.createdAt, timeZone)}
            text={describeAudit(audit, timeZone)}
          />
        ))}
      </MenuGroup>
    </Section>
  );
}
