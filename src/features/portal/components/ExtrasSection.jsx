import { MenuGroup, Section, Switch } from '../../../design-system';
import { calculateLineTotal, formatCurrency } from '../../../lib/money';
import { formatLinePricing } from '../../documents/components/LineItemSummary';

function formatExtraPrice(item) {
  const price = `+${formatCurrency(calculateLineTotal(item))}`;
  return item.qty === 1 ? price : `${price} · ${formatLinePricing(item)}`;
}

/** A switch for each optional one of `items`. `onSelect(index, isSelected)` indexes all `items`. */
export function ExtrasSection({ items, onSelect }) {
  if (!items.some((item) => item.optional)) return null;
  return (
    <Section title="Optional extras">
      <MenuGroup>
        {items.map(
          (item, index) =>
            item.optional && (
              <Switch
                key={index}
                inset
                label={item.description}
                aria-label={`${item.description}, ${formatCurrency(calculateLineTotal(item))}`}
                description={formatExtraPrice(item)}
                value={item.selected}
                onValueChange={(isSelected) => onSelect(index, isSelected)}
              />
            ),
        )}
      </MenuGroup>
    </Section>
  );
}
