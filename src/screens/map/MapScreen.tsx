import type { ReactElement } from 'react';
import { Screen } from '../shared/Screen';

export function MapScreen(): ReactElement {
  return <Screen kind="tab" title="Map" />;
}
