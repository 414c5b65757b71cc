import { buildGazetteerIfStale } from '../gazetteer/build';
import { buildAppIfStale } from './builds/app';

await buildGazetteerIfStale();
await buildAppIfStale();
await import('../server/local/main');
