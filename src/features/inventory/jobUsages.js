/** Returns the job's usages from the saved crew stock, followed by the queued ones that it lacks. */
export function listJobUsages(crewStock, operations, jobId) {
  const recordedUsages = crewStock.usages
    .filter(({ job }) => job?.id === jobId)
    .map(({ id, item, fromLocation, qty, shortfallQty }) => ({
      id,
      item,
      location: fromLocation,
      qty: qty + shortfallQty,
    }));
  const queuedUsages = operations
    .filter(({ kind, job }) => kind === 'logUsage' && job.id === jobId)
    .filter(({ id }) => !recordedUsages.some((usage) => usage.id === id))
    .map(({ id, payload, status }) => ({ id, ...payload, syncStatus: status }));
  return [...recordedUsages, ...queuedUsages];
}

/** Prefers the job's last location, then a truck. */
export function getDefaultLocationId(locations, usages) {
  const lastLocation = locations.find(({ id }) => id === usages.at(-1)?.location.id);
  return (lastLocation ?? locations.find(({ kind }) => kind === 'truck') ?? locations[0]).id;
}
