import { anyOf, phrases, regex } from '../text/patterns.js'
import { DAY_WORD, MOVE_VERB, PAST_VERB } from '../text/vocabulary.js'

// What a clause of a reply may say, in the wording that `plainWording` gives it. A percentage is "number".

export const NEGATION = phrases`not, never, (?<!with |told \w+ )no(?! (?:i|it)\b), ^0, nobody,
  nothing(?! else| more), none, nowhere, far from, yet to`
/** What makes a deed a wish or a plan: "should be done", "when it is sent". */
export const UNREAL = phrases`will, would, should, could, to be, to get, needs?, want, wish, supposed, if,
  (?<!for )once, when(?! \w+ (?:was|were|${PAST_VERB})\b), unless, thought, expect, hop(?:e|ing|efully),
  getting, being, pretend, (?:i|we|you|s?he|they|it|that)'d`
/** Negatives that say nothing against the task: "nearly forgot", "no errors". */
export const BESIDE_THE_POINT = phrases`did not (?:forget|think|expect), (?:almost|nearly) forgot,
  never again, forgot to (?:tick|mark|say|tell you|update|log|reply here|check (?:it|this) off),
  (?:no need to|do not) (?:remind|ask|check),
  ^(?:no|0) (?:\w+ )?(?:errors|issues|problems?|drama|complaints|failed)`

// These say that the task is open: a part is done, it is still ahead, a try failed, or there is an excuse.
export const PART_WAY = phrases`almost, nearly, (?<!and a )half(?! an hour| \d), halfway, partly, partially,
  barely, hardly, mostly, most of, some of, (?:kind|sort) of, kinda, sorta, just about, pretty much,
  at least, so far, except, bar the, apart from, other than, (?<!an? |some |to |will |can )rest(?! day),
  remains?, chipping, \d+ \w+s in$, the other(?:s|'s| [2-9]|$), remaining,
  (?<!with .*)(?:\d+(?: \w+)?|few|bit|some|lots?|\w+s) left, \d more, (?<!good )to go, left to do,
  \d+ (?:out )?of (?:the )?\d+, a (?:3th|quarter) of, of the way, getting (?:there|close),
  (?:so|even|very) close, ^close$, number (?:done|there|through|of), ^number$, only (?:got|managed),
  a (?:start|dent), as far as, up to \d, (?:up to|on) (?:page|chapter|clause|section|step), at number$,
  ^a (?:little|bit|little bit)$, \d \w+s (?:short|to \w+)$,
  1th (?:section|half|page|chapter|batch|lot|part|bit|coat|draft|pass|few|round), (?:the|a|as) draft,
  outline, (?:to|on) staging, on my (?:side|end), drafted, that'?s about it, does (?:that|it) count,
  for (?:checking|review|approval|sign off|signature|comments)`
export const HEDGE = phrases`basically, practically, about done, close to, as good as, ish, part(?:ial)?,
  a bit, as much as, locally, in theory, (?<!day |morning |now )only, consider, well done, for now, myself,
  1th$, different, minus, all i`
export const STILL_AHEAD = phrases`yet, still, working (?:on|through), ^(?:i'm |i am )?on (?:it|my way),
  in progress, wip, under ?way, ongoing, pending, (?<!(?:before|after) .*)started, starting, finishing,
  wrapping up, a?waiting, (?<!not (?:even )?)(?:has|have|needs?|got|going|about|meant|meaning|ready) to,
  must, i will, will do, i wish, soon, shortly, as we speak, later, next$,
  in a (?:bit|while|sec|moment|min|minute), more time, bit longer, hold on, hang on, doing it,
  (?!morning|evening|\w*thing)\w{2,}ing (?:\w+ )?now, trying, (?:^|is |are )(?!keep|leav|lov)\w{3,}ing it$,
  un(?:finished|done|touched|opened|sent|paid|signed|read), incomplete, outstanding,
  on (?:my|the) (?:to ?do )?list, in (?:my |the |an? )?(?:drafts|outbox|cart|basket|queue|line|envelope),
  sitting (?:in|on), (?:is|'s|are|'re) (?:checking|looking into|reviewing|thinking), for an extension,
  ask(?:ed|ing)? for more, checking with, holding off, looking (?:for|into), ^(?:i )?need \w+, \w+ 1th$`
export const FAILED_TRY = phrases`tried, bounced, (?:came|sent) back(?! clear| fine), fail(?:ed|ing),
  stalled, burnt, got the machine, missed it, ^engaged, playing up, start(?:ed|ing)? (?:over|again),
  rolled back, revert(?:ed)?, (?:it|they) broke, rejected, declined, refused, crashed, jammed,
  tim(?:ed|ing) out, rang out, sold out, out of stock, on hold, cut off, wrong, voicemail,
  answer(?:phone|ing \w+e), i missed, redo(?:ne|ing)?, left a message, rather than, expired$,
  (?:done|${PAST_VERB})\b.*\binstead, ^instead, fell (?:\w+ )?(?:down|off|apart), rang and rang,
  no (?:answer|reply|luck|joy|progress|slots?),
  not (?:pick(?:ing)? up|answer(?:ing)?|go through|work|fit|attach\w*), was not (?:in|home|open)$,
  (?:no 1|nobody)(?:'s| has)? (?:answered|picked|replied|came|was|home), \w+(?:ed|ing) again$,
  still \w+(?:s|ing)$, (?<!thing ?)(?:is|was|'s|are|were) (?:down|out|full|red|asleep),
  (?:is|was|'s|are|were) (?:shut|closed|missing|engaged|blank|broken), ^(?:shut|closed)$, ^missing,
  not find, by (?:mistake|accident),
  (?:call|ring) (?:me )?back, (?:fully|double|over)[ -]?booked, booked (?:up|out|solid),
  forgot (?:the|to attach), left (?:it|them) (?:on|at|in) (?:the|my|home|work)`
export const EXCUSE = phrases`died, dead, been down, broke, r[au]n(?:ning)? (?:out|late), no (?:time|chance),
  (?<!never )forgot(?:ten)?, slipped my mind, blocked, stuck, busy, swamped, slammed, flat out, snowed under,
  behind, (?:held|tied|caught) up, (?:pulled|dragged) into, called away, keeps? \w+ing, got away, distracted,
  sidetracked, overslept, fell asleep, putting (?:it )?off, procrastinat\w+, avoid(?:ing|ed)?,
  too (?!late|bad|easy|good)\w+, chickened out, bottled it, lost my nerve, put it off again, remind me`
const PREPARED = anyOf(`opened, unboxed, printed, measured, downloaded, researched, browsed, skimmed,
  weighed, exported, watched, compared, googled, planned, looked (?:at|up|into), thought about,
  made (?:a list|a note|an account), wrote it down, offered, bagged, boxed, rehearsed,
  (?:found|dug out|bought) the(?! thing| new)`)
/** A first step towards most tasks, unless it is the task's own verb. */
export const PREPARATION = regex`^(?:i |i've |just |only )*${PREPARED}\b`
/** What makes a deed one part of the task: "did the first shelf", "got loads done". */
export const A_PART = phrases`(?:done|${PAST_VERB}) (?:1|the 1th|a few|a couple|a lot|loads|enough),
  (?<!last |final |other )(?:part|section|side|chunk|bits), intro, (?:done|finished) \w+ing`
/** Work on the task itself that is still to do, also after a reported deed. */
export const WORK_LEFT = phrases`(?:just|still|only) (?:needs?|(?:have|got) to|gotta|the), still to do,
  to follow$, yet to, ^not(?: yet| really| quite)?$,
  (?:will|to|must) (?:do|finish)(?: it| that| this| them|$| to| on| by| in| at| later| soon),
  (?:will|to|must) (?:send|submit|post|hand|upload|file) (?:it|them), ^will do`
/** What makes a plan one for the next time, and not for this task: "will call again". */
export const ANOTHER_OCCASION = phrases`again, next (?:1|time|round), another, too, as well, also`
/** What puts the task's own verb in the future: "will send", "need to pay". */
export const TO_COME = phrases`will, (?:needs?|have|has|got|going|about) to, gotta, must`

const A_RELIEF = '(?:even )?(?:believe|wait|mind|be\\b|need|have to|take|hurt)'
/** A negative about something that was to happen, and not about how things are ("it does not leak"). */
export const UNDONE = phrases`(?:have|has|had|did|could|can|will|would) not(?! ${A_RELIEF}),
  not (?:so far|had|quite|really|now|today|ready|there|at all|this|right),
  not (?:(?!even)\w{2,}(?:ed|[ew]n)|work|fit|got),
  (?<!\b(?:i|we)(?:'m|'re| am| are) )not (?!even)\w{2,}ing,
  not?$, nothing(?:$| back| done| happened| from), never (?:got|came|\w+ed)`

const AN_OCCASION = anyOf(`it, that, this, \\w*thing, trip, meeting, party, deal, wedding, game, match,
  event, plan, job, sale, class, date, dinner, lunch, show, project, visit, holiday, move, practice`)
export const DROP_IT = phrases`cancel(?:led|ling)?, scrap(?:ped)?, delete, remove, abort, nix, axed?, binned,
  (?:scratch|bin|kill|forget(?: about)?) (?:it|this|that), ditch(?:ed)?, abandon(?:ed|ing)?,
  (?:drop(?:ping)? (?:it|this|that)|(?:has|have|been|was) dropped)(?! (?:it |them )?(?:off|at|in|round|by)),
  call(?:ed|ing)?(?: it| this| that)? off, ${AN_OCCASION}(?:'s| is) off$, giv(?:e|en|ing) up, fell through,
  let it go, killed, shelved, canned, changed (?:my|our) minds?, some(?:one|body) else(?:'s| is), get rid,
  irrelevant, obsolete, superseded, waived, moot, pointless, (?:backed|pulled) out,
  stop (?:tracking|reminding|asking), (?<!(?:crossed|ticked|checked)(?: \w+)? )off (?:my|the) list,
  decided (?:against|to keep), duplicate, off the hook, (?:his|her|their) problem,
  (?:added|created)(?: \w+)? by mistake`
/** Leaving out one round of a repeating commitment is a cancel too; the app then asks which is meant. */
export const SKIP_IT = phrases`skip(?:ping|ped)?(?: (?:it|this|that|today|tonight|tomorrow|for|the|\w+day)|$),
  giv(?:e|ing) (?:it|this \w+|today) a miss, sit(?:ting)? this 1 out, pass(?:ing)? (?:on )?(?:this|today),
  tak(?:e|ing) (?:this week|today|the (?:day|week|night)) off, rest day`
const WANTED = '(?:need(?:ed|s)?|necessary|required|relevant|happening|applicable|matters?|interested)'
export const NOT_WANTED = phrases`never mind, no point, no use, no need(?! to (?:cancel|move|resched)),
  no longer (?:${WANTED}|want\w*|going|doing|coming|on|valid|an issue|applies), no \w+ (?:needed|required),
  not (?!need )${WANTED}, not (?:going to |be |to )?bother(?:ing|ed)?, not worth,
  not (?:go(?:ing)? ahead|tak(?:e|ing) place), decided not,
  not (?:need|want) (?:it|an?|1|this|that|them|to(?! cancel| drop| move| resched)), never going to,
  not be (?:needed|doing|happening|going), (?:not doing|not going to do|will not do) (?:it|this|that),
  not going to happen, will not do$, ^let'?s not$, ^(?:i am |i'm |we're )?not going(?: to)?$,
  nothing (?:left )?to (?!report|show|say|add)\w+$, not mine, (?:not|no longer) my (?:job|problem|task),
  not (?:\w+ ){0,2}(?:${WANTED}|want|\w+ing)\b.*\b(?:any more|after all)`
/** What keeps those from ending the task: "might cancel", "drop it for now", "cancelled my lunch". */
export const NO_PLAIN_CANCEL = phrases`if, unless, might, may, thinking, forgot, before,
  ^no(?= (?!do|not|need)),
  (?:cancel(?:led)?|deleted?|removed?|scrap(?:ped)?) (?:my|an?|all|\d+|some|the(?! reminder| task| whole)),
  (?:train|bus|flight|sitter|babysitter|card|lift)s?(?: was| were| got|'s)? cancelled`
export const FOR_NOW = phrases`yet, (?:for|right|just|doing it) now, at the moment, today, tonight,
  this (?:week|morning|afternoon|evening)`

// "Done by Friday" and "sent tomorrow" are promises.
export const FINISHED_LATER = regex`(?<!get |getting )\b(?:done|finished|sorted|sent|completed?|paid
  |submitted) (?:tomorrow|next|by (?:\d|${DAY_WORD}|the end|end|eod|noon|lunch|next|this)
  |in (?:\d|an? (?:hour|day|week|few)|half))`
const WHAT_IS_MOVED = anyOf(String.raw`it(?! into), this, that, them, back, forward, out, by, until, for,
  from, please, again, the (?:deadline|date|time|due),
  to(?! the (?!\d|week|end|next|following|morning|afternoon|evening|day)), \d\w*, ${DAY_WORD}, next,
  an? (?:half|hour|day|week|fortnight|month|few|couple|bit|little)`)
export const MOVE_IT = phrases`(?<!\b(?:the|a|we) )(?!changed)${MOVE_VERB}(?=$| ${WHAT_IS_MOVED}\b),
  rain ?check, we (?:moved|pushed|postponed|rescheduled) (?:it|to), (?:can|could|shall) we ${MOVE_VERB},
  rebook(?:ed)?, (?:another|different|other|new|later|fresh) (?:time|day|date|slot),
  (?:swapped|switched) (?:it )?to (?:${DAY_WORD}|next|the \d\w*|\d+), an extension (?:to|until),
  put (?:it|this) (?:off(?! again)|back), (?:kick|punt) (?:it|this), make it (?:earlier|later),
  (?:bring|brought) (?:it )?forward`
