// No interaction here lets queued work reach the server, because all captures share the demo data.
import { expect } from '../../support/fixtures';
import { disconnect } from '../states';
import { createVariant } from './createVariant';
import { pressButtons } from './interactions';

const REMOTE_POSITION = { latitude: 41, longitude: -88 };
const REFUSED_CLOCK_IN = {
  status: 422,
  headers: { 'Access-Control-Allow-Origin': '*' },
  json: {
    code: 'reason_required',
    message: "You're more than 300 m from the job. Add a reason.",
    fields: {},
  },
};

const getJobParams = ({ job }) => ({ jobId: job.id });

async function openReasonSheet(page) {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation(REMOTE_POSITION);
  await pressButtons('Clock in')(page);
  await page.getByRole('textbox', { name: 'Reason' }).waitFor();
}

async function queueWork(page) {
  await openReasonSheet(page);
  await page.getByRole('radio', { name: 'Parked farther away' }).click();
  await pressButtons('Clock in', 'Notes')(page);
  await page.getByRole('textbox', { name: 'Note' }).fill('The gutter by the garage is loose.');
  await pressButtons('Save note')(page);
  const toast = page.getByText('Note added');
  await expect(toast).toBeInViewport();
  await expect(toast).not.toBeInViewport();
}

async function queueWorkOffline(page) {
  await page
    .getByRole('img', { name: /^House at/ })
    .last()
    .waitFor();
  await disconnect(page);
  await queueWork(page);
}

async function openQueuedWork(page) {
  await queueWorkOffline(page);
  await pressButtons(/^Sync, /)(page);
}

async function openFailedWork(page) {
  await page.route('**/time-entries', (route) => route.fulfill(REFUSED_CLOCK_IN));
  await page.route('**/job-notes', (route) => route.abort('timedout'));
  await queueWork(page);
  await pressButtons('Sync, 1 not sent')(page);
}

const TAB_OPTIONS = { isTab: true };
const JOB_OPTIONS = { getParams: getJobParams };

export const CREW_SCREENS = [
  { route: 'Today', isTab: true },
  createVariant('Today', 'reason', openReasonSheet, TAB_OPTIONS),
  createVariant('Today', 'pending', queueWorkOffline, TAB_OPTIONS),
  { route: 'Schedule', isTab: true },
  { route: 'Inventory', isTab: true },
  { route: 'More', isTab: true, states: ['filled'] },
  { route: 'JobDetail', getParams: getJobParams },
  createVariant('JobDetail', 'pending', queueWorkOffline, JOB_OPTIONS),
  createVariant('JobDetail', 'materials', pressButtons('Log materials'), JOB_OPTIONS),
  createVariant('JobDetail', 'bin', pressButtons('Add a bin'), JOB_OPTIONS),
  { route: 'CrewInstallation', getParams: ({ job }) => ({ job }) },
  { route: 'LoadList' },
  { route: 'CrewBinLink', getParams: () => ({ propertyId: null }), states: ['filled', 'loading'] },
  { route: 'Sync', states: ['empty', 'offline'] },
  createVariant('Today', 'sync-queued', openQueuedWork, { ...TAB_OPTIONS, resultRoute: 'Sync' }),
  createVariant('Today', 'sync-failed', openFailedWork, { ...TAB_OPTIONS, resultRoute: 'Sync' }),
].map((screen) => ({ ...screen, role: 'crew' }));
