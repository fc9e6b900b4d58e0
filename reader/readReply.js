import { dueFields } from './due/dueFields.js'
import { actionOf } from './replies/action.js'
import { findNewTime } from './replies/newTime.js'
import { normalize, tidy } from './text/normalize.js'

export function readReply({ text, commitment, now, timezone, locale }) {
  const reply = normalize(tidy(text)).text
  const newTime = findNewTime(reply, { commitment, instant: now, timezone, locale })
  const action = actionOf(reply, { title: commitment.title, newTime })
  return { action, ...dueFields(action === 'reschedule' ? newTime?.due : null) }
}
