import { taskOf } from 'commitment-reader/wording'
import { DAY, MINUTE } from '../domain/time'
import i18n from '.'

const { t } = i18n

export const capitalised = text => text.charAt(0).toUpperCase() + text.slice(1)

/** The parts that are there, on one line. */
export const dotted = (...parts) => capitalised(parts.filter(Boolean).join(' · '))

// Right-to-left words are set apart, or they would pull the words and marks around them out of order.
const isolated = text => (/[\u0590-\u08ff]/.test(text) ? `\u2068${text}\u2069` : text)

export function questionFor(title) {
  const { task, opensWithVerb } = taskOf(title)
  return t(opensWithVerb ? 'question.plain' : 'question.quoted', { task: isolated(task) })
}

const SPANS = { minutes: 'span.minutes', hours: 'span.hours', days: 'span.days' }

/** The words for a `{ unit, count }`. Between two times, use the format's `between`. */
export const spanOf = ({ unit, count }) =>
  count === 0 && unit === 'minutes' ? t('span.moment') : t(SPANS[unit], { count: Math.abs(count) })

/** A lead in words. `due` tells whether it belongs to a day with no time. */
export function leadOf(minutes, due) {
  const days = Math.floor((minutes * MINUTE) / DAY)
  if (due?.dueDay && days < 2) return t(days === 0 ? 'lead.thatMorning' : 'lead.dayBefore')
  if (minutes === 0) return t('lead.none')
  const isInDays = due?.dueDay || (minutes * MINUTE) % DAY === 0
  // A lead is said exactly, since a rounded one would not agree with the time of the check-in.
  const inDayParts =
    minutes % 60 === 0 ? { unit: 'hours', count: minutes / 60 } : { unit: 'minutes', count: minutes }
  const length = isInDays ? { unit: 'days', count: days } : inDayParts
  return t('lead.before', { span: spanOf(length) })
}

/** How far off or overdue a due is. */
export function standingOf(due, { now, between }) {
  const { span, sign } = between(now, due)
  if (sign === 0) return { text: t(due.dueDay ? 'due.today' : 'due.now'), isOverdue: false }
  return { text: t(sign > 0 ? 'due.in' : 'due.overdue', { span }), isOverdue: sign < 0 }
}
