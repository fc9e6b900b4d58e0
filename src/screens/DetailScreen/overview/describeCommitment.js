import { oneLine } from 'commitment-reader/wording'
import { leadTime } from '../../../domain/commitment/lead'
import { FREE_NOT_YET } from '../../../domain/commitment/limits'
import { isOpen, isRepeating } from '../../../domain/commitment/state'
import { pausedThrough } from '../../../domain/history/record'
import { nextAlert } from '../../../domain/schedule/nextAlert'
import i18n from '../../../i18n'
import { capitalised, dotted, leadOf } from '../../../i18n/phrases'
import { presentRepeatInWords } from '../../../i18n/repeatPhrases'

// The words above the timeline, for the screen and the shared text alike. A function with nothing to say gives false.

const { t } = i18n

export const describeMoves = count =>
  count > 0 && (count === 2 ? t('detail.movedTwice') : t('detail.moved', { count }))

/** The deadline, also on the clock of the zone where it was set. A series that is over has none. */
export function describeDue(commitment, { moves }, format) {
  if (isRepeating(commitment) && !isOpen(commitment)) return false
  return dotted(
    t(commitment.dueDay ? 'detail.dueAnyTime' : 'due.at', { when: format.when(commitment) }),
    format.elsewhere(commitment, commitment.dueZone),
    describeMoves(moves),
  )
}

export const describePattern = (commitment, format) =>
  isRepeating(commitment) && capitalised(presentRepeatInWords(commitment, format))

export function describePause(commitment, format) {
  const dueDay = pausedThrough(commitment, format.now, format.zone)
  return Boolean(dueDay) && t('rounds.pausedThrough', { date: format.exactDay({ dueDay }) })
}

/** The user reads the lead as a promise, so it is named only while the next check-in will come at that time. */
export function describeLead(commitment, scheduleContext) {
  if (!isOpen(commitment) || commitment.leadMin === 0) return false
  const { kind, at } = nextAlert(commitment, scheduleContext)
  const comesAtLead = kind === 'checkin' && at === leadTime(commitment)
  return comesAtLead && t('detail.checkIn', { lead: leadOf(commitment.leadMin, commitment) })
}

export function describeNotYets(commitment, hasPro) {
  const used = commitment.snoozeCount
  if (hasPro || used === 0 || !isOpen(commitment)) return false
  return used > FREE_NOT_YET ? t('detail.noNotYet') : t('detail.notYetOf', { used, limit: FREE_NOT_YET })
}

const normalised = text =>
  oneLine(text)
    .toLowerCase()
    .replace(/[.!]+$/, '')

/** What the user typed, unless the title says the same. */
export const ownWordsOf = ({ rawText, title }) => normalised(rawText) !== normalised(title) && rawText

const MARK_NAMES = {
  created: 'track.created',
  firstDue: 'track.firstDue',
  due: 'track.due',
  now: 'track.now',
  done: 'track.done',
  marked: 'track.marked',
  cancelled: 'track.cancelled',
}

/** Each mark's `{ name, value, spoken }`. The value is a date, or a time where dates would not tell marks apart. */
export function describeTrack(marks, format) {
  const days = marks.map(({ moment }) => format.daysAway(moment))
  const marksToday = days.filter(day => day === 0).length
  return marks.map(({ kind, moment }, index) => {
    const needsTime = days.every(day => day === days[0]) || (days[index] === 0 && marksToday > 1)
    const wholeDay = days[index] === 0 ? capitalised(format.day(moment)) : format.date(moment)
    return {
      name: t(MARK_NAMES[kind]),
      value: moment.dueDay ? wholeDay : needsTime ? format.time(moment) : format.date(moment),
      spoken: `${t(MARK_NAMES[kind])} ${format.when(moment)}`,
    }
  })
}
