/** API responses for the tests of estimate and invoice screens. */
export function createPage(items) {
  return { items, nextCursor: null };
}

export const PROPERTY = {
  id: 'property-1',
  clientId: 'client-1',
  address: '12 Alder Court',
  coverPhoto: null,
};
export const CLIENT = {
  id: 'client-1',
  name: 'Dana Whitfield',
  email: 'dana@example.com',
  properties: [PROPERTY],
};

const ITEM_FLAGS = { taxable: true, optional: false, selected: false, lightType: null };

const DOCUMENT = {
  number: 1,
  version: 1,
  clientId: CLIENT.id,
  client: CLIENT,
  propertyId: PROPERTY.id,
  property: PROPERTY,
  project: null,
  items: [
    { ...ITEM_FLAGS, description: 'Front roofline', qty: 100, unit: 'ft', unitPrice: 400 },
    { ...ITEM_FLAGS, description: 'Wreath', qty: 1, unit: 'each', unitPrice: 10000 },
  ],
  taxRate: 0,
  depositPct: 50,
  discountPct: 0,
  discountAmount: 0,
  subtotal: 50000,
  discount: 0,
  tax: 0,
  total: 50000,
  deposit: 25000,
  notes: '',
  jobs: [],
  createdAt: '2026-10-01T15:00:00Z',
};

export const ESTIMATE = {
  ...DOCUMENT,
  id: 'estimate-1',
  status: 'draft',
  designIds: [],
  designs: [],
};

export const INVOICE = {
  ...DOCUMENT,
  id: 'invoice-1',
  status: 'sent',
  sentAt: DOCUMENT.createdAt,
  dueDate: '2099-12-01',
  paid: 0,
  credited: 0,
  overpaid: 0,
  balance: 50000,
  dueNow: 25000,
  isDepositOutstanding: true,
};
