import type { Db } from './schema';

/** Deletes every row that the user made. Foreign keys take the rows that hang on these. */
export async function emptyLibrary(db: Db): Promise<void> {
  for (const table of ['plans', 'tags', 'items', 'inbox'] as const) await db.deleteFrom(table).execute();
  await db.deleteFrom('genres').where('builtIn', '=', 0).execute();
}
