import { defineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';
import { icons } from './scripts/builds/icons';
import { installable } from './scripts/builds/installable';

const checks = { bundlerTimings: false };

export default defineConfig({
  cacheDir: '.cache/vite',
  plugins: [
    // Without the worklets plugin, drags silently do nothing.
    rnw({ babel: { plugins: ['react-native-worklets/plugin'] } }),
    icons(),
    installable(),
  ],
  worker: { format: 'es', rolldownOptions: { checks } },
  build: {
    outDir: 'dist/web',
    target: 'es2022',
    reportCompressedSize: false,
    chunkSizeWarningLimit: 3000,
    rolldownOptions: {
      checks,
      onLog(level, log, report) {
        // An import that react-native-web lacks would otherwise be undefined, and fail only when it is used.
        report(log.code === 'SHIMMED_EXPORT' ? 'error' : level, log);
      },
    },
  },
});
