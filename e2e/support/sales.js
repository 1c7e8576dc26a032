import { ApiClient } from './ApiClient';

const SIGNATURE = { name: 'Sample Homeowner' };

function createItems(totalCents) {
  return [{ description: 'Roofline lights', qty: 1, unitPrice: totalCents }];
}

/** Returns the estimate with its `proposalUrl`. */
export async function createSentEstimate(api, clientName, totalCents = 50000) {
  const client = await api.post('/clients', { name: clientName });
  const estimate = await api.post('/estimates', {
    clientId: client.id,
    items: createItems(totalCents),
  });
  const { proposalUrl } = await api.post(`/estimates/${estimate.id}/send`);
  return { ...estimate, proposalUrl };
}

export async function createApprovedEstimate(api, clientName, totalCents) {
  const { id, revision, proposalUrl } = await createSentEstimate(api, clientName, totalCents);
  const linkApi = new ApiClient(api.request, proposalUrl.split('/').pop());
  await linkApi.post(`/portal/estimates/${id}/approve`, { revision, signature: SIGNATURE });
}

/** Recording the payment issues the invoice. */
export async function createPartlyPaidInvoice(api, clientName, { totalCents, paidCents, dueDate }) {
  const client = await api.post('/clients', { name: clientName });
  const invoice = await api.post('/invoices', {
    clientId: client.id,
    items: createItems(totalCents),
    dueDate,
  });
  await api.post(`/invoices/${invoice.id}/payments`, { amount: paidCents, method: 'cash' });
}
