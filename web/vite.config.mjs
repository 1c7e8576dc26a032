import { defineConfig, mergeConfig } from 'vite';
import { createBrowserConfig } from './vite.shared.mjs';

// Importing one name from its index would otherwise load every component.
const SIDE_EFFECT_FREE_MODULES = /\/src\/design-system\//;

// The production client portal. The API serves build/portal from its own origin.
export default defineConfig((environment) =>
  mergeConfig(createBrowserConfig(environment), {
    base: '/',
    build: {
      outDir: '../build/portal',
      rolldownOptions: {
        treeshake: { moduleSideEffects: [{ test: SIDE_EFFECT_FREE_MODULES, sideEffects: false }] },
      },
    },
  }),
);
