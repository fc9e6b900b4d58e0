import { isAnswer } from './events'
import { advance } from './lifecycle'
import { FREE_NOT_YET } from './limits'
import { nextAsk } from './nextAsk'

/** Whether it is waiting out a Not yet. */
export const isPostponed = commitment =>
  commitment.state === 'active' && commitment.events.findLast(isAnswer)?.kind === 'not_yet'

/** What an open commitment's `nextAsk` would be after Not yet now. */
export const askAfterNotYet = (commitment, watch) =>
  nextAsk(advance(commitment, { type: 'not_yet' }, { ...watch, newId: () => 'preview' }), watch)

export const freeNotYetsLeft = ({ snoozeCount }) => Math.max(0, FREE_NOT_YET - snoozeCount)
