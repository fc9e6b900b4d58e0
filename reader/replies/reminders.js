import { anyOf, regex } from '../text/patterns.js'
import { PART_OF_DAY } from '../text/vocabulary.js'

const REMINDING_VERB = anyOf(`remind, remid, remnd, reming, remine, remin, rmind, remimd, ask, ping, nudge,
  bug, poke, nag, prod, buzz, alert, notify, pester, bother, prompt, chase, hassle, warn, try, catch, text,
  message, wake`)
const A_REMINDER = anyOf(`reminder, nudge, ping, poke, prod, shout, buzz, alert, notification`)
const BEFORE_A_TIME = String.raw`(?= (?:again|later|tomorrow|tonight|in|at|on|for|\w+day|\d+)\b)`
const REQUEST = anyOf(String.raw`${REMINDING_VERB} me(?: up)?, hit me up, snoo+z(?:e|ing),
  (?:ask|remind|ping|nudge)(?! for)${BEFORE_A_TIME}, ^remind(?! (?:him|her|them)), bring (?:it|this) up again,
  let me know(?= again| (?:at|in) \d| tomorrow), check (?:with|on) me,
  (?:check|circle|come|get|follow) (?:back|in|up|again) (?:with|on|to) me,
  (?<=^|[,.!] |\b(?:please|pls|you|u|just) )(?:check (?:back|in|again)|(?:circle|come) back),
  (?:give|send) me (?:an?|another) ${A_REMINDER},
  (?<!the |this |my |no )(?:set |need )?(?:(?:an?|another) )?reminder${BEFORE_A_TIME}`)
// "I'll ask tomorrow" and "they will text me" are plans, and ask nothing of the app.
const STATES_A_PLAN = anyOf(String.raw`\b(?:will|to|i|we|they|s?he|gonna|might|should|would|can|ill), 'll,
  'd`)
const ADDRESSES_THE_APP = String.raw`(?:(?<!${STATES_A_PLAN} )|(?<=\byou to |\bto (?=snooze)))`
const PADDING = anyOf(String.raw`again, the reminder, please, pls, me, (?:(?:about|of|on|re) )?(?:it|that),
  (?:(?:about|of|on|re) )?this(?! (?:${PART_OF_DAY}|week|month|time|\w+day))`)

const ANY_REQUEST = regex`\b${ADDRESSES_THE_APP}${REQUEST}(?: ${PADDING})*\b`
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
