const sourceOf = (strings, ...parts) => String.raw(strings, ...parts).replace(/\n\s*/g, '')

/** A regular expression from a template of any number of lines. Line breaks and indents are dropped. */
export const regex = (...template) => new RegExp(sourceOf(...template))

/** The same, for text in any case. */
export const caseless = (...template) => new RegExp(sourceOf(...template), 'i')

/** "a, b c" gives the pattern "(?:a|b c)". */
export const anyOf = list => `(?:${list.trim().split(/,\s+/).join('|')})`

/** A regular expression that finds any phrase of such a list, as whole words. */
export const phrases = (...template) => regex`\b${anyOf(String.raw(...template))}\b`

export const wordSet = words => new Set(words.trim().split(/\s+/))

/** "yes: y yep; no: nah" gives a Map from each of y, yep and nah to the name before its colon. */
export const glossary = entries =>
  new Map(
    entries.split(';').flatMap(entry => {
      const [name, words] = entry.split(':')
      return [...wordSet(words)].map(word => [word, name.trim()])
    }),
  )

const SURROUNDING_LENGTH = 60

/** The text on each side of a span. Its length is limited, so that a long text costs no more per match. */
export const surroundings = (text, start, end) => ({
  before: text.slice(Math.max(0, start - SURROUNDING_LENGTH), start),
  after: text.slice(end, end + SURROUNDING_LENGTH),
  text,
})
