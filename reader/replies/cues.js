import { anyOf, regex } from '../text/patterns.js'
import { DAY_WORD, MOVE_VERB } from '../text/vocabulary.js'

// What replies say, in the wording that `plainWording` gives them. A percentage has become "number".

// "Done by Friday" and "sent tomorrow" are promises.
export const FINISHED_LATER = regex`\b(?:done|finished|sorted|sent|completed?|paid|submitted)(?: by (?:\d
  |${DAY_WORD}|the end|end|eod|noon|lunch|next|this)| tomorrow| next| in (?:\d|an? (?:hour|day|week|few)|half))`

export const NEGATION = regex`\b(?:not|never|(?<!with )no(?! (?:problem|worries|prob|i|it)\b)|nothing(?! else| more)|nobody|none|hardly
  |barely|nowhere|far from|yet to)\b`
export const HEDGE = regex`\b(?:almost|nearly|half|halfway|partly|partially|partial|mostly|most of|some of|part
  |different|wrong|basically|practically|kind of|kinda|sort of|sorta|about done|just about|pretty much|close to
  |number done|as good as|\d+ (?:out )?of|ish|(?<!day |morning |now )only|a bit|except|apart from|other than|minus|consider|well done
  |done (?:soon|shortly)|for (?:today|now|checking|review|approval|sign off|signature|comments)|1th$|the draft|a draft|1th (?:part|bit|half|coat|draft|\w+ done))\b`
export const UNREAL = regex`\b(?:will|would|should|could|going to|about to|to be|to get|needs?|must|have to
  |want|wish|meant|supposed|if|once|when|until|unless|thought|expect|hope|hoping|hopefully|getting|being|pretend
  |said|says)\b|'d\b`

export const UNFINISHED = regex`\b(?:not yet|yet to|still|working on|on it|in progress|wip|under ?way|ongoing
  |pending|(?<!(?:before|after) .*)started|starting|(?:has|needs|got) to|must|(?<!never )forgot|forgotten|slipped my mind|waiting|blocked|stuck|busy|swamped
  |no time|no chance|running late|would have|was closed|ran out of time|behind|soon|shortly|later|in a (?:bit
  |while|sec|moment)|getting (?:there|to it|round|around)|will do|about to|doing it|tried|trying|no (?:reply|progress)|^(?:i'm |im )?on my way|on my list|more time|bit longer|hold on|hang on|one sec
  |(?<!good )to go|unfinished|incomplete|undone|outstanding|\w{2,}ing (?:\w+ )?now|left to do|meant to|drafted
  |finishing|wrapping up|i will|need to|have to|going to|i wish|(?:afraid|sadly|unfortunately|course
  |definitely) not|negative)\b`

const DROP_IT = anyOf(`cancel(?:led|ling)?, scrap(?:ped)?, scratch (?:it|that|this),
  drop (?:it|this|that)(?! off| at| in| round| by), dropping (?:it|this|that)(?! off), (?:has|have|been|was) dropped(?! (?:it |them )?(?:off|at|in|round|by)),
  forget (?:about )?(?:it|this|that), delete, remove, bin (?:it|this|that), ditch, abandon(?:ed|ing)?, abort,
  kill (?:it|this|that), nix, axe, skip(?:ping)? (?:it|this|that), call(?:ed|ing)?(?: it| this| that)? off,
  (?:it|that|this|\\w+)(?:'s| is) off(?! (?:sick|work|today|until)), g[ia]v(?:e|ing) up, fell through,
  let it go, killed, shelved, axed, binned, ditched, found someone else, changed (?:my|our) minds?, (?:someone|somebody) else's, get rid, irrelevant,
  obsolete, moot, pointless, (?:backed|pulled) out,
  (?<!(?:crossed|ticked|checked)(?: \\w+)? )off (?:my|the) list, stop (?:tracking|reminding|asking),
  decided against, (?:added|created)(?: \\w+)? by mistake, canned, (?:is|'s) dead, duplicate, no use`)
export const SAYS_DROP_IT = regex`\b${DROP_IT}\b`
const WANTED = anyOf(`need(?:ed|s)?, want(?:ed|s)?, necessary, required, relevant, happening,
  appl(?:y|ies|icable), matters?, going, do, doing, coming, on, valid, an issue, care, interested,
  work (?:there|here)`)
export const NOT_WANTED = regex`\b(?:never mind|no longer ${WANTED}|no need(?! to (?:remind|ask|check|worry
  |cancel|move|resched))|no point|not (?:needed|necessary|required|relevant|happening
  |(?:(?:going )?to )?bother(?:ing)?|worth|interested|going ahead|matter|applicable)|not (?:need|want) (?:it|an?|1
  |this|that|them|to(?! cancel| drop| move| resched))|not be (?:needed|doing|happening|going)|not (?:doing
  |going to do|going to happen|do) (?:it|this|that)(?<!did not do \w+|could not do \w+|can not do \w+)
  |not (?:going to )?happen(?<!did not happen)|(?:someone|somebody) else (?:is|will)|^(?:let's|lets) not$
  |decided not|nothing (?:left )?to (?!report|show|say|add)\w+$|not mine|(?:not|no longer) my (?:job|problem|task)|not (?:\w+ ){0,2}${WANTED}\b.*\b(?:any more|after all)|never going to)\b`
// "Cancelled my lunch to work on it", "the train was cancelled".
export const DROPS_SOMETHING_ELSE = regex`\b(?:cancel(?:led)?|deleted?|removed?|scrap(?:ped)?) (?:my|an?|all|some|half|the (?!reminder|task|whole))
  |\b(?:train|bus|flight|sitter|babysitter|card|lift)s?(?: was| were| got|'s)? cancel`
export const FOR_NOW = regex`\b(?:yet|for now|doing it now|right now|just now|at the moment|today|tonight
  |this (?:week|morning|afternoon|evening))\b`

export const SAYS_MOVE = regex`\b(?:${MOVE_VERB}(?! (?:my|our|his|her|house|into|away)\b)|(?:another|different|other|new|later) (?:time|day|date)
  |(?:fresh|new) slot|(?:swapped|switched) (?:it )?to|an extension (?:to|until)|put (?:it|this) (?:off|back)|(?:kick|punt) (?:it|this)|make it (?:earlier|later)|rain ?check|rebook(?:ed)?|bring (?:it )?forward)\b`

export const BESIDE_THE_POINT =
  /^(?:i )?(?:did not (?:forget|think|expect)|(?:almost|nearly) forgot|(?:just )?forgot to (?:tick|mark|say|tell you|update)|no need to (?:remind|ask|check|worry)|do not worry$)|^(?:never again|no (?:\w+ )?(?:errors|issues|problems?|drama|complaints)\b.*)$/

// A try that failed, or a step that is still ahead.
export const SETBACK = regex`\b(?:bounced|came back|failed|rejected|declined|crashed|jammed|timed out|(?:is|was|'s|are|were) (?:down|out|shut
  |closed|missing|engaged|full|red|blank|asleep|busy|napping|driving)|sold out|out of stock|on hold|no (?:answer|luck|joy)|voicemail|left a message|rang and rang|cut off|rang out|no (?:1 (?:answered|picked|was|in|home)|slots?)|nobody (?:answered|picked|was)|ran out|wrong
  |awaiting|remaining|(?:\d+(?: \w+)?|few|bit|some|lots?|\w+s) left|\d more|more (?:tomorrow|to)|timing out|died|next$|ready to|outbox|made a (?:dent|start|note)|getting there|in (?:my )?drafts
  |left (?:it|them) (?:on|at|in) (?:the|my|home|work)|(?:is|'s|are|'re) (?:checking|looking into|reviewing)|skimmed|chipping|putting (?:it )?off|procrastinat\w+
  |slammed|flat out|snowed under|in (?:line|the queue)|(?:pulled|dragged) into|called away|distracted|sidetracked|on the (?:to ?do )?list|ask(?:ed)? for (?:an extension|more))\b`

export const KEEP_IT = /^(?:(?:actually|no) )*keep (?:it|this|that)\b/
export const CONDITION = /\b(?:if|unless|might|may|thinking|forgot|before)\b|^no (?!do|not|need)/
export const PART_WAY = regex`\b(?:almost|nearly|halfway|partly|partially|half|mostly|kinda|kind of|sort of)\b
  |\bnumber (?:there|through|of)|^number\b|\ba (?:3th|quarter) of|about it$|\b(?:of the way|getting close|at least|a start)\b|\b\d+ (?:out )?of (?:the )?\d|\b1th (?:coat|draft|pass|part|few)|\bnot$|^(?!keep|leav)\w{3,}ing it$`
export const UNDONE = regex`\b(?:have|has|did|could|can|will) not\b(?! (?:believe|wait
  |mind))(?!(?<=can not) do it$)|\bnot (?:so far|quite|really|now|today|ready|there|at all|this|right)|\bnothing\b(?! else| more)
  |\bnever got\b`
