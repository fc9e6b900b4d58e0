import { MAX_LATENESS } from './checkins'
import { lastAnsweredAt } from '../commitment/events'
import { isOpen } from '../commitment/lifecycle'
import { hasPro, needsPro } from '../commitment/limits'
import { afterQuietHours } from './quietHours'
import { toMs } from '../time'

// The rules for a notification, `{ commitmentId, fireAt }`, whose time has come.

/** Whether it still asks an open question: its commitment has had no answer or move since it was due. */
export const stillAsks = ({ fireAt }, commitment, now) =>
  Boolean(commitment) &&
  isOpen(commitment) &&
  toMs(fireAt) <= now &&
  toMs(fireAt) > lastAnsweredAt(commitment)

/** Of those shown, the ones that stay in the tray: each commitment's newest, if it still asks. */
export function keptInTray(shown, commitmentOf, now) {
  const asking = shown.filter(one => stillAsks(one, commitmentOf(one.commitmentId), now))
  return asking.filter(
    one => !asking.some(other => other.commitmentId === one.commitmentId && other.fireAt > one.fireAt),
  )
}

/** Whether one that the phone has not delivered yet is left to come late. */
export const mayComeLate = (notification, commitment, settings, now) =>
  stillAsks(notification, commitment, now) &&
  now < toMs(notification.fireAt) + MAX_LATENESS &&
  afterQuietHours(now, settings) === now

/** The answers that a notification offers as buttons. Nobody can answer what they cannot read. */
export function buttonsFor({ kind, fireAt }, { snoozeCount }, { settings, entitlement }) {
  if (settings.lockPreview !== 'full') return []
  const hasNotYetLeft = !needsPro('not_yet', { snoozeCount }) || hasPro(entitlement, toMs(fireAt))
  return kind !== 'reminder' && hasNotYetLeft ? ['done', 'not_yet'] : ['done']
}
