import { api } from '../../../api/api';
import { useSavedQuery } from '../../../offline/useSavedQuery';
import { applyQueuedMovements } from '../../bins/queuedMovements';
import { applyQueuedEdits } from '../siteDetails';

/** A query for `QueryView`, readable offline. Its data is a list of records with queued edits. */
export function useCrewInstallations() {
  const query = useSavedQuery(api.endpoints.getCrewInstallations);
  const installations = query.currentData?.items.map((installation) => ({
    ...applyQueuedEdits(installation, query.localOperations),
    bins: applyQueuedMovements(installation, query.localOperations),
  }));
  return { ...query, currentData: installations };
}
