import { pressButtons } from './interactions';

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
      await page.getByLabel('Email').fill('office@demo.example');
      await pressButtons(/code/i)(page);
    },
    states: ['filled'],
  },
  {
    route: 'PortalLink',
    getUrl: ({ proposalUrl }) => proposalUrl,
    states: ['filled', 'loading', 'error', 'offline'],
  },
];

export const PORTAL_SCREENS = [
  ...CLIENT_SCREENS.map((screen) => ({ ...screen, role: 'client' })),
  ...CUSTOMER_SCREENS.map((screen) => ({ ...screen, role: 'customer' })),
  ...VISITOR_SCREENS.map((screen) => ({ ...screen, role: null })),
];
