import { namesADay, namesATime } from '../phrases/join.js'
import { regex } from '../text/patterns.js'
import { MOVE_VERB } from '../text/vocabulary.js'
import { EVENT, isLabel, isSubject } from './subjects.js'

/** How likely a mention is to be the due time, by the part that it plays in its sentence. */
export const ROLE = { none: 0, label: 1, topic: 2, plain: 3, deadline: 4, newTime: 5 }

const RULED_OUT = regex`\b(?:not(?: on| at| by| for)?|instead of|rather than|except|any day but|since
  |(?:can't|cannot|cant|won't) (?:do|make)(?: it)?(?: on| at| by)?|${MOVE_VERB}\b.*\bfrom) $`
const SAID_EARLIER = /\b(?:said|(?:told|promised)(?: \w+){0,3}|agreed)(?: on)? $/
const PROMISE_AFTER = /^,? (?:that )?(?:i'd|i would|we'd|i'll|i will|but)\b/
const FIXED_NAME_AFTER = /^ (?:roast|times|school|paper|league|crossword|best)\b/

const MOVED_TO = regex`\b(?:${MOVE_VERB}\b[^.;]*\b(?:to|until)|reschedule\b.*\bfor) $`
const CORRECTED_TO = regex`\b(?:put it on|make (?:it|that)|actually|i mean|no,? wait|sorry|scratch that
  |(?<=, )no),? (?:on |at |by )?$`
const REMIND_AT =
  /\b(?:(?:remind|alert|notify|ping|wake) me(?: up)?|(?<!send a )reminder)(?: (?:on|at|in|for|by))? $/
const DEADLINE_BEFORE =
  /\b(?:by|before|until|due(?: on| at)?|no later than|deadline(?: is)?:?|within) (?:the )?$/
const EVENT_AFTER = regex`^(?:'s| (?:\w+ )?${EVENT}\b)`
const CALENDAR_FOR = regex`\b(?:calendar|reminder|alarm|event|schedule|set|it|${EVENT}) for $`
const IN_A_TOPIC = regex`\b(?:(?:for|about|re|of|from|is|are|'s|(?:start|leave|arrive|expire|end|close|open)s
  |leaving|coming|arriving)(?: on| at| in)? |(?:about|re|regarding|because|since|as|before|ahead of|for (?:the
  |my|our|his|her)|if|whether|that) (?:[^\s,.;!?]+ ){1,7})$`

const TRAVELS_ON = /\b(?:catch|board|take|get|get on|be on|make|off|from) (?:the|my|our) $/
const VEHICLE_AFTER = /^ (?:train|bus|coach|ferry|flight|plane|boat|tram|shuttle)\b(?! tickets?)/

function isNoDueTime({ said, before, after }) {
  if (said.fromToday < 0 || said.which === 'last' || said.period?.offset < 0) return true
  if (RULED_OUT.test(before) || (SAID_EARLIER.test(before) && PROMISE_AFTER.test(after))) return true
  if ('weekday' in said && FIXED_NAME_AFTER.test(after) && !before.endsWith('on ')) return true
  return !namesADay(said) && !namesATime(said) && (!said.shift || said.origin === 'date')
}

/** `mention.hasOwnVerb` tells a task, whose dates may be its subject, from an event, due at its own. */
export function roleOf(mention) {
  const { before, after, hasOwnVerb } = mention
  if ('hour' in mention.said && TRAVELS_ON.test(before) && VEHICLE_AFTER.test(after)) return ROLE.label
  if (isNoDueTime(mention) || isSubject(mention)) return ROLE.none
  const movesAnotherThing = hasOwnVerb && !/\band \w+ it \w+ $/.test(before)
  if (MOVED_TO.test(before)) return movesAnotherThing ? ROLE.topic : ROLE.newTime
  if (CORRECTED_TO.test(before) || /^ instead\b(?! of)/.test(after)) return ROLE.newTime
  const isAtAnEvent = /\b(?:by|before|at|in|during|to) (?:\w+ )?$/.test(before) && EVENT_AFTER.test(after)
  if (isLabel(mention)) return hasOwnVerb && !isAtAnEvent ? ROLE.none : ROLE.label
  if (REMIND_AT.test(before)) return ROLE.newTime
  if (DEADLINE_BEFORE.test(before)) return ROLE.deadline
  return IN_A_TOPIC.test(before) && !CALENDAR_FOR.test(before) ? ROLE.topic : ROLE.plain
}
