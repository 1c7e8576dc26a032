import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { ROUTES } from '../../navigation/routeNames';
import { JobFormScreen } from '../jobs/screens/JobFormScreen';
import { CalendarScreen } from './screens/CalendarScreen';
import { RainDayScreen } from './screens/RainDayScreen';
import { ScheduleBatchScreen } from './screens/ScheduleBatchScreen';
import { UnscheduledScreen } from './screens/UnscheduledScreen';

export const calendarTab = {
  name: ROUTES.Calendar,
  component: CalendarScreen,
  title: 'Calendar',
  icon: CalendarDays,
};

export const calendarRoutes = [
  { name: ROUTES.JobForm, component: JobFormScreen },
  { name: ROUTES.Unscheduled, component: UnscheduledScreen },
  { name: ROUTES.ScheduleBatch, component: ScheduleBatchScreen },
  { name: ROUTES.RainDay, component: RainDayScreen },
];
