import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

// The .web.* extensions select the libraries' own browser files. The app has none.
const extensions = [
  '.web.mjs',
  '.web.js',
  '.web.ts',
  '.web.tsx',
  '.mjs',
  '.js',
  '.ts',
  '.tsx',
  '.json',
];

/** The real server, which the preview reaches under /api. Without it the preview uses the fake. */
const serverUrl = process.env.PREVIEW_SERVER_URL;
const proxy = serverUrl
  ? { '/api/': { target: serverUrl, rewrite: (path: string) => path.slice('/api'.length) } }
  : undefined;

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  plugins: [react()],
  define: {
    __DEV__: JSON.stringify(mode !== 'production'),
    global: 'globalThis',
    'import.meta.env.VITE_SERVER_URL': JSON.stringify(serverUrl ? '/api' : ''),
  },
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  server: { host: '127.0.0.1', proxy },
  build: { chunkSizeWarningLimit: 4000 },
}));
