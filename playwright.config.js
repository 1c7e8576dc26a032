import { defineConfig } from '@playwright/test';
import { createEnvironment, serverDirectory } from './dev/tools/settings.cjs';
import { findChromium } from './e2e/support/findChromium';
import { reuseServers, settings } from './e2e/support/settings.cjs';

const serverOptions = {
  env: createEnvironment(settings),
  timeout: 300_000,
  gracefulShutdown: { signal: 'SIGTERM', timeout: 5000 },
};

// Playwright starts these in order, each after the previous one is ready.
const webServers = [
  {
    name: 'preview',
    command: 'npx vite build web -l warn && npx vite build dev -l warn && npx vite preview dev',
    url: settings.previewUrl,
  },
  {
    name: 'api',
    command:
      'poetry run python -m dev.prepare --reset && ' +
      `poetry run uvicorn dev.main:app --port ${settings.apiPort} --log-level warning ` +
      // Playwright's request client gets ECONNRESET if it reuses a connection as it times out.
      '--timeout-keep-alive 600',
    cwd: serverDirectory,
    url: `${settings.apiUrl}/health`,
  },
  {
    name: 'worker',
    command: 'poetry run celery -A dev.worker worker --pool threads',
    cwd: serverDirectory,
    wait: { stdout: /\[queues\]/ },
  },
];

export default defineConfig({
  testDir: 'e2e',
  // Each test creates its own company, so tests share no data.
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: settings.previewUrl,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    trace: { mode: 'retain-on-failure', screenshots: false },
    launchOptions: { executablePath: findChromium() },
  },
  webServer: reuseServers ? [] : webServers.map((server) => ({ ...serverOptions, ...server })),
});
