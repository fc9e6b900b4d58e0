import { inZone } from '../domain/time'
import { trustedReading } from './aiReading'

/**
 * Resolves to `read(text, writtenAt, zone)`, which gives a reading of the words by rule, with no request, or null
 * when in doubt. It is a convenience, so a reader that fails finds nothing and stops nothing.
 */
export async function loadPhoneReader({ clock, loadReader }) {
  const reader = await loadReader().catch(() => null)
  const { locale, timezone } = clock.preferences()

  function read(text, writtenAt, zone) {
    try {
      const moment = { now: new Date(writtenAt), timezone: inZone(writtenAt, zone).zoneName, locale }
      return trustedReading(reader.rulesReader.parse({ text, ...moment }))
    } catch {
      return null
    }
  }

  // The first sentence that the reader meets takes it longest, so it is given one before the user types.
  read('call mum on friday at 3pm', clock.now(), timezone)
  return read
}
