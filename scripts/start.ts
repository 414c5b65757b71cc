import { buildAppIfStale } from './builds/app';

await buildAppIfStale();
await import('../server/local/main');
