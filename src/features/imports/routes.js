import { ROUTES } from '../../navigation/routeNames';
import { ImportClientsScreen } from './screens/ImportClientsScreen';
import { ImportColumnsScreen } from './screens/ImportColumnsScreen';
import { ImportReviewScreen } from './screens/ImportReviewScreen';
import { PlacePinScreen } from './screens/PlacePinScreen';
import { UnpinnedPropertiesScreen } from './screens/UnpinnedPropertiesScreen';

export const importRoutes = [
  { name: ROUTES.ImportClients, component: ImportClientsScreen },
  { name: ROUTES.ImportReview, component: ImportReviewScreen },
  { name: ROUTES.ImportColumns, component: ImportColumnsScreen },
  { name: ROUTES.UnpinnedProperties, component: UnpinnedPropertiesScreen },
  { name: ROUTES.PlacePin, component: PlacePinScreen },
];
