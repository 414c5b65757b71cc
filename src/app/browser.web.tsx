import { createRoot } from 'react-dom/client';
import { browserHost } from '../platform/browser/host';
import { App } from './App';

createRoot(document.getElementById('root') as HTMLElement).render(<App host={browserHost} />);
