import { expect, test } from 'vitest';
import { isShortLink, sourceKindOf } from './source';

test.each([
  ['https://www.instagram.com/p/Q1/', 'instagram', false],
  ['https://www.instagram.com/share/reel/Q1/', 'instagram', true],
  ['https://mobile.twitter.com/mika/status/7', 'x', false],
  ['https://www.tiktok.com/t/ZT8/', 'tiktok', true],
  ['https://vt.tiktok.com/ZT8/', 'tiktok', true],
  ['https://youtu.be/q1w2e3r4t5y', 'youtube', false],
  ['https://www.amazon.com.au/dp/B0TESTTEST', 'shop', false],
  ['https://amzn.asia/d/9z', 'shop', true],
  ['https://store.shopping.yahoo.co.jp/kiln/cup.html', 'shop', false],
  ['https://maps.app.goo.gl/Zq9', 'web', true],
  ['https://maps.apple/p/Zq9', 'web', true],
  ['https://bit.ly/', 'web', false],
  ['https://aws.amazon.com/s3', 'web', false],
  ['https://netflix.com/x.com', 'web', false],
  ['https://instagram.com.other.test/p/Q1', 'web', false],
  ['nonsense', 'web', false],
])('%s is from %s, short: %s', (url, kind, short) => {
  expect([sourceKindOf(url), isShortLink(url)]).toEqual([kind, short]);
});
