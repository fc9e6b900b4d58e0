import { toInstant } from '../due/calendar.js'
import { candidateTimes } from '../due/times.js'
import { DURATION, shiftOf } from '../phrases/durations.js'
import { findMentions } from '../phrases/findMentions.js'
import { namesADay } from '../phrases/join.js'
import { phrases, regex } from '../text/patterns.js'
import { outcomeOf } from './outcome.js'
import { clauseAround } from './wording.js'

const MINUTE = 60_000
const SPAN_AGO = regex`${DURATION.source} (?:ago|back)\b`
const VAGUE_SPAN = /few|couple|\d(?:-| to | or )\d/
// "Booked it for 4", "sent it before 5" and "caught the 6:15" do not say when it was done.
const NOT_THE_TIME_OF_THE_DEED = /\b(?:for|to|by|before|until|after|from|since|the|due|of)(?: at| on)?$/
const NO_NEWS = phrases`yes, i, we, it, that, was, just, at, on, about, around, like, already, earlier, back,
  in, sharp, thanks, ish, exactly, actually, maybe, roughly`
const EACH_WORD_OF_NO_NEWS = new RegExp(NO_NEWS, 'g')

// How far back a named day is looked for, and how long ago a clock time with no day can have been.
const MAX_DAYS_BACK = 31
const MAX_HOURS_BACK_TO_YESTERDAY = 12

/** The first exact span ("20 minutes ago") and every clock time in the text, with the words around each. */
function pastTimesIn(text, { now, order }) {
  const span = SPAN_AGO.exec(text)
  if (span) {
    const { minutes, ...longer } = shiftOf(span.groups.words, 1)
    const isExact = Object.keys(longer).length === 0 && !VAGUE_SPAN.test(span[0])
    const around = { before: text.slice(0, span.index), after: text.slice(span.index + span[0].length) }
    if (isExact) return [{ said: { minutesAgo: minutes }, ...around }]
  }
  if (!/\d:\d|noon|midday|midnight/.test(text)) return []
  const mentions = findMentions(text, { now, order, isReply: true })
  const days = mentions.filter(({ said }) => !('hour' in said))
  // In "yesterday I sent it at 4" the day stands apart from its time. Of several days, none can be chosen.
  const withDay = said => (namesADay(said) ? said : days.length < 2 && { ...days[0]?.said, ...said })
  return mentions
    .filter(({ said }) => 'hour' in said)
    .map(mention => ({ ...mention, said: withDay(mention.said) }))
}

/** When a normalized reply says that the task was done, as `instantOfDeed` takes it, or nothing. */
export function findTimeOfDeed(text, terms, setting) {
  const time = pastTimesIn(text, setting).find(({ said, ...around }) => {
    const [lead, rest] = clauseAround(around)
    if (!said || NOT_THE_TIME_OF_THE_DEED.test(lead)) return false
    // On "Book the vet", "booked, Monday at 4" names the visit.
    const isPast = 'minutesAgo' in said || said.fromToday < 0 || (said.fromToday === 0 && said.partOfDay)
    if (terms.setsATime && !isPast) return false
    const isOnlyATime = !/[a-z]/.test(`${lead} ${rest}`.replace(EACH_WORD_OF_NO_NEWS, ''))
    return isOnlyATime || outcomeOf(`${lead} ${rest}`.trim(), terms) === 'task'
  })
  return time?.said
}

/** The same for a phrase that is known to be that time, such as "yesterday at 4pm". */
export const timeOfDeedIn = (phrase, setting) => pastTimesIn(phrase, setting)[0]?.said

/** The days on which a deed may have been done, the latest first. */
function pastDays(said, today) {
  if ('fromToday' in said) return [today.plus({ days: said.fromToday })]
  if (!namesADay(said)) return [today, today.minus({ days: 1 })]
  if (said.period || said.holiday || said.repeats || (said.which && said.which !== 'last')) return []
  const isNamed = ({ weekday, day, month, year }) =>
    Object.entries({ weekday: weekday % 7, day, month, year }).every(
      ([part, value]) => (said[part] ?? value) === value,
    )
  const days = Array.from({ length: said.day ? MAX_DAYS_BACK : 8 }, (unused, back) =>
    today.minus({ days: back }),
  )
  return days.slice(said.which === 'last' ? 1 : 0).filter(isNamed)
}

/** The instant of a time that `findTimeOfDeed` found, or null where it would be in the future. */
export function instantOfDeed(said, setting) {
  const { instant, now, zone, hasZone } = setting
  if ('minutesAgo' in said) return new Date(Math.floor(instant / MINUTE - said.minutesAgo) * MINUTE)
  if (!hasZone || said.doubt || said.shift || said.zone || 'timezoneOffset' in said) return null

  const times = candidateTimes(said, setting)
  const past = pastDays(said, now.startOf('day'))
    .flatMap(day => times.map(minutes => day.plus({ minutes })))
    .filter(wall => wall <= now)
  // With no day, "at 9" is the last time that the clock showed 9.
  const isRecent = wall =>
    wall.hasSame(now, 'day') || wall > now.minus({ hours: MAX_HOURS_BACK_TO_YESTERDAY })
  const [wall] = namesADay(said) ? past : past.filter(isRecent).sort((a, b) => b - a)
  const doneAt = wall && toInstant(wall, zone)
  // In the hour that a clock change repeats, an earlier wall time can still be a later instant.
  return doneAt && doneAt <= instant ? doneAt : null
}
