import Menu from 'lucide-react-native/icons/menu';
import { ROUTES } from '../../navigation/routeNames';
import { MoreScreen } from './screens/MoreScreen';

export const moreTab = { name: ROUTES.More, component: MoreScreen, title: 'More', icon: Menu };
