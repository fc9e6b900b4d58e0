const FIXED_OFFSET = /^(?:UTC|GMT)([+-](?:0?\d|1[0-4]))(?::?([0-5]\d))?$/i

// Asking Intl costs more than the rest of a request. Only real zones are kept, and each under one
// spelling, so neither this cache nor Luxon's can outgrow the zone database.
const knownZones = new Map()

/** The name under which Luxon knows an IANA zone or a fixed offset such as "GMT+1", or undefined. */
export function canonicalZone(name) {
  const [, hours, minutes] = FIXED_OFFSET.exec(name) ?? []
  if (hours) return minutes ? `UTC${hours}:${minutes}` : `UTC${hours}`

  const key = name.toLowerCase()
  if (!knownZones.has(key)) {
    try {
      knownZones.set(key, new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions().timeZone)
    } catch {
      return undefined
    }
  }
  return knownZones.get(key)
}
