import { createVariant } from './createVariant';
import { pressButtons } from './interactions';

const getRouteParams = ({ today, crew }) => ({ date: today, crewId: crew.id });
const getJobParams = ({ job }) => ({ jobId: job.id });
const getUnscheduledJobParams = ({ unscheduledJob }) => ({ jobId: unscheduledJob.id });
const getBinParams = ({ bin }) => ({ binId: bin.id });

// Eight more hours on site run past any crew's working day.
const OVERTIME_STEP_COUNT = 32;

function selectControl(role, name) {
  return (page) => page.getByRole(role, { name }).click();
}

async function bookWithConflict(page) {
  await pressButtons('Reschedule')(page);
  const extendButton = page.getByRole('button', { name: '15 minutes more' });
  await extendButton.click({ clickCount: OVERTIME_STEP_COUNT });
  await pressButtons('Save booking')(page);
  await page.getByRole('button', { name: 'Book anyway' }).waitFor();
}

const CALENDAR_VIEW_OPTIONS = { isTab: true, states: ['filled', 'empty'] };
const INVENTORY_TAB_OPTIONS = { states: ['filled', 'empty'] };

export const OPERATIONS_SCREENS = [
  { route: 'Calendar', isTab: true },
  createVariant('Calendar', 'week', selectControl('radio', 'Week'), CALENDAR_VIEW_OPTIONS),
  createVariant('Calendar', 'list', selectControl('radio', 'List'), CALENDAR_VIEW_OPTIONS),
  { route: 'JobList', getParams: () => ({ filter: 'today' }) },
  { route: 'JobDetail', getParams: getJobParams },
  createVariant('JobDetail', 'booking', pressButtons('Reschedule'), { getParams: getJobParams }),
  createVariant('JobDetail', 'booking-conflict', bookWithConflict, { getParams: getJobParams }),
  createVariant('JobDetail', 'booking-invalid', pressButtons('Schedule', 'Save booking'), {
    getParams: getUnscheduledJobParams,
  }),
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
  createVariant('Inventory', 'needed', selectControl('tab', 'Needed'), INVENTORY_TAB_OPTIONS),
  createVariant('Inventory', 'history', selectControl('tab', 'History'), INVENTORY_TAB_OPTIONS),
  createVariant('Inventory', 'locations', selectControl('tab', 'Locations'), INVENTORY_TAB_OPTIONS),
  { route: 'InventoryItem', getParams: ({ item }) => ({ itemId: item.id }) },
  { route: 'InventoryItemForm', states: ['filled', 'offline'] },
  { route: 'StockMovement', getParams: ({ item }) => ({ kind: 'transfer', itemId: item.id }) },
  { route: 'UsageReview' },
  { route: 'StorageBins' },
  createVariant('StorageBins', 'labels', pressButtons('Print labels')),
  { route: 'StorageBin', getParams: getBinParams },
  { route: 'StorageBinForm', getParams: ({ bin }) => ({ bin }), states: ['filled'] },
  {
    route: 'Installation',
    getParams: ({ job: { property } }) => ({ propertyId: property.id, address: property.address }),
  },
  { route: 'Timesheets' },
  createVariant('Timesheets', 'last-week', pressButtons('Previous week')),
  {
    route: 'WeekEntries',
    getParams: ({ timesheet: { weekStart, people } }) => ({
      weekStart,
      title: people[0].user.name,
      userId: people[0].user.id,
    }),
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
