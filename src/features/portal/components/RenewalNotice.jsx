import Sparkles from 'lucide-react-native/icons/sparkles';
import { Notice } from '../../../design-system';
import { countDaysUntil, formatDate } from '../../../lib/dates';
import { formatCurrency } from '../../../lib/money';

/** Greets a returning client, and says until when an unsigned `proposal` keeps its discount. */
export function RenewalNotice({ proposal }) {
  const { company, season, isRenewal, discount, discountDeadline } = proposal;
  const { timeZone } = company;
  const lastDay = discountDeadline && formatDate(discountDeadline, timeZone, 'MMMM d');

  if (lastDay && discount > 0) {
    return (
      <Notice
        tone="success"
        icon={Sparkles}
        title={`Renew by ${lastDay} and save ${formatCurrency(discount)}`}
        message={`Welcome back. Your early-booking discount for ${season} is already in the total.`}
      />
    );
  }
  if (lastDay && countDaysUntil(discountDeadline, timeZone) < 0) {
    return (
      <Notice
        title={`The early-booking discount ended on ${lastDay}`}
        message={`You can still renew for ${season} at the price below.`}
      />
    );
  }
  if (!isRenewal) return null;
  return (
    <Notice icon={Sparkles} title="Welcome back" message={`Sign below to renew for ${season}.`} />
  );
}
