import { parseJson } from '../formats/records'
import { MAX_ROW_LENGTH, MIN_FILE_LENGTH } from './rows'
import { isCommitment } from '../formats/commitment'

/*
A page is a row with one line for each of up to 16 commitments. The line is the commitment's record or,
where that is too long, a JSON list of the names of the part rows that hold it.
*/

export const PAGE_SIZE = 16
export const MAX_LINE_LENGTH = Math.floor(MAX_ROW_LENGTH / PAGE_SIZE) - 1

export const joinPage = lines => lines.join('\n').padEnd(MIN_FILE_LENGTH)

/** Where each line is, as `{ page, start, end }`. Cutting them all out would copy every byte of the account. */
export function spansOf(text) {
  const page = text.endsWith('}') ? text : text.trimEnd()
  const spans = []
  let start = 0
  for (let end; (end = page.indexOf('\n', start)) >= 0; start = end + 1) spans.push({ page, start, end })
  spans.push({ page, start, end: page.length })
  return spans
}

export const lineFor = partNames => JSON.stringify(partNames)
export const partNamesIn = line => (line.startsWith('["part:') && parseJson(line)) || []

export const withoutOwner = ({ userId, events, ...fields }) => ({
  ...fields,
  events: events.map(({ commitmentId, ...event }) => event),
})

export const encodeCommitment = (commitment, records) => records.encode(withoutOwner(commitment))

/** Undefined if the record is damaged. */
export function decodeCommitment(text, records, userId, upgradeZone) {
  const commitment = records.decode('commitment', text, isCommitment, { upgradeZone })
  if (!commitment) return undefined
  commitment.userId = userId
  for (const event of commitment.events) event.commitmentId = commitment.id
  return commitment
}
