import { screen } from '@testing-library/react-native';
import { renderScreen } from '../../../../dev/testing/renderApp';
import { TodayScreen } from './TodayScreen';

function renderToday(statuses) {
  const items = statuses.map((status, index) => ({
    id: `job-${index}`,
    type: 'install',
    status,
    start: '2026-11-02T15:00:00Z',
    end: '2026-11-02T17:00:00Z',
    client: { name: `Client ${index}`, phone: null },
    property: null,
  }));
  return renderScreen(TodayScreen, {
    role: 'crew',
    routes: { 'GET /jobs': { items, nextCursor: null } },
  });
}

it("requests the current day of the company's time zone", async () => {
  jest.setSystemTime(new Date('2026-11-03T03:00:00Z'));
  const { server } = await renderToday([]);
  expect(server.getRequests('GET /jobs')[0].query.date).toBe('2026-11-02');
});

it('says so when there are no jobs', async () => {
  await renderToday([]);
  expect(screen.getByText('No jobs today')).toBeOnTheScreen();
});

it('excludes cancelled jobs from the progress count', async () => {
  await renderToday(['done', 'cancelled', 'scheduled']);
  expect(screen.getByText('1 of 2 done')).toBeOnTheScreen();
});

it('lists the job in progress before an earlier job that is not started', async () => {
  await renderToday(['scheduled', 'in_progress']);
  expect(screen.getAllByText(/^Client \d$/)[0]).toHaveTextContent('Client 1');
});

it('says so when every job is done', async () => {
  await renderToday(['done', 'done']);
  expect(screen.getByText('All done for today')).toBeOnTheScreen();
});
