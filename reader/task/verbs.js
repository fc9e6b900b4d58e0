import { regex, wordSet } from '../text/patterns.js'

/** Verbs that tasks commonly start with. */
export const TASK_VERBS = wordSet(`accept activate add adjust agree amend analyse analyze announce answer
  apologise apologize apply approve archive arrange ask assemble assign attach attend babysit bake bathe be
  begin book borrow brief bring brush build buy calculate call cancel carry catch celebrate change charge
  chase check choose circulate clean clear close collect come compare compile complete configure confirm
  congratulate connect contact continue convert cook copy correct courier create cut decide declutter decorate
  defrost delete deliver deploy descale dig disable discuss dispute dm do donate download draft draw drink
  drive drop e-mail eat edit email empty enable enrol enroll enter escalate explain export facetime feed fetch
  file fill finalise finalize find finish fix fly fold follow forward freeze gather get give go grab hand hang
  have help hire hoover host import inform inspect install introduce investigate invite join keep learn leave
  lend let listen lock lodge log look mail make measure meditate meet mend merge message migrate mop move mow
  msg notify nudge offer open order organise organize outline pack paint pay phone pick ping plan play polish
  pop post postpone practise pray prep prepare prepone present print proofread provide prune publish pull
  purchase push put qa raise reach read reconcile record recycle refactor refill refund register reimburse
  remember remind remove renew repair replace reply request reserve reset resolve respond return revert review
  revise ring rotate rsvp run save say scan schedule scrub see sell send set settle sew share ship show shred
  sign sit sleep sort speak start stay stop stretch study submit summarise summarize swap sweep switch take
  talk teach tell text thank think throw tidy top transfer translate treat trim try turn txt update upgrade
  upload use vacuum venmo verify visit vote wake walk wash watch water wear whatsapp wipe wire wish withdraw
  wrap write acknowledge advise alert assess attempt authorise authorize bleed boil broadcast caulk chop claim
  clarify climb consult debug dial distribute divide earn encourage estimate evaluate exchange exercise extend
  feel flip fry generate glue greet grill handle hem hide implement improve include insure jog kick knit lay
  locate lose lower mention mix monitor mount negotiate nominate obtain oversee peel perform persuade pour
  propose prove publicise quit rake rehearse rinse sand seal search secure select serve sharpen shave shovel
  skip soak solve sow spend split spray stain sterilise strip subscribe suggest supply sync tackle thaw tie
  tighten toss validate view volunteer wait warn wax weigh`)

/**
 * Verbs that are just as often nouns: "board the ferry", but "board pack". As verbs they need an object or
 * a particle.
 */
export const NOUNS_TOO = wordSet(`address audit back bill board bump cash chair dress intro lift roast shift
  surprise tip trade welcome chat clock coach count cover demo deposit design dry dust figure film iron mark
  finance fit form fund grade head heat hold interview invoice issue label launch lead light list load map
  name note oil park pass patch pitch place plant plug practice price process quote release rent report
  research roll score service shop shut slack source stock store support swim tag tax test tick touch track
  train tune type warm weed work`)

const AGAIN_OR_UNDO = /^(?:re|un|pre|double)-?/

/** Whether a lower-case word is a task verb, also with a prefix: "resend", "double-check". */
export const isTaskVerb = word =>
  TASK_VERBS.has(word) || (word.length > 5 && TASK_VERBS.has(word.replace(AGAIN_OR_UNDO, '')))

const OBJECT = regex`^(?:(?:the|an?|my|our|your|his|her|their|some|all|both|\S+['’]s) (?!\d+(?:st|nd|rd|th)
  |day|week|next)|(?:it|him|them|up|out|off|down|through)\b(?![-'’]))`
const LIKE_A_VERB = /^(?:re|de|un)[a-z]{3,}(?<!er|ry|al|ist|ion)$|(?:i[sz]e|ify|ate)$/
// "Book club", "pay day", "order is due", "call with Sam", "reply from the bank".
const MAKES_A_NOUN = regex`^(?:club|day|date|night|party|fair|group|class|lesson|session|deadline|due|is|was
  |has|of|from|launch|rehearsal|bill$)(?![\w'’-])`
const AN_EVENT = regex`^(?:(?:call|review|phone call|drink|visit|order|present|message|post|plan|update|record
  |transfer|repair) (?:with|w/|at|for|on)|(?:review|phone|check-?in|draft) (?:meeting|call|interview)
  |water (?:bill|meter|filter|rates)|phone (?:bill|contract|repair)|(?:post|print|record) (?:office|shop)
  |hand cream|paint for|book for|open (?:house|evening|mic)|pack of|(?:drop|pick|check)[ -]?(?:off|up
  |in) (?:is|time))(?= |$)`

/**
 * Whether the words open with a verb in its plain form, so that they can follow "Did you". Doubt gives
 * false.
 */
export function opensWithVerb(words) {
  const lower = words.toLowerCase()
  const [, first = '', rest = ''] = /^([a-z-]+)(?: (.*)|$)/.exec(lower) ?? []
  if (lower.startsWith('work on ')) return true
  if (isTaskVerb(first)) return !MAKES_A_NOUN.test(rest) && !AN_EVENT.test(lower)
  return (NOUNS_TOO.has(first) || LIKE_A_VERB.test(first)) && OBJECT.test(rest)
}
