import { api } from '../api/api';
import { getTagsForEntity } from '../api/cacheTags';
import { scopeInvalidatedTags } from '../api/clientScope';

// One transaction sends several events. Those within this time cause one refetch.
const BATCH_WINDOW_MS = 25;

function getStaleTags({ type, id, clientId }) {
  return scopeInvalidatedTags(getTagsForEntity(type), type === 'client' ? id : clientId);
}

/** Returns a function that takes a live event and refetches the queries that it makes stale. */
export function createInvalidator(dispatch) {
  const pendingEvents = [];

  async function flushEvents() {
    const tags = pendingEvents.splice(0).flatMap(getStaleTags);
    // RTK Query does not restart a running query, whose response may predate the change.
    await Promise.all(dispatch(api.util.getRunningQueriesThunk()));
    dispatch(api.util.invalidateTags(tags));
  }

  return function queueEvent(event) {
    if (pendingEvents.length === 0) setTimeout(flushEvents, BATCH_WINDOW_MS);
    pendingEvents.push(event);
  };
}
