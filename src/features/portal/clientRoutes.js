import FileText from 'lucide-react-native/icons/file-text';
import House from 'lucide-react-native/icons/house';
import Receipt from 'lucide-react-native/icons/receipt';
import { createLazyScreen } from '../../navigation/createLazyScreen';
import { ROUTES } from '../../navigation/routeNames';
import { PortalHomeScreen } from './screens/PortalHomeScreen';

// Home's first load holds no other screen.
const PortalProposalsScreen = createLazyScreen(
  async () => (await import('./screens/PortalProposalsScreen')).PortalProposalsScreen,
);
const PortalInvoicesScreen = createLazyScreen(
  async () => (await import('./screens/PortalInvoicesScreen')).PortalInvoicesScreen,
);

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
