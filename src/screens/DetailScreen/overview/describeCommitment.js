import { oneLine } from 'commitment-reader/wording'
import { leadTime } from '../../../domain/commitment/lead'
import { isOpen } from '../../../domain/commitment/lifecycle'
import { FREE_NOT_YET } from '../../../domain/commitment/limits'
import { nextAlert } from '../../../domain/schedule/nextAlert'
import { outcomeOf } from '../../../domain/history/outcome'
import i18n from '../../../i18n'
import { capitalised, dotted, leadOf } from '../../../i18n/phrases'

// The words above the timeline, for the screen and the shared text alike. What has nothing to say is false.

const { t } = i18n

const movesOf = count => count > 0 && (count === 2 ? t('detail.movedTwice') : t('detail.moved', { count }))

export const describeDue = (due, { moves }, format) =>
  dotted(t(due.dueDay ? 'detail.dueAnyTime' : 'due.at', { when: format.when(due) }), movesOf(moves))

/** The lead is a promise, so it is made only while the check-in is still to come at that time. */
export function describeLead(commitment, scheduleContext) {
  if (!isOpen(commitment) || commitment.leadMin === 0) return false
  const { kind, at } = nextAlert(commitment, scheduleContext)
  const isKept = kind === 'first' && at === leadTime(commitment)
  return isKept && t('detail.checkIn', { lead: leadOf(commitment.leadMin, commitment) })
}

export function describeNotYets(commitment, hasPro) {
  const used = commitment.snoozeCount
  if (hasPro || used === 0 || !isOpen(commitment)) return false
  return used > FREE_NOT_YET ? t('detail.noNotYet') : t('detail.notYetOf', { used, limit: FREE_NOT_YET })
}

const gistOf = text =>
  oneLine(text)
    .toLowerCase()
    .replace(/[.!]+$/, '')

export const ownWordsOf = ({ rawText, title }) => gistOf(rawText) !== gistOf(title) && rawText

function headlineOf(commitment, { verdict, at }, format) {
  const isDone = commitment.state === 'done'
  const values = {
    state: t(isDone ? 'state.done' : 'state.cancelled'),
    span: format.between(commitment, at).span,
    when: format.moment(at),
  }
  if (verdict === 'early') return t('outcome.early', values)
  if (verdict === 'late') return t('outcome.late', values)
  if (!isDone) return t('outcome.cancelled', values)
  if (verdict === 'onTime') return t('outcome.onTime')
  return t(verdict === 'marked' ? 'outcome.marked' : 'outcome.dated', values)
}

/** A resolved commitment's `{ headline, figures }`, and whether it `isDatable`. */
export function describeOutcome(commitment, { checkins, wasReopened }, format) {
  const { createdAt, resolvedAt, doneAt } = commitment
  const outcome = outcomeOf(commitment, format.zone)
  const { span, sign } = format.between(createdAt, resolvedAt)
  return {
    headline: headlineOf(commitment, outcome, format),
    figures: doneAt
      ? t('outcome.marked', { when: format.moment(resolvedAt) })
      : dotted(
          sign >= 0 && t(wasReopened ? 'outcome.resolvedAfter' : 'outcome.openFor', { span }),
          checkins > 0 && t('outcome.checkins', { count: checkins }),
        ),
    isDatable: outcome.isDatable,
  }
}

const MARKS = {
  created: 'track.created',
  firstDue: 'track.firstDue',
  due: 'track.due',
  now: 'track.now',
  done: 'track.done',
  marked: 'track.marked',
  cancelled: 'track.cancelled',
}

/** Each mark's `{ name, value, spoken }`. Dates tell marks apart, but for those that share today or one single day. */
export function describeTrack(marks, format) {
  const days = marks.map(({ moment }) => format.daysAway(moment))
  const today = days.filter(day => day === 0)
  return marks.map(({ kind, moment }, index) => {
    const isShared = days.every(day => day === days[0]) || (days[index] === 0 && today.length > 1)
    const wholeDay = days[index] === 0 ? capitalised(format.day(moment)) : format.date(moment)
    return {
      name: t(MARKS[kind]),
      value: moment.dueDay ? wholeDay : isShared ? format.time(moment) : format.date(moment),
      spoken: `${t(MARKS[kind])} ${format.when(moment)}`,
    }
  })
}
