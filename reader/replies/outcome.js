import { anyOf, regex, wordSet } from '../text/patterns.js'

// These end any task. The second kind ends most, whatever its verb: "Finish the report", "sent".
const FINISHES = wordSet('done did finished complete completed sorted handled resolved accomplished managed')
const HANDS_IT_OVER =
  wordSet(`sent paid submitted delivered shipped posted mailed filed fixed returned renewed booked bought ordered
  uploaded merged published deployed transferred collected dropped handed`)
const SAYS_LITTLE = wordSet('got took went')

const IDIOM = regex`\b(?:dealt with|(?:taken|took) care of|all set|(?:tick|check|cross)(?:ed)?(?: it| that| this)? off|wrapped(?: it| that)? up
  |hit send|got (?:round|around) to it|a wrap|(?:nailed|smashed) it|in the bag|out of the way|mark (?:it |this )?(?:as )?(?:done|complete)
  |went (?:out|through|(?:down )?(?:\w+ )?(?:well|great|fine))|(?:it's|it is) with (?:her|him|them)|in (?:the (?:post|mail)|(?:her|his|their) inbox)
  |(?:she|he|they)(?: has| have|'s|'ve)? (?:got|has|have|received) (?:it|them)|(?:is|are|'s) (?:now )?live|(?:just )?(?:hung up|got off the phone))\b`

// What may stand between the start of a clause and a verb that reports the user's own deed.
const LIGHT =
  wordSet(`i i've ive we we've we're it it's its that that's tis they're all both everything is are was were has have had been got get
  just already finally now yes yeah and then also fully successfully actually oh ok okay well the my our a this these them
  one thing task job no problem worries sir lol haha totally definitely sure`)

const AN_OBJECT_OR_NONE =
  anyOf(`it, them, this, that, her, him, all, both, everything, one, and, in, on, at, off, up, out, over,
  back, to, with, by, via, for, from, through, across, round, last, earlier, yesterday, today, already, just, now, ages, finally,
  thanks, lol, \\d+(?::| minutes| hours| days), \\w+day, \\w+ly, an hour ago, a (?:while|week|few|minute), so, mate, dear, too, as, before, first thing, sir`)
const ABOUT_THE_TASK = regex`^(?:$|${AN_OBJECT_OR_NONE}\b)`
const ANOTHER_OBJECT =
  /^(?:(?:her|him|them|up|off|out|in) )?(?:the|an?|my|some|our|\d) (?!morning|afternoon|evening|end|lot|whole|last|rest|post|hour|minute|day|week|while|few)/

function isAboutTheTask(rest, { names, ongoing }) {
  const words = rest.join(' ')
  if (/^(?:to (?!her|him|them|the)|away|instead)/.test(words) && !rest.some(names)) return false
  if (rest.slice(0, 4).some(word => names(word) || ongoing.includes(word))) return true
  return ABOUT_THE_TASK.test(words) && !ANOTHER_OBJECT.test(words)
}

/**
 * What a clause reports as finished: "task" if it is this task, "other" if it is something else or someone else's
 * deed ("paid the rent", "she called"), or nothing.
 */
export function outcomeOf(clause, terms) {
  if (IDIOM.test(clause)) return 'task'
  const words = clause.match(/[a-z\d']+/g) ?? []
  const reports = word => FINISHES.has(word) || terms.past.has(word) || HANDS_IT_OVER.has(word)
  const isOwnDeed = (word, index) => {
    const lead = words.slice(0, index)
    const subject = lead.slice(lead.lastIndexOf('and') + 1)
    const isDoneToMe = /^i (?:was|got) /.test(`${subject.join(' ')} `)
    // Another verb counts only where the reply does not say of what: "paid", but not "paid for the flights".
    const isOwnVerb = FINISHES.has(word) || terms.past.has(word)
    if (
      !isOwnVerb &&
      words.slice(index + 1).some(each => each === 'the' || each === 'a') &&
      !words.some(terms.names)
    )
      return false
    // On "Send the essay", "the essay is finished" is one step short.
    if (FINISHES.has(word) && terms.past.has('sent') && subject.some(terms.names)) return false
    return (
      !isDoneToMe &&
      subject.every(each => LIGHT.has(each) || terms.names(each) || reports(each)) &&
      isAboutTheTask(words.slice(index + 1), terms)
    )
  }
  if (words.some((word, index) => reports(word) && isOwnDeed(word, index))) return 'task'
  return words.some(word => reports(word) && !SAYS_LITTLE.has(word)) ? 'other' : undefined
}
