import { importClients } from './imports';

/** The names sort in the order of `index`. */
export function formatClientName(index) {
  return `Homeowner ${String(index).padStart(5, '0')}`;
}

/** Imports `clientCount` clients, each with one property. */
export function importManyClients(api, clientCount) {
  const rows = Array.from({ length: clientCount }, (_, index) => [
    formatClientName(index),
    `client${index}@e2e.example`,
    `${index + 1} Elm St`,
  ]);
  return importClients(api, [['Name', 'Email', 'Address'], ...rows]);
}
