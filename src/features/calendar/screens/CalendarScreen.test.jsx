import { screen, userEvent } from '@testing-library/react-native';
import { createNetworkError } from '../../../../dev/inMemoryAccounts';
import { renderScreen } from '../../../../dev/testing/renderApp';
import { CalendarScreen } from './CalendarScreen';

const DATE = '2026-11-02';
const CREW = {
  id: 'crew-1',
  name: 'North',
  colour: 'blue',
  memberIds: [],
  workDays: [1],
  workStart: '08:00',
  workEnd: '17:00',
};
const JOB = {
  id: 'job-1',
  type: 'install',
  status: 'scheduled',
  date: DATE,
  startMinute: 540,
  endMinute: 660,
  durationMinutes: 120,
  clientName: 'Dana Whitfield',
  crewId: null,
};

function renderCalendar(schedule = { jobs: [JOB], unscheduledCount: 0 }) {
  return renderScreen(CalendarScreen, {
    params: { date: DATE },
    routes: { 'GET /schedule': schedule, 'GET /crews': { items: [CREW], nextCursor: null } },
  });
}

it('opens the pressed job', async () => {
  const { getCurrentRoute } = await renderCalendar();
  await userEvent.press(await screen.findByText(JOB.clientName));
  expect(getCurrentRoute()).toMatchObject({ name: 'JobDetail', params: { jobId: JOB.id } });
});

it('requests the week of the selected date', async () => {
  const { server } = await renderCalendar();
  expect(server.getRequests('GET /schedule')[0].query).toEqual({
    fromDate: '2026-11-01',
    toDate: '2026-11-07',
  });
});

it('hides the jobs of other crews', async () => {
  await renderCalendar();
  await userEvent.press(await screen.findByRole('button', { name: 'Crew filter, All crews' }));
  await userEvent.press(await screen.findByRole('radio', { name: /North/ }));
  expect(await screen.findByText(/North has no jobs on this day/)).toBeOnTheScreen();
});

it('shows a failed load as an error, not as an empty day', async () => {
  await renderCalendar(() => {
    throw createNetworkError();
  });
  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.queryByText(/No jobs/)).toBeNull();
});
