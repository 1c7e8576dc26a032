import { ROUTES } from '../../navigation/routeNames';
import { RenewalReviewScreen } from './screens/RenewalReviewScreen';
import { RenewalTermsScreen } from './screens/RenewalTermsScreen';

export const renewalRoutes = [
  { name: ROUTES.RenewalTerms, component: RenewalTermsScreen },
  { name: ROUTES.RenewalReview, component: RenewalReviewScreen },
];
