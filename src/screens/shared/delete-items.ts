import type { Api } from '../../core/commands/app';
import { UNDO_MS } from '../../core/model';
import { useT } from '../../i18n';
import { useToast } from '../../ui/Toast';
import { useAct } from './act';

/** Deletes items and offers Undo. Resolves with whether they were deleted. */
export function useDeleteItems(): (ids: string[], remove?: (api: Api) => Promise<string>) => Promise<boolean> {
  const t = useT();
  const act = useAct();
  const toast = useToast();
  return async (ids, remove = (api) => api.deleteItems(ids)) => {
    const outcome = await act(remove);
    if (!outcome.ok) return false;
    const undo = { label: t('common.undo'), run: () => void act((api) => api.undoDeletion(outcome.value)) };
    toast({ text: t('home.deleted', { count: ids.length }), action: undo, ms: UNDO_MS });
    return true;
  };
}
