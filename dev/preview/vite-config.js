import path from 'node:path';
import react from '@vitejs/plugin-react';
import { transformWithOxc } from 'vite';

const REPOSITORY = path.resolve(import.meta.dirname, '../..');

// Libraries ship their browser halves as .web.js. The app itself has none.
const EXTENSIONS = ['.web.js', '.js', '.mjs', '.json'];

const jsxInJs = {
  name: 'jsx-in-js',
  enforce: 'pre',
  transform: {
    filter: { id: { include: /\.js$/, exclude: [/node_modules/, /\/deps\//] } },
    handler: (code, id) =>
      transformWithOxc(code, id, {
        lang: 'jsx',
        jsx: { runtime: 'automatic' },
      }),
  },
};

/** Renders the phone app through react-native-web, the one alias. */
export const viteConfig = (mode = 'development') => ({
  configFile: false,
  mode,
  root: path.join(import.meta.dirname, 'page'),
  logLevel: 'error',
  clearScreen: false,
  plugins: [jsxInJs, react()],
  define: {
    global: 'globalThis',
    __DEV__: mode === 'development',
    'process.env.NODE_ENV': JSON.stringify(mode),
  },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    rolldownOptions: {
      resolve: { extensions: EXTENSIONS },
      moduleTypes: { '.js': 'jsx' },
      shimMissingExports: true,
    },
  },
  build: { rolldownOptions: { shimMissingExports: true } },
  server: { fs: { allow: [REPOSITORY] } },
});
