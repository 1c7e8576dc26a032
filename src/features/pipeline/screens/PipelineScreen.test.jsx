import { screen, userEvent, within } from '@testing-library/react-native';
import { createNetworkError } from '../../../../dev/inMemoryAccounts';
import { flushUpdates, renderScreen } from '../../../../dev/testing/renderApp';
import { STAGES } from '../stages';
import { PipelineScreen } from './PipelineScreen';

const MOVE_ROUTE = 'POST /opportunities/:id/move';
const LEAD = {
  id: 'opportunity-1',
  client: { id: 'client-1', name: 'Mia Chen' },
  property: null,
  stage: 'new',
  value: 95000,
  stageChangedAt: '2026-10-01T15:00:00Z',
  followUpDate: null,
  lostReason: '',
};

function renderPipeline(opportunities, routes) {
  const filterByStage = (stage) => opportunities.filter((item) => item.stage === stage);
  const totals = STAGES.map(({ value: stage }) => {
    const count = filterByStage(stage).length;
    return [stage, { count, value: count * LEAD.value }];
  });
  return renderScreen(PipelineScreen, {
    routes: {
      'GET /opportunities/totals': Object.fromEntries(totals),
      'GET /opportunities': ({ query }) => ({
        items: filterByStage(query.stage),
        nextCursor: null,
      }),
      ...routes,
    },
  });
}

async function moveLead(stageLabel) {
  await userEvent.press(await screen.findByRole('button', { name: 'Move Mia Chen' }));
  await userEvent.press(await screen.findByRole('radio', { name: stageLabel }));
  await flushUpdates(1000);
}

function queryCard(columnLabel) {
  return within(screen.getByLabelText(columnLabel)).queryByText('Mia Chen');
}

it('offers a new lead when the pipeline is empty', async () => {
  const { getCurrentRoute } = await renderPipeline([]);

  await userEvent.press(screen.getByRole('button', { name: 'New lead' }));

  expect(getCurrentRoute().name).toBe('NewLead');
});

it('moves the card and the counts before the server answers', async () => {
  await renderPipeline([LEAD], { [MOVE_ROUTE]: () => new Promise(() => {}) });

  await moveLead('Contacted');

  expect(queryCard('New Lead')).toBeNull();
  expect(queryCard('Contacted')).toBeOnTheScreen();
  expect(screen.getByLabelText('Contacted, 1')).toBeOnTheScreen();
});

it('rolls a move back when neither it nor a refetch reaches the server', async () => {
  const { server } = await renderPipeline([LEAD]);
  await flushUpdates();
  const failRequest = () => {
    throw createNetworkError();
  };
  server.addRoutes({ [MOVE_ROUTE]: failRequest, 'GET /opportunities.*': failRequest });

  await moveLead('Contacted');

  expect(queryCard('New Lead')).toBeOnTheScreen();
  expect(queryCard('Contacted')).toBeNull();
  expect(screen.getByLabelText('New Lead, 1')).toBeOnTheScreen();
});

it('requires a reason before it moves a card to Lost', async () => {
  const { server } = await renderPipeline([LEAD]);

  await moveLead('Lost');
  await userEvent.press(screen.getByRole('button', { name: 'Mark as lost' }));

  expect(await screen.findByText('Say why this lead was lost')).toBeOnTheScreen();
  expect(server.getRequests(MOVE_ROUTE)).toEqual([]);
});
