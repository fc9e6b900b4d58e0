import { taskOf } from 'commitment-reader/wording'
import { DAY, HOUR, MINUTE, toMs } from '../domain/time'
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

/** A length of time in the one unit that people would say it in. */
export function spanOf(ms) {
  const [minutes, hours, days] = [MINUTE, HOUR, DAY].map(unit => Math.round(Math.abs(ms) / unit))
  if (minutes === 0) return t('span.moment')
  if (minutes < 120 && minutes !== 60) return t('span.minutes', { count: minutes })
  if (hours < 24) return t('span.hours', { count: hours })
  if (days < 60) return t('span.days', { count: days })
  if (days < 700) return t('span.months', { count: Math.round(days / 30.4) })
  return t('span.years', { count: Math.round(days / 365) })
}

export const leadOf = minutes =>
  minutes ? t('lead.before', { span: spanOf(minutes * MINUTE) }) : t('lead.none')

/** How far off or overdue an open commitment is. Days are counted on the calendar, to agree with its date. */
export function standingOf({ dueAt }, { now, daysAway }) {
  const left = toMs(dueAt) - now
  const span = spanOf(Math.abs(left) < DAY ? left : Math.max(1, Math.abs(daysAway(dueAt))) * DAY)
  if (left > 0) return { text: t('due.in', { span }), isOverdue: false }
  if (left > -MINUTE) return { text: t('due.now'), isOverdue: false }
  return { text: t('due.overdue', { span }), isOverdue: true }
}
