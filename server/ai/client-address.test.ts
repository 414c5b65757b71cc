import { expect, test } from 'vitest';
import { clientAddress } from './client-address';

const direct = (peer: string) => clientAddress(peer, undefined, 0);

test.each([
  ['203.0.113.7', 0, '192.0.2.1'],
  ['198.51.100.9, 203.0.113.7', 1, '203.0.113.7'],
  ['198.51.100.9, 203.0.113.7, 192.0.2.2', 2, '203.0.113.7'],
  ['203.0.113.7:4711', 1, '203.0.113.7'],
  ['[2001:db8::1]:4711', 1, '2001:db8::1'],
  ['203.0.113.7', 2, '192.0.2.1'],
  ['nonsense', 1, '192.0.2.1'],
  [undefined, 1, '192.0.2.1'],
])('X-Forwarded-For %s behind %i proxies counts as %s', (forwardedFor, proxies, client) => {
  expect(clientAddress('192.0.2.1', forwardedFor, proxies)).toBe(direct(client));
});

test('an IPv6 client is its /56', () => {
  expect(direct('2001:db8:0:1200::1')).toBe(direct('2001:0DB8:0:12ff:a:b:c:d'));
  expect(direct('2001:db8:0:1200::1')).not.toBe(direct('2001:db8:0:1300::1'));
});

test('IPv4 clients of a dual-stack socket stay apart', () => {
  expect(direct('::ffff:203.0.113.7')).toBe('203.0.113.7');
});
