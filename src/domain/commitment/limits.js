import { DAY, toMs } from '../time'

export const FREE_OPEN = 5
export const FREE_NOT_YET = 3

// While the store cannot be asked, its last word holds for this long.
const TRUST_WITHOUT_CHECK = 7 * DAY

export function hasPro({ isPro, expiresAt, lastCheckedAt, checkFailed }, now) {
  if (!isPro || (expiresAt && toMs(expiresAt) <= now)) return false
  return !checkFailed || now - toMs(lastCheckedAt) <= TRUST_WITHOUT_CHECK
}

/** Whether an action of this type ("add" or one that `advance` takes) is past a free limit. */
export function needsPro(type, { openCount, snoozeCount }) {
  if (type === 'add' || type === 'reopen') return openCount >= FREE_OPEN
  return type === 'not_yet' && snoozeCount >= FREE_NOT_YET
}

export const freeNotYetsLeft = ({ snoozeCount }) => Math.max(0, FREE_NOT_YET - snoozeCount)
