import { buildIfStale } from './stale';

export function buildAppIfStale(): Promise<void> {
  const inputs = ['src', 'assets', 'index.html', 'vite.config.ts'];
  return buildIfStale({ name: 'the app', output: 'dist/web/index.html', inputs }, async () => {
    const { build } = await import('vite');
    await build({ logLevel: 'warn', configLoader: 'native' });
  });
}
