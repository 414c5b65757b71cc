import { useT } from '../../i18n';
import { useToast } from '../../ui/Toast';
import type { Act } from '../shared/act';

/** Restores purchases and says what came of it. Resolves with whether there was one. */
export function useRestorePurchases(act: Act): () => Promise<boolean> {
  const t = useT();
  const toast = useToast();
  return async () => {
    const outcome = await act((api) => api.restorePurchases());
    if (outcome.ok) toast({ text: t(outcome.value ? 'access.paywall.restored' : 'access.paywall.nothingToRestore') });
    return outcome.ok && outcome.value;
  };
}
