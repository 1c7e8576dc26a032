import { ROUTES } from '../../navigation/routeNames';
import { PlanReviewScreen } from './screens/PlanReviewScreen';
import { PlanSeasonScreen } from './screens/PlanSeasonScreen';

export const planningRoutes = [
  { name: ROUTES.PlanSeason, component: PlanSeasonScreen },
  { name: ROUTES.PlanReview, component: PlanReviewScreen },
];
