const { loadSettings, readPort } = require('../../dev/tools/settings.cjs');

function createIsolatedSettings(developmentSettings) {
  const databaseUrl = new URL(developmentSettings.databaseUrl);
  databaseUrl.pathname += '_e2e';
  const apiPort = readPort('E2E_API_PORT', 8001);
  const previewPort = readPort('E2E_PREVIEW_PORT', 5174);
  const apiUrl = `http://127.0.0.1:${apiPort}`;
  return {
    ...developmentSettings,
    databaseUrl: databaseUrl.href,
    apiPort,
    apiUrl,
    publicUrl: apiUrl,
    previewPort,
    previewUrl: `http://127.0.0.1:${previewPort}`,
  };
}

const developmentSettings = loadSettings();

// With E2E_REUSE_SERVERS=1 the tests use the servers and database of a running `npm run dev`.
const reuseServers = process.env.E2E_REUSE_SERVERS === '1';
const settings = reuseServers ? developmentSettings : createIsolatedSettings(developmentSettings);

module.exports = { reuseServers, settings };
