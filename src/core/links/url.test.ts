import { expect, test } from 'vitest';
import { hostOf, isWebLink, parseWebUrl } from './url';

test('parses what the phone’s own URL gets wrong', () => {
  expect(parseWebUrl('https://www.tiktok.com/@mika/video/1')?.host).toBe('www.tiktok.com');
  expect(parseWebUrl('../b.jpg', 'https://a.test/x/y/')?.href).toBe('https://a.test/x/b.jpg');
  expect(parseWebUrl('https://Bücher.de/')?.host).toBe('xn--bcher-kva.de');
});

test.each(['abc', '', 'javascript:alert(1)', 'data:text/html,x', 'https://', `https://a.test/${'x'.repeat(9000)}`])(
  'refuses %.30s',
  (text) => {
    expect(parseWebUrl(text)).toBeNull();
    expect(isWebLink(text)).toBe(false);
  },
);

test('refuses a host name longer than DNS allows', () => {
  expect(parseWebUrl(`https://${'茶'.repeat(64)}.jp`)).toBeNull();
  expect(parseWebUrl(`//${'a.'.repeat(200)}jp`, 'https://a.test')).toBeNull();
});

test('a web link is one whole link', () => {
  expect(isWebLink('http://localhost:4820/a')).toBe(true);
  expect(isWebLink('https://a.test/b and more')).toBe(false);
  expect(isWebLink('https:a.test')).toBe(false);
});

test.each([
  ['https://WWW.Shop.test:8443/a?b#c', 'shop.test'],
  ['https://bank.test@other.test/', 'other.test'],
  ['https://other.test\\@bank.test/', 'other.test'],
  ['https://www.tiktok.com/@mika', 'tiktok.com'],
  ['https://温泉.jp', '温泉.jp'],
  ['http://[::1]:80/', '[::1]'],
  ['nonsense', ''],
])('the host of %s is shown as "%s"', (url, host) => {
  expect(hostOf(url)).toBe(host);
});
