async function findByClientName(api, path, clientName) {
  const { items } = await api.get(path, { search: clientName });
  return items[0];
}

async function sendDocument(api, path, clientName) {
  const { id } = await findByClientName(api, path, clientName);
  return { id, ...(await api.post(`${path}/${id}/send`, { email: false })) };
}

/** Returns links to the demo company's documents. `admin` is an ApiClient. */
export async function findPortalLinks(admin) {
  const revokedProposal = await sendDocument(admin, '/estimates', 'Bea Kowalski');
  await admin.delete(`/estimates/${revokedProposal.id}/links`);

  return {
    proposalUrl: (await sendDocument(admin, '/estimates', 'Jordan Sample')).proposalUrl,
    renewalUrl: (await sendDocument(admin, '/estimates', 'June Nakamura')).proposalUrl,
    paymentUrl: (await sendDocument(admin, '/invoices', 'Grant Ellison')).paymentUrl,
    expiredUrl: revokedProposal.proposalUrl,
  };
}
