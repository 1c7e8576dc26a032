import { View } from 'react-native';
import { createThemedStyles, DetailRow, Divider, Notice, Sheet } from '../../../design-system';
import { formatCurrency } from '../../../lib/money';
import { LineItemList } from '../../documents/components/LineItemList';
import { TotalsSummary } from '../../documents/components/TotalsSummary';

function OfferPricing({ offer: { pricing, isImported, previousTotal, lacksRenewalPrice } }) {
  const styles = useStyles();
  return (
    <View>
      {lacksRenewalPrice && (
        <Notice
          tone="warning"
          message="This client bought their lights, but the product has no renewal price. Add one in Settings, under Price book."
        />
      )}
      <LineItemList items={pricing.items} />
      <Divider style={styles.divider} />
      <TotalsSummary totals={pricing} taxRate={pricing.taxRate} discountPct={pricing.discountPct}>
        <DetailRow
          label={isImported ? 'Imported price, before tax' : 'Last season'}
          value={formatCurrency(previousTotal)}
        />
      </TotalsSummary>
    </View>
  );
}

export function OfferSheet({ offer, isOpen, onClose }) {
  return (
    <Sheet
      title={offer?.client.name}
      subtitle={offer?.property?.address}
      isOpen={isOpen}
      onClose={onClose}
    >
      {offer && <OfferPricing offer={offer} />}
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  divider: { marginBottom: spacing.sm },
}));
