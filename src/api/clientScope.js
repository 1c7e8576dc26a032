/**
 * Narrows cache tags to one client, so that a change to one client's records refetches only that
 * client's queries and the company-wide ones.
 */

const COMPANY_SCOPE = 'company';

/** Returns the id of the only client whose records an endpoint reads or writes, if there is one. */
export function findClientId(endpointName, args, response) {
  if (endpointName === 'getClient' || endpointName === 'updateClient') return args.id;
  // It takes a `clientId`, but reports conflicts with every other client's jobs.
  if (endpointName === 'checkBooking') return undefined;
  return args?.clientId ?? response?.clientId;
}

export function scopeProvidedTags(tags, clientId) {
  return tags.map((type) => ({ type, id: clientId ?? COMPANY_SCOPE }));
}

/** Without a `clientId`, the change may concern any client, so whole tags are returned. */
export function scopeInvalidatedTags(tags, clientId) {
  if (!clientId) return tags;
  return [...scopeProvidedTags(tags, clientId), ...scopeProvidedTags(tags, COMPANY_SCOPE)];
}
