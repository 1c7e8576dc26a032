import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';

// Only libraries resolve to the ".web" extensions; the application has no such files.
const extensions = [
  '.web.js',
  '.web.ts',
  '.web.tsx',
  '.mjs',
  '.js',
  '.jsx',
  '.ts',
  '.tsx',
  '.json',
];

// React Native libraries publish JSX in .js files.
const moduleTypes = { '.js': 'jsx' };

const workletCodePattern = /['"]worklet['"]|use(Animated|Derived)\w+\(|Gesture\./;
const applicationWorkletFilter = {
  id: /^(?!.*node_modules).*\.jsx?$/,
  code: /react-native-(reanimated|worklets|gesture-handler|keyboard-controller)|['"]worklet['"]/,
};
const libraryWorkletFilter = {
  id: /node_modules\/(react-native-(reanimated|worklets|gesture-handler|keyboard-controller)|@gorhom\/bottom-sheet)\/.*\.js$/,
  code: workletCodePattern,
};

/** Runs the worklets Babel plugin, from which Reanimated reads each animation's dependencies. */
function createWorkletsPlugin(filter) {
  return {
    name: 'babel-worklets',
    enforce: 'pre',
    transform: {
      filter,
      async handler(source, filename) {
        const { code, map } = await transformAsync(source, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          plugins: [
            ['@babel/plugin-transform-react-jsx', { runtime: 'automatic' }],
            ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
          ],
        });
        return { code, map };
      },
    },
  };
}

/** Returns the Vite configuration that runs React Native code in a browser. */
export function createBrowserConfig({ mode }) {
  return {
    plugins: [
      createWorkletsPlugin(applicationWorkletFilter),
      createWorkletsPlugin(libraryWorkletFilter),
      react(),
    ],
    define: { __DEV__: JSON.stringify(mode !== 'production'), global: 'globalThis' },
    resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
    optimizeDeps: {
      rolldownOptions: {
        resolve: { extensions },
        moduleTypes,
        plugins: [createWorkletsPlugin(libraryWorkletFilter)],
      },
    },
    build: {
      emptyOutDir: true,
      chunkSizeWarningLimit: 2500,
      rolldownOptions: { moduleTypes, checks: { bundlerTimings: false } },
    },
  };
}
