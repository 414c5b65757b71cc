import { DAY_MS, dayOf } from '../days';
import type { Instant } from '../model';

const TRIAL_DAYS = 30;

export interface Trial {
  active: boolean;
  endsAt: Instant;
  /** 0 on the local day on which the trial ends, and after it. */
  daysLeft: number;
}

export function trialAt(now: Instant, zone: string, firstLaunchAt: Instant): Trial {
  const endsAt = firstLaunchAt + TRIAL_DAYS * DAY_MS;
  const active = now < endsAt;
  const days = Math.min(TRIAL_DAYS, Math.ceil((endsAt - now) / DAY_MS));
  // No calendar day is two days long, so only the last two need a look at the calendar.
  const lastDay = days <= 2 && dayOf(now, zone) === dayOf(endsAt, zone);
  return { active, endsAt, daysLeft: active && !lastDay ? days : 0 };
}
