import { dueOf } from '../domain/commitment/due'
import { inZone } from '../domain/time'
import { fieldsOf } from './aiReading'

const NOTHING = { due: null, repeats: false }

/**
 * Resolves to `read(text, writtenAt, zone)`, which finds `{ due, repeats }` in words by rule, with no request.
 * `due` is null in doubt. The option is a convenience, so a reader that fails finds nothing and stops nothing.
 */
export async function loadPhoneReader({ clock, loadReader }) {
  const reader = await loadReader().catch(() => null)
  const { locale, timezone } = clock.preferences()

  function read(text, writtenAt, zone) {
    try {
      const moment = { now: new Date(writtenAt), timezone: inZone(writtenAt, zone).zoneName, locale }
      const fields = fieldsOf(reader.rulesReader.parse({ text, ...moment }))
      return fields?.dueAt ? { due: dueOf(fields), repeats: fields.repeats } : NOTHING
    } catch {
      return NOTHING
    }
  }

  // The first sentence is the slow one, and should not be the user's.
  read('call mum on friday at 3pm', clock.now(), timezone)
  return read
}
