import { parseJson } from '../formats/codec'
import { isCommitment, withoutOwner } from '../formats/commitment'
import { MAX_ROW_LENGTH, PADDED_ROW_LENGTH } from './rows'

/*
A page is an AsyncStorage row with one line for each of up to 16 commitments. A line is the commitment's JSON.
Where that is too long, it is cut into "part:<n>" rows, and the line is a JSON list of their names.

In memory a page is { name, entries }, with an entry { id, line } for each commitment that it has or is to have.
There `line` is an object that describes the stored line, and is null while none is stored:
{
  commitment:          the object that the line stands for. The page needs writing when the store has another one.
  partNames:           the part rows that the line names
  isCutBetweenEvents:  whether each part holds whole events, so that the next write can reuse some (see parts.js)
  isDuplicate:         whether an earlier line has the same commitment
  span:                { text, start, end }, where the line's characters are. Without it, they are encoded again.
  dropCheck:           a function that only a damaged or duplicate line has. Given the store's commitments, it
                       tells whether the line's contents are safe elsewhere, so that the line can be dropped.
}
An entry has no `id`, and its line no `commitment`, where the line is damaged, is a duplicate, or has unreadable parts.
*/

export const PAGE_SIZE = 16
export const MAX_LINE_LENGTH = Math.floor(MAX_ROW_LENGTH / PAGE_SIZE) - 1

export const spanOver = text => ({ text, start: 0, end: text.length })
export const textOfSpan = ({ text, start, end }) => text.slice(start, end)

/** Where each line of a page is. Cutting them all out would copy every byte of the account at each launch. */
export function spansOfLines(paddedText) {
  const text = paddedText.endsWith('}') ? paddedText : paddedText.trimEnd()
  const spans = []
  let start = 0
  for (let end; (end = text.indexOf('\n', start)) >= 0; start = end + 1) spans.push({ text, start, end })
  spans.push({ text, start, end: text.length })
  return spans
}

export const encodeCommitment = (commitment, codec) => codec.encode(withoutOwner(commitment))

/** A short page is padded with spaces, because iOS can lose a short value if the app is killed (see rows.js). */
export const encodePage = (lines, codec) =>
  lines
    .map(({ span, commitment }) => (span ? textOfSpan(span) : encodeCommitment(commitment, codec)))
    .join('\n')
    .padEnd(PADDED_ROW_LENGTH)

/** The commitment that this JSON holds, or undefined if it is damaged. */
export function decodeCommitment(text, { codec, userId, upgradeZone }) {
  const commitment = codec.decode('commitment', text, isCommitment, { upgradeZone })
  if (!commitment) return undefined
  commitment.userId = userId
  for (const event of commitment.events) event.commitmentId = commitment.id
  return commitment
}

export const partNamesIn = lineText => (lineText.startsWith('["part:') && parseJson(lineText)) || []

/** How many commitments these lines hold. The number is stored for each page, so that a launch can notice a loss. */
export const countCommitments = lines => lines.filter(line => line && !line.dropCheck).length
