import { anyOf, regex } from '../text/patterns.js'
import { DAY_WORD, MOVE_VERB } from '../text/vocabulary.js'

const IRREGULAR_PAST = {
  ...{ send: 'sent', pay: 'paid', buy: 'bought', bring: 'brought', give: 'gave|given', take: 'took|taken' },
  ...{ write: 'wrote|written', make: 'made', meet: 'met', see: 'saw|seen', tell: 'told', ring: 'rang|rung' },
  ...{ speak: 'spoke|spoken', go: 'went', get: 'got', feed: 'fed', run: 'ran', sell: 'sold', find: 'found' },
  ...{ read: 'read', put: 'put', lend: 'lent', build: 'built', drive: 'drove', hang: 'hung', have: 'had' },
}

/** Whether the clause reports the commitment's own verb in the past: "moved it" for "Move the car". */
function reportsTask(clause, title) {
  const [verb] = /^[a-z]{2,}/.exec(title.toLowerCase()) ?? []
  if (!verb) return false
  const irregular = Object.hasOwn(IRREGULAR_PAST, verb) ? IRREGULAR_PAST[verb].split('|') : []
  const forms = [...irregular, `${verb}ed`, `${verb}d`, `${verb}${verb.at(-1)}ed`, `${verb.slice(0, -1)}ied`]
  return clause.split(/\W+/).some(word => forms.includes(word))
}

const FINISHED =
  anyOf(`done, did, finished, completed?, sorted, handled, resolved, dealt with, taken care of, took care of,
  all set, wrapped(?: it| that)? up, (?:ticked|checked|crossed|tick|check|cross)(?: it| that| this)? off, accomplished,
  hit send, (?:it's|it is) with (?:her|him|them), managed(?: it| to)?, got (?:round|around) to it, a wrap, nailed it, smashed it, in the bag, out of the way, sent, paid, submitted, delivered, shipped, posted, mailed, emailed,
  called, rang, phoned, texted, messaged, replied, spoke, talked, booked, filed, fixed, returned, renewed, bought,
  ordered, signed, uploaded, merged, published, transferred, collected, settled, (?:dropped|handed|picked|turned)(?: \\w+){0,2} (?:off|in|up|over),
  went (?:out|through|well|great|fine), (?:she|he|they)(?: has| have|'s|'ve)? (?:got|has|have|received) (?:it|them), in the (?:post|mail)`)
const SAYS_FINISHED = regex`\b${FINISHED}\b`

// "Done by Friday" and "sent tomorrow" are promises.
const FINISHED_LATER = regex`\b(?:done|finished|sorted|sent|completed?|paid|submitted)
  (?: by (?:\d|${DAY_WORD}|the end|end|eod|noon|lunch|next|this)| tomorrow| next| in (?:\d|an? (?:hour|day|week|few)|half))`

const NEGATION =
  /\b(?:not|never|no(?! (?:problem|worries|prob|i|it)\b)|nothing|nobody|none|hardly|barely|nowhere|far from|yet to)\b/
const HEDGE = regex`\b(?:almost|nearly|half|halfway|partly|partially|partial|mostly|most of|some of|part|different|wrong|basically|practically
  |kind of|kinda|sort of|sorta|about done|just about|pretty much|close to|number done|as good as|\d+ (?:out )?of|ish|only|a bit|except|apart from|other than|minus|consider|well done|done (?:soon|shortly))\b`
const UNREAL = regex`\b(?:will|would|should|could|going to|about to|to be|to get|needs?|must|have to|want|wish|meant|supposed|if|once
  |when|until|unless|thought|expect|hope|hoping|hopefully|getting|being|pretend|said|says)\b|'d\b`

const UNFINISHED = regex`\b(?:not yet|yet to|still|working on|on it|in progress|wip|under ?way|ongoing|pending|started|starting
  |(?<!never )forgot|forgotten|slipped my mind|waiting|blocked|stuck|busy|swamped|no time|no chance|running late|would have|was closed|ran out of time|behind
  |soon|shortly|later|in a (?:bit|while|sec|moment)|getting (?:there|to it|round|around)|will do|about to|doing it|tried|trying
  |no (?:answer|reply|luck|progress)|voicemail|left a message|on my (?:way|list)|more time|bit longer|hold on|hang on
  |one sec|(?<!good )to go|unfinished|incomplete|undone|outstanding|\w{2,}ing (?:\w+ )?now|left to do|meant to|drafted|finishing|wrapping up|i will|need to|have to|going to|i wish|(?:afraid|sadly|unfortunately|course|definitely) not|negative)\b`

const DROP_IT =
  anyOf(`cancel(?:led|ling)?, scrap(?:ped)?, scratch (?:it|that|this), drop (?:it|this|that)(?! off| at| in| round| by),
  dropping (?:it|this|that)(?! off), forget (?:about )?(?:it|this|that), delete, remove, bin (?:it|this|that), ditch, abandon(?:ed|ing)?,
  abort, kill (?:it|this|that), nix, axe, skip(?:ping)? (?:it|this|that), call(?:ed|ing)?(?: it| this| that)? off,
  (?:it|that|this|\\w+)(?:'s| is) off(?! (?:sick|work|today|until)), g[ia]v(?:e|ing) up, fell through, let it go, killed, shelved, axed, binned, ditched, found someone else, changed my mind, get rid,
  irrelevant, obsolete, moot, pointless, (?:backed|pulled) out, (?<!(?:crossed|ticked|checked)(?: \\w+)? )off (?:my|the) list, stop (?:tracking|reminding|asking), decided against`)
const SAYS_DROP_IT = regex`\b${DROP_IT}\b`
const NOT_WANTED = regex`\b(?:never mind|no longer|no need(?! to (?:remind|ask|check|worry|cancel|move|resched))|no point
  |not (?:needed|necessary|required|relevant|happening|(?:(?:going )?to )?bother(?:ing)?|worth|interested|going ahead|matter|applicable)
  |not (?:need|want) (?:it|this|that|them|to(?! cancel| drop| move| resched))|not be (?:needed|doing|happening|going)
  |not (?:doing|going to do|going to happen|do) (?:it|this|that)(?<!did not do \w+|could not do \w+|can not do \w+)|not (?:going to )?happen(?<!did not happen)|(?:someone|somebody) else (?:is|will)|^(?:let's|lets) not$
  |decided not|not\b.*\b(?:any more|after all)|never going to)\b`
const FOR_NOW =
  /\b(?:yet|for now|right now|just now|at the moment|today|tonight|this (?:week|morning|afternoon|evening))\b/

const SAYS_MOVE = regex`\b(?:${MOVE_VERB}|(?:another|different|other|new|later) (?:time|day|date)|put (?:it|this) (?:off|back)|(?:kick|punt) (?:it|this)|make it (?:earlier|later)|rain ?check|rebook)\b`

const BESIDE_THE_POINT =
  /^(?:i )?(?:did not (?:forget|think|expect)|no need to (?:remind|ask|check|worry)|do not worry$)/

/** What one clause of a reply signals: "done", "cancel", "move", "keep" (a refused cancel), "not_yet" or nothing. */
export function signalOf(clause, title) {
  if (BESIDE_THE_POINT.test(clause)) return undefined
  if (/^(?:(?:actually|no) )*keep (?:it|this|that)\b/.test(clause)) return 'keep'
  const isNegated = NEGATION.test(clause)
  const isHedged = HEDGE.test(clause)
  const isFact = !isNegated && !isHedged && !UNREAL.test(clause)

  if (FINISHED_LATER.test(clause)) return isNegated ? 'not_yet' : 'move'
  if (isFact && reportsTask(clause, title) && !/\bcalled(?: it)? off\b/.test(clause)) return 'done'
  if (NOT_WANTED.test(clause)) return FOR_NOW.test(clause) ? 'not_yet' : 'cancel'
  if (SAYS_DROP_IT.test(clause)) {
    if (isNegated) return 'keep'
    return isHedged ||
      FOR_NOW.test(clause) ||
      /\b(?:if|unless|might|may|thinking|forgot|before)\b/.test(clause)
      ? 'doubt'
      : 'cancel'
  }
  if (SAYS_MOVE.test(clause)) return isNegated ? undefined : 'move'
  if (UNFINISHED.test(clause)) return 'not_yet'
  if (SAYS_FINISHED.test(clause) || reportsTask(clause, title)) return isFact ? 'done' : 'not_yet'
  if (
    /\b(?:almost|nearly|halfway|partly|partially|half|mostly|kinda|kind of|sort of)\b|^number\b|^\w{3,}ing it$/.test(
      clause,
    )
  )
    return 'not_yet'
  const isUndone =
    /\b(?:have|has|did|could|can|will) not\b(?! (?:believe|wait|mind))(?!(?<=can not) do it$)|\bnot (?:quite|really|now|today|ready|there|even|at all|this|right)|\bnothing\b|\bnever got\b/
  return isUndone.test(clause) ? 'not_yet' : undefined
}
