import { INTENTION } from '../task/intentions.js'
import { withoutPreambles } from '../task/preambles.js'
import { opensWithVerb } from '../task/verbs.js'
import { caseless } from '../text/patterns.js'
import { LINKING_WORD } from '../text/vocabulary.js'

export const PLEASANTRY = caseless`^(?:(?:and|but|so|oh|ah|many|do|please|just|really|i'm|i|that's
  |it was) )*(?:hi|hiya|hello|hey|dear|greetings|(?:good )?(?:morning|afternoon|evening)(?: \w+)?$|thanks
  |thank you|thx|ta|cheers|regards|best(?: \w+)?$|love|sorry|apolog\w+(?! to)|no (?:worries|problem|rush
  |hurry|prob)|hope|hoping|lovely|great|glad|nice|good (?:to|luck)|happy(?! to)|congrats|sounds|perfect
  |noted|got it|will do$|as (?:discussed|promised|agreed)|(?:see|speak to|talk to) (?:you|u|ya)|(?:talk
  |speak|chat) (?:soon|then|later)|let (?:me|us) know(?! (?:of|about|the))|take care(?! of)
  |have (?:a (?:good|great|nice|lovely|safe)|fun)|enjoy|safe|(?:see|find) (?:the )?attached|feel free
  |(?:look|looking) forward|leave it with me|(?:don'?t|do not) worry|bear with|get well|keep me|x+$)\b`

// After "I'll", these promise no task: "I'll be away", "I'll try".
const NOTHING_TO_DO = caseless`^(?:not|never|be (?:away|out|off|in|on|back|travell?ing|late|honest|busy)
  |need|miss|see$|try$|keep you|admit|say|do(?: (?:it|that|my best))?$)\b`
const UNLISTED_VERB = caseless`^(?!${LINKING_WORD} )[a-z]+(?<!ing|ed|s) (?:the|my|our) `
const STATEMENT = caseless`^(?:(?:and|but|so|then|because|as|cos) )*(?:i|we|you|he|she|they|it|that|there
  |let'?s|if)\b|\b(?:is|are|was|were|has|have|had|will|can|\w+n't|\w+'ll|'s not)\b`

/**
 * What a clause does, judged from its words without their dates:
 *
 *   promise     "I'll send it", "can you send it", "remind me to send it"
 *   order       "send it"
 *   statement   "the office is shut"
 *   phrase      "milk and eggs"
 *   pleasantry  "hi Noor", "thanks again"
 *   empty       nothing but a date, "please" or "remind me"
 */
export function kindOf(words) {
  const task = withoutPreambles(words)
  if (!/\p{L}/u.test(task)) return 'empty'
  const opening = words.slice(0, Math.max(0, words.indexOf(task)))
  if (INTENTION.test(opening)) return NOTHING_TO_DO.test(task) ? 'statement' : 'promise'
  if (PLEASANTRY.test(words) || PLEASANTRY.test(task)) return 'pleasantry'
  if (opensWithVerb(task)) return 'order'
  if (STATEMENT.test(words)) return 'statement'
  return UNLISTED_VERB.test(task) ? 'order' : 'phrase'
}
