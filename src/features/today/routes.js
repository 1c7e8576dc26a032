import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { ROUTES } from '../../navigation/routeNames';
import { ScheduleScreen } from './screens/ScheduleScreen';
import { TodayScreen } from './screens/TodayScreen';

export const todayTab = {
  name: ROUTES.Today,
  component: TodayScreen,
  title: 'Today',
  icon: CalendarCheck,
};

export const scheduleTab = {
  name: ROUTES.Schedule,
  component: ScheduleScreen,
  title: 'Schedule',
  icon: CalendarDays,
};
