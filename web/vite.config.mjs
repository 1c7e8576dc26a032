import { defineConfig, mergeConfig } from 'vite';
import { createBrowserConfig } from './vite.shared.mjs';

// The production client portal. The API serves build/portal from its own origin.
export default defineConfig((environment) =>
  mergeConfig(createBrowserConfig(environment), {
    base: '/',
    build: { outDir: '../build/portal' },
  }),
);
