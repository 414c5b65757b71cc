import { buildGazetteerIfStale, gazetteerPaths } from '../build';

/** The path of the real place database, built first if need be. Any number of test workers may call it at once. */
export async function builtGazetteer(): Promise<string> {
  await buildGazetteerIfStale();
  return gazetteerPaths().database;
}
