import { api } from '../../api/api';

// A phone shows about five cards of a column, and the board loads five columns at once.
const COLUMN_PAGE_SIZE = 10;

export function getColumnArgs(stage) {
  return { stage, limit: COLUMN_PAGE_SIZE };
}

function updateColumn(stage, recipe) {
  const cacheKey = {
    endpointName: api.endpoints.listOpportunities.name,
    args: getColumnArgs(stage),
  };
  return api.util.updateQueryData('listPages', cacheKey, recipe);
}

function createOptimisticUpdates(opportunity, { stage, lostReason = '' }) {
  const { id, value } = opportunity;
  const changes = { stage, lostReason, stageChangedAt: new Date().toISOString() };
  return [
    updateColumn(opportunity.stage, ({ pages }) => {
      pages.forEach((page) => {
        page.items = page.items.filter((item) => item.id !== id);
      });
    }),
    updateColumn(stage, ({ pages }) => {
      pages[0].items.unshift({ ...opportunity, ...changes });
    }),
    api.util.updateQueryData('getStageTotals', undefined, (totals) => {
      totals[opportunity.stage].count -= 1;
      totals[opportunity.stage].value -= value;
      totals[stage].count += 1;
      totals[stage].value += value;
    }),
    api.util.updateQueryData('getOpportunity', { id }, (detail) => {
      Object.assign(detail, changes);
    }),
  ];
}

/** A thunk that shows the move at once. If it fails, it undoes that and rejects with the error. */
export function moveOpportunity(opportunity, body) {
  return async (dispatch) => {
    const patches = createOptimisticUpdates(opportunity, body).map((update) => dispatch(update));
    const request = api.endpoints.moveOpportunity.initiate(
      { id: opportunity.id, body },
      { track: false },
    );
    try {
      await dispatch(request).unwrap();
    } catch (error) {
      patches.forEach((patch) => patch.undo());
      throw error;
    }
  };
}
