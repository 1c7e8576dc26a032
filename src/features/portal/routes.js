import FileText from 'lucide-react-native/icons/file-text';
import House from 'lucide-react-native/icons/house';
import Receipt from 'lucide-react-native/icons/receipt';
import { ROUTES } from '../../navigation/routeNames';
import { PortalHomeScreen } from './screens/PortalHomeScreen';
import { PortalInvoicesScreen } from './screens/PortalInvoicesScreen';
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

export const proposalPreviewRoute = {
  name: ROUTES.ProposalPreview,
  component: ProposalPreviewScreen,
};
