const COMPANY = {
  id: 'company-1',
  name: 'Northstar Lighting',
  timeZone: 'America/Chicago',
  email: 'office@northstar.example',
  phone: '+15550100199',
  logo: null,
};

const ROOFLINE = { description: 'C9 roofline lights', qty: 120, unit: 'ft', unitPrice: 400 };
const WREATH = {
  description: 'Lit wreath',
  qty: 1,
  unitPrice: 10_000,
  optional: true,
  selected: false,
};

const DOCUMENT = {
  number: 7,
  company: COMPANY,
  client: { name: 'Dana Whitfield' },
  property: { address: '12 Holly Ln', coverPhoto: null },
  project: null,
  sentAt: '2026-10-19T15:00:00Z',
  taxRate: 7,
  depositPct: 50,
  discountPct: 0,
  discountAmount: 0,
  subtotal: 48_000,
  discount: 0,
  tax: 3360,
  total: 51_360,
  deposit: 25_680,
  notes: '',
  jobs: [],
};

/** A response of `GET /portal/estimates/{id}`. */
export const PORTAL_PROPOSAL = {
  ...DOCUMENT,
  id: 'estimate-1',
  status: 'viewed',
  revision: 1,
  items: [ROOFLINE, WREATH],
  terms: '',
  signature: null,
  designs: [],
  invoice: null,
  supersedesEstimateId: null,
  supersededByEstimateId: null,
};

function createPhoto(key) {
  const url = `/media/${key}`;
  return { key, kind: 'photo', url, thumbnailUrl: url, width: 1600, height: 1200 };
}

/** A response of `GET /portal/designs/{id}`. */
export const PORTAL_DESIGN = {
  id: 'design-1',
  renderId: 'render-1',
  company: COMPANY,
  property: DOCUMENT.property,
  photo: createPhoto('photo'),
  mockup: createPhoto('mockup'),
  frames: [],
  timing: null,
  lightType: 'c9',
  colour: 'warm_white',
  animation: 'none',
  video: null,
  approvedAt: null,
};

/** A response of `GET /portal/invoices/{id}`. */
export const PORTAL_INVOICE = {
  ...DOCUMENT,
  id: 'invoice-1',
  status: 'sent',
  items: [ROOFLINE],
  paid: 0,
  balance: 51_360,
  dueNow: 25_680,
  isDepositOutstanding: true,
  dueDate: null,
  paymentInstructions: 'Mail a check to 1 Main St.',
  payments: [],
};
