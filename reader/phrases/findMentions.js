import { Chrono, en } from 'chrono-node'
import { surroundings } from '../text/patterns.js'
import { checkChronoResults } from './chronoResults.js'
import { delayParsers } from './delays.js'
import { holidayParsers } from './holidays.js'
import { joinNeighbours, statedBy } from './join.js'
import { namedDayParsers } from './namedDays.js'
import { namedZoneParsers } from './namedZones.js'
import { partOfDayParsers } from './partsOfDay.js'
import { periodParsers } from './periods.js'
import { isIn } from './regions.js'

// Chrono exports its parsers and refiners only as members of its ready-made configurations.
function named(members, name) {
  const member = members.find(({ constructor }) => constructor.name === name)
  if (!member) throw new Error(`chrono-node no longer has ${name}`)
  return member
}

// These only report what the text states. Chrono's others count from a Date in the server's own zone.
const CHRONO_PARSERS = [
  'ISOFormatParser',
  'ENYearMonthDayParser',
  'ENMonthNameLittleEndianParser',
  'ENMonthNameMiddleEndianParser',
  'ENWeekdayParser',
  'ENTimeExpressionParser',
].map(name => named(en.casual.parsers, name))

const pipeline = locale =>
  new Chrono({
    parsers: [
      ...holidayParsers,
      ...namedDayParsers,
      ...partOfDayParsers,
      ...periodParsers,
      ...delayParsers,
      ...namedZoneParsers,
      ...CHRONO_PARSERS,
      named(locale.parsers, 'SlashDateFormatParser'),
    ],
    refiners: [checkChronoResults, named(locale.refiners, 'OverlapRemovalRefiner'), joinNeighbours],
  })

const MONTH_FIRST = pipeline(en.casual)
const DAY_FIRST = pipeline(en.GB)

/**
 * The date and time phrases in normalized text, each as `{ said, words, start, end, before, after }`.
 * `options` is `{ now, zone, isReply }`, with `now` as wall time.
 */
export function findMentions(text, options) {
  const chrono = isIn('month first', options.zone) ? MONTH_FIRST : DAY_FIRST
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
