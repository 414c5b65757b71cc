import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { unwrapCaption } from './instagram';

test.each([
  ['Cafe Tsuki on Instagram: "Plum tart"', 'Cafe Tsuki', 'Plum tart'],
  ['Cafe Tsuki on Instagram: “Plum tart and…', 'Cafe Tsuki', 'Plum tart and…'],
  ['Cafe Tsuki auf Instagram: „Plum tart“', 'Cafe Tsuki', 'Plum tart'],
  ['Cafe Tsuki sur Instagram\u00a0: «\u00a0Plum tart\u00a0»', 'Cafe Tsuki', 'Plum tart'],
  ['Кафе Луна в Instagram: "Пирог"', 'Кафе Луна', 'Пирог'],
  ['\u200fقمر\u200f على Instagram\u200f: "كعكة"\u200e', 'قمر', 'كعكة'],
  ['Instagram의 달카페님 : "자두 타르트"', '달카페', '자두 타르트'],
  ['喫茶つき - Instagram: "梅のタルト"', '喫茶つき', '梅のタルト'],
  ['喫茶つきさんはInstagramを利用しています:「梅の「タルト」」', '喫茶つき', '梅の「タルト」'],
  ['2.4K likes, 7 comments - cafe.tsuki on March 3, 2026: "Say: "hi"\nto us". ', 'cafe.tsuki', 'Say: "hi"\nto us'],
  ['March 3, 2026、1,204 likes, 7 comments - cafe_tsuki: "梅のタルト。"', 'cafe_tsuki', '梅のタルト。'],
  ['いいね！1,204件、コメント7件 ― 喫茶つき(@cafe_tsuki)のInstagramアカウント: 「梅」', '喫茶つき', '梅'],
  ['12 Likes, 3 Comments - Cafe Tsuki (@cafe_tsuki) on Instagram: “Plum tart”', 'Cafe Tsuki', 'Plum tart'],
  ['cafe_tsuki on March 3, 2026: "Plum tart".', 'cafe_tsuki', 'Plum tart'],
  ['Instagram: "Plum tart"', null, 'Plum tart'],
])('unwraps %s', (text, author, caption) => {
  expect(unwrapCaption(text)).toEqual({ author, caption });
});

test.each([
  'Cafe Tsuki on Instagram',
  'Cafe Tsuki (@cafe_tsuki) • Instagram photos and videos',
  'The chef said: "Eat it warm"',
  'We found it on Instagram last week and the sign read: "Closed"',
  'Plum tart\nFollow us on Instagram: "cafe_tsuki"',
  '',
])('leaves %j alone', (text) => {
  expect(unwrapCaption(text)).toBeNull();
});

test('gives back any caption as it was written', async () => {
  await fc.assert(
    fc.property(fc.string(), (caption) => {
      expect(unwrapCaption(`Tsuki on Instagram: "${caption}"`)?.caption).toBe(caption.trim());
    }),
    { seed: 2 },
  );
});
