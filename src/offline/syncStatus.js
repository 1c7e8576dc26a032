export function filterByStatus(operations, status) {
  return operations.filter((operation) => operation.status === status);
}

/** Returns 'failed' if any of `operations` failed, else 'pending' if any is, else 'sent'. */
export function getSyncStatus(operations) {
  const hasStatus = (status) => filterByStatus(operations, status).length > 0;
  return ['failed', 'pending'].find(hasStatus) ?? 'sent';
}
