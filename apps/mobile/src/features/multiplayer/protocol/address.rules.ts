// No leading zeros, because some resolvers read them as octal.
const IPV4_PATTERN = /^(0|[1-9]\d{0,2})(\.(0|[1-9]\d{0,2})){3}$/;

/** The private ranges of RFC 1918, the shared range of RFC 6598 and the link-local range of RFC 3927. */
const LOCAL_RANGES = [
  { firstOctet: 10, minSecondOctet: 0, maxSecondOctet: 255 },
  { firstOctet: 172, minSecondOctet: 16, maxSecondOctet: 31 },
  { firstOctet: 192, minSecondOctet: 168, maxSecondOctet: 168 },
  { firstOctet: 100, minSecondOctet: 64, maxSecondOctet: 127 },
  { firstOctet: 169, minSecondOctet: 254, maxSecondOctet: 254 },
];

function getOctets(address: string): number[] {
  return address.split('.').map(Number);
}

export function isLocalAddress(address: string): boolean {
  const octets = getOctets(address);
  if (!IPV4_PATTERN.test(address) || octets.some((octet) => octet > 255)) return false;
  const [first, second = 0] = octets;
  return LOCAL_RANGES.some(
    (range) => first === range.firstOctet && second >= range.minSecondOctet && second <= range.maxSecondOctet,
  );
}

/** The low 16 bits of `address`. */
export function getHostBits(address: string): number {
  const [, , third = 0, fourth = 0] = getOctets(address);
  return (third << 8) | fourth;
}

export function replaceHostBits(address: string, hostBits: number): string {
  return [...getOctets(address).slice(0, 2), hostBits >> 8, hostBits & 0xff].join('.');
}
