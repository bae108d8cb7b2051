import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const apiUrl = process.env.API_URL ?? 'http://127.0.0.1:3000';

// These change less often than our code, so in files of their own they stay cached across releases.
const LIBRARY_CHUNKS = [
  { name: 'react', test: /node_modules[\\/]react(-dom|-router)?[\\/]/ },
  { name: 'zod', test: /node_modules[\\/]zod[\\/]/ },
  { name: 'mantine', test: /node_modules[\\/]@mantine[\\/]/ },
];

// The scripts in package.json name an entry's folder and the path it is served at. Each entry is
// built on its own, so that its users never download another's code.
export default defineConfig({
  plugins: [react()],
  // Inside the entry's folder, or two dev servers would overwrite each other's cache.
  cacheDir: 'node_modules/.vite',
  // The server puts a new nonce in this word's place each time it sends the page.
  html: { cspNonce: 'CSP_NONCE' },
  build: {
    // The content security policy allows no font in a data: address.
    assetsInlineLimit: 0,
    rolldownOptions: { output: { codeSplitting: { groups: LIBRARY_CHUNKS } } },
  },
  server: {
    proxy: {
      '^/(auth|media|operator|owner)(/|$)': apiUrl,
      '/socket.io': { target: apiUrl, ws: true },
    },
  },
});
