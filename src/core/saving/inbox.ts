import { anyOf } from '../database/bulk';
import type { Db } from '../database/schema';
import type { Instant } from '../model';

/** Records a share's id. False if it was already known, and is to be ignored. */
export async function recordShare(db: Db, id: string, receivedAt: Instant): Promise<boolean> {
  const row = await db
    .insertInto('shares')
    .values({ id, receivedAt })
    .onConflict((oc) => oc.doNothing())
    .returning('id')
    .executeTakeFirst();
  return row !== undefined;
}

/** Which of these link identities are waiting for room. */
export async function readWaitingIdentities(db: Db, identities: readonly string[]): Promise<Set<string>> {
  const rows = await db.selectFrom('inbox').select('identity').where('identity', 'in', anyOf(identities)).execute();
  return new Set(rows.map(({ identity }) => identity));
}

/** The stored drafts of the links that have waited longest. */
export async function readWaiting(db: Db, limit: number): Promise<string[]> {
  const rows = await db.selectFrom('inbox').select('draft').orderBy('seq').limit(limit).execute();
  return rows.map(({ draft }) => draft);
}

export async function removeWaiting(db: Db, ids: readonly string[]): Promise<void> {
  await db.deleteFrom('inbox').where('id', 'in', anyOf(ids)).execute();
}
