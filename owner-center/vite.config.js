import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const apiUrl = process.env.API_URL ?? 'http://127.0.0.1:3000';

export default defineConfig({
  base: '/owner-center/',
  plugins: [react()],
  // The server puts a new nonce in this word's place each time it sends the page.
  html: { cspNonce: 'CSP_NONCE' },
  // The content security policy allows no font in a data: address.
  build: { assetsInlineLimit: 0 },
  server: {
    proxy: {
      '^/(auth|media|owner)(/|$)': apiUrl,
      '/socket.io': { target: apiUrl, ws: true },
    },
  },
});
