import { agendaOf } from '../domain/schedule/agenda'
import { REFILL } from '../domain/schedule/plan'
import { toMs } from '../domain/time'
import { buttonsFor } from '../domain/schedule/tray'
import i18n from '../i18n'
import { questionFor } from '../i18n/phrases'
import { selectCommitment } from '../redux/CommitmentsSlice'

export const hiddenBody = () => i18n.t('notification.hidden')

/** Gives a function from a notification to what it should hold: `{ body, buttons, badge, owner }`. */
export function contentsFor(state, watched, { hasBadge, owner }) {
  const needingAt = hasBadge ? agendaOf(watched).countDueBy : () => null
  const questions = new Map()
  const hidden = hiddenBody()

  function bodyOf({ title }) {
    if (state.settings.lockPreview !== 'full') return hidden
    if (!questions.has(title)) questions.set(title, questionFor(title))
    return questions.get(title)
  }

  return notification => {
    const common = { owner, badge: needingAt(toMs(notification.fireAt)) }
    if (notification.commitmentId === REFILL)
      return { ...common, body: i18n.t('notification.refill'), buttons: [] }
    const commitment = selectCommitment(state, notification.commitmentId)
    return { ...common, body: bodyOf(commitment), buttons: buttonsFor(notification, commitment, state) }
  }
}

export const haveSameContent = (a, b) =>
  a.body === b.body && a.badge === b.badge && a.owner === b.owner && `${a.buttons}` === `${b.buttons}`
