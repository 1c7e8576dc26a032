import { screen, userEvent } from '@testing-library/react-native';
import { createNetworkError } from '../../../../dev/inMemoryAccounts';
import {
  createCrewItem,
  createTimeEntry,
  SITE_POSITION,
  WORKDAY_TIME,
} from '../../../../dev/testing/crewRecords';
import { flushUpdates, renderScreen } from '../../../../dev/testing/renderApp';
import { LocationError } from '../../../adapters/LocationError';
import { CrewJobScreen } from './CrewJobScreen';

const CLOCKED_IN = { status: 'in_progress', work: { timeEntries: [createTimeEntry()] } };
const FAR_POSITION = { ...SITE_POSITION, lat: SITE_POSITION.lat + 0.02 };

beforeEach(() => jest.setSystemTime(WORKDAY_TIME));

function failWithoutResponse() {
  throw createNetworkError();
}

async function renderJob({ job, otherItems = [], reading = SITE_POSITION, routes } = {}) {
  const result = await renderScreen(CrewJobScreen, {
    role: 'crew',
    params: { jobId: 'job-1' },
    routes: {
      'GET /crew-schedule': { items: [createCrewItem(job), ...otherItems] },
      'POST /time-entries': {},
      'POST /time-entries/:id/clock-out': {},
      'POST /job-completions': {},
      'POST /job-notes': {},
      ...routes,
    },
  });
  result.adapters.location.getCurrentPosition.mockImplementation(() =>
    reading instanceof Error ? Promise.reject(reading) : Promise.resolve(reading),
  );
  return result;
}

async function pressButton(name) {
  await userEvent.press(screen.getByRole('button', { name }));
  await flushUpdates(1000);
}

it('clocks in on site without a reason', async () => {
  const { server } = await renderJob();

  await pressButton('Clock in');

  expect(server.getRequests('POST /time-entries').map(({ body }) => body)).toEqual([
    {
      id: expect.any(String),
      jobId: 'job-1',
      jobStart: '2026-11-02T15:00:00Z',
      clockIn: expect.stringMatching(/^2026-11-02T15:30/),
      ...SITE_POSITION,
    },
  ]);
});

it('shows a clock-in as pending while the server is unreachable', async () => {
  await renderJob({ routes: { 'POST /time-entries': failWithoutResponse } });

  await pressButton('Clock in');

  expect(screen.getByText('Clocked in at 9:30 AM')).toBeOnTheScreen();
  expect(screen.getByText('1 pending')).toBeOnTheScreen();
});

it('stays clocked in when the schedule cannot be refetched after the clock-in', async () => {
  const { server } = await renderJob();
  server.addRoutes({ 'GET /crew-schedule': failWithoutResponse });

  await pressButton('Clock in');

  expect(screen.getByText('All sent')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Clock out' })).toBeOnTheScreen();
});

it.each([
  ["You're 1.4 mi from the job", { reading: FAR_POSITION }],
  ['Clock in without location', { reading: new LocationError('denied') }],
  [
    'This house has no map pin',
    { job: { property: { address: '12 Elm St', lat: null, lng: null } } },
  ],
])('requires a reason under the title "%s"', async (title, options) => {
  const { server } = await renderJob(options);
  await pressButton('Clock in');

  await pressButton('Clock in');

  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(screen.getByText('Give a reason')).toBeOnTheScreen();
  expect(server.getRequests('POST /time-entries')).toEqual([]);
});

it('sends the typed reason with the position', async () => {
  const { server } = await renderJob({ reading: FAR_POSITION });
  await pressButton('Clock in');
  await userEvent.paste(screen.getByLabelText('Reason'), 'Road closed');

  await pressButton('Clock in');

  const [{ body }] = server.getRequests('POST /time-entries');
  expect(body).toMatchObject({ reason: 'Road closed', ...FAR_POSITION });
});

it('opens the system settings when location access is blocked', async () => {
  const { adapters } = await renderJob({ reading: new LocationError('blocked') });
  adapters.location.openSettings.mockResolvedValue();
  await pressButton('Clock in');

  await pressButton('Open Settings');

  expect(adapters.location.openSettings).toHaveBeenCalledTimes(1);
});

it('clocks out of another job before it clocks in', async () => {
  const { server } = await renderJob({
    otherItems: [createCrewItem({ id: 'job-2', ...CLOCKED_IN })],
  });
  await pressButton('Clock in');

  await pressButton('Switch jobs');

  expect(server.getRequests('POST /time-entries.*').map(({ path }) => path)).toEqual([
    '/time-entries/entry-1/clock-out',
    '/time-entries',
  ]);
});

it('clocks out when the job is marked done', async () => {
  const { server } = await renderJob({ job: CLOCKED_IN });
  await pressButton('Mark done');

  await pressButton('Mark done');

  expect(server.getRequests('POST .*').map(({ path }) => path)).toEqual([
    '/time-entries/entry-1/clock-out',
    '/job-completions',
  ]);
});

it('offers the camera from the empty photos section', async () => {
  await renderJob();

  await pressButton(/No photos yet/);

  expect(screen.getByRole('button', { name: 'Take a photo' })).toBeOnTheScreen();
});

it('reports a photo that cannot be stored and queues nothing', async () => {
  const { adapters } = await renderJob();
  adapters.photos.pickPhoto.mockResolvedValue({ uri: 'file:///tmp/roof.jpg' });
  jest.spyOn(adapters.files, 'copyPhoto').mockRejectedValue(new Error('ENOSPC'));
  await pressButton('Add photos');

  await pressButton('Take a photo');

  expect(screen.getByText(/couldn't be saved on your phone/)).toBeOnTheScreen();
  expect(screen.getByText('No photos yet')).toBeOnTheScreen();
});

it('sends a note that was being typed when the job left the schedule', async () => {
  const { server } = await renderJob();
  await pressButton('Notes');
  await userEvent.paste(screen.getByLabelText('Note'), 'Left the timer on');
  server.addRoutes({ 'GET /crew-schedule': { items: [] } });
  server.emitEvent({ type: 'job', id: 'job-1' });
  await flushUpdates(1000);

  await pressButton('Save note');

  expect(server.getRequests('POST /job-notes')[0].body.text).toBe('Left the timer on');
  expect(screen.getByText('This job is no longer on your schedule')).toBeOnTheScreen();
});
