import { screen, userEvent } from '@testing-library/react-native';
import { flushUpdates, renderScreen } from '../../../../dev/testing/renderApp';
import { JobDetailScreen } from './JobDetailScreen';

const EMPTY_PAGE = { items: [], nextCursor: null };
const JOB = {
  id: 'job-1',
  type: 'install',
  status: 'scheduled',
  start: '2026-11-02T15:00:00Z',
  end: '2026-11-02T17:30:00Z',
  opportunityId: 'opportunity-1',
  client: { id: 'client-1', name: 'Dana Whitfield', phone: null, email: null },
  durationMinutes: 150,
  property: null,
  project: { id: 'project-1', number: 12 },
};

function renderJob({ job = JOB, ...options } = {}) {
  return renderScreen(JobDetailScreen, {
    params: { jobId: job.id },
    routes: { 'GET /jobs/:id': job, 'GET /estimates': EMPTY_PAGE, 'GET /invoices': EMPTY_PAGE },
    ...options,
  });
}

it("shows the time window in the company's time zone", async () => {
  await renderJob();
  expect(screen.getByText('9:00 AM – 11:30 AM')).toBeOnTheScreen();
});

it('labels a job without a start as Unscheduled', async () => {
  await renderJob({ job: { ...JOB, start: null, end: null } });
  expect(screen.getByText('Unscheduled')).toBeOnTheScreen();
});

it('shows the project number with the beta on', async () => {
  await renderJob({ company: { projectNumbersBeta: true } });
  expect(screen.getByText('Project #12')).toBeOnTheScreen();
});

it('hides the project number with the beta off', async () => {
  await renderJob();
  expect(screen.queryByText('Project #12')).toBeNull();
});

it("requests the job's estimates and invoices for office staff", async () => {
  const { server } = await renderJob({ role: 'staff' });
  expect(server.getRequests('GET /estimates')[0].query.opportunityId).toBe(JOB.opportunityId);
  expect(server.getRequests('GET /invoices')[0].query.jobId).toBe(JOB.id);
});

it('requests no estimates or invoices for crew', async () => {
  const { server } = await renderJob({ role: 'crew' });
  expect(screen.getByText('Dana Whitfield')).toBeOnTheScreen();
  expect(server.getRequests('GET /estimates')).toEqual([]);
  expect(server.getRequests('GET /invoices')).toEqual([]);
});

it('lets office staff mark a job done', async () => {
  const { server } = await renderJob({ role: 'staff' });
  server.addRoutes({ 'POST /job-completions': {} });

  await userEvent.press(screen.getByRole('button', { name: 'More actions' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Mark done' }));
  await screen.findByText('Mark this job done?');
  await userEvent.press(screen.getAllByRole('button', { name: 'Mark done' }).at(-1));
  await flushUpdates();

  expect(server.getRequests('POST /job-completions')).toMatchObject([{ body: { jobId: JOB.id } }]);
});
