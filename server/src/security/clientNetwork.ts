import ipaddr from 'ipaddr.js';

/** Returns an IPv4 address unchanged, and an IPv6 address's /64, which one client controls. */
export function getClientNetwork(clientAddress: string): string {
  // A proxy can forward text that is not an address, and a closed socket has none.
  if (!ipaddr.isValid(clientAddress)) {
    return 'unknown';
  }
  const address = ipaddr.process(clientAddress);
  return address.kind() === 'ipv4'
    ? address.toString()
    : ipaddr.IPv6.networkAddressFromCIDR(`${address}/64`).toString();
}

export function isLoopbackAddress(address: string): boolean {
  return (
    address === 'localhost' ||
    (ipaddr.isValid(address) && ipaddr.process(address).range() === 'loopback')
  );
}
