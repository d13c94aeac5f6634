import {transformAsync} from '@babel/core';
import react from '@vitejs/plugin-react';
import {fileURLToPath} from 'node:url';
import {defineConfig} from 'vite';
import {recognition} from './recognition/vitePlugin.mts';

const here = (path: string) => fileURLToPath(new URL(path, import.meta.url));

// Tests and scripts name a folder of their own, so that they can run beside an open preview.
const FOLDER = process.env.PREVIEW_FOLDER ?? 'preview';

const SCRIPTS = ['.mjs', '.js', '.ts', '.tsx', '.jsx'];
// The libraries ship their own web builds under these names; src/ has none.
const extensions = [...SCRIPTS.map(suffix => `.web${suffix}`), ...SCRIPTS, '.json'];
const moduleTypes = {'.js': 'jsx'} as const;
const WORKLETS = 'react-native-worklets/plugin';

/** These libraries leave their worklets for the app's bundler to compile. */
const libraryWorklets = {
  name: 'library-worklets',
  transform: {
    filter: {
      id: /node_modules.(react-native-(gesture-handler|reanimated|worklets)|@gorhom).*\.js$/,
      code: /worklet|useAnimated|useDerivedValue|Gesture\./,
    },
    async handler(code: string, filename: string) {
      const result = await transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        parserOpts: {plugins: ['jsx']},
        plugins: [WORKLETS],
      });
      return result?.code;
    },
  },
};

export default defineConfig(({mode}) => {
  const define = {
    global: 'globalThis',
    __DEV__: String(mode !== 'production'),
    'process.env.NODE_ENV': JSON.stringify(mode),
    'process.env': '{}',
  };
  return {
    root: here('.'),
    cacheDir: here(`../node_modules/.vite/${FOLDER}`),
    define,
    plugins: [
      react({babel: {plugins: [WORKLETS]}}),
      {...libraryWorklets, apply: 'build'},
      recognition(),
    ],
    resolve: {
      alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
      extensions,
      // With Vite's own order, moment's Korean locale registers on a second copy of moment.
      mainFields: ['browser', 'module', 'main'],
    },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes,
        plugins: [libraryWorklets],
        resolve: {extensions},
        transform: {define},
      },
    },
    build: {
      outDir: here(`../build/${FOLDER}`),
      emptyOutDir: true,
      chunkSizeWarningLimit: 3000,
      rolldownOptions: {moduleTypes, checks: {bundlerTimings: false}},
    },
    server: {host: '127.0.0.1'},
    preview: {host: '127.0.0.1'},
  };
});
