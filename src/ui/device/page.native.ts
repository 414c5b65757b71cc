import { useEffect, type Ref } from 'react';
import { Appearance, BackHandler, type ViewInstance } from 'react-native';
import type { Scheme } from '../theme';

/** Makes the system's own parts, such as alerts and the keyboard, follow the choice in Settings. */
export function useSystemLook({ choice }: { choice: Scheme | 'system'; scheme: Scheme; language: string }): void {
  useEffect(() => Appearance.setColorScheme(choice === 'system' ? 'auto' : choice), [choice]);
}

/** A phone app is never asked before it is closed. */
export const useCloseWarning: (unsaved: boolean) => void = () => undefined;

/** Takes Android's Back until the result is called. */
export function onBackButton(run: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    run();
    return true;
  });
  return () => subscription.remove();
}

/** A phone moves the focus between screens itself. */
export const useScreenFocus: (visible: boolean) => Ref<ViewInstance> = () => null;
