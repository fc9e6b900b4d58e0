import ipaddr from 'ipaddr.js'

/** What a per-address limit counts by. One IPv6 subscriber holds a whole /64. */
export function networkOf(address) {
  if (!ipaddr.isValid(address)) return 'unknown'
  const parsed = ipaddr.process(address)
  return parsed.kind() === 'ipv6' ? parsed.parts.slice(0, 4).join(':') : parsed.toString()
}
