import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { ROUTES } from '../../navigation/routeNames';
import { TodayScreen } from './screens/TodayScreen';

export const todayTab = {
  name: ROUTES.Today,
  component: TodayScreen,
  title: 'Today',
  icon: CalendarCheck,
};
