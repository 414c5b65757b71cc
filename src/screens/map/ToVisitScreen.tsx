import type { ReactElement } from 'react';
import { Screen } from '../shared/Screen';

export function ToVisitScreen(): ReactElement {
  return <Screen title="ToVisit" />;
}
