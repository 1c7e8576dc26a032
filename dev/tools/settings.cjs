const { existsSync } = require('node:fs');
const path = require('node:path');

const rootDirectory = path.resolve(__dirname, '../..');
const serverDirectory = path.join(rootDirectory, 'server');

function readPort(name, defaultPort) {
  const port = Number(process.env[name] || defaultPort);
  if (!Number.isInteger(port) || port < 1 || port > 65535) {
    throw new Error(`${name} must be a port from 1 to 65535, got "${process.env[name]}"`);
  }
  return port;
}

/** Loads .env into process.env and returns the development settings listed in .env.example. */
function loadSettings() {
  const envFilePath = path.join(rootDirectory, '.env');
  if (existsSync(envFilePath)) {
    process.loadEnvFile(envFilePath);
  }
  const apiPort = readPort('API_PORT', 8000);
  const previewPort = readPort('PREVIEW_PORT', 5173);
  const apiUrl = `http://127.0.0.1:${apiPort}`;
  return {
    databaseUrl: process.env.DATABASE_URL || 'postgresql://localhost:5432/eavelight_dev',
    redisUrl: process.env.REDIS_URL || 'redis://localhost:6379/0',
    apiHost: process.env.API_HOST || '127.0.0.1',
    apiPort,
    apiUrl,
    publicUrl: process.env.PUBLIC_URL || apiUrl,
    previewPort,
    previewUrl: `http://127.0.0.1:${previewPort}`,
    metroPort: readPort('METRO_PORT', 8081),
  };
}

/** Returns the environment variables that pass `settings` to the server and to Vite. */
function createEnvironment(settings) {
  return {
    DATABASE_URL: settings.databaseUrl,
    REDIS_URL: settings.redisUrl,
    PUBLIC_URL: settings.publicUrl,
    API_PORT: String(settings.apiPort),
    PREVIEW_PORT: String(settings.previewPort),
    PYTHONUNBUFFERED: '1',
  };
}

module.exports = { createEnvironment, loadSettings, readPort, rootDirectory, serverDirectory };
