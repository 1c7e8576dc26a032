import { formatCurrency } from '../../lib/money';

const CUSTOM_ITEM = {
  description: '',
  qty: 1,
  unit: '',
  unitPrice: null,
  taxable: true,
  optional: false,
  selected: false,
  lightType: null,
  designId: null,
  inventoryItemId: null,
  hasRenewalPrice: false,
};

export function createLineItem(fields) {
  return { ...CUSTOM_ITEM, ...fields };
}

/** Keeps the fields that the API accepts, without `lineTotal` or a list key. */
export function pickLineItemFields(item) {
  return Object.fromEntries(Object.keys(CUSTOM_ITEM).map((name) => [name, item[name]]));
}

/**
 * Appends `incomingItems`, in place of the lines that their design added earlier. A line that is
 * still in the design only takes the new quantity, so it keeps its position and an edited price.
 */
export function mergeLineItems(items, incomingItems) {
  const designIds = incomingItems.map(({ designId }) => designId).filter(Boolean);
  const keptItems = items.flatMap((item) => {
    if (!designIds.includes(item.designId)) return [item];
    const update = incomingItems.find((incoming) => isSameLine(incoming, item));
    return update ? [{ ...item, qty: update.qty }] : [];
  });
  const newItems = incomingItems.filter(
    (incoming) => !incoming.designId || !items.some((item) => isSameLine(incoming, item)),
  );
  return [...keptItems, ...newItems];
}

function isSameLine(item, other) {
  return item.designId === other.designId && item.description === other.description;
}

/** A line copies its product, so later price book edits do not change saved documents. */
export function getProductFields({ name, unit, unitPrice, taxable, lightType, inventoryItemId }) {
  return { description: name, unit, unitPrice, taxable, lightType, inventoryItemId };
}

export function findFootageProduct(products, lightType) {
  return products.find((product) => product.lightType === lightType && product.unit === 'ft');
}

/** Prices footage from the C9 product, or at $0 if the price book has none by the foot. */
export function createMeasuredItem({ description, qty }, products) {
  const product = findFootageProduct(products, 'c9');
  const productFields = product ? getProductFields(product) : { unit: 'ft', unitPrice: 0 };
  return createLineItem({ ...productFields, description, qty });
}

/** Returns the product that `item` was most likely copied from, since a line stores no id of it. */
export function findItemProduct(item, products) {
  return (
    products.find(({ name }) => name === item.description) ??
    products.find(
      ({ lightType, unit }) => lightType && lightType === item.lightType && unit === item.unit,
    )
  );
}

/** "$8.00 per ft" or "$145.00 each" */
export function formatProductPrice({ unitPrice, unit }) {
  return `${formatCurrency(unitPrice)} ${unit === 'each' ? unit : `per ${unit}`}`;
}
