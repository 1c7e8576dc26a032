/** Creates "C9 bulbs", with `qty` at "Warehouse" and none on "Truck 1". */
export async function createStockedItem(api, qty, itemFields) {
  const item = await api.post('/inventory/items', { name: 'C9 bulbs', sku: 'C9', ...itemFields });
  const warehouse = await api.post('/inventory/locations', { name: 'Warehouse' });
  const truck = await api.post('/inventory/locations', { name: 'Truck 1', kind: 'truck' });
  await api.post('/inventory/receipts', { itemId: item.id, locationId: warehouse.id, qty });
  return { item, warehouse, truck };
}
