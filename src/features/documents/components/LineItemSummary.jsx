import { View } from 'react-native';
import { Badge, createThemedStyles, Text } from '../../../design-system';
import { calculateLineTotal, formatCurrency } from '../../../lib/money';
import { formatQuantity } from '../../../lib/numbers';

/** "120 ft × $4.00". A count needs no unit, so "each" is left out. */
export function formatLinePricing({ qty, unit, unitPrice }) {
  const unitSuffix = unit && unit !== 'each' ? ` ${unit}` : '';
  return `${formatQuantity(qty)}${unitSuffix} × ${formatCurrency(unitPrice)}`;
}

export function LineItemSummary({ item, style }) {
  const styles = useStyles();
  const isIncluded = !item.optional || item.selected;

  return (
    <View style={[styles.line, style]}>
      <View style={styles.heading}>
        <Text variant="bodyStrong" style={styles.description}>
          {item.description}
        </Text>
        <Text variant="bodyStrong" color={isIncluded ? 'text' : 'textTertiary'} tabular>
          {formatCurrency(calculateLineTotal(item))}
        </Text>
      </View>
      <View style={styles.details}>
        <Text variant="footnote" color="textSecondary" tabular>
          {formatLinePricing(item)}
          {item.taxable === false && ' · No tax'}
        </Text>
        {item.optional && (
          <Badge
            label={item.selected ? 'Optional, included' : 'Optional, not included'}
            tone={item.selected ? 'primary' : 'neutral'}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  line: { gap: 2, paddingVertical: spacing.md },
  heading: { flexDirection: 'row', gap: spacing.md },
  description: { flex: 1 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
}));
