import { at, drawing, repeat } from '../demo/pictures/drawing';

const fill = (colour: string, path: string): string => `<path fill="${colour}" d="${path}"/>`;
const line = (colour: string, width: number, path: string): string =>
  `<path fill="none" stroke="${colour}" stroke-width="${width}" d="${path}"/>`;
const oval = (colour: string, x: number, y: number, rx: number, ry = rx): string =>
  `<ellipse fill="${colour}" cx="${x}" cy="${y}" rx="${rx}" ry="${ry}"/>`;
const box = (colour: string, x: number, y: number, width: number, height: number, corner = 0): string =>
  `<rect fill="${colour}" x="${x}" y="${y}" width="${width}" height="${height}" rx="${corner}"/>`;

const sky = (colour: string): string => box(colour, 0, 0, 1200, 900);
const cloud = (x: number, y: number, colour = '#fff'): string =>
  box(colour, x, y, 240, 54, 27) + box(colour, x + 60, y - 36, 130, 60, 30);
const blossom = (x: number, y: number): string =>
  repeat(9, (i) =>
    oval(
      i % 2 ? '#f7b8c4' : '#fbd3da',
      x + 130 * Math.cos(i * 2.4) * Math.sqrt(i / 9),
      y + 110 * Math.sin(i * 2.4) * Math.sqrt(i / 9),
      74,
    ),
  );

const storey =
  box('#c8431b', -120, 0, 240, 90) +
  repeat(3, (i) => box('#f6e7c8', -92 + i * 68, 30, 48, 44, 4)) +
  fill('#3d3a45', 'M-225-18Q-140-6-96-50H96Q140-6 225-18L196 16H-196Z');

const temple = drawing(
  sky('#cfe3ea') +
    oval('#fbeccb', 850, 260, 150) +
    cloud(130, 250) +
    cloud(850, 430) +
    line('#d9a72c', 12, 'M600 70V210') +
    repeat(4, (i) => box('#d9a72c', 578, 100 + i * 22, 44, 9, 4)) +
    repeat(5, (i) => at(600, 750 - i * 125, storey, 0, 1.12 - i * 0.07)) +
    box('#d8c8a8', 0, 840, 1200, 60) +
    blossom(150, 760) +
    blossom(1050, 770),
);

const tower = drawing(
  sky('#3b4a7a') +
    box('#7a5f8e', 0, 430, 1200, 470) +
    box('#e58f7c', 0, 580, 1200, 320) +
    oval('#fbd9a0', 300, 700, 130) +
    repeat(26, (i) => oval('#fff', (i * 457) % 1200, (i * 131) % 390, 3)) +
    cloud(800, 470, '#a67a98') +
    fill('#f4f1ff', 'M596 50H604L612 230H588ZM580 250H620L668 900H532Z') +
    line(
      '#8f9bd6',
      5,
      repeat(
        8,
        (i) =>
          `M${577 - i * 4.5} ${420 + i * 60}L${627 + i * 4.5} ${480 + i * 60}M${623 + i * 4.5} ${420 + i * 60}L${573 - i * 4.5} ${480 + i * 60}`,
      ),
    ) +
    fill('#fff', 'M562 222H638L626 262H574ZM538 340H662L636 410H564Z') +
    box('#5ec4e8', 556, 360, 88, 14, 6) +
    repeat(14, (i) => {
      const top = 730 + ((i * 53) % 110);
      return (
        box('#262a4a', i * 88 - 10, top, 82, 200) +
        repeat(4, (j) => box('#f9d77e', i * 88 + 8 + (j % 2) * 30, top + 22 + (j >> 1) * 34, 14, 16))
      );
    }),
);

const INK = '#2f2b2c';
const panda = drawing(
  sky('#dce9c6') +
    repeat(
      7,
      (i) =>
        box(i % 2 ? '#9fc27a' : '#b9d497', 30 + i * 182, 0, 46, 900) +
        repeat(5, (j) => box('#7ea65c', 24 + i * 182, 60 + j * 190 + (i % 3) * 40, 58, 10, 5)),
    ) +
    oval('#fffdf6', 600, 860, 290, 280) +
    at(380, 770, oval(INK, 0, 0, 90, 170), 24) +
    at(820, 770, oval(INK, 0, 0, 90, 170), -24) +
    oval(INK, 410, 235, 84) +
    oval(INK, 790, 235, 84) +
    oval('#fffdf6', 600, 430, 265, 230) +
    at(495, 420, oval(INK, 0, 0, 54, 72), 28) +
    at(705, 420, oval(INK, 0, 0, 54, 72), -28) +
    oval('#fff', 505, 408, 14) +
    oval('#fff', 695, 408, 14) +
    oval('#f7c9c0', 425, 525, 38, 24) +
    oval('#f7c9c0', 775, 525, 38, 24) +
    oval(INK, 600, 500, 36, 25) +
    line(INK, 10, 'M600 515V548M548 552Q576 582 600 548Q624 582 652 552'),
);

const nigiri = (fish: string, marks: string): string =>
  box('#fffdf6', -118, -30, 236, 104, 50) + fill(fish, 'M-142 16Q-150-72 0-78T142 16Q70-14 0-12T-142 16Z') + marks;
const streaks = (colour: string): string =>
  line(
    colour,
    8,
    repeat(4, (i) => `M${-86 + i * 52} -20l24-38`),
  );

const sushi = drawing(
  sky('#27476b') +
    repeat(48, (i) => line('#365a82', 6, `M${(i % 8) * 160 - (i & 8) * 10} ${(i >> 3) * 160 + 80}a80 80 0 0 1 160 0`)) +
    box('#b98a54', 150, 230, 900, 500, 34) +
    box('#e6c290', 150, 200, 900, 500, 34) +
    fill('#5c9455', 'M190 470Q520 250 1010 430Q600 640 190 470Z') +
    at(430, 350, nigiri('#f08a5d', streaks('#fcd9c2')), -6) +
    at(760, 350, nigiri('#c9373f', streaks('#dd6066')), 5) +
    at(430, 560, nigiri('#f5cf55', box('#26332b', -26, -80, 52, 156, 6)), 4) +
    at(760, 560, nigiri('#f6c3b4', streaks('#e9765c')), -5) +
    line('#d9573a', 16, 'M250 800L1010 770M250 840L1010 800'),
);

const garment = (colour: string, shape: string): string =>
  line('#6b5e52', 8, 'M0-62V-14L-74 24M0-14L74 24') + fill(colour, shape);
const SHIRT = 'M-44 4Q0 44 44 4L150 72L112 142L78 122V330H-78V122L-112 142L-150 72Z';
const DRESS = 'M-56 8H-30Q0 60 30 8H56L58 170L150 470Q0 520-150 470L-58 170Z';

const clothes = drawing(
  sky('#f8dfe0') +
    box('#e9c4b8', 0, 800, 1200, 100) +
    repeat(12, (i) => fill(['#5fb7c4', '#f5cf55', '#e06c9f'][i % 3] ?? '', `M${i * 100} 0h100l-50 90Z`)) +
    line('#6b5e52', 14, 'M110 830V200H1090V830') +
    at(300, 262, garment('#5fb7c4', SHIRT) + repeat(4, (i) => box('#fff', -78, 140 + i * 46, 156, 16))) +
    at(900, 262, garment('#f5cf55', SHIRT) + fill('#e0527e', 'M0 230C-90 160-30 110 0 156C30 110 90 160 0 230Z')) +
    at(
      600,
      262,
      garment('#b860b0', DRESS) +
        box('#fff', -60, 158, 120, 24, 6) +
        repeat(9, (i) => oval('#fff', ((i % 3) - 1) * (40 + Math.floor(i / 3) * 24), 260 + Math.floor(i / 3) * 80, 11)),
    ),
);

export const PICTURES = { temple, tower, panda, sushi, clothes };
