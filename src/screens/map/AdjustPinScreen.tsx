import type { ReactElement } from 'react';
import { Screen } from '../shared/Screen';

export function AdjustPinScreen(): ReactElement {
  return <Screen title="AdjustPin" />;
}
