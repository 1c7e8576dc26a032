import { View } from 'react-native';
import {
  Badge,
  Card,
  createThemedStyles,
  DetailRow,
  Divider,
  Notice,
  Text,
} from '../../../design-system';
import { formatDate } from '../../../lib/dates';
import { formatCurrency } from '../../../lib/money';
import { getDueLabel, getInvoiceStatus } from '../../documents/statuses';

/** What is due now, apart from the balance; or why nothing is. */
export function InvoiceStatusCard({ invoice }) {
  const styles = useStyles();
  const { balance, company, dueDate, dueNow, isDepositOutstanding, status } = invoice;

  if (invoice.overpaid > 0) {
    const title = `You paid ${formatCurrency(invoice.overpaid)} more than you owe`;
    return <Notice title={title} message={`${company.name} has been asked to refund it.`} />;
  }
  if (status === 'paid')
    return <Notice tone="success" title="Paid in full" message="Thank you. Nothing more is due." />;
  if (status === 'void')
    return <Notice title="This invoice was canceled" message="You don't owe anything on it." />;
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Text variant="label" color="textSecondary">
          {dueDate && !isDepositOutstanding ? 'Balance due' : getDueLabel(invoice)}
        </Text>
        <Badge {...getInvoiceStatus(invoice, company.timeZone)} />
      </View>
      <Text variant="display" tabular>
        {formatCurrency(dueNow)}
      </Text>
      {Boolean(dueDate) && (
        <Text variant="footnote" color="textSecondary">
          {`${isDepositOutstanding ? 'Balance due' : 'Due'} by ${formatDate(dueDate, company.timeZone)}`}
        </Text>
      )}
      {dueNow < balance && (
        <>
          <Divider style={styles.divider} />
          <DetailRow label="Due later" value={formatCurrency(balance - dueNow)} />
          <DetailRow label="Balance" value={formatCurrency(balance)} />
        </>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { gap: 2 },
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  divider: { marginTop: spacing.md, marginBottom: spacing.xs },
}));
