import { ROUTES } from '../../navigation/routeNames';
import { EstimateDetailScreen } from './screens/EstimateDetailScreen';
import { EstimateEditorScreen } from './screens/EstimateEditorScreen';
import { EstimatesScreen } from './screens/EstimatesScreen';

export const estimateRoutes = [
  { name: ROUTES.Estimates, component: EstimatesScreen },
  { name: ROUTES.EstimateDetail, component: EstimateDetailScreen },
  { name: ROUTES.EstimateEditor, component: EstimateEditorScreen },
];
