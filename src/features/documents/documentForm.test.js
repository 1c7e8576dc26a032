import {
  getDefaultPropertyId,
  getDefaultTaxRate,
  getTaxNote,
  parseRates,
  toFormValues,
  toRequestBody,
} from './documentForm';
import { documentSchema } from './schemas';

function buildBody(input) {
  const values = { ...toFormValues({ clientId: 'client-1', taxRate: 7 }), ...input };
  return toRequestBody(documentSchema.validateSync(values));
}

describe('tax rate', () => {
  it.each([
    [{ taxRate: 8 }, 8],
    [{ taxRate: 0 }, 0],
    [{ taxRate: null }, 7],
    [undefined, 7],
  ])('for project type %j defaults to %d', (projectType, expectedRate) => {
    expect(getDefaultTaxRate({ defaultTaxRate: 7 }, projectType)).toBe(expectedRate);
  });

  it.each([
    [6, { taxRate: 8 }, 'Differs from project type rate (8%)'],
    [6, { taxRate: 0 }, 'Differs from project type rate (0%)'],
    [8, { taxRate: 8 }, null],
    [6, { taxRate: null }, null],
    [null, { taxRate: 8 }, null],
  ])('of %s with project type %j has the note %s', (taxRate, projectType, expectedNote) => {
    expect(getTaxNote(taxRate, projectType)).toBe(expectedNote);
  });
});

it('preselects no property for a client with several', () => {
  expect(getDefaultPropertyId({ properties: [{ id: 'a' }, { id: 'b' }] })).toBeNull();
});

describe('toRequestBody', () => {
  it('sends a dollar discount in cents', () => {
    expect(buildBody({ discountType: 'amount', discount: '$1,200.50' })).toMatchObject({
      discountAmount: 120050,
      discountPct: 0,
    });
  });

  it('sends a percent discount', () => {
    expect(buildBody({ discount: '12.5%' })).toMatchObject({
      discountAmount: 0,
      discountPct: 12.5,
    });
  });

  it('sends the project type when there is no project', () => {
    expect(buildBody({ projectTypeId: 'type-1' }).projectTypeId).toBe('type-1');
  });

  it('omits the project type of an existing project', () => {
    expect(buildBody({ projectId: 'project-1', projectTypeId: 'type-1' }).projectTypeId).toBeNull();
  });
});

it('previews invalid rates as none', () => {
  const input = { discountType: 'percent', discount: '120', taxRate: 'abc', depositPct: '' };
  expect(parseRates(input)).toEqual({
    discountPct: 0,
    discountAmount: 0,
    taxRate: null,
    depositPct: null,
  });
});
