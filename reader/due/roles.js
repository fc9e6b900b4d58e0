import { namesADay, namesATime } from '../phrases/join.js'
import { anyOf, regex } from '../text/patterns.js'
import { DETERMINER, ENDS_PHRASE, MOVE_VERB } from '../text/vocabulary.js'

/** How likely a mention is to be the due time, by the part that it plays in its sentence. */
export const ROLE = { none: 0, label: 1, topic: 2, plain: 3, deadline: 4, newTime: 5 }

const EVENT =
  anyOf(`meeting, party, appointment, appt, class, flight, train, deadline, call, dinner, lunch, game, match,
  exam, test, session, interview, event, demo, presentation, standup, trip, lesson, practice, shift, wedding`)

const RULED_OUT_BEFORE = regex`\b(?:not(?: on| at| by| for)?|instead of|rather than|except|any day but|since
  |was(?: due)?(?: on| at)?|(?:can't|cannot|cant|won't) (?:do|make)(?: it)?(?: on| at| by)?) $`
const SAID_EARLIER = regex`\b(?:said|told \w+|promised(?: \w+)?|agreed|met|asked(?: me)?|borrowed|spoke
  |discussed|bought|sent|got|missed)(?: on)? $`
const PROMISE_AFTER = /^,? (?:that )?(?:i'd|i would|we'd|i'll|i will)\b/
const FIXED_NAME_AFTER = /^ (?:roast|times|school|paper|league|crossword|best)\b/
const RECORD_AFTER =
  /^'s (?:\w+ )?(?:notes|minutes|recording|photos|results|numbers|receipts|figures|paper|episode)\b/
const EVENT_AFTER = regex`^ (?:\w+ )?${EVENT}\b`

const LABEL_BEFORE = regex`(?:\b${DETERMINER}|[a-z]'s) $`
const MOVED_TO = regex`\b(?:${MOVE_VERB}\b.*\b(?:to|until)|reschedule\b.*\bfor|put it on|make (?:it|that)
  |actually|i mean|no,? wait|sorry|scratch that|(?<=, )no),? (?:on |at |by )?$`
const MOVED_FROM = regex`\b${MOVE_VERB}\b.*\bfrom $`
const REMIND_AT = /\b(?:remind(?:er)?|alert|notify|ping|wake)(?: me)?(?: up)?(?: (?:on|at|in|for|by))? $/
const DEADLINE_BEFORE =
  /\b(?:by|before|until|due(?: on| at)?|no later than|deadline(?: is)?:?|within) (?:the )?$/
const TOPIC_BEFORE = regex`\b(?:for|about|re|of|from|regarding|is|are|'s|starts?|leaves?|arrives?|expires?
  |ends?|closes?|opens?|leaving|coming|arriving)(?: on| at| in)? $`
const CALENDAR_FOR = regex`\b(?:calendar|reminder|alarm|event|schedule|set|it|${EVENT}) for $`
const INSIDE_TOPIC = regex`\b(?:about|re|regarding|because|since|as|before|ahead of|for (?:the|my|our|his|her)
  |if|whether|that) (?:\S+ ){1,7}$`

// "Ask Jo about Friday", "tell Jo it is on Friday", "tickets for the 20 June gig", "the e-mail from Monday".
const ONLY_THE_SUBJECT = regex`\b(?:(?:ask|call|ring|email|text|tell|message|talk|speak|check)\b.* (?:about|re
  |regarding)(?: the| our| my)?|if|whether|(?:cancel|move|reschedule) (?:the|my|our)|(?:tell|let
  |ask)\b(?! me).* (?:is|are|was)(?: on| at)?|(?:email|message|notes|minutes|photos|receipts?|recording|feedback
  |slides|items|leftovers) from) $`
const THING_FOR_AN_EVENT = /^(?!.*\b(?:remind|alert|alarm|notif|calendar)).* for (?:the|our|my) $/

function isOnlyTheSubject({ said, before, after }) {
  const isRoughTime = 'hour' in said && before.endsWith(' about ')
  if (ONLY_THE_SUBJECT.test(before) && !isRoughTime && !/\bremind/.test(before)) return true
  return (
    THING_FOR_AN_EVENT.test(before) &&
    /^ [a-z]/.test(after) &&
    (EVENT_AFTER.test(after) || !ENDS_PHRASE.test(after))
  )
}

function isNoDueTime({ said, words, before, after }) {
  const isPast = said.fromToday < 0 || said.which === 'last' || said.period?.offset < 0
  if (isPast || RULED_OUT_BEFORE.test(before) || MOVED_FROM.test(before)) return true
  if (
    SAID_EARLIER.test(before) &&
    (PROMISE_AFTER.test(after) || !/\b(?:said|told|promised|agreed)\b/.test(before))
  )
    return true
  const isBareWeekday = /^[a-z]+day(?: [a-z]+)?$/.test(words) && 'weekday' in said
  if (!isBareWeekday) return false
  if ((FIXED_NAME_AFTER.test(after) && !/\bon $/.test(before)) || RECORD_AFTER.test(after)) return true
  return LABEL_BEFORE.test(before) && !/^$|^\W(?!\w)|^ at\b/.test(after) && !EVENT_AFTER.test(after)
}

export function roleOf(mention) {
  const { said, before, after } = mention
  if (isNoDueTime(mention) || isOnlyTheSubject(mention)) return ROLE.none
  if (!namesADay(said) && !namesATime(said) && (!said.shift || said.origin === 'date')) return ROLE.none
  if (MOVED_TO.test(before) || /^ instead\b(?! of)/.test(after)) return ROLE.newTime
  if (
    after.startsWith("'s") ||
    (LABEL_BEFORE.test(before) &&
      (!ENDS_PHRASE.test(after) ||
        !namesADay(said) ||
        (EVENT_AFTER.test(after) && 'weekday' in said && !said.day)))
  )
    return ROLE.label
  if (REMIND_AT.test(before)) return ROLE.newTime
  if (DEADLINE_BEFORE.test(before)) return ROLE.deadline
  if (CALENDAR_FOR.test(before)) return ROLE.plain
  return TOPIC_BEFORE.test(before) || INSIDE_TOPIC.test(before) ? ROLE.topic : ROLE.plain
}
