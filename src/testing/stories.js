import { catchUp } from '../domain/schedule/checkins'
import { advance } from '../domain/commitment/lifecycle'
import { addNote } from '../domain/commitment/notes'
import { afterQuietHours } from '../domain/schedule/quietHours'
import { timelineRows } from '../domain/history/timeline'
import { createFormat } from '../i18n/format'
import { describeRow, sentenceOf } from '../screens/DetailScreen/timeline/describeRow'
import { aCommitment, contextAt, shownAt, iso } from './builders'

export const NIGHT = { quietStart: '22:00', quietEnd: '07:00' }

/** Any time on a winter's day in London. */
export const onDay = dueDay => ({ dueAt: iso(`${dueDay}T09:00Z`), dueDay })

/** A commitment after these steps. Each is [time, action], [time, a note], or [time, the repeats that fired]. */
export const lived = (steps, fields, settings) =>
  steps.reduce((commitment, [time, action = []]) => {
    const context = contextAt(time, settings)
    const fireAt =
      commitment.nextCheckinAt && afterQuietHours(Date.parse(commitment.nextCheckinAt), context.settings)
    const awaited = shownAt([fireAt ?? 0], 'checkin').shown
    if (Array.isArray(action)) return catchUp(commitment, { ...shownAt(action), awaited }, context)
    const current = catchUp(commitment, { awaited }, context)
    if (typeof action === 'string') return addNote(current, action, context)
    return advance(current, { ...commitment, ...action }, context)
  }, aCommitment(fields))

export const formatAt = ({ now, settings }) => createFormat({ now, zone: settings.timezone, uses24h: true })

/** The timeline as a screen reader hears it, a row a line. */
export function read(commitment, time, { settings, ...options } = {}) {
  const context = { ...contextAt(time, settings), ...options }
  const format = formatAt(context)
  return timelineRows(commitment, context).map(row => {
    if (row.type === 'day') return `# ${format.heading(row.at)}`
    const words = describeRow(row, format)
    return [sentenceOf(words), words.note].filter(Boolean).join(', ')
  })
}
