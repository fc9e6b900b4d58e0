import { anyOf, caseless } from '../text/patterns.js'
import { withoutIntention } from './intentions.js'

const CHATTER = anyOf(`please, pls, plz, hey, ok, okay, ugh, oh, ah, um, so, yeah, yes, yep, sure(?: thing)?,
  of course, haha, also, and, but, then, just, really, actually, definitely, probably, btw, fyi, oops, hmm,
  omg, lol, alright, sorry(?= (?:i|will)\\b), no wait, alexa, siri, olly, pda,
  google(?= (?:please|set|remind|add|schedule)), note to self,
  (?:well|right|no|wait|urgent|important|to-?do|action(?: item)?|task)(?=[,:!]| -|$)`)
const CALENDAR = String.raw`(?:(?:my|the|our) )?(?:\w+ )?(?:calend[ae]r|diary|reminders|to-? ?do list)`
const TOPIC = anyOf('to, that, about, of, for, saying, called')
const ABOUT = String.raw`(?: (?:for me|up|(?:in|on|to) ${CALENDAR}))*(?: ${TOPIC}\b)?`
const ASK_FOR = anyOf(`(?:set|make|create|add|put|schedule|open|keep|need|want|like)(?: up| me)?,
  send me, give me`)

/** Words that are addressed to the app. They are removed from the start of a task, again and again. */
const OPENERS = [
  /^(?:[\s,.:;!?*•>)–—-]|\p{Extended_Pictographic}\ufe0f? (?=[iI]\b))+/u,
  /^\d\d?[.)] (?=\p{L}{2})/u,
  caseless`^${CHATTER}(?![^\s,.:;!?])`,
  caseless`^(?:be (?:reminded|notified)|(?:remind|alert|notify|inform|tell|ping) me|help me remember
    |is it possible to(?= remind)|remind(?= (?:to|about) )|let me know(?= (?:of|about|the) )
    |send me (?:a )?notice|(?:don'?t|do not)(?: let me)? forget|(?:remember|note|write down)(?= that )
    |make sure(?: that)? i)(?: again)?${ABOUT}(?![^\s,.:])`,
  // Only the app is asked for "a reminder" with no more said. One "to Robin" is sent, and "the alarm" is set.
  caseless`^(?:(?:i(?:'d| would)? )?${ASK_FOR} )?(?:an? )?(?:new |calendar |event |repeating 
    |recurring )?(?:reminder(?: notification)?|notification)(?! (?:e-?mail|text|letter|call|(?:on
    |in) (?!my )))${ABOUT}(?![^\s,.:])`,
  caseless`^(?:i )?${ASK_FOR} (?:an? )?(?:new |calendar )?(?:alert|alarm|timer|entry|event|note(?= to ))(?=$
    |[,:.]| (?:for|to|that|about|called|(?:in|on) my) )${ABOUT}(?![^\s,.:])`,
  caseless`^(?:(?:add|put)(?: it| this)? (?:to|in|on)|mark|in|on) ${CALENDAR}(?: put)?${ABOUT}(?![^\s,.:])`,
  caseless`^(?:(?:i|we)(?:'ve got| have got| have)|there(?:'s| is))(?= (?:an?|the|my) )`,
]

const CLOSERS = [
  /(?:[\s,.:;!?(–—-]|(?<=[\s.!]|^)(?:\p{Extended_Pictographic}[\ufe0f\p{Emoji_Modifier}]?|:\))+)+$/u,
  caseless`(?:^| )(?:please|pls|plz|thanks|thx|xx+|lol|though|tho|for sure|without fail|(?:i|^) ?promise
    |(?:at the |^)latest|hopefully|ideally|^(?:max|tops|maybe))$`,
  caseless`(?:(?:^| )(?:and|so|can you|please))*(?:^| )(?:remind (?:me|it)(?: (?:of|about) (?:it|this|that))?
    |(?:set|send me) (?:a )?reminder|i need to be reminded(?: of)?|(?:do not|don'?t)(?: let me)? forget|(?:put
    |place|add) (?:it|this) (?:to|in|on) ${CALENDAR})$`,
]

const INTO_CALENDAR = caseless`^(?:add|put|enter|save) (.+?) (?:to|in|on|into) ${CALENDAR}(?=$|[,.]| (?:for|at
  |on|with|as) )`

/** The task itself, without "remind me to", "I told Jo I'd", "please" and the like. */
export function withoutPreambles(words) {
  const strip = (text, pattern) => text.replace(pattern, '').trim()
  const task = CLOSERS.reduce(strip, withoutIntention(OPENERS.reduce(strip, words)))
  return task === words ? task.replace(INTO_CALENDAR, '$1') : withoutPreambles(task)
}
