import { screen, userEvent } from '@testing-library/react-native';
import { HttpError } from '../../../../dev/inMemoryAccounts';
import { flushUpdates, renderScreen } from '../../../../dev/testing/renderApp';
import { createRoute, createStop, CREW } from '../../../../dev/testing/routeFixtures';
import { PlanReviewScreen } from './PlanReviewScreen';

const STOPS = [createStop('job-1', 'Ava Abbott'), createStop('job-2', 'Ben Moreno')];
const PLAN = {
  id: 'plan-1',
  jobType: 'install',
  fromDate: '2026-11-02',
  toDate: '2026-11-20',
  days: [createRoute(STOPS, { newJobIds: ['job-2'] })],
  skipped: [],
};

function renderPlan(plan, routes) {
  return renderScreen(PlanReviewScreen, {
    role: 'staff',
    params: { planId: plan.id },
    routes: {
      'GET /company': { sendVisitEmails: true },
      'GET /crews': { items: [CREW], nextCursor: null },
      'GET /season-plans/plan-1': plan,
      ...routes,
    },
  });
}

it('marks the stops of a day that are already booked', async () => {
  await renderPlan(PLAN);

  await userEvent.press(await screen.findByText('North crew · 1 install'));

  expect(await screen.findAllByText('Already booked')).toHaveLength(1);
});

it('lists the reasons when no job could be planned', async () => {
  const skipped = [{ ...STOPS[0], reason: 'no_capacity', message: 'The crews are full.' }];

  await renderPlan({ ...PLAN, days: [], skipped });

  expect(await screen.findByText('The crews are full.')).toBeOnTheScreen();
});

it('says when there is nothing to plan', async () => {
  await renderPlan({ ...PLAN, days: [] });

  expect(await screen.findByText('There are no unscheduled installs.')).toBeOnTheScreen();
});

it('offers a new plan when this one is out of date', async () => {
  await renderPlan(PLAN, {
    'POST /season-plans/plan-1/apply': () => {
      throw new HttpError(409, 'A crew changed.', { code: 'plan_outdated' });
    },
  });

  await userEvent.press(await screen.findByRole('button', { name: 'Book 1 install' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Book' }));

  expect(await screen.findByRole('button', { name: 'Plan again' })).toBeOnTheScreen();
});

it('plans again with the same options from the jobs left out', async () => {
  const skipped = [{ ...STOPS[0], reason: 'no_coordinates', message: 'This job has no map pin.' }];
  const options = { jobType: 'install', fromDate: PLAN.fromDate, crewIds: [CREW.id] };
  const nextPlan = { ...PLAN, id: 'plan-2', status: 'ready' };
  const { getCurrentRoute, server } = await renderPlan(
    { ...PLAN, ...options, days: [], skipped },
    { 'POST /season-plans': nextPlan },
  );

  await userEvent.press(await screen.findByRole('button', { name: 'Plan again' }));
  await flushUpdates();

  expect(getCurrentRoute().params).toEqual({ planId: 'plan-2' });
  expect(server.getRequests('POST /season-plans')).toMatchObject([{ body: options }]);
});
