import { ROUTES } from '../../navigation/routeNames';
import { QuickMeasureScreen } from './screens/QuickMeasureScreen';

export const measurementRoutes = [
  // The iOS back swipe would compete with dragging a point near the left edge.
  { name: ROUTES.QuickMeasure, component: QuickMeasureScreen, options: { gestureEnabled: false } },
];
