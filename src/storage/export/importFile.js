import { MAX_FILE_MB } from '../../domain/importing'
import { APP_NAME, FILE_FORMAT } from './exportFile'
import { MIGRATIONS } from '../formats/migrations'
import { parseJson } from '../formats/records'
import { asImported } from '../formats/commitment'

const START = `{"app":"${APP_NAME}"`
const MARK = new RegExp(`"app"\\s*:\\s*"${APP_NAME}"`)

function whyNoJson(text) {
  if (text.trim() === '') return 'empty'
  // In UTF-16 every other byte of the mark is zero.
  if (text.includes([...APP_NAME].join('\0'))) return 'encoding'
  return MARK.test(text) || START.startsWith(text) ? 'cut' : 'foreign'
}

function commitmentFrom(record, format, upgradeZone) {
  try {
    const steps = MIGRATIONS.slice(format - 1)
    return asImported(
      steps.reduce((value, step) => step.commitment?.(value, { upgradeZone }) ?? value, record),
    )
  } catch {
    return null
  }
}

/** `{ commitments, skippedCount, damagedCount }`, or `{ refusal }` with its cause. See docs/export.md. */
export function parseExport(fileText, phoneZone = 'UTC') {
  const text = fileText.replace(/^\ufeff/, '')
  const file = parseJson(text)
  if (file === undefined) return { refusal: whyNoJson(text) }
  if (file?.app !== APP_NAME) return { refusal: 'foreign' }
  if (file.format > FILE_FORMAT) return { refusal: 'newer' }
  if (!(Number.isInteger(file.format) && file.format >= 1 && Array.isArray(file.commitments))) {
    return { refusal: 'cut' }
  }
  if (text.includes('\ufffd')) return { refusal: 'encoding' }

  const byId = new Map()
  for (const record of file.commitments) {
    const commitment = commitmentFrom(record, file.format, phoneZone)
    if (commitment && !byId.has(commitment.id)) byId.set(commitment.id, commitment)
  }
  return {
    commitments: [...byId.values()],
    skippedCount: file.commitments.length - byId.size,
    damagedCount: Array.isArray(file.damaged) ? file.damaged.length : 0,
  }
}

/** Lets the user choose a file: its `name` and what `parseExport` gives, or null if they back out. */
export async function chooseExport(files, phoneZone) {
  try {
    const file = await files.pick()
    if (!file) return null
    const read =
      file.size > MAX_FILE_MB * 1e6 ? { refusal: 'tooLarge' } : parseExport(await file.text(), phoneZone)
    return { name: file.name, ...read }
  } catch {
    return { refusal: 'unreadable' }
  }
}
