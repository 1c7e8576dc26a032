import { ROUTES } from '../../navigation/routeNames';
import { AssistantScreen } from './screens/AssistantScreen';

export const assistantRoute = { name: ROUTES.Assistant, component: AssistantScreen };
