import { View } from 'react-native';
import { useTimeZone } from '../../../app/useProfile';
import { DetailRow, ProgressMeter, Text } from '../../../design-system';
import { formatDate } from '../../../lib/dates';
import { formatCurrency } from '../../../lib/money';
import { formatCount } from '../../../lib/numbers';
import { DocumentHero } from '../../documents/components/DocumentHero';
import {
  countOverdueDays,
  getDueLabel,
  getInvoiceStatus,
  isInvoiceUnpaid,
} from '../../documents/statuses';

function describeDueDate(invoice, timeZone) {
  const overdueDayCount = countOverdueDays(invoice, timeZone);
  const date = formatDate(invoice.dueDate, timeZone);
  if (overdueDayCount === 0) return date;
  return `${date} (${formatCount(overdueDayCount, 'day')} late)`;
}

export function InvoiceBalance({ invoice }) {
  const timeZone = useTimeZone();
  const { total, paid, credited, balance, dueNow, dueDate, voidedAt } = invoice;
  const isUnpaid = isInvoiceUnpaid(invoice);
  const status = getInvoiceStatus(invoice, timeZone);

  return (
    <DocumentHero
      document={invoice}
      status={status}
      amountLabel={isUnpaid ? getDueLabel(invoice) : 'Total'}
      amount={isUnpaid ? dueNow : total}
    >
      {voidedAt ? (
        <Text color="textSecondary">{`Voided on ${formatDate(voidedAt, timeZone)}. Nothing is owed.`}</Text>
      ) : (
        <>
          {total > 0 && (
            <ProgressMeter label="Amount paid" value={total - balance} max={total} tone="success" />
          )}
          <View>
            {isUnpaid && <DetailRow label="Total" value={formatCurrency(total)} />}
            <DetailRow label="Paid" value={formatCurrency(paid)} />
            {credited > 0 && <DetailRow label="Credited" value={formatCurrency(credited)} />}
            <DetailRow label="Balance" value={formatCurrency(balance)} />
            {dueDate && balance > 0 && (
              <DetailRow
                label="Due date"
                value={describeDueDate(invoice, timeZone)}
                valueColor={countOverdueDays(invoice, timeZone) > 0 ? 'danger' : 'text'}
              />
            )}
          </View>
        </>
      )}
    </DocumentHero>
  );
}
