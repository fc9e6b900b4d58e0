import { DateTime } from 'luxon'

/* Judges a reading against a sentence's labels, which sentences/README.md describes.

  right      the reading is what was meant
  declined   the app would open its picker or show its buttons
  wrong      the app would offer it as understood, and it is not what was meant
*/

// Below this confidence the app falls back to manual entry.
const MIN_CONFIDENCE = 0.5

const PATTERN_FIELDS = ['unit', 'every', 'weekdays', 'monthDay', 'nth', 'weekday']

function worstVerdict(verdicts) {
  if (verdicts.includes('wrong')) return 'wrong'
  return verdicts.includes('declined') ? 'declined' : 'right'
}

// Local times are compared as text. Cutting one to the length of the period's end makes a date cover its day.
function isWithin(localTime, period) {
  const [start, end = start] = period.split('/')
  return localTime >= start && localTime.slice(0, end.length) <= end
}

function judgeTime(periods, instant, zone) {
  if (periods === undefined) return 'right'
  if (!instant) return periods === null ? 'right' : 'declined'
  const localTime = DateTime.fromISO(instant, { zone }).toFormat("yyyy-MM-dd'T'HH:mm")
  return periods?.some(period => isWithin(localTime, period)) ? 'right' : 'wrong'
}

// A label gives a series' end both as a date and as a count, and the reading may use either.
function isSameRepeat(expected, repeat) {
  const isSame = field => String(expected[field] ?? '') === String(repeat[field] ?? '')
  const hasSameEnd = repeat.until ? isSame('until') : isSame('count')
  return PATTERN_FIELDS.every(isSame) && hasSameEnd
}

function judgePromise({ expect, timezone }, { dueAt, repeats, repeat, leadMin, confidence }) {
  const isOffered = confidence >= MIN_CONFIDENCE && Boolean(dueAt)
  if (expect.repeat === 'unsupported') return !isOffered || (repeats && !repeat) ? 'right' : 'wrong'
  if (!isOffered) return expect.dueAt ? 'declined' : 'right'

  const verdicts = [judgeTime(expect.dueAt, dueAt, timezone)]
  if (leadMin !== (expect.leadMin ?? null)) verdicts.push('wrong')
  if (repeat && !(expect.repeat && isSameRepeat(expect.repeat, repeat))) verdicts.push('wrong')
  // Without a pattern but with `repeats`, the app says that it tracks the promise only once.
  if (!repeat && expect.repeat) verdicts.push(repeats ? 'declined' : 'wrong')
  return worstVerdict(verdicts)
}

function judgeReply({ expect, timezone }, reading) {
  if (!expect.action.includes(reading.action)) return reading.action === 'unknown' ? 'declined' : 'wrong'
  const timeFields = ['dueAt', 'askAt', 'doneAt']
  return worstVerdict(timeFields.map(field => judgeTime(expect[field], reading[field], timezone)))
}

export const judge = (sentence, reading) =>
  (sentence.commitment ? judgeReply : judgePromise)(sentence, reading)

const wordsOf = text => text.toLowerCase().split(/[^\p{L}\p{N}]+/u)

/** Whether the title and the person are as labelled. Undefined for a sentence that labels neither. */
export function hasRightWording({ expect: { titleHas, titleLacks = [], forWhom } }, reading) {
  if (!titleHas) return undefined
  const isInTitle = word => wordsOf(reading.title).includes(word)
  const acceptedPeople = forWhom ?? [undefined]
  const isPersonRight = forWhom === undefined || acceptedPeople.includes(reading.forWhom?.toLowerCase())
  return titleHas.every(isInTitle) && !titleLacks.some(isInTitle) && isPersonRight
}
