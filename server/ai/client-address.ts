import ipaddr from 'ipaddr.js';

/** A household is commonly given a whole /56, and can use any address in it. */
const IPV6_PREFIX_BYTES = 7;
/** Some proxies add the client's port: `203.0.113.7:4711`, `[2001:db8::1]:4711`. */
const WITH_PORT = /^(?:\[(.+)\](?::\d+)?|([\d.]+):\d+)$/;

function network(written: string | undefined): string | undefined {
  const text = written?.trim().replace(WITH_PORT, '$1$2');
  if (!text || !ipaddr.isValid(text)) return undefined;
  const address = ipaddr.process(text);
  if (address.kind() === 'ipv4') return address.toString();
  return Buffer.from(address.toByteArray().slice(0, IPV6_PREFIX_BYTES)).toString('hex');
}

/**
 * The key under which a client's calls are counted. Each trusted proxy appends the address that it saw to
 * X-Forwarded-For; whatever stands further left is the client's own claim.
 */
export function clientAddress(
  peer: string | undefined,
  forwardedFor: string | undefined,
  trustedProxies: number,
): string {
  const forwarded = trustedProxies > 0 ? forwardedFor?.split(',').at(-trustedProxies) : undefined;
  return network(forwarded) ?? network(peer) ?? 'unknown';
}
