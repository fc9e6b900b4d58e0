import { actionOf } from './replies/action.js'
import { findNewTime } from './replies/newTime.js'
import { normalize, tidy } from './text/normalize.js'

export function readReply({ text, commitment, now, timezone }) {
  const reply = normalize(tidy(text)).text
  const newTime = findNewTime(reply, { dueAt: commitment.dueAt, instant: now, timezone })
  const action = actionOf(reply, { title: commitment.title, newTime })
  return { action, dueAt: (action === 'reschedule' && newTime?.due?.toISOString()) || null }
}
