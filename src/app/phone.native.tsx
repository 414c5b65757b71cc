import type { ReactElement } from 'react';
import { phoneHost } from '../platform/phone/host';
import { App } from './App';

export function PhoneApp(): ReactElement {
  return <App host={phoneHost} />;
}
