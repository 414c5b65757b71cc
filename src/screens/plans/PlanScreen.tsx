import type { ReactElement } from 'react';
import { Screen } from '../shared/Screen';

export function PlanScreen(): ReactElement {
  return <Screen title="Plan" />;
}
