import type { Db } from '../database/schema';
import type { Day } from '../model';

export const CALLS_A_DAY = 50;

export async function readCallsMade(db: Db, day: Day): Promise<number> {
  const state = await db.selectFrom('appState').select(['aiCallsToday', 'aiCallsDate']).executeTakeFirstOrThrow();
  return state.aiCallsDate === day ? state.aiCallsToday : 0;
}

/** Belongs in the transaction that saw a call left, so that two calls at once cannot both take the last. */
export async function countCall(tx: Db, day: Day): Promise<void> {
  const aiCallsToday = (await readCallsMade(tx, day)) + 1;
  await tx.updateTable('appState').set({ aiCallsToday, aiCallsDate: day }).execute();
}
