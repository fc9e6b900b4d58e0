import { casual, Chrono, GB } from 'chrono-node/en'
import { repeatDayParsers } from '../repeats/dayPhrases.js'
import { repeatIntervalParsers } from '../repeats/intervalPhrases.js'
import { surroundings } from '../text/patterns.js'
import { checkChronoResults } from './chronoResults.js'
import { delayParsers } from './delays.js'
import { holidayParsers } from './holidays.js'
import { joinNeighbours, statedBy } from './join.js'
import { leadParsers } from './leads.js'
import { namedDayParsers } from './namedDays.js'
import { namedZoneParsers } from './namedZones.js'
import { partOfDayParsers } from './partsOfDay.js'
import { periodParsers } from './periods.js'

// Chrono exports its parsers only inside its ready-made configurations, and minifying takes their names.
// So each is known by a sample that it reads whole.
function parserOf(sample, { parsers } = casual) {
  const reads = each => new Chrono({ parsers: [each], refiners: [] }).parse(sample)[0]?.text === sample
  const found = parsers.find(reads)
  if (!found) throw new Error(`chrono-node no longer has a parser for "${sample}"`)
  return found
}

// These parsers only report what the text states. Chrono's others count from a Date in the device's own zone.
const SAMPLES = ['2027-04-06t10:00', '2027/04/06', '6 april', 'april 6', 'friday', '6:30pm']
const OWN_PARSERS = [
  repeatDayParsers,
  repeatIntervalParsers,
  holidayParsers,
  namedDayParsers,
  partOfDayParsers,
  periodParsers,
  delayParsers,
]
const PARSERS = [
  ...OWN_PARSERS.flat(),
  ...leadParsers,
  ...namedZoneParsers,
  ...SAMPLES.map(sample => parserOf(sample)),
]

/** A refiner that keeps the longer of two results that overlap. */
const keepLongest = {
  refine(context, results) {
    const kept = []
    for (const result of results) {
      const last = kept.at(-1)
      if (!last || result.index >= last.index + last.text.length) kept.push(result)
      else if (result.text.length > last.text.length) kept[kept.length - 1] = result
    }
    return kept
  },
}

const refiners = [checkChronoResults, keepLongest, joinNeighbours]
const MONTH_FIRST = new Chrono({ parsers: [...PARSERS, parserOf('4/6/2027')], refiners })
const DAY_FIRST = new Chrono({ parsers: [...PARSERS, parserOf('6/4/2027', GB)], refiners })

/**
 * The date and time phrases in normalized text, each as `{ said, start, end, before, after }`.
 * Such a phrase is called a mention, and `said` holds the components that it states, which parser.js lists.
 * `options` is `{ now, order, isReply }`, with `now` as wall time and `order` from `dateOrder`.
 */
export function findMentions(text, options) {
  const chrono = options.order === 'month first' ? MONTH_FIRST : DAY_FIRST
  return chrono.parse(text, options.now.toJSDate(), options).map(result => {
    const [start, end] = [result.index, result.index + result.text.length]
    return { said: statedBy(result), start, end, ...surroundings(text, start, end) }
  })
}
