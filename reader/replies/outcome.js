import { anyOf, phrases, regex, wordSet } from '../text/patterns.js'
import { PAST_VERB } from '../text/vocabulary.js'

// These end any task. The second kind ends most, whatever its verb: "Finish the report", "sent".
const FINISHES = wordSet('done did finished complete completed sorted handled resolved accomplished managed')
const HANDS_IT_OVER =
  wordSet(`sent paid submitted delivered shipped posted mailed filed fixed returned renewed
  uploaded merged published deployed transferred`)

const IDIOM = phrases`dealt with, (?:taken|took) care of, all set,
  (?:tick(?:ed)?|check(?:ed)?|crossed)(?: it| that)? off, wrapped(?: it| that)? up, hit send, got a?round to it,
  (?:nailed|smashed) it, out of the way, mark (?:it |this )?(?:as )?(?:done|complete),
  went (?:out|through|(?:down )?(?:\w+ )?(?:well|great|fine)),
  in (?:the (?:post|mail)|(?:her|his|their) inbox), (?:is|are|'s) (?:now )?live,
  just (?:hung up|got off the phone),
  (?:she|he|they)(?: has| have|'s|'ve)? (?:got|has|have|received) (?:it|them)`

// What may stand between the start of a clause and a verb that reports the user's own deed.
const LIGHT = wordSet(`i i've ive we we've we're it it's its that that's tis they're all both every everything
  is are was were has have had been got just already finally now yes and then also fully successfully
  actually oh ok okay well the my our a this these them thing task job no problem worries sir lol haha totally
  definitely sure`)

const AN_OBJECT_OR_NONE = anyOf(String.raw`it, them, this, that, her, him, all, both, everything, and, in, on,
  at, off, up, out, over, back, to, with, by, via, for, from, through, across, round, last, earlier, already,
  just, now, ages, finally, thanks, lol, \d+(?::| min| minutes| hours| days), \w+day, \w+ly, an hour ago, so,
  until, mate, dear, too, a (?:while|week|few|minute), as, before, sir`)
const ABOUT_THE_TASK = regex`^(?:$|${AN_OBJECT_OR_NONE}\b)`
const ANOTHER_OBJECT = regex`^(?:to (?!her|him|them|(?:the )?\d|next|\w+day)|away|everything else|(?:(?:her
  |him|them|up|off|out|in) )?(?:the|an?|my|some|our|\d) (?!min|morning|afternoon|evening|end|lot|whole|last
  |rest|post|hour|day|week|while|few))`
const SOMEONE_ELSE = regex`^(?:the )?(?!(?:i|we|just|finally)\b|${PAST_VERB}\b)\w+ ${PAST_VERB}\b`
const SOMETHING_ELSE = /^(?:up |off |out )?(?:my|myself|an?(?! few| while| \w+ ago)|his|everything else)\b/

function isOwnDeed(words, index, terms) {
  const [lead, verb, rest] = [words.slice(0, index), words[index], words.slice(index + 1)]
  const subject = lead.slice(lead.lastIndexOf('and') + 1)
  // In "the shop boxed it and sent it" the second verb is the shop's too.
  if (subject.length === 0 && SOMEONE_ELSE.test(lead.join(' '))) return false
  const isOwnVerb = FINISHES.has(verb) || terms.past.has(verb)
  // Another verb counts only where the reply does not say of what: "paid", but not "paid for the flights".
  if (!isOwnVerb && /\b(?:the|a|on(?! \w+day))\b/.test(rest.join(' ')) && !words.some(terms.names))
    return false
  // On "Send the essay", "the essay is finished" is one step short.
  if (FINISHES.has(verb) && terms.past.has('sent') && subject.some(terms.names)) return false
  const isMine = subject.every(word => LIGHT.has(word) || terms.names(word) || terms.past.has(word))
  if (!isMine || /^i (?:was|got)\b/.test(subject.join(' '))) return false
  if (rest.slice(0, 4).some(word => terms.names(word) || terms.ongoing.includes(word))) return true
  return ABOUT_THE_TASK.test(rest.join(' ')) && !ANOTHER_OBJECT.test(rest.join(' '))
}

/**
 * What a clause reports as finished: "task" if it is this task, "decoy" if its verb was done to something
 * else ("fixed myself a drink"), "other" for any other deed ("paid the rent", "she called"), or nothing.
 */
export function outcomeOf(clause, terms) {
  if (IDIOM.test(clause)) return 'task'
  const words = clause.match(/[a-z\d']+/g) ?? []
  const reports = word => FINISHES.has(word) || terms.past.has(word) || HANDS_IT_OVER.has(word)
  if (words.some((word, index) => reports(word) && isOwnDeed(words, index, terms))) return 'task'
  const verb = words.findIndex(word => terms.past.has(word) && !/^(?:got|took|went)$/.test(word))
  const object = words.slice(verb + 1).join(' ')
  // On "Buy a present", "bought a scarf" may well be the task.
  const mayBeTheTask = words.some(terms.names) || (terms.isOpenEnded && /^an? /.test(object))
  if (verb >= 0 && SOMETHING_ELSE.test(object) && !mayBeTheTask) return 'decoy'
  return words.some(reports) ? 'other' : undefined
}
