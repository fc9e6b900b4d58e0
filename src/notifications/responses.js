import { stillAsks } from '../domain/schedule/tray'
import { catchUpWithClock } from '../redux/catchUpWithClock'
import { commitmentRestored, selectCommitment } from '../redux/CommitmentsSlice'
import { changeCommitment } from '../redux/commitmentThunks'
import { answerDeferred } from '../redux/PendingAnswerSlice'
import { buttonsUsed, selectNotifications } from '../redux/NotificationsSlice'
import { announced, selectSnackbar } from '../redux/SnackbarSlice'

const pressButton =
  ({ commitmentId, fireAt, button }) =>
  (dispatch, getState) => {
    const { now } = dispatch(catchUpWithClock())
    const asks = one => stillAsks(one, selectCommitment(getState(), one.commitmentId), now)
    // Only a button that was undone needs remembering: any other has its answer in the log.
    const undone = selectNotifications(getState()).usedButtons.filter(asks)
    const isUsed = undone.some(one => one.commitmentId === commitmentId && one.fireAt === fireAt)
    if (isUsed || !asks({ commitmentId, fireAt })) return 'unchanged'

    dispatch(buttonsUsed([...undone, { commitmentId, fireAt }]))
    const action = { type: button, via: 'notification' }
    const outcome = dispatch(changeCommitment(commitmentId, action))
    if (outcome === 'needsPro') dispatch(answerDeferred({ id: commitmentId, action }))
    return outcome
  }

async function answer({ store, flush }, response) {
  const outcome = store.dispatch(pressButton(response))
  if (outcome !== 'changed') return outcome
  const { before, commitment, words } = selectSnackbar(store.getState())
  if ((await flush()) || selectCommitment(store.getState(), before.id) !== commitment) return outcome
  // The phone has removed the notification, so an answer that is only in memory would look given and then be lost.
  store.dispatch(commitmentRestored({ commitment: before, words }))
  store.dispatch(announced('answerNotTaken'))
  return 'unchanged'
}

/**
 * Applies each button pressed on one of this account's notifications, and tells `listener` what to show:
 * `{ id, outcome }`. The outcome is 'tapped' for the notification itself, or else what `changeCommitment` answers.
 * Returns how to stop.
 */
export function followResponses(account, listener) {
  const { notifier, owner, sync } = account
  return notifier.onResponse(async response => {
    // Release 1.0.0 named no owner, and had no buttons.
    if (response.owner && response.owner !== owner) return listener({ id: null, outcome: 'unchanged' })
    await sync.tick()
    listener({
      id: response.commitmentId,
      outcome: response.button ? await answer(account, response) : 'tapped',
    })
  })
}
