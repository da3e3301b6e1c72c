import ipaddr from 'ipaddr.js';

/** One IPv6 subscriber may have a whole /48 of addresses. */
const IPV6_NETWORK_PARTS = 3;

/** Some proxies write `192.0.2.1:4711` or `[2001:db8::1]:4711`. */
function parseAddress(written = '') {
  const bare = ipaddr.isValid(written) ? written : written.replace(/:\d+$/, '').replace(/^\[(.*)\]$/, '$1');
  return ipaddr.isValid(bare) ? ipaddr.process(bare) : undefined;
}

/** What rate limits count as one sender. */
export function networkOf({ ip }: { ip: string }): string {
  const address = parseAddress(ip);
  if (address instanceof ipaddr.IPv6) return address.parts.slice(0, IPV6_NETWORK_PARTS).join(':');
  return address?.toString() ?? 'unknown';
}

/** Fastify's own matching would not know a proxy whose address the next proxy wrote with a port. */
export function isAmong(addressesOrRanges: string[]): (written: string) => boolean {
  const ranges = addressesOrRanges.map((entry) =>
    ipaddr.parseCIDR(entry.includes('/') ? entry : `${entry}/${entry.includes(':') ? 128 : 32}`),
  );
  return (written) => {
    const address = parseAddress(written);
    const spellings = address instanceof ipaddr.IPv4 ? [address, address.toIPv4MappedAddress()] : [address];
    return spellings.some((spelling) => spelling && ipaddr.subnetMatch(spelling, { ranges }) === 'ranges');
  };
}
