import type { ReactElement } from 'react';
import { Screen } from '../shared/Screen';

export function ImportScreen(): ReactElement {
  return <Screen title="Import" />;
}
