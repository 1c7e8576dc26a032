import { ROUTES } from '../../navigation/routeNames';
import { InvoiceDetailScreen } from './screens/InvoiceDetailScreen';
import { InvoiceEditorScreen } from './screens/InvoiceEditorScreen';
import { InvoicesScreen } from './screens/InvoicesScreen';

export const invoiceRoutes = [
  { name: ROUTES.Invoices, component: InvoicesScreen },
  { name: ROUTES.InvoiceDetail, component: InvoiceDetailScreen },
  { name: ROUTES.InvoiceEditor, component: InvoiceEditorScreen },
];
