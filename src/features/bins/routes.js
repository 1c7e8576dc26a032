import { ROUTES } from '../../navigation/routeNames';
import { CrewBinLinkScreen } from './screens/CrewBinLinkScreen';
import { StorageBinFormScreen } from './screens/StorageBinFormScreen';
import { StorageBinScreen } from './screens/StorageBinScreen';
import { StorageBinsScreen } from './screens/StorageBinsScreen';

export const binRoutes = [
  { name: ROUTES.StorageBins, component: StorageBinsScreen },
  { name: ROUTES.StorageBin, component: StorageBinScreen },
  { name: ROUTES.StorageBinForm, component: StorageBinFormScreen },
];

export const crewBinLinkRoute = { name: ROUTES.CrewBinLink, component: CrewBinLinkScreen };
