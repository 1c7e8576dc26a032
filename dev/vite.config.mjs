import { defineConfig, mergeConfig } from 'vite';
import { createBrowserConfig } from '../web/vite.shared.mjs';
import { loadSettings } from './tools/settings.cjs';

const { apiUrl, previewPort } = loadSettings();
const listenOptions = { host: '127.0.0.1', port: previewPort, strictPort: true };

// The browser preview of the phone app, for development and end-to-end tests.
export default defineConfig((environment) =>
  mergeConfig(createBrowserConfig(environment), {
    define: { 'import.meta.env.API_URL': JSON.stringify(apiUrl) },
    clearScreen: false,
    server: listenOptions,
    preview: listenOptions,
    build: {
      outDir: '../build/preview',
      // The staff screens import statically some modules that the portal imports on demand.
      rolldownOptions: { checks: { ineffectiveDynamicImport: false } },
    },
  }),
);
