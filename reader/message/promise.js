import { withoutIntention } from '../task/intentions.js'
import { withoutDue } from '../task/withoutDue.js'
import { caseless } from '../text/patterns.js'
import { splitIntoClauses } from './clauses.js'
import { kindOf } from './kinds.js'

const FUTURE = caseless`\b(?:will|should|owe)\b|'ll\b|^(?:i'?m |i am )?(?!\w*thing|morning
  |evening)\w+ing (?:it|the|them|you|your)\b`
// "It is due Friday" and "when I get in tonight" are about the task, though they are clauses of their own.
const GIVES_THE_TASK_ITS_DATE = caseless`\b(?:due|deadline|latest|(?:needs?|wants?) (?:it|them
  |this))\b(?<!was due)|^(?:when|once|after|before|on|at|by|put it|make it|if not)\b`
// In "book the hall for Saturday, do it by tomorrow" the second clause has the due time.
const RESTATES_THE_TASK = /^do (?:it|that)\b/i
const ATTENDS = /\b(?:schedule|attend|join|add|go to|calendar)\b/i

const isDated = ({ mentions }) => mentions.length > 0

function describeClause(text, clause, mentions) {
  const own = mentions.filter(({ span }) => span.start >= clause.start && span.start < clause.end)
  const spans = own.map(({ span }) => ({
    ...span,
    start: span.start - clause.start,
    end: span.end - clause.start,
  }))
  const words = text.slice(clause.start, clause.end)
  const isGreeting = /^(?:good )?(?:morning|afternoon|evening)(?: \w+)?$/i.test(words) && clause.start === 0
  const kind = isGreeting ? 'pleasantry' : kindOf(withoutDue(words, spans))
  return { ...clause, words, mentions: own, kind, opensALine: text.endsWith('\n ', clause.start) }
}

function mainClause(clauses) {
  // A note opens with its task. In a message the promise may stand anywhere, and a dated one is meant.
  const first = clauses.find(({ kind }) => kind !== 'empty')
  if (first?.kind === 'order') return first
  const ofKind = kind => clauses.filter(clause => clause.kind === kind)
  const [promises, orders] = [ofKind('promise'), ofKind('order')]
  const holdsADate = clause => withContinuations(clause, clauses).some(isDated)
  const datedFutureClause = clauses.find(
    each => each.kind !== 'pleasantry' && isDated(each) && FUTURE.test(each.words),
  )
  return promises.find(holdsADate) ?? orders.find(isDated) ?? promises[0] ?? orders[0] ?? datedFutureClause
}

/** The main clause with the neighbours in its sentence that only continue it, such as the rest of a list. */
function withContinuations(main, clauses) {
  const continues = (clause, kinds) => clause?.sentence === main.sentence && kinds.includes(clause.kind)
  let first = clauses.indexOf(main)
  let last = first
  while (continues(clauses[first - 1], ['empty'])) first--
  // A promise ends with its date. Until then, a comma may only separate the items of a list.
  const isClosed = ({ mentions, end }) => mentions.some(({ span }) => span.end >= end - 1)
  while (continues(clauses[last + 1], isClosed(clauses[last]) ? ['empty'] : ['empty', 'phrase', 'order']))
    last++
  return clauses.slice(first, last + 1)
}

function clausesOfTitle(main, clauses) {
  const isNote = !main || (main.kind === 'order' && !clauses.some(({ kind }) => kind === 'pleasantry'))
  const kept = isNote ? clauses.filter(({ kind }) => kind !== 'pleasantry') : withContinuations(main, clauses)
  return kept.some(({ kind }) => kind !== 'empty') ? kept : clauses
}

function clausesOfDue(main, clauses, kept) {
  if (!main) return kept
  const isNear = clause => {
    const [from, to] = [clause, main].map(each => clauses.indexOf(each)).sort((a, b) => a - b)
    return kept.includes(clause) || clauses.slice(from + 1, to).every(({ kind }) => kind === 'empty')
  }
  const isMeantByThen = clause => /\w then\b/.test(main.words) && clause.start < main.start
  const isPartOfIt = clause => clause.kind !== 'statement' && kept.includes(clause)
  const givesItsDate = clause =>
    GIVES_THE_TASK_ITS_DATE.test(clause.words) || isMeantByThen(clause) || isPartOfIt(clause)
  const replacesIt = ({ kind, words }) =>
    (kind === 'order' && /\binstead$/i.test(words)) || RESTATES_THE_TASK.test(withoutIntention(words))
  const counts = clause =>
    clause.kind === 'empty' || replacesIt(clause) || (!isDated(main) && givesItsDate(clause))
  // A date on a line of its own belongs to the promise wherever it stands, as in an invitation.
  const isOwnLine = clause => clause.kind === 'empty' && clause.opensALine
  return clauses.filter(clause => clause === main || isOwnLine(clause) || (counts(clause) && isNear(clause)))
}

/**
 * Finds the promise in shielded text, whose `mentions` each have their `span` in it.
 *
 *   titleClauses       the clauses that make the title
 *   dueClauses         those that may give the due time, each with its `mentions`
 *   mentionsElsewhere  the mentions in the other clauses, except in pleasantries, each with its clause's `kind`
 *   hasOwnVerb         whether there is something to do ("print the slides"), and not only something that happens
 */
export function findPromise(text, mentions) {
  const spans = mentions.map(({ span }) => span)
  const clauses = splitIntoClauses(text, spans).map(clause => describeClause(text, clause, mentions))
  const main = mainClause(clauses)
  const kept = clausesOfTitle(main, clauses)
  const dated = clausesOfDue(main, clauses, kept)
  const others = clauses.filter(clause => !dated.includes(clause) && clause.kind !== 'pleasantry')
  const hasOwnVerb = ['promise', 'order'].includes(main?.kind) && !ATTENDS.test(main.words)
  return {
    titleClauses: kept,
    dueClauses: dated,
    mentionsElsewhere: others.flatMap(({ kind, mentions: own }) =>
      own.map(mention => ({ ...mention, kind })),
    ),
    hasOwnVerb,
  }
}
