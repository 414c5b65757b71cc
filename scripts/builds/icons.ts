import { readFileSync } from 'node:fs';
import { Resvg } from '@resvg/resvg-js';
import type { Plugin } from 'vite';

const SIZES = [192, 512];

/** The mark keeps clear of the edges, so one picture also serves where the system crops it. */
export const manifestIcons = SIZES.flatMap((size) =>
  ['any', 'maskable'].map((purpose) => ({
    src: `/icon-${size}.png`,
    sizes: `${size}x${size}`,
    type: 'image/png',
    purpose,
  })),
);

/** Draws the browser app's icons from the source that the phones' icons share. */
export function icons(): Plugin {
  return {
    name: 'icons',
    generateBundle() {
      const svg = readFileSync('assets/icon.svg');
      this.emitFile({ type: 'asset', fileName: 'icon.svg', source: svg });
      for (const size of SIZES) {
        const picture = new Resvg(svg, { fitTo: { mode: 'width', value: size }, font: { loadSystemFonts: false } });
        this.emitFile({ type: 'asset', fileName: `icon-${size}.png`, source: picture.render().asPng() });
      }
    },
  };
}
