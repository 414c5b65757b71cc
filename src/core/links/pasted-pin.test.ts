import { expect, test } from 'vitest';
import { readPastedPin } from './pasted-pin';

test.each([
  '34.5, 135.5',
  'google.com/maps?q=34.5,135.5',
  'ここ→https://maps.google.com/?q=34.5,135.5です',
  'https://a.test geo:34.5,135.5',
])('finds the pin in %s', (text) => {
  expect(readPastedPin(text)).toEqual({ lat: 34.5, lng: 135.5, precision: 'exact' });
});

test('a link with no position gives no pin', () => {
  expect(readPastedPin('https://maps.google.com/?q=Tea')).toBeNull();
});
