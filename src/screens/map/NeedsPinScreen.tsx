import type { ReactElement } from 'react';
import { Screen } from '../shared/Screen';

export function NeedsPinScreen(): ReactElement {
  return <Screen title="NeedsPin" />;
}
