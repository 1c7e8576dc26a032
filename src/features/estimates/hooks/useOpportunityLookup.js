import { useRef } from 'react';
import { api } from '../../../api/api';
import { useRequest } from '../../documents/hooks/useRequest';

const OPEN_STAGES = ['new', 'contacted', 'estimate_sent'];

/** Prefers `preferredId`, then the property's open lead, then an open lead with no property. */
function selectOpportunity(opportunities, { propertyId, preferredId }) {
  const openLeads = opportunities.filter(({ stage }) => OPEN_STAGES.includes(stage));
  return (
    opportunities.find(({ id }) => id === preferredId) ??
    openLeads.find((lead) => lead.propertyId === propertyId) ??
    openLeads.find((lead) => lead.propertyId === null)
  );
}

/** Returns a function that finds the opportunity id for a new estimate, or null to start one. */
export function useOpportunityLookup(preferredId) {
  const { runQuery } = useRequest();
  // A create that timed out may have started a lead. Reusing the first answer keeps the retry's
  // body, and therefore its idempotency key, the same.
  const opportunitiesByClientRef = useRef({});

  return async function findOpportunityId({ clientId, propertyId }) {
    const cache = opportunitiesByClientRef.current;
    cache[clientId] ??= await runQuery(api.endpoints.listAll, {
      endpointName: 'listOpportunities',
      args: { clientId },
    });
    return selectOpportunity(cache[clientId].items, { propertyId, preferredId })?.id ?? null;
  };
}
