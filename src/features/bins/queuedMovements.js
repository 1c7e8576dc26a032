import { getBinValues } from './schemas';

function applyMovement(bins, { payload: { binId, number, changes }, status: syncStatus }) {
  const movedBin = bins.find((bin) => (binId ? bin.id === binId : bin.number === number));
  if (movedBin) {
    return bins.map((bin) => (bin === movedBin ? { ...bin, ...changes, syncStatus } : bin));
  }
  // A bin that has an id but is not listed was deleted by the office.
  return binId ? bins : [...bins, { ...getBinValues({ number }), ...changes, syncStatus }];
}

/**
 * Returns the bins of `installation` as they will be once the server has the queued `operations`.
 * A bin that the server does not have yet has no `id`.
 */
export function applyQueuedMovements(installation, operations) {
  // A response that an earlier app version saved has no `bins`.
  const { propertyId, bins = [] } = installation;
  return operations
    .filter(({ kind, payload }) => kind === 'moveBin' && payload.propertyId === propertyId)
    .reduce(applyMovement, bins);
}
