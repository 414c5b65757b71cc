/** The product's rules once more, as plainly as they can be put, to hold the core against. */
import { expect } from 'vitest';
import { LIMITS } from '../../model';
import { FIRST_LAUNCH, type Device } from '../device';
import { DAY_MS } from '../../days';
import { expectSound } from '../soundness';

export interface Entry {
  id: string;
  url: string;
  note: string;
  tags: string[];
  toVisit: boolean;
}

export interface Library {
  items: Entry[];
  waiting: Entry[];
  plans: { id: string; stops: string[] }[];
}

export interface Model extends Library {
  now: number;
  premiumUntil: number;
  linksMade: number;
  deletions: { id: string; items: Entry[]; stops: { planId: string; itemId: string; at: number }[] }[];
  backup?: { zip: Uint8Array; library: Library };
}

export const emptyLibrary = (): Library => ({ items: [], waiting: [], plans: [] });

export const freshModel = (): Model => ({
  ...emptyLibrary(),
  ...{ now: FIRST_LAUNCH, premiumUntil: 0, linksMade: 0, deletions: [] },
});

export const isUnlocked = ({ now, premiumUntil }: Model) => now < Math.max(premiumUntil, FIRST_LAUNCH + 30 * DAY_MS);

const hasRoom = (model: Model) => isUnlocked(model) || model.items.length < LIMITS.freeItems;

export function receive(model: Model, id: string, url: string) {
  (hasRoom(model) ? model.items : model.waiting).push({ id, url, note: '', tags: [], toVisit: false });
}

export function admitWaiting(model: Model) {
  if (model.deletions.length > 0 && !isUnlocked(model)) return;
  while (model.waiting.length > 0 && hasRoom(model)) model.items.push(model.waiting.shift()!);
}

const byId = <T extends { id: unknown }>(rows: T[]) => rows.toSorted((a, b) => (String(a.id) < String(b.id) ? -1 : 1));

export async function expectToMatch(device: Device, model: Model) {
  const { api } = device;
  await device.app.idle();
  await expectSound(device);
  const { items, waiting, plans } = model;
  expect(await api.readStatus()).toMatchObject({ unlocked: isUnlocked(model), itemCount: items.length });

  const stored = await device.sql(`select id, url, note, toVisit, (select json_group_array(name order by name)
    from itemTags join tags on tags.id = tagId where itemId = items.id) as tags from items`);
  expect(
    byId(stored.map((row) => ({ ...row, id: row.id, toVisit: !!row.toVisit, tags: JSON.parse(`${row.tags}`) }))),
  ).toEqual(byId(items.map((item) => ({ ...item, tags: [...new Set(item.tags)].sort() }))));
  expect((await api.listWaitingLinks(10_000)).map(({ id }) => id)).toEqual(waiting.map(({ id }) => id));
  expect(byId((await api.listPlans()).map(({ id, itemIds }) => ({ id, stops: itemIds })))).toEqual(byId(plans));

  const noted = items.filter(({ note }) => note.includes('渋谷')).map(({ id }) => id);
  expect((await api.listItemIds({ search: '渋谷' })).sort()).toEqual(noted.sort());
}
