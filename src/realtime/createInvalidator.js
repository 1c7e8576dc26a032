import { api } from '../api/api';
import { getTagsForEntity } from '../api/cacheTags';
import { scopeInvalidatedTags } from '../api/clientScope';

// One transaction sends several events. Those within this time cause one refetch.
const BATCH_WINDOW_MS = 25;

function getStaleTags({ type, id, clientId }) {
  return scopeInvalidatedTags(getTagsForEntity(type), type === 'client' ? id : clientId);
}

/** A thunk that waits for `runningQuery`, and then refetches it if it provides one of `tags`. */
function refetchWhenSettled(runningQuery, tags) {
  return async (dispatch, getState) => {
    await runningQuery;
    const isStale = api.util
      .selectInvalidatedBy(getState(), tags)
      .some(({ queryCacheKey }) => queryCacheKey === runningQuery.queryCacheKey);
    if (isStale) runningQuery.refetch();
  };
}

/** Returns a function that takes a live event and refetches the queries that it makes stale. */
export function createInvalidator(dispatch) {
  const pendingEvents = [];

  function flushEvents() {
    const tags = pendingEvents.splice(0).flatMap(getStaleTags);
    // RTK Query does not restart a running query, whose response may predate the change.
    const runningQueries = dispatch(api.util.getRunningQueriesThunk());
    dispatch(api.util.invalidateTags(tags));
    runningQueries.forEach((query) => dispatch(refetchWhenSettled(query, tags)));
  }

  return function queueEvent(event) {
    if (pendingEvents.length === 0) setTimeout(flushEvents, BATCH_WINDOW_MS);
    pendingEvents.push(event);
  };
}
