// Builds everything that the package ships.
import { buildGazetteerIfStale } from '../gazetteer/build';
import { buildAppIfStale } from './builds/app';
import { buildServerIfStale } from './builds/server';

await buildGazetteerIfStale();
await buildAppIfStale();
await buildServerIfStale();
