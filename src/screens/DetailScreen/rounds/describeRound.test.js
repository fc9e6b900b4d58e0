import { contextAt, FRIDAYS, iso } from '../../../testing/builders'
import { EVERY_DAY_AT_8, EVERY_FRIDAY_AT_16, formatAt, lived, read } from '../../../testing/stories'
import { asPlainText } from '../asPlainText'

const DONE = { type: 'done' }
const NOW = '2027-02-05T16:05Z'

const fiveWeeks = () =>
  lived(
    [
      ['2027-01-08T16:05Z', { ...DONE, note: 'Added the churn chart' }],
      ['2027-01-14T09:00Z', { type: 'skip' }],
      ['2027-01-22T12:00Z', { type: 'reschedule', dueAt: iso('2027-01-25T10:00Z') }],
      ['2027-01-25T08:00Z', DONE],
      [NOW],
    ],
    EVERY_FRIDAY_AT_16,
  )

test('the present round is in full, and each earlier one is a line with its notes', () => {
  expect(read(fiveWeeks(), NOW)).toEqual([
    'Next: asking again, Tomorrow 16:00, The last check-in has no answer, The next one is due Fri 12 Feb',
    '# Today',
    'Check-in, 16:00, In the app only',
    '# Earlier',
    'Fri 29 Jan, No answer',
    'Fri 22 Jan, Done 2 hours before it was due, the first deadline had passed 3 days earlier',
    'Fri 15 Jan, Skipped',
    'Fri 8 Jan, Done on time',
    '> Added the churn chart',
    'Created, Wed 6 Jan, 10:00, Due Fri 8 Jan, 16:00, every Friday, 16:00',
  ])
})

test('a line opens to its entries, each with its day', () => {
  expect(read(fiveWeeks(), NOW, { isUnfolded: key => key === 'round-2027-01-22' }).slice(6, 8)).toEqual([
    'Done, Mon 25 Jan, 08:00, 2 hours early, The first deadline had passed 3 days earlier',
    'Rescheduled, Fri 22 Jan, 12:00, Fri 22 Jan, 16:00 → Mon 25 Jan, 10:00, 3 days later, picked by hand',
  ])
})

test('a long pause and a long silence are one line each, which opens to its rounds', () => {
  const now = '2029-01-07T09:00Z'
  const commitment = lived(
    [
      ['2027-01-07T08:00Z', DONE],
      ['2027-01-08T07:00Z', { type: 'skip', until: '2028-01-08', note: 'Abroad' }],
      [now],
    ],
    EVERY_DAY_AT_8,
  )
  const rows = read(commitment, now)
  expect(rows.slice(rows.indexOf('# Earlier') + 1, -1)).toEqual([
    '8 Jan 2028 to 6 Jan, 365 rounds with no answer',
    '8 Jan 2027 to 7 Jan 2028, Paused, 365 skipped',
    '> Abroad',
    'Thu 7 Jan 2027, Done on time',
  ])
  const unfolded = read(commitment, now, { isUnfolded: key => key === 'stretch-2028-01-08', limit: 7 })
  expect(unfolded.slice(-2)).toEqual(['Sat 6 Jan, No answer', 'Fri 5 Jan, No answer'])
})

test('an edit of the pattern stays in view, and leaves the rounds before it as they were', () => {
  const mondays = {
    type: 'edit',
    dueAt: iso('2027-01-11T09:00Z'),
    repeat: { unit: 'week', every: 1, weekdays: [1] },
  }
  const commitment = lived(
    [
      ['2027-01-08T16:05Z', DONE],
      ['2027-01-09T10:00Z', mondays],
      ['2027-01-11T09:00Z', DONE],
    ],
    EVERY_FRIDAY_AT_16,
  )
  expect(read(commitment, '2027-01-13T10:00Z').slice(2, 5)).toEqual([
    'Mon 11 Jan, Done on time, moved once',
    'Edited, Sat 9 Jan, 10:00, Repeats: Every Friday, 16:00 → Every Monday, 09:00, ' +
      'Due: Fri 15 Jan, 16:00 → Mon 11 Jan, 09:00, 4 days earlier',
    'Fri 8 Jan, Done on time',
  ])
})

test('an edit of a count shows how the last date moved', () => {
  const time = '2027-01-22T17:00Z'
  const commitment = lived([[time, { type: 'edit', repeat: { ...FRIDAYS, count: 3 } }]], {
    ...EVERY_FRIDAY_AT_16,
    repeat: { ...FRIDAYS, count: 4 },
  })
  expect(read(commitment, time)[2]).toBe(
    'Edited, 17:00, Repeats: Every Friday, 16:00, until 29 Jan → Every Friday, 16:00, until 5 Feb',
  )
})

test('ending a pause rewrites no move that was made during it, and the present round has not moved', () => {
  const time = '2027-01-12T10:00Z'
  const commitment = lived(
    [
      ['2027-01-07T10:00Z', { type: 'skip', until: '2027-02-01' }],
      [time, { type: 'reschedule', dueAt: iso('2027-02-05T11:00Z') }],
      [time, { type: 'reopen_round', round: undefined }],
    ],
    EVERY_FRIDAY_AT_16,
  )
  expect(read(commitment, time)[3]).toBe(
    'Rescheduled, 10:00, Fri 5 Feb, 16:00 → Fri 5 Feb, 11:00, 5 hours earlier, picked by hand',
  )
  const shared = asPlainText(commitment, contextAt(time), formatAt(contextAt(time)))
  expect(shared).toContain('\nDue Fri 15 Jan 2027, 16:00\nEvery Friday')
})

test('an unanswered round that was moved gives the date by which Active names it', () => {
  const now = '2027-01-15T17:00Z'
  const move = ['2027-01-08T16:05Z', { type: 'reschedule', dueAt: iso('2027-01-11T10:00Z') }]
  expect(read(lived([move, [now]], EVERY_FRIDAY_AT_16), now)).toContain(
    'Fri 8 Jan, No answer, it was due Mon 11 Jan, 10:00, moved once',
  )
})

test('check-ins of two rounds are not one run', () => {
  const [first, later] = ['2027-01-08T16:05Z', '2027-01-15T16:05Z']
  // The clock ran a week ahead, was used for an answer, and was put right.
  const commitment = lived([[first], [later, DONE], [first]], EVERY_FRIDAY_AT_16)
  expect(read(commitment, first).filter(row => row.startsWith('Check-in, 16:00'))).toHaveLength(2)
})

test('a commitment that no longer repeats keeps its rounds', () => {
  const commitment = lived(
    [
      ['2027-01-08T16:05Z', DONE],
      ['2027-01-09T10:00Z', { type: 'edit', repeat: null }],
    ],
    EVERY_FRIDAY_AT_16,
  )
  expect(read(commitment, '2027-01-09T10:00Z').slice(2, 5)).toEqual([
    'Edited, 10:00, Repeats: Every Friday, 16:00 → Once',
    '# Earlier',
    'Fri 8 Jan, Done on time',
  ])
})

test('the next row says when it is the next round that asks', () => {
  const now = '2027-01-07T09:00Z'
  expect(read(lived([[now]], EVERY_DAY_AT_8), now)[0]).toBe(
    'Next: check-in, Tomorrow 08:00, For the next one, due tomorrow, 08:00',
  )
})

test('Share gives the pattern, the record and the same lines', () => {
  const shared = commitment => asPlainText(commitment, contextAt(NOW), formatAt(contextAt(NOW))).split('\n')
  const open = shared(fiveWeeks())
  expect(open.slice(1, 5)).toEqual([
    'Needs you · Overdue by 5 minutes',
    'Done 2 of the last 3',
    'Due Fri 5 Feb 2027, 16:00',
    'Every Friday, 16:00',
  ])
  expect(open.slice(-5, -1)).toEqual([
    '- Fri 15 Jan 2027, Skipped',
    '- Fri 8 Jan 2027, Done on time',
    '  Note:',
    '  > Added the churn chart',
  ])
  const stopped = lived(
    [
      ['2027-01-08T16:05Z', DONE],
      ['2027-01-09T10:00Z', { type: 'cancel' }],
    ],
    EVERY_FRIDAY_AT_16,
  )
  expect(shared(stopped).slice(1, 4)).toEqual([
    'Stopped Sat 9 Jan 2027',
    'Done 1 of 1',
    'Every Friday, 16:00',
  ])
})

describe('in another zone', () => {
  test('a move to local time is no broken deadline', () => {
    const settings = { timezone: 'America/Los_Angeles' }
    const steps = [
      ['2027-01-06T22:00Z', { type: 'move_to_local_time' }],
      ['2027-01-07T16:05Z', DONE],
    ]
    expect(read(lived(steps, EVERY_DAY_AT_8, settings), '2027-01-07T17:00Z', { settings })).toContain(
      'Thu 7 Jan, Done on time',
    )
  })

  test('an unanswered round that falls on another date here gives that date too', () => {
    const [now, settings] = ['2027-01-08T09:00Z', { timezone: 'Pacific/Honolulu' }]
    expect(read(lived([[now]], EVERY_DAY_AT_8, settings), now, { settings })).toContain(
      'Thu 7 Jan, No answer, it was due Wed 6 Jan, 22:00 here',
    )
  })
})
