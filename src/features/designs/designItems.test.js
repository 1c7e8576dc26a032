import { NEW_EDGE, NEW_LINE } from '../measurements/measurementShapes';
import { buildDesignItems } from './designItems';
import {
  buildScene,
  convertDesignToShapes,
  createToolShape,
  findPricingGap,
  summarizeDesign,
} from './designShapes';
import { DEFAULT_STYLE } from './lightOptions';

function createSegment(lengthPx) {
  return [0, lengthPx].map((x) => [x, 100]);
}

function createShape(tool, fields) {
  return { ...createToolShape(tool, { references: [] }), ...fields };
}

// 10 pixels to the foot.
const SCALE = { ...NEW_EDGE, name: '', points: createSegment(160), feet: 16 };
const EAVE = { ...NEW_LINE, points: createSegment(400) };
const BUSH = createShape('tree', {
  points: [
    [0, 0],
    [20, 0],
    [20, 30],
    [0, 30],
  ],
});
const WREATH = createShape('wreath', { points: [[50, 50]] });
const PRODUCTS = [
  { name: 'C9 roofline lights', unit: 'ft', unitPrice: 800, lightType: 'c9' },
  { name: 'Mini lights', unit: 'ft', unitPrice: 200, lightType: 'mini' },
  { name: 'Icicle lights', unit: 'ft', unitPrice: 900, lightType: 'icicle' },
  { name: 'Lit wreath, 36 in', unit: 'each', unitPrice: 14500, lightType: null },
];

function summarize(...shapes) {
  return summarizeDesign(shapes.map((shape, index) => ({ ...shape, id: index + 1 })));
}

function priceShapes(...shapes) {
  const items = buildDesignItems(summarize(SCALE, ...shapes), 'c9', PRODUCTS);
  return items.map(({ description, qty, unitPrice }) => [description, qty, unitPrice]);
}

it('adds up the footage of each light type', () => {
  expect(priceShapes(EAVE, { ...EAVE, lightType: 'icicle' }, EAVE)).toEqual([
    ['C9 roofline lights', 80, 800],
    ['Icicle lights', 40, 900],
  ]);
});

it('lists stake lights apart from the roof', () => {
  const stakes = createShape('stakes', { points: createSegment(100) });

  expect(priceShapes(EAVE, stakes)[1]).toEqual(['C9 stake lights', 10, 800]);
});

it('wraps a 36 in trunk that is 40 in around at 4 in with 30 ft', () => {
  const trunk = { ...BUSH, heightFeet: 3, circumferenceFeet: 40 / 12, wrapSpacingInches: 4 };

  expect(priceShapes(trunk)).toEqual([['Mini lights on trees and bushes', 30, 200]]);
});

it('estimates the wrap of a bush from its outline', () => {
  // 3 ft high and 2 ft wide: six wraps of 6.3 ft.
  expect(summarize(SCALE, BUSH).totalFeet).toBe(38);
});

it('counts wreaths of one size on one line', () => {
  expect(priceShapes(WREATH, WREATH)).toEqual([['Lit wreath, 36 in', 2, 14500]]);
});

it('leaves a light type that is not in the price book at $0', () => {
  expect(priceShapes({ ...EAVE, lightType: 'c7' })).toEqual([['C7 roofline lights', 40, 0]]);
});

it.each([
  ['lights', [SCALE]],
  ['confirmation', [SCALE, { ...EAVE, isSuggested: true }]],
  ['scale', [EAVE]],
  [null, [SCALE, EAVE]],
])('reports the pricing gap %s', (gap, shapes) => {
  expect(findPricingGap(summarize(...shapes))).toBe(gap);
});

it('rebuilds the same scene from a saved design', () => {
  const window = createShape('window', { points: [[9, 9]] });
  const ownLine = { ...EAVE, lightType: 'mini', palette: { colour: 'red' } };
  const scene = buildScene(DEFAULT_STYLE, summarize(SCALE, ownLine, BUSH, WREATH, window));

  const shapes = convertDesignToShapes({ scene, linesConfirmed: true });

  expect(buildScene(scene, summarize(...shapes))).toEqual(scene);
});
