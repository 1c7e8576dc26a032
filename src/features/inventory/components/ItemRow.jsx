import { useNavigation } from '@react-navigation/native';
import Package from 'lucide-react-native/icons/package';
import { View } from 'react-native';
import { Badge, Card, createThemedStyles, IconTile, Text } from '../../../design-system';
import { ROUTES } from '../../../navigation/routeNames';
import { describeStockLocations, formatStock, getLocationQty, getStockBadge } from '../stock';

/** With `locationId`, the figure is the stock at that location instead of the total. */
export function ItemRow({ item, locationId }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const badge = getStockBadge(item);
  const qty = locationId ? getLocationQty(item, locationId) : item.onHand;

  return (
    <Card
      style={styles.card}
      onPress={() => navigation.navigate(ROUTES.InventoryItem, { itemId: item.id })}
    >
      <IconTile icon={Package} tone={badge?.tone ?? 'primary'} size={44} />
      <View style={styles.body}>
        <View style={styles.line}>
          <Text variant="bodyStrong" numberOfLines={2} style={styles.body}>
            {item.name}
          </Text>
          <Text variant="bodyStrong" tabular>
            {formatStock(qty, item)}
          </Text>
        </View>
        <View style={styles.line}>
          <View style={styles.body}>
            {Boolean(item.sku) && (
              <Text variant="footnote" color="textSecondary" numberOfLines={1}>
                {item.sku}
              </Text>
            )}
            <Text variant="caption" color="textTertiary" numberOfLines={1}>
              {describeStockLocations(item) || 'None on hand'}
            </Text>
          </View>
          {badge && <Badge {...badge} />}
        </View>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  body: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
}));
