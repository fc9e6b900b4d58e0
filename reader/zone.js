import { IANAZone, Info } from 'luxon'

// Clocks change only on the quarter hour.
const QUARTER_HOUR = 15 * 60_000
const MAX_REMEMBERED = 10_000

// Luxon asks Intl for every offset, which is slow, and readings and notification plans ask for much the same ones.
class RememberingZone extends IANAZone {
  offsets = new Map()

  offset(ms) {
    const quarter = Math.floor(ms / QUARTER_HOUR)
    if (this.offsets.size > MAX_REMEMBERED) this.offsets.clear()
    if (!this.offsets.has(quarter)) this.offsets.set(quarter, super.offset(ms))
    return this.offsets.get(quarter)
  }
}

const zones = new Map()

/** Luxon's zone for an IANA name, a fixed offset such as "UTC+1", or "system". */
export function zoneNamed(name) {
  if (!zones.has(name)) {
    const zone = Info.normalizeZone(name)
    zones.set(name, zone.type === 'iana' ? new RememberingZone(name) : zone)
  }
  return zones.get(name)
}
