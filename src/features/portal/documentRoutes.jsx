import { createLazyScreen } from '../../navigation/createLazyScreen';
import { ROUTES } from '../../navigation/routeNames';
import { PortalSkeleton } from './components/PortalSkeleton';

const ProposalScreen = createLazyScreen(
  async () => (await import('./screens/PortalProposalScreen')).PortalProposalScreen,
  <PortalSkeleton />,
);
const InvoiceScreen = createLazyScreen(
  async () => (await import('./screens/PortalInvoiceScreen')).PortalInvoiceScreen,
  <PortalSkeleton hasPicture={false} />,
);
const DesignScreen = createLazyScreen(
  async () => (await import('./screens/PortalDesignScreen')).PortalDesignScreen,
  <PortalSkeleton />,
);
const PdfScreen = createLazyScreen(
  async () => (await import('../pdf/screens/PdfScreen')).PdfScreen,
);

/**
 * These screens also open from a link, so they must work without a profile. Each loads on demand,
 * and scripts/check-bundles.mjs lists those that a link starts at.
 */
export const portalDocumentRoutes = [
  { name: ROUTES.PortalProposal, component: ProposalScreen },
  { name: ROUTES.PortalInvoice, component: InvoiceScreen },
  { name: ROUTES.PortalDesign, component: DesignScreen },
  { name: ROUTES.Pdf, component: PdfScreen },
];
