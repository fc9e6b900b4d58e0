import { DateTime } from 'luxon'
import { namesADay } from '../phrases/join.js'
import { phrases } from '../text/patterns.js'

const NOON = 12 * 60
const DAY = 24 * 60
const SMALL_HOURS = 5 * 60

const MORNING_HINT = /\b(?:wake|alarm|get up|breakfast|sunrise|morning|school run)\b/
const EVENING_HINT = phrases`dinner, supper, table for, restaurant, drinks, party, pub, movie, film, cinema,
  concert, gig, bed, sleep, evening, night, babysit`
const hintedHalf = text => (MORNING_HINT.test(text) ? 'am' : EVENING_HINT.test(text) ? 'pm' : undefined)

/** In a reply, "at 7" is the evening for an evening commitment, and "at 6" the morning for an early one. */
function halfNear(usualTime, early) {
  if (!usualTime) return undefined
  const usual = usualTime.hour * 60 + usualTime.minute
  if (Math.abs(early + NOON - usual) <= (usual >= 18 * 60 ? 210 : 120)) return 'pm'
  return usual < 8 * 60 && Math.abs(early - usual) <= 120 ? 'am' : undefined
}

// "Friday night at 1" is early on Saturday, but "tonight at 1", said just after midnight, is within the hour.
const nightTimes = (early, said) => (said.fromToday === 0 ? [early, early + DAY] : [early + DAY])

/** The times that a clock reading may mean, in minutes after the start of its day, the likeliest first. */
export function candidateTimes(said, { text, now, usualTime }) {
  const { hour, minute = 0, meridiem, partOfDay } = said
  const stated = hour * 60 + minute
  const early = stated % NOON
  const isExact = meridiem !== undefined || hour > 12 || hour === 0

  const smallHoursEnd = partOfDay?.half === 'night' || isExact ? SMALL_HOURS : 60
  if (partOfDay?.at > 18 && (isExact ? stated : early) < smallHoursEnd) return nightTimes(early, said)
  if (isExact) return [stated]

  // "At 12:35" is not noon for someone who is going to bed, nor "at 1:10" for one who is up at 00:30.
  const wait = early - (now.hour * 60 + now.minute)
  const isStillUp = now.hour < 3 && wait > 0 && wait <= 120 && !namesADay(said) && !text.includes('lunch')
  const isBedtime = hour === 12 && /\b(?:bed|sleep)\b/.test(text)
  if (!partOfDay && (isStillUp || isBedtime))
    return nightTimes(early, namesADay(said) ? said : { fromToday: 0 })
  const half = partOfDay?.half ?? (hour === 12 ? 'pm' : (hintedHalf(text) ?? halfNear(usualTime, early)))
  if (half === 'am' || (partOfDay?.at === 12 && hour === 11)) return [early]
  if (half || hour <= 6) return [early + NOON]
  const isToday = said.fromToday === 0 || !('weekday' in said || 'day' in said || said.repeats)
  return isToday ? [early, early + NOON] : [early]
}

/** When a part of the day is due on `day`: at its usual hour or, after that, soon and within the part. */
export function timeInPart({ at, until }, day, now) {
  const usual = day.plus({ minutes: at * 60 })
  if (usual > now) return usual
  const lastMinute = day.plus({ minutes: until * 60 - 1 })
  return DateTime.min(now.plus({ hours: 1 }).startOf('minute'), lastMinute)
}
