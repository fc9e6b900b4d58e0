import { REFILL } from '../domain/schedule/plan'
import { buttonsFor } from '../domain/schedule/tray'
import { toMs } from '../domain/time'
import i18n from '../i18n'
import { questionFor } from '../i18n/phrases'
import { selectCommitment } from '../redux/CommitmentsSlice'
import { selectFormat } from '../redux/selectors'

export const hiddenBody = () => i18n.t('notification.hidden')

// Gives a function from an instant (ms) to how many of the commitments need the user by then, if none is answered.
function badgeCounter(commitments) {
  const checkinTimes = Float64Array.from(commitments, ({ nextCheckinAt }) => toMs(nextCheckinAt)).sort()
  return time => {
    const firstAhead = checkinTimes.findIndex(at => at > time)
    return firstAhead < 0 ? checkinTimes.length : firstAhead
  }
}

/**
 * What the notifications of these open commitments should hold. `contentOf(notification)` gives
 * `{ body, buttons, badge, owner, round }`, and `badgeAt(ms)` the count for the app's icon, or null if it has none.
 * `owner` names the account's data, so that a button never answers for another account. `round` is the date of the
 * occurrence that is asked about, if the commitment repeats.
 */
export function contentsFor(state, commitments, { supportsBadge, owner }) {
  const badgeAt = supportsBadge ? badgeCounter(commitments) : () => null
  const hidden = hiddenBody()
  const questions = new Map()

  function bodyOf({ title }, round) {
    if (state.settings.lockPreview !== 'full') return hidden
    if (!questions.has(title)) questions.set(title, questionFor(title))
    const question = questions.get(title)
    // The body is read days later, so it names the round by its date and never says "today".
    return round
      ? i18n.t('roundNotification', { question, day: selectFormat(state).exactDay({ dueDay: round }) })
      : question
  }

  function contentOf(notification) {
    const { commitmentId, fireAt, round = null } = notification
    const common = { owner, round, badge: badgeAt(toMs(fireAt)) }
    // The one notification that belongs to no commitment asks the user to open the app, so that more can be scheduled.
    if (commitmentId === REFILL) return { ...common, body: i18n.t('notification.refill'), buttons: [] }
    const commitment = selectCommitment(state, commitmentId)
    return {
      ...common,
      body: bodyOf(commitment, round),
      buttons: buttonsFor(notification, commitment, state),
    }
  }

  return { contentOf, badgeAt }
}

export const haveSameContent = (a, b) =>
  ['body', 'badge', 'owner', 'round'].every(field => a[field] === b[field]) &&
  `${a.buttons}` === `${b.buttons}`
