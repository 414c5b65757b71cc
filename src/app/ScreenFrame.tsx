import { useIsFocused } from '@react-navigation/native';
import { Suspense, type ReactElement, type ReactNode } from 'react';
import { VisibleContext } from '../queries/read';
import { useNavigator } from '../screens/routes';
import { CrashBoundary } from './Interruptions';

function ScreenFrame({ children }: { children: ReactNode }): ReactElement {
  const navigation = useNavigator();
  return (
    <VisibleContext value={useIsFocused()}>
      <CrashBoundary onBack={navigation.canGoBack() ? navigation.goBack : undefined}>
        <Suspense>{children}</Suspense>
      </CrashBoundary>
    </VisibleContext>
  );
}

/** What a navigator puts round each of its screens. */
export const screenLayout = ({ children }: { children: ReactNode }): ReactElement => (
  <ScreenFrame>{children}</ScreenFrame>
);
