import { eventBetween } from '../../domain/commitment/events'
import { createFormat } from '../../i18n/format'
import { aCommitment, answeredAt, contextAt, DAILY, FRIDAYS, iso, openedAt } from '../../testing/builders'
import { snackbarText } from './snackbarText'

const report = end => aCommitment({ dueAt: '2027-01-08T16:00Z', repeat: { ...FRIDAYS, ...end } })

function textAfter(commitment, action, time = '2027-01-15T16:05Z') {
  const before = openedAt(commitment, time)
  const after = answeredAt(before, time, action)
  const event = eventBetween(before, after)
  const context = contextAt(time)
  const format = createFormat({ now: context.now, zone: 'Europe/London', uses24h: true })
  return snackbarText({ kind: event.kind, event, commitment: after }, context, format)
}

test.each([
  ['Done for today. Next: Fri 22 Jan, 16:00', { type: 'done' }],
  ['Done for Fri 8 Jan. Next: today, 16:00', { type: 'done', round: '2027-01-08' }],
  ['Skipped for today. Next: Fri 22 Jan, 16:00', { type: 'skip' }],
  ['Skipped 15 Jan to 29 Jan. Next: Fri 5 Feb, 16:00', { type: 'skip', until: '2027-02-01' }],
  ['Moved this one only. Due tomorrow, 09:00', { type: 'reschedule', dueAt: iso('2027-01-16T09:00Z') }],
  ['Stopped repeating', { type: 'cancel' }],
])('an answer to a round reads "%s"', (text, action) => {
  expect(textAfter(report(), action)).toBe(text)
})

test('the last round promises no next one', () => {
  expect(textAfter(report({ count: 2 }), { type: 'done' })).toBe('Done for today. That was the last one')
})

test.each([
  ['2027-01-07T08:05Z', 'Asking again today, 09:05'],
  ['2027-01-08T07:30Z', 'The next one asks today, 08:00'],
])('Not yet on a daily commitment at %s stays before the next round', (time, text) => {
  const tablet = aCommitment({ dueAt: '2027-01-07T08:00Z', repeat: DAILY })
  expect(textAfter(tablet, { type: 'not_yet' }, time)).toBe(text)
})

test('the end of a pause is named as the timeline names it', () => {
  const paused = answeredAt(report(), '2027-01-07T10:00Z', { type: 'skip', until: '2027-02-01' })
  expect(textAfter(paused, { type: 'reopen_round', round: undefined })).toBe(
    'Pause ended. Due Fri 22 Jan, 16:00',
  )
})
