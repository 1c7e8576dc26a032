import { createVariants, pressButtons } from './interactions';

const getInvoiceParams = ({ invoice }) => ({ invoiceId: invoice.id });
const getSentEstimateParams = ({ sentEstimate }) => ({ estimateId: sentEstimate.id });

const ESTIMATE_EDITOR = {
  route: 'EstimateEditor',
  getParams: ({ draftEstimate }) => ({ estimateId: draftEstimate.id }),
};
const INVOICE_DETAIL = { route: 'InvoiceDetail', getParams: getInvoiceParams };

async function submitExcessPayment(page) {
  await pressButtons('Record payment')(page);
  await page.getByRole('textbox', { name: 'Amount' }).fill('1234567.89');
  await pressButtons('Save payment')(page);
}

export const BILLING_SCREENS = [
  { route: 'Estimates' },
  { route: 'EstimateDetail', getParams: getSentEstimateParams },
  {
    route: 'EstimateDetail',
    variant: 'approved',
    getParams: ({ approvedEstimate }) => ({ estimateId: approvedEstimate.id }),
    states: ['filled'],
  },
  { route: 'EstimateEditor', variant: 'new', states: ['empty'] },
  ESTIMATE_EDITOR,
  ...createVariants(ESTIMATE_EDITOR, {
    add: pressButtons('Add item'),
    item: pressButtons('Lit wreath'),
  }),
  { route: 'ProposalPreview', getParams: getSentEstimateParams },
  { route: 'Invoices' },
  INVOICE_DETAIL,
  ...createVariants(INVOICE_DETAIL, { menu: pressButtons('More'), payment: submitExcessPayment }),
  { route: 'InvoiceEditor' },
  ...createVariants({ route: 'InvoiceEditor' }, { invalid: pressButtons('Send payment link') }),
  {
    route: 'Pdf',
    getParams: ({ invoice }) => ({
      source: { title: `Invoice ${invoice.number}`, path: `/invoices/${invoice.id}/pdf` },
    }),
  },
  { route: 'MonthlyPayments', getParams: ({ today }) => ({ month: `${today.slice(0, 8)}01` }) },
];
