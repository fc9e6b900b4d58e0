import { iso } from '../../testing/builders'
import { lived, onDay } from '../../testing/stories'
import { ON_TIME } from '../commitment/state'
import { toMs } from '../time'
import { summaryOf } from './timeline'
import { trackOf } from './track'

function drawn(commitment, time) {
  const now = toMs(time)
  const { marks, stretches } = trackOf(commitment, summaryOf(commitment, now).firstDue, now, 'Europe/London')
  const tones = stretches.map(({ tone, isMoved }) => (isMoved ? `${tone}, moved` : tone))
  return marks.flatMap((mark, index) => [mark.kind, tones[index] ?? []].flat())
}

function moved(to, now) {
  const steps = to ? [['2027-01-06T11:00Z', { type: 'reschedule', dueAt: iso(to) }]] : []
  return drawn(lived(steps, { dueAt: '2027-01-10T10:00Z' }), now)
}

test('the marks stand in time order, with what lies between them', () => {
  expect(moved(null, '2027-01-07T10:00Z')).toEqual(['created', 'elapsed', 'now', 'ahead', 'due'])
  expect(moved('2027-01-12T10:00Z', '2027-01-14T10:00Z').join(' | ')).toBe(
    'created | elapsed | firstDue | elapsed, moved | due | overdue | now',
  )
})

test('a date moved earlier stands before the first due time', () => {
  expect(moved('2027-01-08T10:00Z', '2027-01-09T10:00Z').join(' | ')).toBe(
    'created | elapsed | due | overdue, moved | now | ahead, moved | firstDue',
  )
})

test.each([
  ['2027-01-07T10:05Z', null, 'due elapsed done'],
  ['2027-01-07T12:00Z', null, 'due unknown marked'],
  ['2027-01-07T12:00Z', ON_TIME, 'due unknown marked'],
  ['2027-01-07T12:00Z', '2027-01-07T11:00Z', 'due overdue done'],
  ['2027-01-07T12:00Z', '2027-01-07T08:00Z', 'done ahead due'],
])('answered at %s and dated %s, the track ends: %s', (time, doneAt, end) => {
  const steps = [[time, { type: 'done' }], ...(doneAt ? [[time, { type: 'set_done_time', doneAt }]] : [])]
  expect(drawn(lived(steps), time).slice(2).join(' ')).toBe(end)
})

test('a day with no time lies ahead until it has ended', () => {
  const commitment = lived([], onDay('2027-01-13'))
  expect(drawn(commitment, '2027-01-13T23:59:59Z').slice(2)).toEqual(['now', 'ahead', 'due'])
  expect(drawn(commitment, '2027-01-14T00:00Z').slice(2)).toEqual(['due', 'overdue', 'now'])
})
