import { JOB_TYPES } from './jobTypes';

/** "Install for Dana Whitfield". The calendar's jobs have `clientName` instead of `client`. */
export function formatJobTitle({ type, client, clientName = client.name }) {
  return `${JOB_TYPES[type].label} for ${clientName}`;
}
