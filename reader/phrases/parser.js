import { surroundings } from '../text/patterns.js'

export const OWN_PHRASE = 'parser/rules'

/**
 * A chrono parser for one phrase. `read(match, { before, after, text }, options)` returns what it says,
 * or nothing if it is no date here. It adds these components to chrono's own, and `due/` gives them a date:
 *
 *   fromToday   0 for "today", 1 for "tomorrow"
 *   which       "this", "next" or "last", of a weekday
 *   beside      "before" or "after", of a weekday next to the date
 *   period      { unit, offset }: "next week" is { unit: 'week', offset: 1 }
 *   edge        "start", "middle" or "end" of the period or month
 *   nth         which such weekday, or which week, of the month; -1 is the last
 *   holiday     a function from year and zone to a day
 *   shift       { months, days, workdays, minutes }, counted from `origin`: "now", "date" or "due"
 *   partOfDay   { at, until, half }
 *   zone        a zone named in the text
 *   workday     true if the day must not be in a weekend
 *   repeats     true for a repeat; `repeat` is a piece of its pattern, as repeats/pieces.js describes
 *   isAdjective true for the piece in "monthly review", which alone makes no repeat
 *   leadMin     how many minutes ahead the user asks to be reminded
 *   noDate      true for words that are claimed only so that no other parser reads them
 *   doubt       true if the phrase could well mean something else
 */
export function parser(pattern, read) {
  return {
    pattern: () => pattern,
    extract(context, match) {
      const { text, option } = context
      // Chrono resumes on a slice of the text, where the middle of a word looks like the start of one.
      if (/\w\w/.test(text.slice(Math.max(0, match.index - 1), match.index + 1))) return null
      const said = read(match, surroundings(text, match.index, match.index + match[0].length), option)
      return said ? context.createParsingComponents(said).addTag(OWN_PHRASE) : null
    },
  }
}
