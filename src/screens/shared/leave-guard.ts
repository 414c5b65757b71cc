import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useT } from '../../i18n';
import { useConfirm } from '../../ui/device/Confirm';
import { useCloseWarning } from '../../ui/device/page';
import { useNavigator } from '../routes';

/** Asks before a screen with unsaved edits is left. Call the result just before leaving on purpose, as after a save. */
export function useLeaveGuard(unsaved: boolean): () => void {
  const t = useT();
  const confirm = useConfirm();
  const navigation = useNavigator();
  const allowed = useRef(false);

  async function mayLeave(): Promise<boolean> {
    const { title, text, discard, keep } = t('common.unsaved', { returnObjects: true });
    return allowed.current || confirm({ title, text, yes: discard, no: keep, destructive: true });
  }

  useCloseWarning(unsaved);
  usePreventRemove(unsaved, ({ data }) => void mayLeave().then((yes) => yes && navigation.dispatch(data.action)));
  return () => void (allowed.current = true);
}
