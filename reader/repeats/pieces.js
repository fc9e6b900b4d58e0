import { PLAIN_PARTS } from '../phrases/partsOfDay.js'
import { opensWithVerb } from '../task/verbs.js'
import { regex } from '../text/patterns.js'
import { BEFORE_A_NOUN, DETERMINER, ORDINAL } from '../text/vocabulary.js'

/*
The words of a repeat can be spread over a sentence: "every other week, on Fridays, for 3 months". Each phrase
gives one piece, and pattern.js puts the pieces together. A piece holds any of the fields that repeatDates.js
describes, and these:

  except          weekdays that are left out
  times           how often in each unit: 2 for "twice a week"
  lasts           how long the repeat goes on, as a shift
  isGuess         the words may well mean single days: "Tuesday and Thursday"
  fitsNoPattern   the words repeat in a way that no pattern can hold: "every hour"
*/

export const NO_PATTERN = { fitsNoPattern: true }

/** What a parser returns for a phrase that says by itself that the task repeats. */
export const repeating = (piece, partOfDay) => ({
  repeats: true,
  repeat: piece,
  ...(partOfDay && { partOfDay: PLAIN_PARTS[partOfDay] }),
})

const UNITS = {
  day: ['day', 1],
  week: ['week', 1],
  fortnight: ['week', 2],
  month: ['month', 1],
  quarter: ['month', 3],
  year: ['year', 1],
}

/** The piece for a repeat that comes once in `count` of the named unit. */
export function intervalOf(name, count = 1) {
  if (name === 'hour' && count % 24 === 0) return intervalOf('day', count / 24)
  const [unit, size] = UNITS[name] ?? []
  return unit && Number.isInteger(count) && count > 0 && count < 1000
    ? { unit, every: size * count }
    : NO_PATTERN
}

/** The number in "every other" or "every 3rd". A vague one, such as "few" or "2-3", gives NaN. */
export function countOf(words = 'single') {
  if (words === 'single') return 1
  return /^(?:other|altern|couple)/.test(words) ? 2 : Number(words.replace(/st|nd|rd|th/, ''))
}

const OPENS_THE_TEXT = regex`^(?:remind me )?(?:on )?(?:the ${ORDINAL},? )?$`
const AFTER_A_DETERMINER = regex`\b${DETERMINER} $`

/** Whether a word such as "weekly" or "Mondays" says when, and does not describe a noun: "the weekly shop". */
export function saysWhen({ before, after }) {
  const opensATask = OPENS_THE_TEXT.test(before) && opensWithVerb(after.trim())
  const followsADeterminer =
    AFTER_A_DETERMINER.test(before) && !(before.endsWith('on the ') && /^\W*$|^ at /.test(after))
  const describesANoun = followsADeterminer || BEFORE_A_NOUN.test(after.replace(/^ \w+ly\b/, ''))
  return opensATask || !describesANoun
}
