import { screen, userEvent } from '@testing-library/react-native';
import { renderScreen } from '../../../../dev/testing/renderApp';
import { UnscheduledScreen } from './UnscheduledScreen';

function createJob(season) {
  const client = { name: `Client of ${season}` };
  return { id: `job-${season}`, type: 'install', durationMinutes: 120, season, client };
}

function renderUnscheduled(listJobs) {
  return renderScreen(UnscheduledScreen, {
    routes: {
      'GET /schedule/unscheduled': (request) => ({ items: listJobs(request), nextCursor: null }),
    },
  });
}

it('names no season when all jobs share one', async () => {
  await renderUnscheduled(() => [createJob(2026)]);

  await screen.findByText('Client of 2026');

  expect(screen.queryByText('2026 season')).toBeNull();
});

it('names the season of each job when they differ', async () => {
  await renderUnscheduled(() => [createJob(2026), createJob(2027)]);

  expect(await screen.findByText('2027 season')).toBeOnTheScreen();
});

it('lists the jobs of later seasons under their own filter', async () => {
  await renderUnscheduled(({ query }) => (query.laterSeason ? [createJob(2028)] : []));

  await userEvent.press(await screen.findByText('Later seasons'));

  expect(await screen.findByText('2028 season')).toBeOnTheScreen();
});
