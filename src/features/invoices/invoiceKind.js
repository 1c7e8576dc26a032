import { api } from '../../api/api';
import { ROUTES } from '../../navigation/routeNames';
import { toRequestBody } from '../documents/documentForm';

/** What the shared list, editor and actions in `features/documents` need to know of invoices. */
export const INVOICE_KIND = {
  noun: 'Invoice',
  clientNoun: 'Invoice',
  sendLabel: 'Send payment link',
  hasOptionalItems: false,
  canMeasure: false,
  endpoints: {
    list: api.endpoints.listInvoices,
    get: api.endpoints.getInvoice,
    create: api.endpoints.createInvoice,
    update: api.endpoints.updateInvoice,
    send: api.endpoints.sendInvoice,
    revokeLinks: api.endpoints.revokeInvoiceLinks,
  },
  editorRoute: ROUTES.InvoiceEditor,
  getDetailRoute: (invoiceId) => [ROUTES.InvoiceDetail, { invoiceId }],
  getDefaultDepositPct: () => 0,
  toRequestBody: (values) => ({
    ...toRequestBody(values),
    jobId: values.jobId,
    dueDate: values.dueDate,
  }),
  toLink: ({ paymentUrl, emailedTo }) => ({ url: paymentUrl, emailedTo }),
};
