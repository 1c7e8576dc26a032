import { ROUTES } from '../../navigation/routeNames';
import { pdfRoute } from '../pdf/routes';
import { PortalDesignScreen } from './screens/PortalDesignScreen';
import { PortalInvoiceScreen } from './screens/PortalInvoiceScreen';
import { PortalProposalScreen } from './screens/PortalProposalScreen';

/**
 * These screens also open from a link, so they must work without a profile. They are not in
 * clientRoutes.js, so that a link does not load the tabs.
 */
export const portalDocumentRoutes = [
  { name: ROUTES.PortalProposal, component: PortalProposalScreen },
  { name: ROUTES.PortalInvoice, component: PortalInvoiceScreen },
  { name: ROUTES.PortalDesign, component: PortalDesignScreen },
  pdfRoute,
];
