import { anyOf, insertRows } from '../../database/bulk';
import { reinstateItems, removeItems } from '../../library/removal';
import { UNDO_MS } from '../../model';
import { reinstateStops, removeStopsAt } from '../../plans/stops';
import { Refusal } from '../../refusal';
import { transact, type Core, type Undoable } from '../core';
import { admitWaiting } from '../saving/admit';
import { removeUnusedImages } from './images';

/** An Undo tapped at the last moment must still arrive in time. */
const GRACE_MS = 2000;

/** Removes items, with their stops. Returns the deletion's id, by which it can be undone for `UNDO_MS`. */
export async function deleteItems(core: Core, ids: string[]): Promise<string> {
  const deletionId = core.newId();
  const images = new Set<string>();

  const deletion: Undoable = {
    restore: async () => undefined,
    async expire() {
      clearTimeout(deletion.timer);
      core.undoable.delete(deletionId);
      core.heldImages.delete(images);
      await admitWaiting(core);
      await removeUnusedImages(core, [...images]);
    },
  };

  // Both are held from before the commit, so that nothing takes the freed slots or sweeps the pictures meanwhile.
  core.undoable.set(deletionId, deletion);
  core.heldImages.add(images);
  try {
    await transact(core, 'free', async ({ tx }) => {
      const stops = await removeStopsAt(tx, ids);
      const jobs = await tx.selectFrom('fetchJobs').selectAll().where('itemId', 'in', anyOf(ids)).execute();
      const removed = await removeItems(tx, ids);
      for (const { name } of removed.images) images.add(name);
      deletion.restore = async (later) => {
        await reinstateItems(later, removed, core.newId);
        await insertRows(later, 'fetchJobs', jobs);
        await reinstateStops(later, stops);
      };
    });
  } catch (error) {
    core.undoable.delete(deletionId);
    core.heldImages.delete(images);
    throw error;
  }
  deletion.timer = setTimeout(() => void deletion.expire().catch(core.faults.emit), UNDO_MS + GRACE_MS);
  return deletionId;
}

/** Never gated: it brings back what was there, even past the free limit. */
export async function undoDeletion(core: Core, deletionId: string): Promise<void> {
  const deletion = core.undoable.get(deletionId);
  if (!deletion) throw new Refusal({ code: 'undoExpired' });
  clearTimeout(deletion.timer);
  await transact(core, 'free', ({ tx }) => deletion.restore(tx));
  await deletion.expire();
}

/** For when the whole library is replaced, and earlier deletions no longer belong to it. */
export async function expireDeletions(core: Core): Promise<void> {
  for (const deletion of [...core.undoable.values()]) await deletion.expire();
}
