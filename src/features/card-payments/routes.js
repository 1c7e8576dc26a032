import { ROUTES } from '../../navigation/routeNames';
import { CardAccountScreen } from './screens/CardAccountScreen';

export const cardAccountRoute = { name: ROUTES.CardAccount, component: CardAccountScreen };
