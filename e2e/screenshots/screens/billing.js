const getInvoiceParams = ({ invoice }) => ({ invoiceId: invoice.id });
const getSentEstimateParams = ({ sentEstimate }) => ({ estimateId: sentEstimate.id });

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
  { route: 'EstimateEditor', getParams: ({ draftEstimate }) => ({ estimateId: draftEstimate.id }) },
  { route: 'ProposalPreview', getParams: getSentEstimateParams },
  { route: 'Invoices' },
  { route: 'InvoiceDetail', getParams: getInvoiceParams },
  { route: 'InvoiceEditor' },
  {
    route: 'Pdf',
    getParams: ({ invoice }) => ({
      source: { title: `Invoice ${invoice.number}`, path: `/invoices/${invoice.id}/pdf` },
    }),
  },
  { route: 'MonthlyPayments', getParams: ({ today }) => ({ month: `${today.slice(0, 8)}01` }) },
];
