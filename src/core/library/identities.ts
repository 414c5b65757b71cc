import { anyOf, insertRows } from '../database/bulk';
import type { Db, Schema } from '../database/schema';

export const addIdentities = (db: Db, rows: readonly Schema['linkIdentities'][]): Promise<void> =>
  insertRows(db, 'linkIdentities', rows);

/** The items that each link identity is saved as, oldest first. One post may be several places. */
export async function readItemIdsByIdentity(db: Db, identities: readonly string[]): Promise<Map<string, string[]>> {
  const rows = await db
    .selectFrom('linkIdentities')
    .innerJoin('items', 'items.id', 'itemId')
    .select(['identity', 'itemId'])
    .where('identity', 'in', anyOf(identities))
    .orderBy('createdAt')
    .orderBy('seq')
    .execute();
  const ids = new Map<string, string[]>();
  for (const { identity, itemId } of rows) ids.set(identity, [...(ids.get(identity) ?? []), itemId]);
  return ids;
}
