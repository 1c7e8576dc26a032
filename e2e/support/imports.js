import { expect } from './fixtures';

const IMPORT_TIMEOUT_MS = 120_000;

export function createCsvFile(...lines) {
  return { name: 'clients.csv', mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) };
}

function waitForImport(api, id) {
  return expect
    .poll(async () => (await api.get(`/imports/${id}`)).status, { timeout: IMPORT_TIMEOUT_MS })
    .toBe('ready');
}

/** Previews and commits an import through the API. Each of `rows` is an array of cells. */
export async function importClients(api, rows) {
  const file = createCsvFile(...rows.map((row) => row.join(',')));
  const { id } = await api.fetchJson('POST', '/imports/clients', { multipart: { file } });
  await waitForImport(api, id);
  await api.post(`/imports/${id}/commit`);
  await waitForImport(api, id);
}
