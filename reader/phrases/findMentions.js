import { Chrono } from 'chrono-node/en'
import { surroundings } from '../text/patterns.js'
import { chronoParsers, keepLongest } from './chronoParsers.js'
import { checkChronoResults } from './chronoResults.js'
import { delayParsers } from './delays.js'
import { holidayParsers } from './holidays.js'
import { joinNeighbours, statedBy } from './join.js'
import { namedDayParsers } from './namedDays.js'
import { namedZoneParsers } from './namedZones.js'
import { partOfDayParsers } from './partsOfDay.js'
import { periodParsers } from './periods.js'
import { repeatParsers } from './repeats.js'

const pipeline = borrowed =>
  new Chrono({
    parsers: [
      ...repeatParsers,
      ...holidayParsers,
      ...namedDayParsers,
      ...partOfDayParsers,
      ...periodParsers,
      ...delayParsers,
      ...namedZoneParsers,
      ...borrowed,
    ],
    refiners: [checkChronoResults, keepLongest, joinNeighbours],
  })

const MONTH_FIRST = pipeline(chronoParsers.monthFirst)
const DAY_FIRST = pipeline(chronoParsers.dayFirst)

/**
 * The date and time phrases in normalized text, each as `{ said, words, start, end, before, after }`.
 * `options` is `{ now, order, isReply }`, with `now` as wall time and `order` from `dateOrder`.
 */
export function findMentions(text, options) {
  const chrono = options.order === 'month first' ? MONTH_FIRST : DAY_FIRST
  return chrono.parse(text, options.now.toJSDate(), options).map(result => {
    const start = result.index
    const end = start + result.text.length
    return {
      said: statedBy(result),
      words: result.text,
      start,
      end,
      ...surroundings(text, start, end),
    }
  })
}
