import { anyOf, regex } from '../text/patterns.js'
import { DETERMINER } from '../text/vocabulary.js'
import { MAX_TITLE_LENGTH, shorten } from '../wording.js'
import { withoutPreambles } from './preambles.js'
import { TASK_VERBS } from './verbs.js'

const MEAL = anyOf('breakfast, brunch, lunch, dinner, supper, coffee, drinks')
const OUTING =
  anyOf(`meeting, appointment, appt, party, interview, class, lesson, exam, wedding, concert, conference,
  dentist, doctor, gym, vet, standup, rehearsal, game, match`)
const OCCASION =
  anyOf(`${OUTING}, ${MEAL}, birthday, anniversary, event, flight, trip, vacation, holiday, day, deadline,
  bill, rent, laundry, homework, haircut, practice, session, club, yoga`)

// A title must complete "Did you …?", so one that names a thing is given a verb.
const VERB_FOR_A_THING = [
  [regex`^${MEAL}(?! (?!with|w\b|at|in|for)\w)\b`, 'have'],
  [regex`^${DETERMINER} (?:\S+ ){0,2}${OUTING}\b`, 'go to'],
  [regex`^${OUTING}(?! (?!with|at|in|about|for|on|appointment|appt)\w)\b`, 'go to the'],
  [
    regex`^(?:(?:${DETERMINER}|i|i'm|we|we're|it's|when|\S+'s|\S+ (?:is|needs|wants
  |has)) |(?:(?!${DETERMINER} )\S+ ){0,2}${OCCASION}\b)`,
    'remember',
  ],
]

const REMINDED_OF = /\b(?:(?:remind|notif|alert)[a-z ]* (?:about|of|for|that)|forget) $/i
const COMMON_FIRST_WORD = new RegExp(regex`^(?:${DETERMINER}|${OCCASION}|we|when)\b`, 'i')

function withVerb(task, words) {
  const lower = task.toLowerCase()
  const [owes] = /^(?:i )?(?:still )?owe /.exec(lower) ?? []
  if (owes) return `give ${task.slice(owes.length)}`
  if (TASK_VERBS.has(lower.split(' ', 1)[0])) return task
  const isRemindedOf = REMINDED_OF.test(words.slice(0, words.indexOf(task)))
  const verb = isRemindedOf ? 'remember' : VERB_FOR_A_THING.find(([pattern]) => pattern.test(lower))?.[1]
  return verb ? `${verb} ${task.replace(COMMON_FIRST_WORD, word => word.toLowerCase())}` : task
}

/** The title for words that no longer hold the due time; empty if they name no task. */
export function titleOf(words) {
  const task = withoutPreambles(words)
  return (
    task &&
    shorten(
      withVerb(task, words).replace(/^\p{Ll}(?!\p{Lu})/u, letter => letter.toUpperCase()),
      MAX_TITLE_LENGTH,
    )
  )
}
