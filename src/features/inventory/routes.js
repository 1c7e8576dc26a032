import Package from 'lucide-react-native/icons/package';
import { ROUTES } from '../../navigation/routeNames';
import { InventoryItemFormScreen } from './screens/InventoryItemFormScreen';
import { InventoryItemScreen } from './screens/InventoryItemScreen';
import { InventoryScreen } from './screens/InventoryScreen';
import { StockMovementScreen } from './screens/StockMovementScreen';
import { UsageReviewScreen } from './screens/UsageReviewScreen';

export const inventoryTab = {
  name: ROUTES.Inventory,
  component: InventoryScreen,
  title: 'Inventory',
  icon: Package,
};

export const crewInventoryRoutes = [
  { name: ROUTES.InventoryItem, component: InventoryItemScreen },
  { name: ROUTES.StockMovement, component: StockMovementScreen },
];

export const inventoryRoutes = [
  ...crewInventoryRoutes,
  { name: ROUTES.Inventory, component: InventoryScreen },
  { name: ROUTES.InventoryItemForm, component: InventoryItemFormScreen },
  { name: ROUTES.UsageReview, component: UsageReviewScreen },
];
