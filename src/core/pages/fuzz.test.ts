import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { jsonLd, read } from './testing/pages';

const pieces = `<title> </title> <meta <!-- --> <script> </script> <svg> <article> <img > " ' = &amp; &#x 喫 { } [
  property=og:image content= src=a.jpg itemscope itemtype=Hotel itemprop=address itemprop=__proto__ <div </div>`.split(
  /\s+/,
);
const soup = fc.array(fc.constantFrom(...pieces), { maxLength: 60 }).map((chosen) => chosen.join(' '));

const keys = '@type @id @graph name url image address streetAddress geo latitude longitude about location'.split(' ');
const { thing } = fc.letrec((tie) => ({
  value: fc.oneof(
    { maxDepth: 3 },
    fc.constantFrom('Hotel', 'Event', '#a', 12, 500, null),
    fc.jsonValue({ maxDepth: 1 }),
    tie('thing'),
  ),
  thing: fc.dictionary(fc.constantFrom(...keys), tie('value'), { maxKeys: 8 }),
}));

test('any markup or bytes give web addresses and real points, and throw nothing', async () => {
  await fc.assert(
    fc.property(fc.oneof(soup, thing.map(jsonLd), fc.uint8Array()), (html) => {
      const preview = read(html);
      for (const url of preview?.imageUrls ?? []) expect(url).toMatch(/^https?:\/\//);
      expect(Math.abs(preview?.place?.pin?.lat ?? 0)).toBeLessThanOrEqual(90);
    }),
    { seed: 2, numRuns: 1500 },
  );
});

test.each(['<', '<img ', '<meta og: ', '<!--', '<script></', '<svg/>', '<div itemtype=Hotel itemprop=address >'])(
  'megabytes of %s are got through',
  (piece) => {
    expect(read(`<title>Plum tart</title>${piece.repeat(2_000_000 / piece.length)}`)?.title).toBe('Plum tart');
  },
);

test('a title survives whatever follows it', async () => {
  await fc.assert(
    fc.property(soup, (rest) => {
      expect(read(`<title>喫茶つき</title>${rest}`)?.title).toBe('喫茶つき');
    }),
    { seed: 2, numRuns: 500 },
  );
});
