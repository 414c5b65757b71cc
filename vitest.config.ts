import { defineConfig } from 'vitest/config';

export default defineConfig({
  cacheDir: '.cache/vitest',
  test: {
    include: ['{src,server,gazetteer,scripts}/**/*.test.ts'],
    // Jest runs the tests that need React Native.
    exclude: ['**/*.native.test.*', 'src/platform/phone/**'],
    globalSetup: 'gazetteer/testing/global-setup.ts',
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
