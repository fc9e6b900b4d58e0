import { IANAZone, Info } from 'luxon'

// Clocks change only on the quarter hour.
const QUARTER_HOUR = 15 * 60_000
// For all zones together, since a server is asked about any.
const MAX_REMEMBERED = 20_000

const zones = new Map()
let remembered = 0

// Luxon asks Intl for every offset, which is slow, and readings and notification plans ask for much the same ones.
class RememberingZone extends IANAZone {
  offsets = new Map()

  offset(ms) {
    const quarter = Math.floor(ms / QUARTER_HOUR)
    if (!this.offsets.has(quarter)) {
      remembered = (remembered + 1) % MAX_REMEMBERED
      if (remembered === 0) zones.forEach(zone => zone.offsets?.clear())
      this.offsets.set(quarter, super.offset(ms))
    }
    return this.offsets.get(quarter)
  }
}

/** Luxon's zone for an IANA name, a fixed offset such as "UTC+1", or "system". */
export function zoneNamed(name) {
  if (!zones.has(name)) {
    const zone = Info.normalizeZone(name)
    zones.set(name, zone.type === 'iana' ? new RememberingZone(name) : zone)
  }
  return zones.get(name)
}
