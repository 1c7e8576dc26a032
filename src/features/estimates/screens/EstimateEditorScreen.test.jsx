import { screen, userEvent } from '@testing-library/react-native';
import {
  createNetworkError,
  createTimeoutError,
  HttpError,
} from '../../../../dev/inMemoryAccounts';
import { CLIENT, createPage, ESTIMATE, PROPERTY } from '../../../../dev/testing/billingFixtures';
import { flushUpdates, renderScreen } from '../../../../dev/testing/renderApp';
import { Button } from '../../../design-system';
import * as lineItemSummary from '../../documents/components/LineItemSummary';
import { EstimateEditorScreen } from './EstimateEditorScreen';

const C9_PRODUCT = {
  id: 'product-1',
  name: 'C9 roofline lights',
  unit: 'ft',
  unitPrice: 800,
  taxable: true,
  lightType: 'c9',
};
const OPEN_LEAD = { id: 'lead-2', propertyId: PROPERTY.id, stage: 'contacted' };
const MEASURED_ITEM = { description: 'Roofline lights', qty: 40 };
const NEW_PARAMS = { clientId: CLIENT.id, measuredItem: MEASURED_ITEM };
const EDIT_PARAMS = { estimateId: ESTIMATE.id };

const API_ROUTES = {
  'GET /company': { defaultTaxRate: 7, defaultDepositPct: 50, projectNumbersBeta: false },
  'GET /products': createPage([C9_PRODUCT]),
  'GET /project-types': createPage([]),
  'GET /clients/:id': CLIENT,
  'GET /measurements': createPage([]),
  'GET /designs': createPage([]),
  'GET /opportunities': createPage([{ ...OPEN_LEAD, id: 'lead-1', stage: 'won' }, OPEN_LEAD]),
  'GET /estimates/:id': ESTIMATE,
  'POST /estimates': ESTIMATE,
  'PATCH /estimates/:id': ESTIMATE,
  'POST /estimates/:id/send': { proposalUrl: 'https://example.com/p/token', emailedTo: null },
};

async function renderEditor(params, routes, Screen = EstimateEditorScreen) {
  const result = await renderScreen(Screen, { params, routes: { ...API_ROUTES, ...routes } });
  await screen.findByText('Pricing');
  return result;
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
  await flushUpdates(500);
}

function getLastBody(server, route) {
  return server.getRequests(route).at(-1).body;
}

function failWith(error) {
  return () => {
    throw error;
  };
}

it('prices a measured item from the C9 product', async () => {
  await renderEditor(NEW_PARAMS);

  expect(screen.getByText('40 ft × $8.00')).toBeOnTheScreen();
});

it('saves the chosen season and ownership', async () => {
  const { server } = await renderEditor({ ...NEW_PARAMS, season: 2040 });

  await userEvent.press(screen.getByRole('radio', { name: 'Sold' }));
  await pressButton(/^Save( draft)?$/);

  expect(getLastBody(server, 'POST /estimates')).toMatchObject({ season: 2040, ownership: 'sold' });
});

it('appends line items that arrive while it is open', async () => {
  const lineItems = [{ description: 'Garland', qty: 2, unitPrice: 3000 }];
  function EditorWithSender(props) {
    return (
      <>
        <EstimateEditorScreen {...props} />
        <Button label="Pass items" onPress={() => props.navigation.setParams({ lineItems })} />
      </>
    );
  }
  const { server } = await renderEditor(EDIT_PARAMS, {}, EditorWithSender);

  await pressButton('Pass items');
  await pressButton('Save draft');

  const { items } = getLastBody(server, 'PATCH /estimates/:id');
  expect(items.map((item) => item.description)).toEqual(['Front roofline', 'Wreath', 'Garland']);
});

it('updates the saved item of a design that is used again', async () => {
  const savedItem = { ...ESTIMATE.items[0], designId: 'design-1' };
  const { server } = await renderEditor(
    { ...EDIT_PARAMS, lineItems: [{ ...savedItem, qty: 55 }] },
    { 'GET /estimates/:id': { ...ESTIMATE, items: [savedItem] } },
  );

  await pressButton('Save draft');

  expect(getLastBody(server, 'PATCH /estimates/:id').items).toMatchObject([
    { qty: 55, designId: 'design-1' },
  ]);
});

it("creates the estimate on the client's only property and its open lead", async () => {
  const { server } = await renderEditor(NEW_PARAMS);

  await pressButton('Save draft');

  expect(getLastBody(server, 'POST /estimates')).toMatchObject({
    propertyId: PROPERTY.id,
    opportunityId: OPEN_LEAD.id,
  });
});

it('creates a change as a new estimate that supersedes the signed one', async () => {
  const { server } = await renderEditor({ supersedesEstimateId: ESTIMATE.id });

  await pressButton('Save draft');

  expect(getLastBody(server, 'POST /estimates')).toMatchObject({
    supersedesEstimateId: ESTIMATE.id,
    items: ESTIMATE.items,
  });
});

it('hides the project fields while the beta is off', async () => {
  await renderEditor(NEW_PARAMS);

  expect(screen.queryByText('Project type')).toBeNull();
});

it('refuses to send without items', async () => {
  await renderEditor({ clientId: CLIENT.id });

  await pressButton('Send proposal');

  expect(screen.getByText('Add at least one item')).toBeOnTheScreen();
});

it('creates no second estimate when a failed send is retried', async () => {
  const { server } = await renderEditor(NEW_PARAMS, {
    'POST /estimates/:id/send': failWith(createTimeoutError()),
  });
  await pressButton('Send proposal');
  server.addRoutes(API_ROUTES);

  await pressButton('Retry');

  expect(screen.getByText('Link ready')).toBeOnTheScreen();
  expect(server.getRequests('POST /estimates')).toHaveLength(1);
});

it('keeps the input when offline', async () => {
  await renderEditor(NEW_PARAMS, { 'POST /estimates': failWith(createNetworkError()) });

  await pressButton('Save draft');

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByText(MEASURED_ITEM.description)).toBeOnTheScreen();
});

it('loads the newer version after a conflict when asked to', async () => {
  const conflict = new HttpError(409, 'Someone else changed this.', { code: 'version_conflict' });
  const { server } = await renderEditor(EDIT_PARAMS, {
    'PATCH /estimates/:id': failWith(conflict),
  });
  await userEvent.type(screen.getByLabelText('Notes to client'), 'Mine');
  await pressButton('Save draft');
  server.addRoutes({ 'GET /estimates/:id': { ...ESTIMATE, version: 2, notes: 'Theirs' } });

  await pressButton('Load theirs');

  expect(screen.getByLabelText('Notes to client')).toHaveDisplayValue('Theirs');
});

it('saves reordered items in their new order', async () => {
  const { server } = await renderEditor(EDIT_PARAMS);

  await pressButton('Reorder');
  await pressButton('Move Wreath up');
  await pressButton('Save draft');

  expect(getLastBody(server, 'PATCH /estimates/:id').items[0].description).toBe('Wreath');
});

it('saves without a removed item', async () => {
  const { server } = await renderEditor(EDIT_PARAMS);

  await pressButton(/Wreath/);
  await pressButton('Remove');
  await pressButton('Save draft');

  expect(getLastBody(server, 'PATCH /estimates/:id').items).toEqual([ESTIMATE.items[0]]);
});

it('re-renders no line while another field is typed in', async () => {
  const renderLine = jest.spyOn(lineItemSummary, 'LineItemSummary');
  await renderEditor(EDIT_PARAMS);
  const initialRenderCount = renderLine.mock.calls.length;

  await userEvent.type(screen.getByLabelText('Discount'), '10');
  await pressButton(/Wreath/);
  await userEvent.type(screen.getByLabelText('Quantity'), '2');

  expect(initialRenderCount).toBeGreaterThan(0);
  expect(renderLine).toHaveBeenCalledTimes(initialRenderCount);
});

it('attaches the design that Design Studio passes in', async () => {
  const { server } = await renderEditor({ ...NEW_PARAMS, designId: 'design-1' });

  await pressButton('Save draft');

  expect(server.getRequests('POST /estimates')[0].body.designIds).toEqual(['design-1']);
});

it('saves a design that opens the editor of an existing estimate', async () => {
  const { server } = await renderEditor({ ...EDIT_PARAMS, designId: 'design-1' });

  await pressButton('Save draft');

  expect(getLastBody(server, 'PATCH /estimates/:id').designIds).toEqual(['design-1']);
});
