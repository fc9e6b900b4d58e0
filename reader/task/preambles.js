import { anyOf, regex } from '../text/patterns.js'

const caseless = (...template) => new RegExp(regex(...template), 'i')

const CHATTER =
  anyOf(`please, pls, plz, kindly, hey, hi, ok, okay, ugh, oh, um, uh, so, well, right, yeah, also, and, then,
  just, really, actually, definitely, btw, fyi, alexa, siri, olly, cortana, pda,
  google(?= (?:please|set|remind|add|schedule)), note to self, yesterday(?=,? i ), to-?do(?=:), oops, argh,
  hmm, omg, lol, damn, yes, alright, urgent, important`)
const CALENDAR = String.raw`(?:(?:my|the|our) )?(?:\w+ )?
  (?:calend[ae]r|diary|schedule|agenda|reminders|to-? ?do list|planner)`
const REMINDER = String.raw`(?:(?:an?|the|my|this) )?(?:new )?(?:calendar )?
  (?:reminder(?: notification)?|notification|alert|alarm|timer|note|entry|event)s?`
const MAKE = anyOf(
  'set, make, create, add, put, schedule, send, give, open, save, keep, place, need, want, get, have, like',
)
const ABOUT = String.raw`(?: (?:for me|up|(?:in|on|to) ${CALENDAR}))*(?: (?:to|that|about|of|for|on|as|saying|called)\b)?`
const WHO = String.raw`(?:(?:the|my|our) )?(?:[\p{L}.'-]+ ){1,3}?`
const I_WILL = String.raw`(?:that )?(?:i|we)(?:'?d|'?ll| would| will| was going to| could)`

/** Words that only introduce the task. They are removed from its start, again and again. */
const OPENERS = [
  caseless`^[\s,.:;!?*•>-]+`,
  caseless`^${CHATTER}\b(?!')`,
  caseless`^(?:can|could|will|would) (?:you|u)\b`,
  caseless`^(?:i(?:'d| would)? (?:need|want|like)|need) (?:you )?to\b`,
  caseless`^(?:be (?:reminded|notified|alerted)|(?:remind|alert|notify|inform|tell|warn|ping) me
  |remind(?= (?:to|about)\b)|let me know|send me (?:a )?notice|help me remember)(?: again)?${ABOUT}`,
  caseless`^(?:i(?:'d| would)? )?(?:${MAKE}(?: up| me)* |new |(?!.{0,8}event))${REMINDER}(?: reminder)?(?: set)?
    (?=$|[,:.]| (?:for|to|that|about|of|on|in|up|as|i|so|saying|called)\b)${ABOUT}`,
  caseless`^(?:${MAKE}(?: up| me)* (?:an? )?|event )?reminder\b|^(?:(?:add|create)(?: an?)?(?: new)?|new) event\b`,
  caseless`^(?:(?:add|put)(?: it)? (?:to|in|on)|mark|in|on) ${CALENDAR}(?: put)?${ABOUT}`,
  caseless`^(?:(?:do not|don'?t|mustn'?t|must not|can'?t)(?: let me)? forget|remember(?= to| that)|(?:make
  |be) sure(?: that)?(?: i| we)?|write down|note(?= that))(?: (?:to|that|about)\b)?`,
  new RegExp(
    regex`^(?:(?:i|we)(?:'ve| have)? )?(?:promised?|told|said(?: to)?|assured|agreed with
  |swore(?: to)?) (?:${WHO})??(?:${I_WILL}|to)\b`,
    'iu',
  ),
  caseless`^(?:(?:i|we)(?:'ve| have)? )?(?:promised|said|agreed|offered|committed|volunteered)(?: to)?\b`,
  new RegExp(regex`^${WHO}(?:asked|wants|needs|told|expects) me to\b`, 'iu'),
  caseless`^(?:(?:i|we)(?:'?m|'re|'ve| am| are| have)? )?(?:(?:really|still|may|might|also|just
  |do) )?(?:(?:need|have|got|ought|want|plan|planning|going|about|supposed|meant|intend|hope|try) to|gotta|gonna
  |wanna|must|should|need 2)\b`,
  caseless`^(?:(?:i|we)(?:'ll|'d| will| shall| would| can)|ill(?= \w)|will(?= \w)|let'?s|to(?= \w)|that(?= (?:i
  |we|there|it)\b))\b`,
  caseless`^(?:(?:i|we)(?:'ve got| have got| have| got|'ve)|there(?:'s| is))(?= (?:an?|the|my|\w+ing)\b)`,
  caseless`^(?:(?:mark|save|note) (?:it )?as|add(?= (?:\S+ ){0,3}(?:party|meeting|appointment|birthday|lunch
  |dinner)\b(?! to)))\b`,
  caseless`^(?:about|for|of|as|is|it'?s time to|when it'?s time to)(?= \w)`,
]

const CLOSERS = [
  caseless`[\s,.:;!?-]+$`,
  caseless`\b(?:please|pls|plz|thanks|thank you|thx|okay|ok|asap|lol|at some point|sometime|someday|eventually
    |when i get (?:a|the) chance|for sure|without fail|i promise)$`,
  caseless`(?:\b(?:and|so|can you|please) )*\b(?:remind (?:me|it)(?: (?:of|about) (?:it|this|that))?|(?:set
  |send me) (?:a )?reminder|i need to be reminded(?: of)?|(?:do not|don'?t)(?: let me)? forget)$`,
  caseless`(?:\b(?:and|please) )*\b(?:put|place|add|mark) (?:it|this|that) (?:to|in|on) ${CALENDAR}$`,
  caseless` (?:and|or|but|is|it's|for|to|as|at|by|from|due)$`,
]

const INTO_CALENDAR = caseless`^(?:add|put|place|mark|enter|save|include|set)(?: in| down)? (.+?) (?:to|in|on
  |into) ${CALENDAR}\b`

function strip(text, patterns) {
  const stripped = patterns.reduce((words, pattern) => words.replace(pattern, '').trim(), text)
  return stripped === text ? text : strip(stripped, patterns)
}

/** The task itself, without "remind me to", "I told Jo I'd", "please" and the like. */
export function withoutPreambles(words) {
  const task = strip(strip(words, OPENERS), CLOSERS)
  return task.replace(INTO_CALENDAR, '$1')
}
