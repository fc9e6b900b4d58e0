import { namesADay } from '../phrases/join.js'
import { anyOf, regex } from '../text/patterns.js'
import { BEFORE_A_NOUN, DETERMINER, MOVE_VERB, PAST_VERB } from '../text/vocabulary.js'

export const EVENT = anyOf(`meeting, party, appointment, appt, class, flight, train, deadline, call, dinner,
  lunch, game, match, exam, test, session, interview, event, demo, presentation, standup, trip, lesson,
  practice, shift, wedding, birthday, anniversary, concert, gig, conference, workshop, visit, holiday,
  booking, launch, funeral`)

const WORDS = String.raw`(?:[^\s,.;!?]+ )`

// "The contract we signed on 3 March", "the parcel sent Monday".
const LOOKS_BACK = regex`\b(?:(?:i|we|you|he|she|they|that|which) (?!promised|agreed|said|told|offered
  |asked)${PAST_VERB} (?:(?!to |i'd |would )\S+ ){0,3}|(?:was|were) (?:(?!to )\S+ ){0,3}|(?<!\b(?:get|have|be
  |need|want)\b.*)${PAST_VERB} on )$`
const SUBJECT_CUES = [
  // "The charge from 19 May", "his mail dated the 2nd", "mails up to Friday". "From" may also start a range.
  regex`(?<!\b(?:remind|notify) me |\bas |reminder |note )\b(?:of|from|dated|up to|(?<!no later )than|through
    |covering|ending|expiring) (?:the )?$`,
  // "Ask Jo about Friday", "tell Jo it is on Friday", "see if they open Sunday".
  regex`\b(?:about|re:?|regarding|thank ${WORDS}{1,2}for) (?:${DETERMINER} )?$`,
  regex`\b(?:tell|let|ask|text|email|message|warn|remind|confirm|inform
    |notify) (?!me\b)${WORDS}{0,5}(?:that (?:the|my)|i'm|i'll|we're|we'll|it's
    |(?<!before |after |when |once )(?:i|we)|is|are|can't|won't) ${WORDS}{0,6}$`,
  regex`\b(?:ask|see|check|find out) ${WORDS}{0,3}(?:if|whether) ${WORDS}{0,6}$`,
  // "Tell Jo the call moved to 4", "ask about moving to Friday".
  regex`\b(?:tell|ask|warn|about) (?!me\b)${WORDS}{0,4}${MOVE_VERB} ${WORDS}{0,3}to (?:the )?$`,
  // "A card for Dad's birthday on the 17th".
  regex`\b(?:for|about|re|regarding) (?:${DETERMINER}|\S+'s(?<!day's|morrow's)) ${WORDS}{0,2}${EVENT} (?:on
    |in) (?:the )?$`,
]
// "Book flights for 12 July".
const BOOKED_FOR = regex`\b(?:book|reserve|buy|hire|cancel|request) ${WORDS}{1,5}for (?:the )?$`

const AFTER_A_DETERMINER = regex`(?:\b${DETERMINER}|[a-z]'s) $`

/** Whether the mention describes the noun after it: "Monday's review", "my 3pm call". */
export function isLabel({ said, before, after }) {
  if (after.startsWith("'s")) return true
  const isBeforeANoun = BEFORE_A_NOUN.test(after) || /^ (?:after|before) /.test(after)
  return AFTER_A_DETERMINER.test(before) && (isBeforeANoun || !namesADay(said))
}

/** Whether the date belongs to what the task is about, and says nothing of when to do it. */
export function isSubject({ said, before, after, hasOwnVerb }) {
  if (!hasOwnVerb) return false
  const isAhead = said.fromToday >= 0 || said.which === 'next' || said.shift || said.period
  if (!isAhead && !/\b(?:by|before|until) $/.test(before) && LOOKS_BACK.test(before)) return true
  const isStart = before.endsWith('from ') && /^ ?(?:to|until|-|on(?:wards)?\W*$)/.test(after)
  const isRoughTime = 'hour' in said && /\b(?:about|from) $/.test(before)
  // "Remind me to check if the oven is off at 10" asks for a time, and this is the only kind it can be.
  const isAskedFor = before.includes('remind me to') && (!namesADay(said) || said.fromToday >= 0) && !after
  if (isStart || isRoughTime || isAskedFor) return false
  const isBookedFor = 'month' in said && !('hour' in said) && BOOKED_FOR.test(before)
  return isBookedFor || /^ off\b/.test(after) || SUBJECT_CUES.some(cue => cue.test(before))
}
