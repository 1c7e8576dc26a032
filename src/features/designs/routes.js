import { ROUTES } from '../../navigation/routeNames';
import { DesignStudioScreen } from './screens/DesignStudioScreen';

export const designRoutes = [
  // The iOS back swipe would compete with dragging the divider or a point near the left edge.
  { name: ROUTES.DesignStudio, component: DesignStudioScreen, options: { gestureEnabled: false } },
];
