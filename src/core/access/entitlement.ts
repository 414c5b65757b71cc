import { DAY_MS } from '../days';
import type { Language } from '../language';
import type { Instant } from '../model';
import type { Unsubscribe } from '../ports';

export interface Entitlement {
  isPremium: boolean;
  expiresAt: Instant | null;
}

export interface SubscriptionPlan {
  id: string;
  period: 'month' | 'year';
  price: { amount: number; currency: string };
}

export type PurchaseOutcome = { outcome: 'purchased'; entitlement: Entitlement } | { outcome: 'cancelled' | 'refused' };

/** Where subscriptions are bought. A call rejects when the service cannot be reached. */
export interface EntitlementService {
  /** False for a service that unlocks Premium without payment, which the Paywall then says. */
  takesMoney: boolean;
  loadPlans(language: Language): Promise<SubscriptionPlan[]>;
  purchase(planId: string): Promise<PurchaseOutcome>;
  current(): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  subscribe(listener: (entitlement: Entitlement) => void): Unsubscribe;
}

const CACHE_MS = 7 * DAY_MS;

/** Whether what the service said at `checkedAt` still grants Premium. */
export const isPremiumAt = (now: Instant, { isPremium, expiresAt }: Entitlement, checkedAt: Instant): boolean =>
  isPremium && (expiresAt === null || now < expiresAt) && now - checkedAt <= CACHE_MS;
