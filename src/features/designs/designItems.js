/** Turns a design's lights into estimate lines, priced from the price book. */
import { findFootageProduct, getProductFields } from '../documents/lineItems';
import { calculateTotalFeet } from '../measurements/footage';
import { LIGHT_TYPES } from './lightOptions';

const PLACEMENT_NAMES = { ground: 'stake lights', tree: 'lights on trees and bushes' };

/** Returns the groups of `items` that share a key, in order of first appearance. */
function groupItems(items, getKey) {
  const keys = [...new Set(items.map(getKey))];
  return keys.map((key) => items.filter((item) => getKey(item) === key));
}

function buildStrandItem(strands, products) {
  const [{ lightType, placement }] = strands;
  const product = findFootageProduct(products, lightType);
  const { label } = LIGHT_TYPES[lightType];
  return {
    ...(product ? getProductFields(product) : { unit: 'ft', unitPrice: 0, lightType }),
    description:
      placement === 'roof'
        ? (product?.name ?? `${label} roofline lights`)
        : `${label} ${PLACEMENT_NAMES[placement]}`,
    qty: calculateTotalFeet(strands.map(({ feet }) => feet)),
  };
}

/** Only a product of the same size prices a wreath; a guess could undercharge unnoticed. */
function buildWreathItem(wreaths, products) {
  const [{ diameterInches }] = wreaths;
  const product = products.find(
    ({ name }) => /wreath/i.test(name) && name.includes(String(diameterInches)),
  );
  const unpriced = { description: `Lit wreath, ${diameterInches} in`, unit: 'each', unitPrice: 0 };
  return { ...(product ? getProductFields(product) : unpriced), qty: wreaths.length };
}

/** Returns one line per light type and placement, and one per wreath size. Windows are free. */
export function buildDesignItems({ lines, trees, wreaths }, designLightType, products) {
  const strands = [
    ...lines.map(({ feet, lightType, mount }) => ({
      feet,
      lightType: lightType ?? designLightType,
      placement: mount ?? 'roof',
    })),
    ...trees.map(({ feet, lightType }) => ({ feet, lightType, placement: 'tree' })),
  ].filter(({ feet }) => feet > 0);

  return [
    ...groupItems(strands, ({ lightType, placement }) => `${lightType} ${placement}`).map((group) =>
      buildStrandItem(group, products),
    ),
    ...groupItems(wreaths, ({ diameterInches }) => diameterInches).map((group) =>
      buildWreathItem(group, products),
    ),
  ];
}
