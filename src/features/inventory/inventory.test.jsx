import { screen, userEvent } from '@testing-library/react-native';
import { renderScreen } from '../../../dev/testing/renderApp';
import { formatMovementQty, listReviewReasons } from './movementKinds';
import { adjustmentSchema, transferSchema } from './schemas';
import { InventoryItemScreen } from './screens/InventoryItemScreen';
import { InventoryScreen } from './screens/InventoryScreen';
import { StockMovementScreen } from './screens/StockMovementScreen';

const WAREHOUSE = { id: 'warehouse', name: 'Warehouse', kind: 'warehouse', version: 1 };
const ITEM = {
  id: 'item',
  name: 'C9 socket line',
  sku: 'C9-WW',
  unit: 'ft',
  archived: false,
  onHand: 40,
  lowStockQty: 50,
  isLow: true,
  stock: [{ locationId: WAREHOUSE.id, location: WAREHOUSE, qty: 40 }],
};
const TRANSFER = { itemId: ITEM.id, fromLocationId: 'a', toLocationId: 'b', qty: '1,200' };
const ROUTES = {
  'GET /inventory/items': { items: [ITEM], nextCursor: null },
  'GET /inventory/items/item': ITEM,
  'GET /inventory/locations': { items: [WAREHOUSE], nextCursor: null },
  'GET /inventory/movements': { items: [], nextCursor: null },
};

describe('movement schemas', () => {
  it('parses a quantity with a thousands separator', () => {
    expect(transferSchema.validateSync(TRANSFER).qty).toBe(1200);
  });

  it.each([
    [{ qty: '1.5' }, 'Enter a whole number'],
    [{ qty: '0' }, 'Enter 1 or more'],
    [{ toLocationId: 'a' }, 'Choose two different locations'],
  ])('rejects a transfer with %j', (fields, expectedMessage) => {
    expect(() => transferSchema.validateSync({ ...TRANSFER, ...fields })).toThrow(expectedMessage);
  });

  it('accepts a count of zero', () => {
    expect(adjustmentSchema.isValidSync({ itemId: 'item', locationId: 'a', qty: '0' })).toBe(true);
  });
});

describe('movement descriptions', () => {
  it.each([
    ['receipt', 'a', '+5 ft'],
    ['transfer', 'a', '5 ft'],
    ['adjustment', null, '−5 ft'],
  ])('signs a %s by its effect on the total', (kind, toLocationId, expectedText) => {
    expect(formatMovementQty({ kind, toLocationId, qty: 5, item: ITEM })).toBe(expectedText);
  });

  it('explains a shortfall with the logged and the available quantity', () => {
    const usage = { qty: 40, shortfallQty: 10, item: ITEM, fromLocation: WAREHOUSE };

    expect(listReviewReasons(usage)).toEqual(['Logged 50 ft, but Warehouse had 40 ft.']);
  });
});

describe('inventory screens', () => {
  it('requests the items of the chosen location', async () => {
    const { server } = await renderScreen(InventoryScreen, { role: 'staff', routes: ROUTES });

    await userEvent.press(await screen.findByRole('radio', { name: 'Warehouse' }));

    expect(server.getRequests('GET /inventory/items').at(-1).query.locationId).toBe(WAREHOUSE.id);
  });

  it('offers a crew member only the transfer action', async () => {
    const params = { itemId: ITEM.id };
    await renderScreen(InventoryItemScreen, { role: 'crew', params, routes: ROUTES });

    expect(await screen.findByRole('button', { name: 'Transfer' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Receive|Count|Edit/ })).toBeNull();
  });

  it('starts a transfer at the only other location', async () => {
    const truck = { id: 'truck', name: 'Truck 1', kind: 'truck', version: 1 };
    const locations = { items: [WAREHOUSE, truck], nextCursor: null };
    const routes = { ...ROUTES, 'GET /inventory/locations': locations };

    await renderScreen(StockMovementScreen, {
      role: 'staff',
      params: { kind: 'transfer' },
      routes,
    });

    expect(await screen.findByRole('button', { name: 'To, Truck 1' })).toBeOnTheScreen();
  });

  it('asks for a second location before a transfer', async () => {
    const params = { kind: 'transfer' };
    await renderScreen(StockMovementScreen, { role: 'staff', params, routes: ROUTES });

    expect(await screen.findByText('A transfer needs two locations')).toBeOnTheScreen();
  });
});
