import { EMPTY_TERMS, termsSchema, toTerms } from './schemas';

function parseTerms(values) {
  return toTerms(2030, termsSchema.validateSync({ ...EMPTY_TERMS, ...values }));
}

it('sends a lower price as a negative change', () => {
  expect(parseTerms({ direction: 'lower', priceChangePct: '5%' }).priceChangePct).toBe(-5);
});

it('requires a last day for a discount', () => {
  expect(() => parseTerms({ discountPct: '10' })).toThrow('Choose a day');
});

it('omits the last day without a discount', () => {
  expect(parseTerms({ discountDeadline: '2030-09-30' })).toEqual({
    season: 2030,
    priceChangePct: 0,
  });
});
