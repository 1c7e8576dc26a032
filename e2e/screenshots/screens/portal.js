import { pressButtons } from './interactions';

const SIGNATURE_POINTS = [
  [45, 40],
  [70, 110],
  [100, 55],
  [130, 100],
  [220, 70],
];

async function drawSignature(page) {
  await page.getByLabel('Full name').fill('Jordan Sample');
  const pad = page.getByRole('img', { name: /Signature pad/ });
  await pad.hover({ position: { x: 30, y: 110 } });
  const box = await pad.boundingBox();
  await page.mouse.down();
  for (const [x, y] of SIGNATURE_POINTS) await page.mouse.move(box.x + x, box.y + y, { steps: 3 });
  await page.mouse.up();
}

async function payWithDeclinedCard(page) {
  await pressButtons('Pay by card', 'Continue to payment', 'Decline the card')(page);
  await page.getByRole('link', { name: 'Back' }).click();
  await page.getByRole('alert').waitFor();
}

/** `urlName` is a key of `findPortalLinks`' result. */
function createLinkVariant(variant, urlName, interact) {
  const getUrl = (records) => records[urlName];
  return { route: 'PortalLink', variant, getUrl, interact, states: ['filled'] };
}

const CLIENT_SCREENS = [
  { route: 'PortalHome', isTab: true },
  { route: 'PortalProposals', isTab: true },
  { route: 'PortalInvoices', isTab: true },
  { route: 'PortalMessages', isTab: true },
  { route: 'More', isTab: true, states: ['filled'] },
  {
    route: 'PortalProposal',
    getParams: ({ portalProposal }) => ({ estimateId: portalProposal.id }),
  },
  {
    route: 'PortalDesign',
    getParams: ({ portalProposal }) => ({ designId: portalProposal.designs[0].id }),
  },
  { route: 'ReportProblem' },
];

// A client who has signed and paid a deposit.
const CUSTOMER_SCREENS = [
  { route: 'PortalHome', isTab: true, states: ['filled'] },
  { route: 'PortalInvoices', isTab: true, states: ['filled'] },
  {
    route: 'PortalProposal',
    getParams: ({ invoice }) => ({ estimateId: invoice.estimateId }),
    states: ['filled'],
  },
  { route: 'PortalInvoice', getParams: ({ invoice }) => ({ invoiceId: invoice.id }) },
];

const VISITOR_SCREENS = [
  { route: 'SignIn', states: ['filled', 'offline'] },
  {
    route: 'SignIn',
    resultRoute: 'SignInCode',
    variant: 'code',
    interact: async (page) => {
      await page.getByLabel('Email').fill('client@demo.example');
      await pressButtons(/code/i)(page);
    },
    states: ['filled'],
  },
  {
    route: 'PortalLink',
    getUrl: ({ proposalUrl }) => proposalUrl,
    states: ['filled', 'loading', 'error', 'offline'],
  },
  createLinkVariant('comparison', 'proposalUrl', (page) =>
    page.getByRole('checkbox', { name: 'Before and after' }).click(),
  ),
  createLinkVariant('signing', 'proposalUrl', drawSignature),
  createLinkVariant('unsigned', 'proposalUrl', pressButtons('Approve and sign')),
  createLinkVariant('decline', 'proposalUrl', pressButtons('Decline this proposal')),
  createLinkVariant('renewal', 'renewalUrl'),
  createLinkVariant('invoice', 'paymentUrl'),
  createLinkVariant('pay', 'paymentUrl', pressButtons('Pay by card')),
  createLinkVariant('card-declined', 'paymentUrl', payWithDeclinedCard),
  createLinkVariant('expired', 'expiredUrl'),
];

export const PORTAL_SCREENS = [
  ...CLIENT_SCREENS.map((screen) => ({ ...screen, role: 'client' })),
  ...CUSTOMER_SCREENS.map((screen) => ({ ...screen, role: 'customer' })),
  ...VISITOR_SCREENS.map((screen) => ({ ...screen, role: null })),
];
