import { casual, Chrono, GB } from 'chrono-node/en'

// Chrono exports its parsers only inside its ready-made configurations, and minifying takes their names.
// So each is known by a sample that it reads whole.
function parserOf(sample, { parsers } = casual) {
  const reads = each => new Chrono({ parsers: [each], refiners: [] }).parse(sample)[0]?.text === sample
  const found = parsers.find(reads)
  if (!found) throw new Error(`chrono-node no longer has a parser for "${sample}"`)
  return found
}

// These only report what the text states. Chrono's others count from a Date in the device's own zone.
const STATING = ['2027-04-06t10:00', '2027/04/06', '6 april', 'april 6', 'friday', '6:30pm'].map(sample =>
  parserOf(sample),
)

export const chronoParsers = {
  monthFirst: [...STATING, parserOf('4/6/2027')],
  dayFirst: [...STATING, parserOf('6/4/2027', GB)],
}

const endOf = ({ index, text }) => index + text.length

/** A refiner that keeps the longer of two results that overlap. */
export const keepLongest = {
  refine(context, results) {
    const kept = []
    for (const result of results) {
      const last = kept.at(-1)
      if (!last || result.index >= endOf(last)) kept.push(result)
      else if (result.text.length > last.text.length) kept[kept.length - 1] = result
    }
    return kept
  },
}
