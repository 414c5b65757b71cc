import { anyOf, insertRows } from '../database/bulk';
import type { Db, Schema } from '../database/schema';
import { readGenres, withKnownGenre } from './genres';
import { addIdentities } from './identities';
import type { ItemRow } from './item';
import { addTaggings, readTaggings, removeUnusedTags, type Tagging } from './tags';

/** Everything that the library held on some items, enough to put them back exactly. */
export interface RemovedItems {
  items: ItemRow[];
  search: Schema['itemSearch'][];
  identities: Schema['linkIdentities'][];
  images: Schema['images'][];
  taggings: Tagging[];
}

export async function removeItems(db: Db, ids: readonly string[]): Promise<RemovedItems> {
  const chosen = anyOf(ids);
  const seqs = db.selectFrom('items').select('seq').where('id', 'in', chosen);
  const removed = {
    search: await db.selectFrom('itemSearch').selectAll().where('seq', 'in', seqs).execute(),
    identities: await db.selectFrom('linkIdentities').selectAll().where('itemId', 'in', chosen).execute(),
    images: await db.selectFrom('images').selectAll().where('itemId', 'in', chosen).execute(),
    taggings: await readTaggings(db, ids),
    items: await db.deleteFrom('items').where('id', 'in', chosen).returningAll().execute(),
  };
  await removeUnusedTags(db);
  return removed;
}

export async function reinstateItems(db: Db, removed: RemovedItems, newId: () => string): Promise<void> {
  const genres = await readGenres(db);
  await insertRows(
    db,
    'items',
    removed.items.map((row) => withKnownGenre(row, genres)),
  );
  await insertRows(db, 'itemSearch', removed.search);
  await insertRows(db, 'images', removed.images);
  await addIdentities(db, removed.identities);
  await addTaggings(db, removed.taggings, newId);
}
