import { defineConfig } from '@playwright/test';
import baseConfig from './playwright.config';

// `npm run screenshots` and `npm run benchmark:app` start the same servers as the end-to-end tests.
export default defineConfig({
  ...baseConfig,
  workers: '75%',
  use: { ...baseConfig.use, screenshot: 'off', trace: 'off', reducedMotion: 'reduce' },
  projects: [
    { name: 'sessions', testMatch: 'sessions.setup.js' },
    { name: 'screenshots', testMatch: 'screens.capture.js', dependencies: ['sessions'] },
    { name: 'benchmark', testMatch: 'app.benchmark.js', workers: 1, timeout: 600_000 },
  ],
});
