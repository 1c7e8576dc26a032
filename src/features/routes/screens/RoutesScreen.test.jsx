import { screen, userEvent } from '@testing-library/react-native';
import { renderScreen } from '../../../../dev/testing/renderApp';
import { createRoute, createStop, CREW } from '../../../../dev/testing/routeFixtures';
import { RoutesScreen } from './RoutesScreen';

const AVA = createStop('job-1', 'Ava Abbott');
const BEN = createStop('job-2', 'Ben Moreno', { arrival: '2026-11-02T15:30:00Z' });

function renderRoutes(route, routes) {
  return renderScreen(RoutesScreen, {
    role: 'staff',
    params: { date: route.date },
    routes: { 'GET /crews': { items: [CREW], nextCursor: null }, 'GET /routes': route, ...routes },
  });
}

async function pressOptimize(result) {
  const optimization = { id: 'run-1', status: 'ready', skipped: [], savedMinutes: 0, ...result };
  await renderRoutes(createRoute([AVA, BEN]), { 'POST /routes/optimize': optimization });
  await userEvent.press(await screen.findByRole('button', { name: 'Optimize' }));
}

it("shows arrival times in the company's time zone", async () => {
  await renderRoutes(createRoute([AVA, BEN]));

  expect(await screen.findByText('9:30 AM')).toBeOnTheScreen();
});

it('marks a stop that misses its window', async () => {
  await renderRoutes(createRoute([{ ...AVA, lateMinutes: 20 }]));

  expect(await screen.findByText('20 min late')).toBeOnTheScreen();
});

it('opens the property of a stop that has no pin', async () => {
  const site = { clientId: 'client-1', propertyId: 'property-1' };
  const skipped = [{ ...AVA, ...site, reason: 'no_coordinates', message: 'No map pin.' }];
  const { getCurrentRoute } = await renderRoutes(createRoute([], { skipped }));

  await userEvent.press(await screen.findByText('Set pin'));

  expect(getCurrentRoute()).toMatchObject({ name: 'PropertyForm', params: site });
});

it('says when the order is already the best', async () => {
  await pressOptimize({ jobIds: [AVA.jobId, BEN.jobId] });

  expect(await screen.findByText('This is already the best order')).toBeOnTheScreen();
});

it('shows why an optimization failed', async () => {
  await pressOptimize({ status: 'failed', code: 'day_changed', message: 'The day changed.' });

  expect(await screen.findByText('The day changed.')).toBeOnTheScreen();
});

it('offers to add a crew when there is none', async () => {
  await renderRoutes(createRoute([]), { 'GET /crews': { items: [], nextCursor: null } });

  expect(await screen.findByRole('button', { name: 'Add crew' })).toBeOnTheScreen();
});
