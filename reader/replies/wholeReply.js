import { anyOf, phrases, regex } from '../text/patterns.js'

// What a reply says as a whole, in the wording that `plainWording` gives it. `cues.js` has what a clause says.

export const UNSURE = phrases`no (?:idea|clue)(?! when), unsure, yes and no, depends, either\b.*\bor,
  think so, (?<!(?:s?he|they) \w+ )not (?:sure|certain|remember|recall|know)(?! (?:to )?when), who knows,
  hard to say, let me (?:check|think|see)`
export const GUESS = phrases`maybe, perhaps, probably, possibly, might, (?<!did not )think, guess, believe,
  pretty sure, apparently, suppose`
export const QUESTION = phrases`^(?:what|how)(?! about| a ), ^(?:why|who|where|when(?! i )|which|whats),
  ^(?:is|was|are|has|does) (?:it|this|that|there|she|he|they), ^(?:did|have|do|should|am) (?:i|we|you),
  remind me (?:what|who|why|which)`
export const TAKES_IT_BACK = regex`\b(?:(?<!said |says |was a |so |told \w+ )no|(?<!let's )not|wait
  |so i thought|jk|kidding|joking)\W*$`

const YES = anyOf(String.raw`yes, sure (?:did|have), (?:of )?course(?: i (?:did|have))?, absolutely, indeed,
  certainly, you bet, (?:i|we) have(?=\W*$|[,.!]| already| yes| indeed),
  (?:check|correct|obviously|totally|it is)(?=\W*$)`)
const OPENING_YES = regex`^(?:(?:sorry|and|finally)\W+)?(?:${YES}\b[\s,.;!-]*)+`

/** What follows the yes that a reply opens with, or null if it opens with none. */
export const wordsAfterYes = wording => (OPENING_YES.test(wording) ? wording.replace(OPENING_YES, '') : null)

// "No time" and "no need" are no answers, but "no it's raining" is one.
const OPENS_A_CLAUSE = anyOf(`i, not, no, sorry, but, still, was, it, its, have, did, too, they, she, he, we,
  my, the, just, because, been, will, and, got, had, forgot`)
const NO = String.raw`(?:not yet|no\b(?! (?!${OPENS_A_CLAUSE}\b)\w))`
const MEANS_NO = anyOf(String.raw`no (?!need|point|use|more|news)\w+, oops, whoops, shoot, shit, crap, damn,
  d'?oh, 1 (?:sec|moment)`)
export const OPENS_WITH_NO = regex`^(?:(?:sorry|oops|sadly|yes|actually|afraid)\W+)?${NO}|^${MEANS_NO}\W*$`
