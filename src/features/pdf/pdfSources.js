/** A PDF source is `{ title, path }`. Staff and clients read the same PDF at different paths. */

export function getProposalPdf(estimate, { isPortal = false } = {}) {
  const path = `${isPortal ? '/portal' : ''}/estimates/${estimate.id}/pdf`;
  return { title: `Proposal #${estimate.number}`, path };
}

export function getInvoicePdf(invoice, { isPortal = false } = {}) {
  const path = `${isPortal ? '/portal' : ''}/invoices/${invoice.id}/pdf`;
  return { title: `Invoice #${invoice.number}`, path };
}

export function getReceiptPdf(invoice, payment, { isPortal = false } = {}) {
  const path = `${isPortal ? `/portal/invoices/${invoice.id}` : ''}/payments/${payment.id}/pdf`;
  return { title: `Receipt for invoice #${invoice.number}`, path };
}

/** "Invoice #12" becomes "Invoice-12.pdf". */
export function getFileName({ title }) {
  return `${title.replace(/\W+/g, '-')}.pdf`;
}
