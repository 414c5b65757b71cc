import type { ReactElement } from 'react';
import { Screen } from '../shared/Screen';

export function PlansScreen(): ReactElement {
  return <Screen kind="tab" title="Plans" />;
}
