import type { Entitlement, EntitlementService, PurchaseOutcome } from '../access/entitlement';
import { createEvents } from '../events';

/** A subscription service that says what the test sets. */
export function mockEntitlements(isPremium: boolean) {
  const changes = createEvents<Entitlement>();
  const state = {
    isPremium,
    reach: 'up' as 'up' | 'down' | 'hanging',
    purchase: 'purchased' as PurchaseOutcome['outcome'],
  };
  const entitlement = () => ({ isPremium: state.isPremium, expiresAt: null });

  async function answer<T>(value: () => T): Promise<T> {
    if (state.reach === 'down') throw new Error('The service is down.');
    return state.reach === 'hanging' ? new Promise(() => undefined) : value();
  }

  const service: EntitlementService = {
    takesMoney: true,
    loadPlans: () => answer(() => [{ id: 'monthly', period: 'month', price: { amount: 1, currency: 'USD' } }]),
    purchase: () =>
      answer(() => {
        if (state.purchase !== 'purchased') return { outcome: state.purchase };
        state.isPremium = true;
        return { outcome: 'purchased', entitlement: entitlement() };
      }),
    current: () => answer(entitlement),
    restore: () => answer(entitlement),
    subscribe: changes.subscribe,
  };
  return { service, state, announce: () => changes.emit(entitlement()) };
}
