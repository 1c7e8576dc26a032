import Calendar from 'lucide-react-native/icons/calendar';
import { Badge, MenuGroup, MenuRow, Section } from '../../../design-system';
import { formatStreet } from '../../../lib/addresses';
import { JOB_STATUSES, JOB_TYPES } from '../../jobs/jobTypes';
import { formatVisitTime } from '../formatting';

function VisitRow({ visit, timeZone }) {
  const { label, icon, tone } = JOB_TYPES[visit.type];
  return (
    <MenuRow
      icon={icon}
      tone={tone}
      title={visit.property ? `${label} at ${formatStreet(visit.property.address)}` : label}
      subtitle={formatVisitTime(visit, timeZone)}
      trailing={visit.status === 'in_progress' && <Badge {...JOB_STATUSES.in_progress} />}
    />
  );
}

export function NextVisit({ visit, timeZone }) {
  return (
    <Section title="Next visit">
      <MenuGroup>
        {visit ? (
          <VisitRow visit={visit} timeZone={timeZone} />
        ) : (
          <MenuRow
            icon={Calendar}
            tone="neutral"
            title="No visit scheduled"
            subtitle="The date appears here once it's set."
          />
        )}
      </MenuGroup>
    </Section>
  );
}
