import { anyOf, phrases, regex, wordSet } from '../text/patterns.js'
import { PAST_VERB } from '../text/vocabulary.js'

// The first verbs end any task. The second end most, whatever their own verb: "sent" on "Finish the report".
const FINISHES = wordSet('done did finished complete completed sorted handled resolved accomplished managed')
const HANDS_IT_OVER = wordSet(`sent paid submitted delivered shipped posted mailed filed fixed uploaded merged
  published deployed transferred`)

// These verbs have so many senses that what follows their object counts too: "took it apart".
const LOOSE_VERBS = wordSet('got took gave brought dropped picked put made set')

// Ways to say that any task is done.
const IDIOM = phrases`dealt with, (?:taken|took) care of, all set(?! to),
  (?:tick(?:ed)?|check(?:ed)?|crossed)(?: it| that)? off, wrapped(?: it| that)? up,
  (?:hit|pressed|clicked) (?:send|submit), got a?round to it, (?:nailed|smashed) it, out of the way,
  up and running, up to date, gone through$, turned it in, ^it went (?:this|last|yesterday|on \w+day|earlier),
  mark (?:it |this )?(?:as )?(?:done|complete), went (?:out|through|(?:down )?(?:\w+ )?(?:well|great|fine)),
  in (?:the (?:post|mail)|(?:her|his|their) inbox), (?:is|are|'s) (?:now )?live, order (?:is )?placed,
  placed the order, (?:it's|it is) with (?:her|him|them) now, just (?:hung up|got off the phone),
  ^(?:i )?(?:already )?had (?:it|them)(?: already)?$, fully (?:paid|done),
  (?:she|he|they)(?: has| have|'s|'ve)? (?:got|has|have|received) (?:it|them)`

const WHERE_IT_IS = regex`^(?:all(?: \d+)?(?: are)?|its|(?:the )?(\w+)(?:'s|'re| is| are)) (out|in|back|up|off)
  (?: now| already)?$`

// What may stand between the start of a clause and a verb that reports the user's own deed.
const BEFORE_OWN_VERB = wordSet(`i i've ive we we've we're it it's its that that's thats he's she's tis
  they're all both every everything is are was were has have had been got just already finally now yes and
  then also successfully actually oh ok literally only well the my our a this these them thing task job
  totally definitely sure sorry at yesterday today morning afternoon earlier last night`)

// What may stand between that verb and the title's own words.
const AROUND_AN_OBJECT = phrases`the, an?, my, our, his, her, their, him, them, it, that, those, all, both,
  some, up, off, out, in, to, for, with, over, back, whole, full, final, new, damn, bloody, \w+ed`

// What may follow that verb without naming something other than the task.
const AFTER_OWN_VERB = anyOf(String.raw`it, them, this, that, her, him, all, both, everything, done,
  some(?= up| on| at| from|$), and, in, on, at, off, up, out, over, back, to, with, by, via,
  for (?:it|them|her|him|you|\w+day|tomorrow|tonight|next|this|now|good|real|sure|once),
  for (?:about|\d\S*|half|ages|an?|the),
  from, through, across, round, last, earlier, already, just, now, ages, finally,
  \d+(?::| min| minutes| hours| days), \d+(?:[ap]m|[hm]), \d+ \d\d$, \w+day, \w+ly, (?:\w+ ){1,6}ago, so,
  until(?! it| i\b), too, a (?:while|week|minute), as, before, after, around, about (?:\d|an|half),
  during, online, yes, tonight, 1th thing, right, straight, ok, fine, i, s?he, they, we, while, when,
  deal, good, nice, way`)
const ABOUT_THE_TASK = regex`^(?:$|${AFTER_OWN_VERB}\b)`
const ANOTHER_OBJECT = regex`^(?:to (?!her|him|them|(?:the )?\d|next|\w+day)|away|everything else|(?:(?:her
  |him|them|up|off|out|in) )?(?:the|an?|my|some|our|\d) (?!min|morning|afternoon|evening|end|lot|whole|last
  |rest|post|hour|day|week|while|(?:\w+ )+ago|few (?:min|hour|day|time)
  |(?:up|on|at|from)\b))`
// The right thing went to the wrong place, or for another purpose: "sent it to Jo to check".
const ANOTHER_PURPOSE = regex`^(?:it|them|him|her) (?:to (?:my|our)\b|to (?:\w+ ){1,2}to [a-z]|into|out of
  |with me|in my (?:head|dreams)|for an? (?!hour|while|good|full|whole|week|month|year))`
const SOMEONE_ELSE = regex`^(?:the )?(?!(?:i|we|just|finally)\b|${PAST_VERB}\b)\w+ ${PAST_VERB}\b`
const SOMETHING_ELSE = /^(?:up |off |out )?(?:my|myself|an?(?! few| while| .* ago)|his|everything else)\b/

// A particle gives these verbs another sense, unless the title has it too: "signed up", "ran into", "fed up".
const TAKES_PARTICLES =
  anyOf(`signed, checked, called, booked, ran, took, got, made, put, set, gave, packed, filed,
  walked, hung, fed, washed, brought, looked, turned, worked, cut`)
const ANOTHER_SENSE = phrases`${TAKES_PARTICLES} (?:up|out|off|into|over|away|back|behind|home),
  ${TAKES_PARTICLES} in(?! the| time| \d| person),
  (?:they|s?he|i)(?:'re|'s|'m| are| is| am| were| was)(?: all)? booked, booked (?:until|through),
  called it a, paid (?:no )?attention, took (?:it easy|ages), went (?:off|to (?:sleep|bed)), moved on$, dropped out,
  cleaned out, (?:done|finished) (?:in|for)$, (?:i'm|i am) (?:so )?(?:done|finished) with,
  returned (?:from|home)`

/**
 * What follows a verb's object, or null unless that object is in the title's words. One such word is not
 * enough: "paid the phone bill" does not report "Pay the gas bill".
 */
function wordsAfterTitleIn(words, terms) {
  // "Finished writing the report" ends most tasks, but not one of sending it.
  const start = words[0]?.endsWith('ing') && !terms.past.has('sent') ? 1 : 0
  const isOutside = word => !(terms.names(word) || terms.isInTitle(word) || AROUND_AN_OBJECT.test(word))
  const end = words.findIndex((word, index) => index >= start && isOutside(word))
  const object = end < 0 ? words : words.slice(0, end)
  return object.some(terms.names) ? words.slice(object.findLastIndex(terms.names) + 1).join(' ') : null
}

function isOwnDeed(words, index, terms) {
  const [lead, verb, rest] = [words.slice(0, index), words[index], words.slice(index + 1)]
  const subject = lead.slice(lead.lastIndexOf('and') + 1)
  // In "the shop boxed it and sent it" the second verb is the shop's too.
  if (subject.length === 0 && SOMEONE_ELSE.test(lead.join(' '))) return false
  const isOwnVerb = FINISHES.has(verb) || terms.past.has(verb)
  // Another verb counts only where the reply does not say of what: "paid", but not "paid for the flights".
  if (!isOwnVerb && /\b(?:the|a|back|on(?! \w+day))\b/.test(rest.join(' ')) && !words.some(terms.names))
    return false
  // On "Send the essay", "the essay is finished" is one step short.
  if (FINISHES.has(verb) && terms.past.has('sent') && subject.some(terms.names)) return false
  const isMine = subject.every(
    word =>
      BEFORE_OWN_VERB.has(word) ||
      /^\d\d?:/.test(word) ||
      (subject[0] === 'all' && /^\d+$/.test(word)) ||
      terms.names(word) ||
      terms.past.has(word) ||
      word === verb,
  )
  if (!isMine || /^(?:i (?:was|got)\b|(?:just )?(?:got|been)$)/.test(subject.join(' '))) return false
  if (terms.people.has(subject.at(-1))) return false
  if (terms.ongoing.includes(rest[0])) return true
  const afterTitle = wordsAfterTitleIn(rest, terms)
  if (afterTitle !== null) {
    const isTalk = terms.past.has('told') || terms.past.has('called')
    return ABOUT_THE_TASK.test(afterTitle) || (isTalk && afterTitle.startsWith('about'))
  }
  if (ANOTHER_PURPOSE.test(rest.join(' '))) return false
  const afterObject = rest.slice(LOOSE_VERBS.has(verb) && /^(?:it|them)$/.test(rest[0]) ? 1 : 0)
  return ABOUT_THE_TASK.test(afterObject.join(' ')) && !ANOTHER_OBJECT.test(rest.join(' '))
}

/** On "Take the bins out", "they are out" and "bins are out" report the result. */
function isInItsPlace(clause, terms) {
  const [, subject = 'it', place] = WHERE_IT_IS.exec(clause) ?? []
  const isItsPlace =
    terms.isInTitle(place) ||
    (place === 'in' && terms.past.has('submitted')) ||
    (place === 'off' && terms.endsAThing)
  return isItsPlace && (subject === 'it' || subject === 'they' || terms.names(subject))
}

/**
 * What a clause reports as finished: "task" if it is this task, "decoy" if its verb was done to something
 * else ("fixed myself a drink"), "other" for any other deed ("paid the rent", "she called"), or nothing.
 */
export function outcomeOf(clause, terms) {
  if (IDIOM.test(clause) || terms.result?.test(clause) || isInItsPlace(clause, terms)) return 'task'
  const [otherSense] = ANOTHER_SENSE.exec(clause) ?? []
  if (otherSense && !terms.isInTitle(otherSense.split(' ').at(-1))) return undefined
  const words = clause.match(/[a-z\d':]+/g) ?? []
  const reports = word => FINISHES.has(word) || terms.past.has(word) || HANDS_IT_OVER.has(word)
  if (words.some((word, index) => reports(word) && isOwnDeed(words, index, terms))) return 'task'
  const verb = words.findIndex(word => terms.past.has(word) && !/^(?:got|took|went)$/.test(word))
  const object = words.slice(verb + 1).join(' ')
  // On "Buy a present", "bought a scarf" may well be the task.
  const mayBeTheTask = words.some(terms.names) || (terms.isOpenEnded && /^an? /.test(object))
  const isOwn = verb >= 0 && !/^(?:s?he|they)$/.test(words[0])
  if (isOwn && SOMETHING_ELSE.test(object) && !mayBeTheTask) return 'decoy'
  return words.some(reports) ? 'other' : undefined
}
