import { IANAZone, Info } from 'luxon'

// Clocks change only on the quarter hour, so one offset holds for a whole quarter.
const QUARTER_HOUR = 15 * 60_000
// This limit is for all zones together, because a server can be asked about any number of them.
const MAX_CACHED_OFFSETS = 20_000

const zones = new Map()
let cachedOffsetCount = 0

// Luxon asks Intl for every offset, which is slow. Readings and notification plans need the same few again
// and again.
class ZoneWithCachedOffsets extends IANAZone {
  offsets = new Map()

  offset(ms) {
    const quarter = Math.floor(ms / QUARTER_HOUR)
    if (!this.offsets.has(quarter)) {
      cachedOffsetCount = (cachedOffsetCount + 1) % MAX_CACHED_OFFSETS
      if (cachedOffsetCount === 0) zones.forEach(zone => zone.offsets?.clear())
      this.offsets.set(quarter, super.offset(ms))
    }
    return this.offsets.get(quarter)
  }
}

/** Luxon's zone for an IANA name, a fixed offset such as "UTC+1", or "system". */
export function zoneNamed(name) {
  if (!zones.has(name)) {
    const zone = Info.normalizeZone(name)
    zones.set(name, zone.type === 'iana' ? new ZoneWithCachedOffsets(name) : zone)
  }
  return zones.get(name)
}
