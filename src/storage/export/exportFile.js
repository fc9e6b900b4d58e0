import { MAX_FILE_MB } from '../../domain/importing/planImport'
import { inZone, toIso } from '../../domain/time'
import { openEngine } from '../engine/engine'
import { withoutOwner } from '../formats/commitment'
import { CURRENT_FORMAT } from '../formats/migrations'

// The file that Export writes. docs/export.md describes it.

export const APP_NAME = 'commitment-tracker'
export const MAX_FILE_BYTES = MAX_FILE_MB * 1e6

const asLines = items => `[${items.map(item => `\n${JSON.stringify(item)}`).join(',')}\n]`

/**
 * The file's text. It has one commitment a line, so that a person can search it and an editor can open it.
 * `damaged` lists the stored texts that the app could not understand.
 */
export function exportText({ commitments, damaged }, now) {
  const all = commitments.ids.map(id => withoutOwner(commitments.entities[id]))
  const head = `"app":"${APP_NAME}","format":${CURRENT_FORMAT},"exportedAt":"${toIso(now)}"`
  const text = `{${head},\n"commitments":${asLines(all)},\n"damaged":${asLines(damaged)}}\n`
  // The replacement character is escaped, so that a bare one always means a file saved in another encoding.
  return text.replaceAll('\ufffd', '\\ufffd')
}

// A UTF-16 unit takes at most 3 bytes, so only a long text needs measuring.
const isTooLargeToImport = text =>
  text.length * 3 > MAX_FILE_BYTES && new TextEncoder().encode(text).length > MAX_FILE_BYTES

/**
 * Hands the user a file of the `{ state, damaged }` that `readContents` resolves to. Rejects with an error whose
 * `kind` is 'diskFull' or 'unknown', or resolves to:
 *   delivery    'saved', 'cancelled', or 'handedOver' where the phone cannot tell
 *   unreadable  `{ count, isUncounted }` of the commitments that could not be read, and so are not in the file
 *   isTooLarge  whether Import would refuse the file for its size
 */
export async function shareExport(readContents, { clock, files }) {
  try {
    const { state, damaged } = await readContents()
    const now = clock.now()
    const day = inZone(now, clock.preferences().timezone).toISODate()
    const text = exportText({ commitments: state.commitments, damaged }, now)
    const delivery = await files.share(`commitments-${day}.json`, text)
    return { delivery, unreadable: state.storage.unreadable, isTooLarge: isTooLargeToImport(text) }
  } catch (cause) {
    const kind = cause?.kind === 'diskFull' ? 'diskFull' : 'unknown'
    throw Object.assign(new Error('Nothing was exported'), { kind, cause })
  }
}

/** Exports the data of an account that is not open, and writes no row. It answers as `shareExport` does. */
export function exportStored({ keyPrefix, userId }, services) {
  const { keyValue, clock } = services
  return shareExport(async () => {
    const engine = await openEngine({ keyValue, keyPrefix, userId, phoneZone: clock.preferences().timezone })
    return { state: engine.state, damaged: await engine.readDamaged() }
  }, services)
}
