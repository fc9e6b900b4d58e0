import { isOpen } from '../../domain/commitment/lifecycle'
import { nextAlert } from '../../domain/schedule/nextAlert'
import { isPostponed } from '../../domain/commitment/notYet'
import i18n from '../../i18n'
import { capitalised, dotted } from '../../i18n/phrases'

const { t } = i18n

function timeOf(commitment, { format, scheduleContext }, isUnderToday) {
  if (!isOpen(commitment)) {
    const { resolvedAt } = commitment
    return format.isToday(resolvedAt) ? format.stamp(resolvedAt) : capitalised(format.day(resolvedAt))
  }
  if (isPostponed(commitment)) {
    const { kind, at } = nextAlert(commitment, scheduleContext)
    return t(kind === 'reminder' ? 'row.reminds' : 'row.asks', { when: format.when(at) })
  }
  // The row's chip already says "Due today".
  if (commitment.dueDay && format.isToday(commitment)) return t('row.anyTime')
  return isUnderToday ? format.time(commitment) : format.stamp(commitment)
}

/** The line under a row's title: who it is for, and when it is due, asks again or was marked. */
export function describeRow(commitment, view, isUnderToday) {
  const { forWhom } = commitment
  return dotted(forWhom && t('common.forWhom', { name: forWhom }), timeOf(commitment, view, isUnderToday))
}
