import { createLineItem, mergeLineItems } from './lineItems';

const ROOFLINE = createLineItem({ description: 'C9', qty: 40, unitPrice: 800, designId: 'first' });
const GARLAND = createLineItem({ description: 'Garland', unitPrice: 3000 });

it('adds the items of a design only once', () => {
  expect(mergeLineItems([ROOFLINE, GARLAND], [ROOFLINE])).toEqual([ROOFLINE, GARLAND]);
});

it("takes the design's new quantity and keeps an edited price", () => {
  const items = mergeLineItems([{ ...ROOFLINE, unitPrice: 700 }], [{ ...ROOFLINE, qty: 55 }]);

  expect(items).toMatchObject([{ qty: 55, unitPrice: 700 }]);
});

it('removes an item that is no longer in the design', () => {
  const icicles = { ...ROOFLINE, description: 'Icicles' };

  expect(mergeLineItems([ROOFLINE, GARLAND], [icicles])).toEqual([GARLAND, icicles]);
});

it("keeps another design's item with the same description", () => {
  expect(mergeLineItems([ROOFLINE], [{ ...ROOFLINE, designId: 'second' }])).toHaveLength(2);
});

it('appends a repeated item that comes from no design', () => {
  expect(mergeLineItems([GARLAND], [GARLAND])).toHaveLength(2);
});
