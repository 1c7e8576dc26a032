import { screen } from '@testing-library/react-native';
import { createCrewItem, createTimeEntry, WORKDAY_TIME } from '../../../../dev/testing/crewRecords';
import { renderScreen } from '../../../../dev/testing/renderApp';
import { ScheduleScreen } from './ScheduleScreen';
import { TodayScreen } from './TodayScreen';

const YESTERDAY = { start: '2026-11-01T15:00:00Z', end: '2026-11-01T17:00:00Z' };
const TOMORROW = { start: '2026-11-03T15:00:00Z', end: '2026-11-03T17:00:00Z' };

beforeEach(() => jest.setSystemTime(WORKDAY_TIME));

function renderJobs(jobs, ScreenComponent = TodayScreen) {
  const items = jobs.map((fields, index) =>
    createCrewItem({ id: `job-${index}`, clientName: `Client ${index}`, ...fields }),
  );
  return renderScreen(ScreenComponent, {
    role: 'crew',
    routes: { 'GET /crew-schedule': { items } },
  });
}

function getClientNames() {
  return screen.getAllByText(/^Client \d$/).map(({ props }) => props.children);
}

it("shows the current day of the company's time zone", async () => {
  jest.setSystemTime(new Date('2026-11-03T03:00:00Z'));
  await renderJobs([{}, TOMORROW]);
  expect(getClientNames()).toEqual(['Client 0']);
});

it('says so when there are no jobs', async () => {
  await renderJobs([]);
  expect(screen.getByText('No jobs today')).toBeOnTheScreen();
});

it('excludes cancelled jobs from the progress count', async () => {
  await renderJobs([{ status: 'done' }, { status: 'cancelled' }, {}]);
  expect(screen.getByText('1 of 2 done')).toBeOnTheScreen();
});

it("keeps the server's route order, whatever the start times", async () => {
  await renderJobs([{ start: '2026-11-02T16:00:00Z' }, { start: '2026-11-02T14:00:00Z' }]);
  expect(getClientNames()).toEqual(['Client 0', 'Client 1']);
});

it('lists the job in progress before an earlier job that is not started', async () => {
  await renderJobs([{}, { status: 'in_progress' }]);
  expect(getClientNames()[0]).toBe('Client 1');
});

it('keeps an unfinished job of an earlier day', async () => {
  await renderJobs([{ ...YESTERDAY, status: 'in_progress' }]);
  expect(getClientNames()).toEqual(['Client 0']);
});

it('offers Clock out on a job that a teammate marked done', async () => {
  await renderJobs([{}, { status: 'done', work: { timeEntries: [createTimeEntry()] } }]);
  expect(screen.getByRole('button', { name: 'Clock out' })).toBeOnTheScreen();
});

it('does not offer Clock out for an entry that was left open yesterday', async () => {
  const timeEntries = [createTimeEntry({ clockIn: YESTERDAY.start })];
  await renderJobs([{ ...YESTERDAY, status: 'in_progress', work: { timeEntries } }]);
  expect(screen.queryByRole('button', { name: 'Clock out' })).toBeNull();
});

it('says so when every job is done', async () => {
  await renderJobs([{ status: 'done' }, { status: 'done' }]);
  expect(screen.getByText('All done for today')).toBeOnTheScreen();
});

it('groups the schedule by day, from today on', async () => {
  await renderJobs([TOMORROW, {}, YESTERDAY], ScheduleScreen);
  const dayTitles = screen.getAllByText(/, Nov \d$/).map(({ props }) => props.children);
  expect(dayTitles).toEqual(['Today, Nov 2', 'Tomorrow, Nov 3']);
});
