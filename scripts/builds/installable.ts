import type { Plugin } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';
import { manifestIcons } from './icons';

const PAPER = '#FAF5EC';

/** The manifest and the service worker, which make the browser app installable and let it open offline. */
export const installable = (): Plugin[] =>
  VitePWA({
    injectRegister: 'script-defer',
    manifest: {
      id: '/',
      name: 'Saved Places',
      short_name: 'Saved Places',
      theme_color: PAPER,
      background_color: PAPER,
      icons: manifestIcons,
      share_target: {
        action: '/share',
        method: 'GET',
        enctype: 'application/x-www-form-urlencoded',
        params: { title: 'title', text: 'text', url: 'url' },
      },
    },
    workbox: {
      globPatterns: ['**/*.{html,js,css,json,wasm,png,jpg,svg,woff2,ttf}'],
      maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
      // A new worker waits until the old version's tabs are closed, since they may still load its parts.
      skipWaiting: false,
      clientsClaim: true,
      // The page comes from the server whenever that answers, so a new version or setting shows at the next load.
      directoryIndex: null,
      navigateFallback: null,
      runtimeCaching: [
        {
          urlPattern: ({ request }) => request.mode === 'navigate',
          handler: 'NetworkOnly',
          options: { precacheFallback: { fallbackURL: 'index.html' } },
        },
      ],
    },
  });
