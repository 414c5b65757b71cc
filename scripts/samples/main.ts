// Draws the sample places' pictures into the app. Run it after changing one:
//   node scripts/bootstrap.js scripts/samples/main.ts
import { writeFileSync } from 'node:fs';
import { Resvg } from '@resvg/resvg-js';
import { PICTURES } from './pictures';

/** The drawings' soft light would make each PNG several times larger. */
const flat = (svg: string): string => svg.replace('url(#light)', 'none');

const png = (svg: string): string =>
  new Resvg(flat(svg), { fitTo: { mode: 'width', value: 720 }, font: { loadSystemFonts: false } })
    .render()
    .asPng()
    .toString('base64');

const pictures = Object.fromEntries(Object.entries(PICTURES).map(([name, svg]) => [name, png(svg)]));
writeFileSync('src/core/samples/pictures.json', `${JSON.stringify(pictures, null, 2)}\n`);
