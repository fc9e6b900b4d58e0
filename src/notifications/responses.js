import { isUnanswered } from '../domain/schedule/tray'
import { catchUpWithClock } from '../redux/catchUpWithClock'
import { selectNow } from '../redux/ClockSlice'
import { commitmentRestored, selectCommitment } from '../redux/CommitmentsSlice'
import { changeCommitment } from '../redux/commitmentThunks'
import { buttonsUsed, selectNotifications } from '../redux/NotificationsSlice'
import { answerDeferred } from '../redux/PendingAnswerSlice'
import { announced } from '../redux/SnackbarSlice'
import { selectReplyDraft } from '../redux/WordDraftsSlice'

// A button counts once, and answers the round (the date of the occurrence) that its notification asked about.
const pressButton =
  ({ commitmentId, fireAt, round, button }) =>
  (dispatch, getState) => {
    const state = getState()
    const isOpenQuestion = one =>
      isUnanswered(one, selectCommitment(state, one.commitmentId), selectNow(state))
    // The phone can deliver one press twice. An answer in the commitment's events normally stops the second, but Undo
    // removes that answer, so presses are remembered for as long as their question is open.
    const earlierPresses = selectNotifications(state).usedButtons.filter(isOpenQuestion)
    const isUsed = earlierPresses.some(one => one.commitmentId === commitmentId && one.fireAt === fireAt)
    const pressed = { commitmentId, fireAt, round }
    if (isUsed || !isOpenQuestion(pressed)) return 'unchanged'

    dispatch(buttonsUsed([...earlierPresses, pressed]))
    const action = { type: button, round, via: 'notification' }
    const outcome = dispatch(changeCommitment(commitmentId, action))
    if (outcome === 'needsPro') dispatch(answerDeferred({ id: commitmentId, action }))
    return outcome
  }

// The phone has removed the notification, so an answer that is only in memory would look given and then be lost.
// One that cannot be saved is therefore taken back, and so is a reply draft that `changeCommitment` made its note.
async function answerAndSave({ store, flush }, response) {
  const id = response.commitmentId
  store.dispatch(catchUpWithClock())
  const before = store.getState()
  const outcome = store.dispatch(pressButton(response))
  const after = store.getState()
  if (outcome !== 'changed' || (await flush())) return outcome
  const hasChangedAgain = selectCommitment(store.getState(), id) !== selectCommitment(after, id)
  if (hasChangedAgain) return outcome
  const words = selectReplyDraft(after, id) ? null : selectReplyDraft(before, id)
  store.dispatch(commitmentRestored({ commitment: selectCommitment(before, id), words }))
  store.dispatch(announced('answerNotTaken'))
  return 'unchanged'
}

/**
 * Applies each button pressed on one of this account's notifications, and tells `listener` what to show:
 * `{ id, round?, outcome }`. The outcome is 'tapped' for the notification itself, or else what `changeCommitment` answers.
 * Returns how to stop.
 */
export function followResponses(account, listener) {
  const { notifier, owner, sync } = account
  return notifier.onResponse(async response => {
    // Another account's notification changes nothing. Those of release 1.0.0 name no owner, and have no buttons.
    if (response.owner && response.owner !== owner) return listener({ id: null, outcome: 'unchanged' })
    // This logs the check-in that the notification was for, so that the answer comes after it.
    await sync.tick()
    listener({
      id: response.commitmentId,
      ...(response.round && { round: response.round }),
      outcome: response.button ? await answerAndSave(account, response) : 'tapped',
    })
  })
}
