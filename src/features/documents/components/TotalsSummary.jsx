import { View } from 'react-native';
import { createThemedStyles, DetailRow, Divider, Text } from '../../../design-system';
import { formatCurrency } from '../../../lib/money';
import { formatPercent } from '../../../lib/numbers';

function appendPercent(label, percent) {
  return percent ? `${label} (${formatPercent(percent)})` : label;
}

/**
 * `totals` is `{ subtotal, discount, tax, total, deposit }` in cents. The deposit row is shown only
 * with `depositPct`, and `children` are further rows. It has no card or padding of its own.
 */
export function TotalsSummary({
  totals,
  taxRate,
  taxNote,
  discountPct,
  depositPct,
  children,
  style,
}) {
  const styles = useStyles();
  return (
    <View role="group" aria-label="Totals" style={style}>
      <DetailRow label="Subtotal" value={formatCurrency(totals.subtotal)} />
      {totals.discount > 0 && (
        <DetailRow
          label={appendPercent('Discount', discountPct)}
          value={formatCurrency(-totals.discount)}
          valueColor="success"
        />
      )}
      <DetailRow label={appendPercent('Tax', taxRate)} value={formatCurrency(totals.tax)} />
      {Boolean(taxNote) && (
        <Text variant="footnote" color="warning">
          {taxNote}
        </Text>
      )}
      <Divider style={styles.divider} />
      <DetailRow emphasized label="Total" value={formatCurrency(totals.total)} />
      {depositPct > 0 && (
        <DetailRow
          label={appendPercent('Deposit', depositPct)}
          value={formatCurrency(totals.deposit)}
        />
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  divider: { marginVertical: spacing.sm },
}));
