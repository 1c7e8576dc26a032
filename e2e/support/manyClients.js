import { expect } from './fixtures';

const IMPORT_TIMEOUT_MS = 120_000;

/** The names sort in the order of `index`. */
export function formatClientName(index) {
  return `Homeowner ${String(index).padStart(5, '0')}`;
}

function waitForImport(api, id) {
  return expect
    .poll(async () => (await api.get(`/imports/${id}`)).status, { timeout: IMPORT_TIMEOUT_MS })
    .toBe('ready');
}

/** Imports `clientCount` clients, each with one property. */
export async function importManyClients(api, clientCount) {
  const rows = Array.from(
    { length: clientCount },
    (_, index) => `${formatClientName(index)},client${index}@e2e.example,${index + 1} Elm St`,
  );
  const buffer = Buffer.from(['Name,Email,Address', ...rows].join('\n'));
  const file = { name: 'clients.csv', mimeType: 'text/csv', buffer };
  const { id } = await api.fetchJson('POST', '/imports/clients', { multipart: { file } });
  await waitForImport(api, id);
  await api.post(`/imports/${id}/commit`);
  await waitForImport(api, id);
}
