import { anyOf, regex } from '../text/patterns.js'

const UNITS = new Map(
  [
    ['business days, business day, working days, working day, work days, workdays, workday', 'workdays', 1],
    ['months, month, mos, mo', 'months', 1],
    ['minutes, minute, min, m', 'minutes', 1],
    ['seconds, secs', 'minutes', 1 / 60],
    ['hours, hour, hr, h', 'minutes', 60],
    ['days, day, d', 'days', 1],
    ['weeks, week, w', 'days', 7],
    ['fortnights, fortnight', 'days', 14],
    ['years, year, yrs, yr', 'months', 12],
  ].flatMap(([names, unit, size]) => names.split(', ').map(name => [name, { unit, size }])),
)

const WORDED_AMOUNTS = [
  [/^(?:3 quarters|3\/4)/, 0.75],
  [/quarter|1\/4/, 0.25],
  [/^(?:a )?half|1\/2/, 0.5],
  [/couple/, 2],
  [/few/, 3],
  [/^a/, 1],
]

const AMOUNT = anyOf(String.raw`(?:a |3 )?quarters? (?:of )?(?:an )?, (?:a )?half[ -](?:an? )?,
  [13]/[24] (?:an )?, (?:a )?couple (?:of )?, (?:a )?few , an? , another ,
  \d{1,4}(?:\.\d+)?(?:(?:-| to | or )\d\d?)?(?: and a half)? ?`)
const UNIT = `(?:${[...UNITS.keys()].join('|')})`
const REMAINDER = String.raw` and a half|[0-5]\d\b| [0-5]\d$`
const term = group =>
  `(${group}${AMOUNT})(?:more |extra |full )?(${group}${UNIT})(?![a-z])(${group}${REMAINDER})?`
const EACH_TERM = new RegExp(term(''), 'g')
const DIRECTION = anyOf(`from now, later, hence, before(?:hand)?, prior(?: to)?, ahead(?: of time| of)?,
  in advance, early, earlier, after`)

/** A length of time, as a pattern with no groups of its own. */
export const DURATION_WORDS = `(?:${term('?:')}(?:,? (?:and )?)?){1,3}(?<![ ,]|and)(?:'?s?'? time)?`
/** A length of time in `words`, and the `direction` that may follow it. */
export const DURATION = regex`\b(?<words>${DURATION_WORDS})(?<direction> ${DIRECTION}\b)?`

/** The `shift` component for the words of a duration; `sign` is -1 to count back. */
export function shiftOf(words, sign) {
  const shift = {}
  for (const [, amount, name, extra = ''] of words.matchAll(EACH_TERM)) {
    const { unit, size } = UNITS.get(name)
    const whole = WORDED_AMOUNTS.find(([pattern]) => pattern.test(amount))?.[1] ?? Number.parseFloat(amount)
    const half = (amount + extra).includes('and a half') ? 0.5 : 0
    const looseMinutes = size === 60 ? Number(extra) || 0 : 0
    shift[unit] = (shift[unit] ?? 0) + sign * ((whole + half) * size + looseMinutes)
  }
  return shift
}
