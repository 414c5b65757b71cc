import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { VisibleContext } from '../queries/read';
import { useNavigator } from '../screens/routes';
import { KeptContext } from '../screens/shared/kept-state';
import { CrashBoundary } from './Interruptions';

function ScreenFrame({ children }: { children: ReactNode }): ReactElement {
  const navigation = useNavigator();
  const [kept] = useState(() => new Map<string, unknown>());
  return (
    <VisibleContext value={useIsFocused()}>
      <KeptContext value={kept}>
        <CrashBoundary onBack={navigation.canGoBack() ? navigation.goBack : undefined}>{children}</CrashBoundary>
      </KeptContext>
    </VisibleContext>
  );
}

/** What a navigator puts round each of its screens. */
export const screenLayout = ({ children }: { children: ReactNode }): ReactElement => (
  <ScreenFrame>{children}</ScreenFrame>
);
