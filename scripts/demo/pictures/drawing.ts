import type { RequestListener } from 'node:http';
import { renderAsync } from '@resvg/resvg-js';
import { content } from '../site';

/** A 1200 by 900 picture. Cards crop it, so the subject belongs in the middle. */
export const drawing = (shapes: string): string => `
<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1200 900" stroke-linecap="round" stroke-linejoin="round">
  <filter id="soft" x="-30%" y="-80%" width="160%" height="260%"><feGaussianBlur stdDeviation="16"/></filter>
  <radialGradient id="light" cx=".3" cy=".15" r="1.05">
    <stop stop-color="#fff" stop-opacity=".16"/><stop offset=".55" stop-color="#fff" stop-opacity="0"/>
    <stop offset=".56" stop-opacity="0"/><stop offset="1" stop-opacity=".2"/>
  </radialGradient>
  ${shapes}
  <rect width="1200" height="900" fill="url(#light)"/>
</svg>`;

export const repeat = (count: number, draw: (index: number) => string): string =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

export const at = (x: number, y: number, shapes: string, degrees = 0, scale = 1): string =>
  `<g transform="translate(${x} ${y}) rotate(${degrees}) scale(${scale})">${shapes}</g>`;

/** Strews copies of a shape evenly over a disc, as seeds lie in a sunflower. */
export const strew = (count: number, radius: number, shape: string): string =>
  repeat(count, (index) => {
    const distance = radius * Math.sqrt((index + 0.5) / count);
    return at(
      distance * Math.cos(index * 2.4),
      distance * Math.sin(index * 2.4),
      shape,
      index * 71,
      0.8 + (index % 3) * 0.15,
    );
  });

export const shadow = (x: number, y: number, rx: number, ry: number): string =>
  `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" opacity=".3" filter="url(#soft)"/>`;

const pngs = new Map<string, Promise<Buffer>>();

/** Answers with the drawing as a PNG, which is made when it is first asked for. */
export const picture =
  (svg: string): RequestListener =>
  async (request, response) => {
    const png = pngs.get(svg) ?? renderAsync(svg, { font: { loadSystemFonts: false } }).then((image) => image.asPng());
    pngs.set(svg, png);
    content('image/png', await png)(request, response);
  };
