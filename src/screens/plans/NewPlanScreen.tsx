import type { ReactElement } from 'react';
import { Screen } from '../shared/Screen';

export function NewPlanScreen(): ReactElement {
  return <Screen title="NewPlan" />;
}
