import { screen } from '@testing-library/react-native';
import { flushUpdates, renderScreen } from '../../../../dev/testing/renderApp';
import { JobFormScreen } from './JobFormScreen';

const CREW = { id: 'crew-1', name: 'North crew', memberIds: [], members: [], workDays: [1] };
// 9:00 to 11:30 in the company's time zone.
const BOOKED_JOB = { id: 'job-1', start: '2026-11-02T15:00:00Z', end: '2026-11-02T17:30:00Z' };

it("starts a new job at the crew's first free time", async () => {
  await renderScreen(JobFormScreen, {
    params: { date: '2026-11-02', crewId: CREW.id },
    routes: {
      'GET /crews': { items: [CREW], nextCursor: null },
      'GET /jobs': { items: [BOOKED_JOB], nextCursor: null },
    },
  });
  await flushUpdates();

  expect(screen.getByRole('button', { name: 'From, 11:30 AM' })).toBeOnTheScreen();
});
