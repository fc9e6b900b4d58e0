import { MAX_FILE_MB } from '../../domain/importing'
import { inZone, toIso } from '../../domain/time'
import { MIGRATIONS } from '../formats/migrations'
import { withoutOwner } from '../engine/pageFormat'

// The file that Export writes. See docs/export.md.

export const APP_NAME = 'commitment-tracker'
export const FILE_FORMAT = MIGRATIONS.length + 1

const listed = items => `[${items.map(item => `\n${JSON.stringify(item)}`).join(',')}\n]`

/** One commitment a line, so that a person can search it and an editor can open it. */
export function exportText({ commitments, damaged }, now) {
  const records = commitments.ids.map(id => withoutOwner(commitments.entities[id]))
  const head = `"app":"${APP_NAME}","format":${FILE_FORMAT},"exportedAt":"${toIso(now)}"`
  const text = `{${head},\n"commitments":${listed(records)},\n"damaged":${listed(damaged)}}\n`
  // Spelled out, so that the bare character always means a file saved in another encoding.
  return text.replaceAll('\ufffd', '\\ufffd')
}

/**
 * Hands the user a file of the `{ state, damaged }` that `readContents` gives, and resolves to the storage's
 * `unread`, which is what the file lacks. Rejects with the `kind` 'diskFull' or 'unknown'.
 */
export async function shareExport(readContents, { clock, files }) {
  try {
    const { state, damaged } = await readContents()
    const now = clock.now()
    const day = inZone(now, clock.preferences().timezone).toISODate()
    const text = exportText({ commitments: state.commitments, damaged }, now)
    const delivery = await files.share(`commitments-${day}.json`, text)
    const isTooLarge = new TextEncoder().encode(text).length > MAX_FILE_MB * 1e6
    return { delivery, unread: state.storage.unread, isTooLarge }
  } catch (cause) {
    const kind = cause?.kind === 'diskFull' ? 'diskFull' : 'unknown'
    throw Object.assign(new Error('Nothing was exported'), { kind, cause })
  }
}
