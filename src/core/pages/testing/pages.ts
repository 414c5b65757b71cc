import { parseWebUrl } from '../../links/url';
import { openPage, readPage } from '../read-page';

export const meta = (tags: Record<string, string>) =>
  Object.entries(tags)
    .map(([name, content]) => `<meta property="${name}" content="${content.replaceAll('"', '&quot;')}">`)
    .join('');

export const jsonLd = (...things: unknown[]) =>
  things.map((thing) => `<script type="application/ld+json">${JSON.stringify(thing)}</script>`).join('');

export const read = (html: string | Uint8Array, url = 'https://guide.example/spots/7', contentType = 'text/html') =>
  readPage(openPage(typeof html === 'string' ? new TextEncoder().encode(html) : html, parseWebUrl(url)!, contentType));
