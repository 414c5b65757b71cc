import type { ReactElement } from 'react';
import { Screen } from '../shared/Screen';

export function BackupScreen(): ReactElement {
  return <Screen title="Backup" />;
}
