import CreditCard from 'lucide-react-native/icons/credit-card';
import { useListCardAttemptsQuery } from '../../../api/api';
import { useTimeZone } from '../../../app/useProfile';
import { MenuGroup, MenuRow, Section } from '../../../design-system';
import { formatDate } from '../../../lib/dates';
import { formatCurrency } from '../../../lib/money';

const ATTEMPT_LIMIT = 5;

/** The latest card payments that were declined or await confirmation. Neither counts as paid. */
export function CardAttempts({ invoiceId }) {
  const timeZone = useTimeZone();
  const { data } = useListCardAttemptsQuery({ id: invoiceId, limit: ATTEMPT_LIMIT });
  if (!data?.items.length) return null;

  return (
    <Section title="Card attempts">
      <MenuGroup>
        {data.items.map(({ id, amount, createdAt, failureReason }) => (
          <MenuRow
            key={id}
            icon={CreditCard}
            tone={failureReason ? 'danger' : 'info'}
            title={failureReason ? 'Declined' : 'Waiting for the bank'}
            subtitle={[formatDate(createdAt, timeZone), failureReason].filter(Boolean).join(' · ')}
            value={formatCurrency(amount)}
            emphasized
          />
        ))}
      </MenuGroup>
    </Section>
  );
}
