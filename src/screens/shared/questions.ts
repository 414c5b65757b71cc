import { useT } from '../../i18n';
import { useConfirm } from '../../ui/device/Confirm';

export function useConfirmDelete(): (title: string, text: string) => Promise<boolean> {
  const t = useT();
  const confirm = useConfirm();
  return (title, text) => confirm({ title, text, yes: t('common.delete'), no: t('common.cancel'), destructive: true });
}

/** Asks whether unsaved edits may be dropped. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const t = useT();
  const confirm = useConfirm();
  return () => {
    const { title, text, discard, keep } = t('common.unsaved', { returnObjects: true });
    return confirm({ title, text, yes: discard, no: keep, destructive: true });
  };
}
