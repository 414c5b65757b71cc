import type { Db } from './schema';

/** Tables that hang on items go first, each in its own order: foreign keys would take their rows one item at a time. */
const TABLES = ['plans', 'tags', 'fetchJobs', 'images', 'linkIdentities', 'itemSearch', 'items', 'inbox'] as const;

/** Deletes every row that the user made. */
export async function emptyLibrary(db: Db): Promise<void> {
  for (const table of TABLES) await db.deleteFrom(table).execute();
  await db.deleteFrom('genres').where('builtIn', '=', 0).execute();
}
