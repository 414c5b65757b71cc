import { anyOf, insertRows } from '../database/bulk';
import { flag, type Db, type Schema } from '../database/schema';

export const FEWEST_STOPS = 2;
export const MOST_STOPS = 30;

export interface Stop {
  itemId: string;
  visited: boolean;
}

export type StopRow = Schema['planStops'];

export async function readStops(db: Db, planId: string): Promise<Stop[]> {
  const rows = await db
    .selectFrom('planStops')
    .select(['itemId', 'visited'])
    .where('planId', '=', planId)
    .orderBy('position')
    .execute();
  return rows.map(({ itemId, visited }) => ({ itemId, visited: visited === 1 }));
}

/** The only writer of positions, which is why they are always contiguous from 0. */
export async function writeStops(db: Db, planId: string, stops: readonly Stop[]): Promise<void> {
  await db.deleteFrom('planStops').where('planId', '=', planId).execute();
  await insertRows(
    db,
    'planStops',
    stops.map(({ itemId, visited }, position) => ({ planId, itemId, position, visited: flag(visited) })),
  );
}

/** Takes items out of every plan and closes the gaps. Returns the stops as they were, in order. */
export async function removeStopsAt(db: Db, itemIds: readonly string[]): Promise<StopRow[]> {
  const removed = await db.deleteFrom('planStops').where('itemId', 'in', anyOf(itemIds)).returningAll().execute();
  for (const planId of new Set(removed.map((stop) => stop.planId)))
    await writeStops(db, planId, await readStops(db, planId));
  return removed.sort((a, b) => a.position - b.position);
}

/** Puts stops back where they were, in the plans that still exist and have room. */
export async function reinstateStops(db: Db, removed: readonly StopRow[]): Promise<void> {
  const plans = await db
    .selectFrom('plans')
    .select('id')
    .where('id', 'in', anyOf(removed.map(({ planId }) => planId)))
    .execute();
  for (const { id } of plans) {
    const stops = await readStops(db, id);
    for (const { planId, itemId, position, visited } of removed) {
      const fits = stops.length < MOST_STOPS && !stops.some((stop) => stop.itemId === itemId);
      if (planId === id && fits) stops.splice(position, 0, { itemId, visited: visited === 1 });
    }
    await writeStops(db, id, stops);
  }
}
