import { punctuality } from '../../domain/history'
import { isOpen } from '../../domain/lifecycle'
import { FREE_NOT_YET } from '../../domain/limits'
import i18n from '../../i18n'
import { dotted, leadOf } from '../../i18n/phrases'

const { t } = i18n

const movesOf = count => count > 0 && (count === 2 ? t('detail.movedTwice') : t('detail.moved', { count }))

function notYetOf(commitment, hasPro) {
  const used = commitment.snoozeCount
  if (isOpen(commitment) && !hasPro && used <= FREE_NOT_YET)
    return t('detail.notYetOf', { used, limit: FREE_NOT_YET })
  return used > 0 && t('detail.notYet', { used })
}

export function dueFact(due, { firstDue, moves }, format) {
  return {
    icon: 'calendar',
    text: t('due.at', { when: format.when(due) }),
    detail: moves > 0 && dotted(t('detail.firstDue', { when: format.when(firstDue) }), movesOf(moves)),
  }
}

export const whomFact = ({ forWhom }) =>
  forWhom && { icon: 'account-outline', text: t('common.forWhom', { name: forWhom }) }

export const checkinFact = (commitment, hasPro) => ({
  icon: 'bell-outline',
  text: t('detail.checkIn', { lead: leadOf(commitment.leadMin) }),
  detail: notYetOf(commitment, hasPro),
})

export function outcomeOf({ state, createdAt, resolvedAt, dueAt }, { moves, checkins }, format) {
  const timing = punctuality(resolvedAt, dueAt)
  return {
    headline:
      timing === 'onTime'
        ? t(`outcome.onTime.${state}`)
        : t(`outcome.${timing}`, {
            state: t(`state.${state}`),
            span: format.between(dueAt, resolvedAt).span,
          }),
    figures: dotted(
      t('outcome.openFor', { span: format.between(createdAt, resolvedAt).span }),
      movesOf(moves),
      checkins > 0 && t('outcome.checkins', { count: checkins }),
    ),
  }
}
