import { faultOf, type StorageFault } from '../core/database/faults';
import { Refusal, type RefusalReason } from '../core/refusal';

/** Why a command did nothing: it broke a rule, or storage failed. */
export type Problem = RefusalReason | { code: StorageFault };

export type Outcome<T> = { ok: true; value: T } | { ok: false; problem: Problem };

export const problemOf = (error: unknown): Problem =>
  error instanceof Refusal ? error.reason : { code: faultOf(error) };

export async function outcomeOf<T>(run: () => Promise<T>): Promise<Outcome<T>> {
  try {
    return { ok: true, value: await run() };
  } catch (error) {
    if (!(error instanceof Refusal)) console.error(error);
    return { ok: false, problem: problemOf(error) };
  }
}
