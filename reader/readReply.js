import { dueFields } from './due/resolve.js'
import { actionOf } from './replies/action.js'
import { findNewTime } from './replies/newTime.js'
import { inTaskTerms, termsOf } from './replies/taskTerms.js'
import { isForeign } from './text/language.js'
import { normalize, tidy } from './text/normalize.js'
import { shield } from './text/shields.js'

export function readReply({ text, commitment, now, timezone, locale }) {
  const words = shield(tidy(text))
  if (isForeign(words)) return { action: 'unknown', ...dueFields(null) }

  const terms = termsOf(commitment.title)
  const reply = inTaskTerms(normalize(words).text, terms)
  const newTime = findNewTime(reply, { commitment, instant: now, timezone, locale })
  const action = actionOf(reply, { terms, newTime })
  return { action, ...dueFields(action === 'reschedule' ? newTime?.due : null) }
}
