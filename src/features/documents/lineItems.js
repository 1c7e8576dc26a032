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
};

export function createLineItem(fields) {
  return { ...CUSTOM_ITEM, ...fields };
}

/** Keeps the fields that the API accepts, without `lineTotal` or a list key. */
export function pickLineItemFields(item) {
  const { description, qty, unit, unitPrice, taxable, optional, selected, lightType } = item;
  return { description, qty, unit, unitPrice, taxable, optional, selected, lightType };
}

/** A line copies its product, so later price book edits do not change saved documents. */
export function getProductFields({ name, unit, unitPrice, taxable, lightType }) {
  return { description: name, unit, unitPrice, taxable, lightType };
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
