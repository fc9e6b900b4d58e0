import { isAnswer } from '../commitment/events'
import { advance } from '../commitment/lifecycle'
import { FREE_NOT_YET } from '../commitment/limits'
import { nextAlert } from './nextAlert'

/** Whether it is waiting out a Not yet. */
export const isPostponed = commitment =>
  commitment.state === 'active' && commitment.events.findLast(isAnswer)?.kind === 'not_yet'

/** What an open commitment's `nextAlert` would be after Not yet now. */
export const alertAfterNotYet = (commitment, scheduleContext) =>
  nextAlert(
    advance(commitment, { type: 'not_yet' }, { ...scheduleContext, newId: () => 'preview' }),
    scheduleContext,
  )

export const freeNotYetsLeft = ({ snoozeCount }) => Math.max(0, FREE_NOT_YET - snoozeCount)
