import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Badge, Card, createThemedStyles, Text } from '../../../design-system';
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
      <View style={styles.line}>
        <Text variant="bodyStrong" numberOfLines={2} style={styles.body}>
          {item.name}
        </Text>
        <Text variant="subheading" color={badge?.tone ?? 'text'} tabular>
          {formatStock(qty, item)}
        </Text>
      </View>
      {(item.sku !== null || badge) && (
        <View style={styles.line}>
          <Text variant="footnote" color="textSecondary" numberOfLines={1} style={styles.body}>
            {item.sku}
          </Text>
          {badge && <Badge {...badge} />}
        </View>
      )}
      <Text variant="caption" color="textTertiary" numberOfLines={2}>
        {describeStockLocations(item) || 'None on hand'}
      </Text>
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { gap: 2, paddingVertical: spacing.md },
  body: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
}));
