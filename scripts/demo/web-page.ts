import type { RequestListener } from 'node:http';
import { escapeUTF8 as escape } from 'entities';
import { content } from './site';

export interface WebPage {
  title: string;
  description?: string;
  /** The address of its og:image. */
  image?: string;
  jsonLd?: object;
  /** Further HTML, as it is. */
  head?: string;
  body?: string;
}

const STYLE = `body { max-width: 36rem; margin: 2rem auto; padding: 0 1rem; font: 17px/1.6 system-ui, sans-serif }
  img { width: 100%; border-radius: 12px } p { white-space: pre-line }`;

const openGraph = (name: string, value?: string): string =>
  value ? `<meta property="og:${name}" content="${escape(value)}">` : '';

export function webPage({ title, description, image, jsonLd, head = '', body = '' }: WebPage): RequestListener {
  const data = jsonLd && JSON.stringify({ '@context': 'https://schema.org', ...jsonLd }).replaceAll('<', '\\u003c');
  return content(
    'text/html; charset=utf-8',
    `<!doctype html>
<html><head>
<meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escape(title)}</title>
${openGraph('title', title)}${openGraph('description', description)}${openGraph('image', image)}
${data ? `<script type="application/ld+json">${data}</script>` : ''}${head}
<style>${STYLE}</style>
</head><body>
<h1>${escape(title)}</h1>
${image ? `<img src="${escape(image)}" alt="">` : ''}
${description ? `<p>${escape(description)}</p>` : ''}${body}
</body></html>`,
  );
}
