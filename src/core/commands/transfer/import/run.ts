import { chunksOf } from '../../../database/bulk';
import { genreNamed, readGenres } from '../../../library/genres';
import type { Pace } from '../../../transfer/import/pace';
import { transact, type Core } from '../../core';
import { saveGenre } from '../../genres/genres';
import { admit } from '../../saving/admit';
import { progressOf, watched, type Watcher } from '../watcher';
import { unsavedAmong, type KeyedEntry } from './already-saved';
import { draftOf, type DraftRules, type ListChoice } from './drafts';
import { readNewGenres } from './genres';
import { undoImport, type ImportReceipt } from './undo';

/** A commit waits for the disk, so it takes many. Meanwhile nothing else can read or save, so it takes no more. */
const PER_COMMIT = 2500;
/** What an interpreter gets through between two frames, or nearly. */
const PER_STEP = 100;

export interface ImportChoices {
  lists: ReadonlyMap<string, ListChoice>;
  /** For the genres that the import creates, taken in turn. */
  colours: readonly string[];
}

async function createGenres(
  core: Core,
  entries: readonly KeyedEntry[],
  colours: readonly string[],
  receipt: ImportReceipt,
): Promise<void> {
  const taken = (await readGenres(core.db)).filter(({ builtIn }) => !builtIn).length;
  for (const [i, name] of (await readNewGenres(core.db, entries)).entries())
    receipt.genreIds.push(await saveGenre(core, { name, colour: colours[(taken + i) % colours.length] ?? '' }));
}

async function genreFinder(core: Core): Promise<DraftRules['genreIdOf']> {
  const genres = await readGenres(core.db);
  const found = new Map<string, string | undefined>();
  return (name) => (found.has(name) ? found : found.set(name, genreNamed(genres, name)?.id)).get(name);
}

async function admitAll(
  core: Core,
  entries: readonly KeyedEntry[],
  lists: ImportChoices['lists'],
  receipt: ImportReceipt,
  { pace, advance }: { pace: Pace; advance(count: number): void },
): Promise<void> {
  const genreIdOf = await genreFinder(core);
  // In order, so that each commit adds to the end of the indexes on ids, and does not rewrite pages all over them.
  const ids: string[] = [];
  await pace.each(entries, () => ids.push(core.newId()));
  ids.sort();
  for (const batch of chunksOf(entries, PER_COMMIT)) {
    await transact(core, 'free', async (transaction) => {
      const rules = { now: transaction.now, lists, genreIdOf, mayFlagToVisit: transaction.access.unlocked };
      for (const some of chunksOf(batch, PER_STEP)) {
        const drafts = some.map((entry, i) => draftOf(entry, ids[receipt.drafts.length + i] as string, rules));
        receipt.drafts.push(...drafts);
        receipt.saved += await admit(core, transaction, drafts);
        advance(some.length);
        await pace.breathe();
      }
    });
  }
}

/** Imports a preview's entries. If it is cancelled or fails, what it had added is taken back. */
export function importEntries(
  core: Core,
  previewed: readonly KeyedEntry[],
  { lists, colours }: ImportChoices,
  watcher: Watcher,
): Promise<ImportReceipt | null> {
  return watched(core, watcher, async (pace) => {
    const gate = [...lists.values()].some(({ toVisit }) => toVisit) ? 'toVisit' : 'free';
    const { unlocked } = await transact(core, gate, async ({ access }) => access);
    // The library may have changed while the preview was on the screen.
    const entries = await unsavedAmong(core.db, previewed, pace);
    const receipt: ImportReceipt = { drafts: [], saved: 0, genreIds: [] };
    try {
      if (unlocked) await createGenres(core, entries, colours, receipt);
      await admitAll(core, entries, lists, receipt, { pace, advance: progressOf(watcher, entries.length) });
      return receipt;
    } catch (error) {
      await undoImport(core, receipt).catch(core.faults.emit);
      throw error;
    }
  });
}
