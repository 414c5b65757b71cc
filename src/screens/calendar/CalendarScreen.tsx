import type { ReactElement } from 'react';
import { Screen } from '../shared/Screen';

export function CalendarScreen(): ReactElement {
  return <Screen kind="tab" title="Calendar" />;
}
