import { sql, type RawBuilder } from 'kysely';
import { anyOf } from '../../database/bulk';
import { readCards, type Card } from '../../library/cards';
import { FILTERED_TABLES, selectItems, type ItemFilter, type ItemQuery } from '../../library/filter';
import type { Pin } from '../../model';
import { legBetween, type Distance } from '../../plans/route';
import { reading } from '../core';

const MOST_SHOWN = 50;
/** About a kilometre, in degrees of latitude. */
const SHORT_WALK = 0.009;

/** A degree of longitude is `squeeze` times as long there as one of latitude. */
type Centre = Pin & { squeeze: number };

/** The square of the distance on a flat map, in degrees: enough to rank by, since the phone's SQLite has no sine. */
function flatDistance({ lat, lng, squeeze }: Centre): string {
  const [north, east] = [`(lat - (${lat}))`, `(180 - abs(180 - abs(lng - (${lng}))))`];
  return `${north} * ${north} + ${east} * ${east} * ${squeeze ** 2}`;
}

/** Finds, by the index of pins, what lies in a small box around each centre. */
function inBoxesAround(centres: Centre[]): RawBuilder<boolean> {
  const boxes = centres.map(({ lat, lng, squeeze }) => {
    const wide = SHORT_WALK / squeeze;
    return `select seq from items where lat between ${lat - SHORT_WALK} and ${lat + SHORT_WALK}
      and lng between ${lng - wide} and ${lng + wide}`;
  });
  return sql`items.seq in (${sql.raw(boxes.join(' union all '))})`;
}

/** Only numbers are written into these statements. A crowded library is answered by the first, from few rows. */
async function nearestIds(items: ItemQuery, centres: Centre[]): Promise<string[]> {
  // With one argument, min would be the aggregate.
  const away = sql.raw<number>(`min(1e9, ${centres.map(flatDistance).join()})`);
  const nearest = items
    .select(['id', away.as('away')])
    .orderBy('away')
    .limit(MOST_SHOWN);
  const close = await nearest.where(inBoxesAround(centres)).execute();
  const enough = (close[MOST_SHOWN - 1]?.away ?? Infinity) <= SHORT_WALK ** 2;
  return (enough ? close : await nearest.execute()).map(({ id }) => id);
}

export type NearbyCard = Card & { distance: Distance };

/** The pinned items that match and lie nearest to any of the stops, each with its distance from that stop. */
export const listCardsNearStops = reading(
  FILTERED_TABLES,
  async ({ db }, filter: ItemFilter, stopIds: string[]): Promise<NearbyCard[]> => {
    const centres = (await readCards(db, stopIds)).flatMap(({ pin }) =>
      pin ? { ...pin, squeeze: Math.cos((pin.lat * Math.PI) / 180) } : [],
    );
    if (centres.length === 0) return [];
    const others = selectItems(db, { ...filter, pinned: true }).where('id', 'not in', anyOf(stopIds));
    const cards = await readCards(db, await nearestIds(others, centres));
    const measure = (pin: Pin): Distance =>
      centres.map((centre) => legBetween(centre, pin)).reduce((a, b) => (b.km < a.km ? b : a));
    return cards
      .flatMap((card) => (card.pin ? { ...card, distance: measure(card.pin) } : []))
      .sort((a, b) => a.distance.km - b.distance.km);
  },
);
