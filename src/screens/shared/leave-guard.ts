import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useCloseWarning } from '../../ui/device/page';
import { useNavigator } from '../routes';
import { useConfirmDiscard } from './questions';

/** Asks before a screen with unsaved edits is left. Call the result just before leaving on purpose, as after a save. */
export function useLeaveGuard(unsaved: boolean): () => void {
  const confirmDiscard = useConfirmDiscard();
  const navigation = useNavigator();
  const allowed = useRef(false);
  const mayLeave = async (): Promise<boolean> => allowed.current || confirmDiscard();

  useCloseWarning(unsaved);
  usePreventRemove(unsaved, ({ data }) => void mayLeave().then((yes) => yes && navigation.dispatch(data.action)));
  return () => void (allowed.current = true);
}
