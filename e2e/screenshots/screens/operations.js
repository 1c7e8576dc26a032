import { pressButtons } from './interactions';

const getRouteParams = ({ today, crew }) => ({ date: today, crewId: crew.id });

export const OPERATIONS_SCREENS = [
  { route: 'Calendar', isTab: true },
  { route: 'JobList', getParams: () => ({ filter: 'today' }) },
  { route: 'JobDetail', getParams: ({ job }) => ({ jobId: job.id }) },
  { route: 'JobForm' },
  { route: 'Unscheduled' },
  { route: 'ScheduleBatch', getParams: ({ unscheduledJob }) => ({ jobIds: [unscheduledJob.id] }) },
  { route: 'Routes' },
  { route: 'MyJobs' },
  { route: 'ReorderRoute', getParams: getRouteParams },
  { route: 'RainDay', getParams: getRouteParams },
  { route: 'PlanSeason' },
  {
    route: 'PlanSeason',
    resultRoute: 'PlanReview',
    variant: 'review',
    interact: async (page) => {
      await pressButtons('Propose a plan')(page);
      await page.getByRole('button', { name: /^Book / }).waitFor({ timeout: 60_000 });
    },
    states: ['filled'],
  },
  { route: 'Inventory' },
  { route: 'InventoryItem', getParams: ({ item }) => ({ itemId: item.id }) },
  { route: 'InventoryItemForm', states: ['filled', 'offline'] },
  { route: 'StockMovement', getParams: ({ item }) => ({ kind: 'transfer', itemId: item.id }) },
  { route: 'UsageReview' },
  {
    route: 'Installation',
    getParams: ({ job: { property } }) => ({ propertyId: property.id, address: property.address }),
  },
  { route: 'Timesheets' },
  {
    route: 'WeekEntries',
    getParams: ({ timesheet }) => ({ weekStart: timesheet.weekStart, title: 'Riley Demo' }),
  },
  { route: 'TimeReview' },
  { route: 'TimeEntry', getParams: ({ timeEntry }) => ({ entryId: timeEntry.id }) },
  { route: 'NewTimeEntry', getParams: ({ today }) => ({ date: today }) },
  {
    route: 'TimeCorrection',
    getParams: ({ timeEntry }) => ({ entry: timeEntry }),
    states: ['filled', 'offline'],
  },
];
