import type { ReactNode } from 'react';
import { Alert } from 'react-native';
import type { Confirm } from './question';

const confirm: Confirm = ({ title, text, yes, no, destructive }) =>
  new Promise((resolve) => {
    const buttons = [
      { text: no, style: 'cancel', onPress: () => resolve(false) },
      { text: yes, style: destructive ? 'destructive' : 'default', onPress: () => resolve(true) },
    ] as const;
    Alert.alert(title, text, [...buttons], { cancelable: true, onDismiss: () => resolve(false) });
  });

export const useConfirm = (): Confirm => confirm;

/** The system draws a phone's questions. */
export const ConfirmProvider = ({ children }: { children: ReactNode }): ReactNode => children;
