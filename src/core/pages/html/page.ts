import type { URL } from 'whatwg-url-minimum';
import type { Outline } from './outline';
import type { Thing } from './things';

/** A fetched page, as the readers of its title, pictures and place see it. */
export interface Page extends Outline {
  url: URL;
  /** What its JSON-LD describes. */
  things: Thing[];
}
