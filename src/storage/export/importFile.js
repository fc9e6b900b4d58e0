import { parseJson } from '../formats/codec'
import { asImported } from '../formats/commitment'
import { CURRENT_FORMAT, migrate, MIGRATIONS } from '../formats/migrations'
import { APP_NAME, MAX_FILE_BYTES } from './exportFile'

const START_OF_FILE = `{"app":"${APP_NAME}"`
const APP_MARK = new RegExp(`"app"\\s*:\\s*"${APP_NAME}"`)

// Parsing takes memory for each value, so a file of nothing but "{}," could exhaust it within the size limit.
// An export that is as large as the limit has under 3 million of these marks.
const MAX_VALUE_MARKS = 5e6

function hasTooManyValues(text) {
  if (text.length <= MAX_VALUE_MARKS) return false
  let count = 0
  for (const mark of '{[,') {
    for (let at = text.indexOf(mark); at >= 0; at = text.indexOf(mark, at + 1)) count++
  }
  return count > MAX_VALUE_MARKS
}

function whyNotJson(text) {
  if (text.trim() === '') return 'empty'
  // UTF-16 that is read as UTF-8 has a zero between any two letters.
  if (text.includes([...APP_NAME].join('\0'))) return 'encoding'
  return APP_MARK.test(text) || START_OF_FILE.startsWith(text) ? 'cut' : 'foreign'
}

function commitmentFrom(value, format, upgradeZone) {
  try {
    return asImported(migrate(MIGRATIONS.slice(format - 1), 'commitment', value, { upgradeZone }))
  } catch {
    return null
  }
}

/**
 * Reads an export's text into `{ commitments, skippedCount, damagedCount }`, or gives `{ refusal }` with the cause.
 * A file of an older format names no zones, so its commitments get `phoneZone`.
 */
export function parseExport(fileText, phoneZone = 'UTC') {
  const text = fileText.replace(/^\ufeff/, '')
  if (hasTooManyValues(text)) return { refusal: 'tooLarge' }
  const file = parseJson(text)
  if (file === undefined) return { refusal: whyNotJson(text) }
  if (file?.app !== APP_NAME) return { refusal: 'foreign' }
  if (file.format > CURRENT_FORMAT) return { refusal: 'newer' }
  if (!(Number.isInteger(file.format) && file.format >= 1 && Array.isArray(file.commitments))) {
    return { refusal: 'cut' }
  }
  if (text.includes('\ufffd')) return { refusal: 'encoding' }

  const byId = new Map()
  for (const [index, value] of file.commitments.entries()) {
    const commitment = commitmentFrom(value, file.format, phoneZone)
    if (commitment && !byId.has(commitment.id)) byId.set(commitment.id, commitment)
    // A large file must not be in memory twice, as parsed and as copied.
    file.commitments[index] = null
  }
  return {
    commitments: [...byId.values()],
    skippedCount: file.commitments.length - byId.size,
    damagedCount: Array.isArray(file.damaged) ? file.damaged.length : 0,
  }
}

/** Lets the user choose a file. Resolves to its `name` with what `parseExport` gives, or to null if they back out. */
export async function chooseExport(files, phoneZone) {
  try {
    const file = await files.pick()
    if (!file) return null
    if (file.size > MAX_FILE_BYTES) return { name: file.name, refusal: 'tooLarge' }
    return { name: file.name, ...parseExport(await file.text(), phoneZone) }
  } catch {
    return { refusal: 'unreadable' }
  }
}
