import { ROUTES } from '../../navigation/routeNames';
import { NewTimeEntryScreen } from './screens/NewTimeEntryScreen';
import { TimeCorrectionScreen } from './screens/TimeCorrectionScreen';
import { TimeEntryScreen } from './screens/TimeEntryScreen';
import { TimeReviewScreen } from './screens/TimeReviewScreen';
import { TimesheetsScreen } from './screens/TimesheetsScreen';
import { WeekEntriesScreen } from './screens/WeekEntriesScreen';

export const timesheetRoutes = [
  { name: ROUTES.Timesheets, component: TimesheetsScreen },
  { name: ROUTES.WeekEntries, component: WeekEntriesScreen },
  { name: ROUTES.TimeReview, component: TimeReviewScreen },
  { name: ROUTES.TimeEntry, component: TimeEntryScreen },
  { name: ROUTES.NewTimeEntry, component: NewTimeEntryScreen },
  { name: ROUTES.TimeCorrection, component: TimeCorrectionScreen },
];
