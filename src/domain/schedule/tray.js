import { lastAnsweredAt } from '../commitment/events'
import { hasPro, needsPro } from '../commitment/limits'
import { isOpen } from '../commitment/state'
import { toMs } from '../time'
import { MAX_LATENESS } from './delivery'
import { afterQuietHours } from './quietHours'

// The rules for a notification, `{ commitmentId, fireAt, round }`, whose time has come. The tray is where the phone
// keeps the notifications that it has shown.

/** Whether its buttons still count: its round has had no answer or move since the notification was due. */
export const isUnanswered = ({ fireAt, round = null }, commitment, now) =>
  Boolean(commitment) &&
  isOpen(commitment) &&
  (round === commitment.round || round < commitment.round) &&
  toMs(fireAt) <= now &&
  toMs(fireAt) > lastAnsweredAt(commitment, now, round)

const asksAboutPresentRound = (notification, commitment, now) =>
  isUnanswered(notification, commitment, now) && (notification.round ?? null) === commitment.round

/** Of those shown, the ones that stay in the tray: each commitment's newest, if its question is still open. */
export function keptInTray(shown, commitmentOf, now) {
  const asking = shown.filter(one => asksAboutPresentRound(one, commitmentOf(one.commitmentId), now))
  return asking.filter(
    one => !asking.some(other => other.commitmentId === one.commitmentId && other.fireAt > one.fireAt),
  )
}

/** Whether one that the phone has not delivered yet is left to come late. */
export const mayComeLate = (notification, commitment, settings, now) =>
  asksAboutPresentRound(notification, commitment, now) &&
  now < toMs(notification.fireAt) + MAX_LATENESS &&
  afterQuietHours(now, settings) === now

/** The answers that a notification offers as buttons. With previews hidden it has none, since it names no task. */
export function buttonsFor({ kind, fireAt, round = null }, commitment, { settings, entitlement }) {
  if (settings.lockPreview !== 'full') return []
  const snoozeCount = round === commitment.round ? commitment.snoozeCount : 0
  const hasNotYetLeft = !needsPro('not_yet', { snoozeCount }) || hasPro(entitlement, toMs(fireAt))
  return kind !== 'reminder' && hasNotYetLeft ? ['done', 'not_yet'] : ['done']
}
