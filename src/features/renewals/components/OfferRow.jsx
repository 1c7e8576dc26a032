import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import {
  Badge,
  Card,
  CheckMark,
  createThemedStyles,
  Text,
  Touchable,
  useTheme,
} from '../../../design-system';
import { formatStreet } from '../../../lib/addresses';
import { formatCurrency } from '../../../lib/money';

const FULL_PRICE_BADGE = { tone: 'warning', label: 'Owns lights, full price' };
const RENEWAL_PRICE_BADGE = { tone: 'info', label: 'Owns lights, renewal price' };

export function OfferRow({ offer, isSelected, onToggle, onOpen }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { client, property, pricing, previousTotal, lacksRenewalPrice } = offer;
  const ownsLights = offer.ownership === 'sold';
  const total = formatCurrency(pricing.total);

  return (
    <Card padded={false}>
      <View style={styles.row}>
        <Touchable role="checkbox" aria-checked={isSelected} onPress={onToggle} style={styles.home}>
          <CheckMark isChecked={isSelected} />
          <View style={styles.titles}>
            <Text variant="bodyStrong" numberOfLines={1}>
              {client.name}
            </Text>
            <Text variant="footnote" color="textSecondary" numberOfLines={1}>
              {property ? formatStreet(property.address) : 'No address'}
            </Text>
          </View>
        </Touchable>
        <Touchable
          aria-label={`${total}, price details for ${client.name}`}
          onPress={onOpen}
          style={styles.price}
        >
          <View>
            <Text variant="bodyStrong" align="right" tabular>
              {total}
            </Text>
            <Text variant="caption" color="textTertiary" align="right" tabular>
              {`was ${formatCurrency(previousTotal)}${offer.isImported && pricing.tax > 0 ? ' + tax' : ''}`}
            </Text>
          </View>
          <ChevronRight size={18} color={colors.textTertiary} />
        </Touchable>
      </View>
      {(ownsLights || !client.email) && (
        <View style={styles.badges}>
          {ownsLights && (
            <Badge {...(lacksRenewalPrice ? FULL_PRICE_BADGE : RENEWAL_PRICE_BADGE)} />
          )}
          {!client.email && <Badge tone="neutral" label="No email" />}
        </View>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row' },
  home: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingLeft: spacing.md,
  },
  titles: { flex: 1 },
  price: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, padding: spacing.sm },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
  },
}));
