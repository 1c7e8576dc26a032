import FileText from 'lucide-react-native/icons/file-text';
import House from 'lucide-react-native/icons/house';
import Receipt from 'lucide-react-native/icons/receipt';
import { ROUTES } from '../../navigation/routeNames';
import { pdfRoute } from '../pdf/routes';
import { PortalDesignScreen } from './screens/PortalDesignScreen';
import { PortalHomeScreen } from './screens/PortalHomeScreen';
import { PortalInvoiceScreen } from './screens/PortalInvoiceScreen';
import { PortalInvoicesScreen } from './screens/PortalInvoicesScreen';
import { PortalProposalScreen } from './screens/PortalProposalScreen';
import { PortalProposalsScreen } from './screens/PortalProposalsScreen';
import { ProposalPreviewScreen } from './screens/ProposalPreviewScreen';

export const portalTabs = [
  { name: ROUTES.PortalHome, component: PortalHomeScreen, title: 'Home', icon: House },
  {
    name: ROUTES.PortalProposals,
    component: PortalProposalsScreen,
    title: 'Proposals',
    icon: FileText,
  },
  {
    name: ROUTES.PortalInvoices,
    component: PortalInvoicesScreen,
    title: 'Invoices',
    icon: Receipt,
  },
];

/** These screens also open from a link, so they must work without a profile. */
export const portalDocumentRoutes = [
  { name: ROUTES.PortalProposal, component: PortalProposalScreen },
  { name: ROUTES.PortalInvoice, component: PortalInvoiceScreen },
  { name: ROUTES.PortalDesign, component: PortalDesignScreen },
  pdfRoute,
];

export const proposalPreviewRoute = {
  name: ROUTES.ProposalPreview,
  component: ProposalPreviewScreen,
};
