// Words whose meaning depends on when they were typed. Those that depend on it most come first.
const RELATIVE_WORDS = [
  /\b(?:today|tonight|tom+or+ow|tmrw?|in \S+(?: \S+)?? ?(?:min|h(?:ou)?r|day|week|month))/g,
  /\b(?:(?:next|this) \w{3}|(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?=(?:day)?s?\b)|weekend)/g,
]

const relativeWordsIn = text => RELATIVE_WORDS.flatMap(pattern => text.toLowerCase().match(pattern) ?? [])

/**
 * The instant (ms) from which the draft's words count once they are changed to `text`. It stays while the word
 * that names the day stays, so mending a typo in yesterday's draft does not move its "tomorrow".
 */
export function typedAtAfterEdit(draft, text, now) {
  const [dayWord] = relativeWordsIn(text)
  return relativeWordsIn(draft.text).includes(dayWord) ? (draft.typedAt ?? now) : now
}
