import { DateTime } from 'luxon';
import type { Db } from '../database/schema';
import { createEvents } from '../events';
import type { Clock } from '../ports';
import type { Entitlement, EntitlementService } from './entitlement';

const PLANS = [
  { id: 'premium-yearly', period: 'year', prices: { USD: 19.99, JPY: 2900 } },
  { id: 'premium-monthly', period: 'month', prices: { USD: 2.99, JPY: 400 } },
] as const;

/** Subscriptions with no store behind them: a purchase is a row on the device, and no money is taken. */
export function createLocalEntitlementService(db: Db, clock: Clock): EntitlementService {
  const changes = createEvents<Entitlement>();

  async function current(): Promise<Entitlement> {
    const latest = await db
      .selectFrom('localPurchases')
      .select('expiresAt')
      .orderBy('expiresAt', 'desc')
      .executeTakeFirst();
    return { isPremium: latest !== undefined && clock.now() < latest.expiresAt, expiresAt: latest?.expiresAt ?? null };
  }

  return {
    takesMoney: false,
    async loadPlans(language) {
      const currency = language === 'ja' ? 'JPY' : 'USD';
      return PLANS.map(({ id, period, prices }) => ({ id, period, price: { amount: prices[currency], currency } }));
    },
    async purchase(planId) {
      const plan = PLANS.find(({ id }) => id === planId);
      if (!plan) return { outcome: 'refused' };
      const purchasedAt = clock.now();
      const from = Math.max(purchasedAt, (await current()).expiresAt ?? 0);
      const expiresAt = DateTime.fromMillis(from, { zone: clock.zone() })
        .plus({ [plan.period]: 1 })
        .toMillis();
      await db.insertInto('localPurchases').values({ planId, purchasedAt, expiresAt }).execute();
      const entitlement = await current();
      changes.emit(entitlement);
      return { outcome: 'purchased', entitlement };
    },
    current,
    restore: current,
    subscribe: changes.subscribe,
  };
}
