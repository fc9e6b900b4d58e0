import { anyOf, regex } from '../text/patterns.js'

const PRODS =
  anyOf(`re?mi?n?de?, remid, remnd, reming, ask, ping, nudge, bug, poke, nag, prod, buzz, alert, notify,
  pester, bother, prompt, chase, hassle, warn, try, catch, text, message, wake`)
const A_REMINDER = anyOf(`reminder, nudge, ping, poke, prod, shout, buzz, alert, notification`)
const REQUEST =
  anyOf(String.raw`${PRODS} me(?: up)?, hit me up, (?:ask|remind|ping|nudge)(?= (?:again|later|tomorrow|tonight|in|at|on|\w+day)\b),
  ^remind, bring (?:it|this) up again, let me know(?= again| (?:at|in) \d| tomorrow), (?:check|circle|come|get|follow) (?:back|in|up|again)(?: (?:with|on|to) me)?,
  check (?:with|on) me, (?:give|send) me (?:an?|another) ${A_REMINDER},
  (?:set |need )?(?:(?:an?|another) )?reminder(?= (?:at|for|in|on|again|tomorrow|tonight|\w+day|\d)),
  snoo+z(?:e|ing)`)
// "I'll check back" and "they will text me" are plans, and ask nothing of the app.
const ANOTHER_SUBJECT = String.raw`(?<!(?:\b(?:will|to|i|we|they|s?he|gonna|might|should)|'ll|'d|\bill) )`
const PADDING =
  anyOf(String.raw`(?:(?:about|of|on|re) )?(?:it|that|this(?! (?:morning|afternoon|evening|week|month|time|\w+day))),
  again, the reminder, please, pls, me`)

const ANY_REQUEST = regex`(?:${ANOTHER_SUBJECT}|(?<=\b(?:you|u) to |\b(?:need|have|want) to (?=snooze)))\b${REQUEST}
  (?: ${PADDING})*\b`
const EACH_REQUEST = new RegExp(ANY_REQUEST, 'g')
const A_LENGTH = String.raw`(?:\d+(?:\.\d)? ?|an? |half an |another |a couple (?:of )?|a few )(?:more )?
  (?:m|min|minutes?|h|hr|hours?|d|days?|weeks?)\b`
const BEFORE_A_LENGTH = regex`(?<=remind me)(?: for| by| after)?(?= (?:another )?${A_LENGTH}
  (?! (?:before|ahead|prior|earl|in advance|from|on)))`

/** Tests text that `inReminderTerms` gave. "No need to remind me" asks for none. */
export const ASKS_FOR_A_REMINDER = /(?<!\b(?:not|don'?t|never|stop|no need to|need not) )\bremind me\b/

/**
 * Rewrites every way of asking for a reminder as "remind me", so that later rules need to know only that:
 * "bug me about it tonight" becomes "remind me tonight", and "snooze 10" becomes "remind me in 10 minutes".
 */
export const inReminderTerms = text =>
  text
    .replace(EACH_REQUEST, 'remind me')
    .replace(/(?<=remind me)(?: for| in| another)? ([1-9][05]|5)(?=\W*$|,| pl)/, ' in $1 minutes')
    .replace(/(?<=remind me) (?:until|to|for)(?= \d\d?(?::|\W*$))/, ' at')
    .replace(BEFORE_A_LENGTH, ' in')
