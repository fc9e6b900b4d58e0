import { advance } from '../domain/commitment/lifecycle'
import { addNote } from '../domain/commitment/notes'
import { timelineRows } from '../domain/history/timeline'
import { catchUp } from '../domain/schedule/checkins'
import { afterQuietHours } from '../domain/schedule/quietHours'
import { createFormat } from '../i18n/format'
import { describeHeading, describeRow, sentenceOf } from '../screens/DetailScreen/timeline/describeRow'
import { aCommitment, contextAt, DAILY, FRIDAYS, iso, shownAt } from './builders'

export const NIGHT = { quietStart: '22:00', quietEnd: '07:00' }

/** Fields for any time on a winter's day in London. */
export const onDay = dueDay => ({ dueAt: iso(`${dueDay}T09:00Z`), dueDay })

/** Fields for a series in London that starts on 8 January 2027. */
export const EVERY_FRIDAY_AT_16 = { dueAt: '2027-01-08T16:00Z', repeat: FRIDAYS }

/** Fields for a series in London that starts on 7 January 2027. */
export const EVERY_DAY_AT_8 = { dueAt: '2027-01-07T08:00Z', repeat: DAILY }

/**
 * A new commitment with these `fields`, after these steps. A step is [time, an action], [time, a note's text] or
 * [time, the times of the nudges that were shown]. An action is about the present round unless it names another.
 */
export const lived = (steps, fields, settings) =>
  steps.reduce((commitment, [time, action = []]) => {
    const context = contextAt(time, settings)
    const fireAt =
      commitment.nextCheckinAt && afterQuietHours(Date.parse(commitment.nextCheckinAt), context.settings)
    const awaited = shownAt([fireAt ?? 0], 'checkin', commitment.round).shown
    if (Array.isArray(action))
      return catchUp(commitment, { ...shownAt(action, 'nudge', commitment.round), awaited }, context)
    const current = catchUp(commitment, { awaited }, context)
    if (typeof action === 'string') return addNote(current, action, context)
    return advance(current, { ...current, ...action }, context)
  }, aCommitment(fields))

export const formatAt = ({ now, settings }) => createFormat({ now, zone: settings.timezone, uses24h: true })

/** The timeline as a screen reader hears it, one string for each row. Headings start with "#". */
export function read(commitment, time, { settings, ...options } = {}) {
  const context = { ...contextAt(time, settings), ...options }
  const format = formatAt(context)
  return timelineRows(commitment, context).map(row => {
    if (row.type === 'heading') return `# ${describeHeading(row, format)}`
    if (row.type === 'note') return `> ${row.event.note}`
    const words = describeRow(row, format)
    return [sentenceOf(words), words.note].filter(Boolean).join(', ')
  })
}
