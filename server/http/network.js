import ipaddr from 'ipaddr.js'

/** The key for limits per IP address. An IPv6 subscriber holds a whole /64, so that counts as one address. */
export function networkOf(address) {
  if (!ipaddr.isValid(address)) return 'unknown'
  const parsed = ipaddr.process(address)
  return parsed.kind() === 'ipv6' ? parsed.parts.slice(0, 4).join(':') : parsed.toString()
}
