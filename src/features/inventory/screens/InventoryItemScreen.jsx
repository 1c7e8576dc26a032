import Pencil from 'lucide-react-native/icons/pencil';
import { View } from 'react-native';
import { api, useGetInventoryItemQuery } from '../../../api/api';
import { QueryView } from '../../../api/QueryView';
import { usePagedQuery } from '../../../api/usePagedQuery';
import { useRefreshWithTags } from '../../../api/useRefreshWithTags';
import {
  createThemedStyles,
  IconButton,
  InlineList,
  MenuGroup,
  MenuRow,
  Notice,
  QuickAction,
  Screen,
  ScreenHeader,
  ScrollContent,
  Section,
  Text,
} from '../../../design-system';
import { ROUTES } from '../../../navigation/routeNames';
import { EMPTY_HISTORY } from '../components/HistoryTab';
import { MovementCard } from '../components/MovementCard';
import { useIsOffice } from '../hooks/useIsOffice';
import { MOVEMENT_KINDS } from '../movementKinds';
import { formatStock, LOCATION_KINDS } from '../stock';

const ACTIONS = [
  { kind: 'receipt', label: 'Receive', isOfficeOnly: true },
  { kind: 'transfer', label: 'Transfer' },
  { kind: 'adjustment', label: 'Count', isOfficeOnly: true },
];

function renderMovement(movement) {
  return <MovementCard movement={movement} hasItemName={false} />;
}

function ItemContent({ item, navigation, onRefresh }) {
  const styles = useStyles();
  const isOffice = useIsOffice();
  const movements = usePagedQuery(api.endpoints.listMovements, { itemId: item.id, limit: 10 });
  const actions = ACTIONS.filter(({ isOfficeOnly }) => isOffice || !isOfficeOnly);

  return (
    <ScrollContent onRefresh={onRefresh}>
      <View style={styles.hero}>
        <Text role="heading" aria-level={2} variant="subheading" align="center">
          {item.name}
        </Text>
        <Text variant="display" tabular align="center">
          {formatStock(item.onHand, item)}
        </Text>
        <Text variant="footnote" color="textSecondary" align="center">
          {item.sku ? `On hand · ${item.sku}` : 'On hand'}
        </Text>
      </View>
      {item.archived ? (
        <Notice message="This item was removed from your inventory." />
      ) : (
        <View style={styles.actions}>
          {actions.map(({ kind, label }) => (
            <QuickAction
              key={kind}
              label={label}
              icon={MOVEMENT_KINDS[kind].icon}
              tone={MOVEMENT_KINDS[kind].tone}
              onPress={() => navigation.navigate(ROUTES.StockMovement, { kind, itemId: item.id })}
            />
          ))}
        </View>
      )}
      {item.isLow && !item.archived && (
        <Notice
          tone="warning"
          title={item.onHand === 0 ? 'Out of stock' : 'Running low'}
          message={`The low-stock level is ${formatStock(item.lowStockQty, item)}.`}
        />
      )}
      {item.stock.length > 0 && (
        <Section title="By location">
          <MenuGroup>
            {item.stock.map(({ location, qty }) => (
              <MenuRow
                key={location.id}
                aria-label={`${location.name}, ${formatStock(qty, item)}`}
                title={location.name}
                icon={LOCATION_KINDS[location.kind].icon}
                value={formatStock(qty, item)}
                emphasized
              />
            ))}
          </MenuGroup>
        </Section>
      )}
      <Section title="History">
        <InlineList {...movements} renderItem={renderMovement} empty={EMPTY_HISTORY} />
      </Section>
    </ScrollContent>
  );
}

export function InventoryItemScreen({ navigation, route }) {
  const query = useGetInventoryItemQuery({ id: route.params.itemId });
  const refreshQueries = useRefreshWithTags(query, ['inventory']);
  const isEditable = useIsOffice() && query.currentData?.archived === false;

  return (
    <Screen>
      <ScreenHeader
        title="Item"
        onBack={navigation.goBack}
        actions={
          isEditable && (
            <IconButton
              icon={Pencil}
              label="Edit item"
              onPress={() =>
                navigation.navigate(ROUTES.InventoryItemForm, { item: query.currentData })
              }
            />
          )
        }
      />
      <QueryView query={query}>
        {(item) => <ItemContent item={item} navigation={navigation} onRefresh={refreshQueries} />}
      </QueryView>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  hero: { gap: spacing.xs },
  actions: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
}));
