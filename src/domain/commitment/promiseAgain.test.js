import { readCommitment } from 'commitment-reader/readCommitment'
import { aCommitment, contextAt, iso } from '../../testing/builders'
import { advance } from './lifecycle'
import { promisedAgain } from './promiseAgain'
import { toMs } from '../time'

const read = (text, writtenAt, timezone) => readCommitment({ text, now: new Date(writtenAt), timezone })
const promisedAgainAt = (commitment, now) => promisedAgain(commitment, toMs(now), 'Europe/London', read)

test.each([
  ['done early, it is the week after', '2027-01-06T12:00Z', '2027-01-14T10:00Z'],
  ['a minute before that time, it is today', '2027-01-21T09:59Z', '2027-01-21T10:00Z'],
  ['at that time, it is a week on', '2027-01-21T10:00Z', '2027-01-28T10:00Z'],
  ['after a clock change, it keeps its time of day', '2027-06-01T10:00Z', '2027-06-03T09:00Z'],
])('due on a Thursday at 10:00 and %s', (name, now, dueAt) => {
  expect(promisedAgainAt(aCommitment(), now)).toMatchObject({
    dueAt: iso(dueAt),
    dueDay: null,
  })
})

test('a day with no time stays one', () => {
  const commitment = aCommitment({ dueAt: '2027-01-07T09:00Z', dueDay: '2027-01-07' })
  expect(promisedAgainAt(commitment, '2027-01-15T10:00Z')).toMatchObject({
    dueAt: iso('2027-01-21T09:00Z'),
    dueDay: '2027-01-21',
  })
})

describe('after Reopen has moved the due', () => {
  const [done, reopen] = [{ type: 'done' }, { type: 'reopen' }]
  const moved = { type: 'reschedule', dueAt: iso('2027-01-15T16:00Z') }

  test.each([
    ['a time', {}, [done, reopen, done], '2027-01-14T10:00Z', null],
    ['a time, reopened twice', {}, [done, reopen, done, reopen, done], '2027-01-14T10:00Z', null],
    ['a day', { dueDay: '2027-01-07' }, [done, reopen, done], '2027-01-14T09:00Z', '2027-01-14'],
    ['a later move', {}, [done, reopen, moved, done], '2027-01-22T16:00Z', null],
  ])('it offers what the user chose: %s', (name, fields, actions, dueAt, dueDay) => {
    const commitment = actions.reduce(
      (current, action, nth) => advance(current, action, contextAt(`2027-01-12T1${2 * nth}:37Z`)),
      aCommitment(fields),
    )
    const again = promisedAgainAt(commitment, '2027-01-13T10:00Z')
    expect(again).toMatchObject({ dueAt: iso(dueAt), dueDay })
  })
})

test('date words are left behind, in the title and in the words', () => {
  const typed = aCommitment({ rawText: 'Call mum tomorrow 6pm', dueAt: iso('2027-01-07T18:00Z') })
  expect(promisedAgainAt(typed, '2027-01-08T10:00Z')).toMatchObject({
    rawText: 'Call mum',
    title: 'Call mum',
    forWhom: 'mum',
    dueAt: iso('2027-01-14T18:00Z'),
    repeat: null,
  })
  const renamed = { ...typed, title: 'Ring mum about Sunday' }
  expect(promisedAgainAt(renamed, '2027-01-08T10:00Z').title).toBe('Ring mum about Sunday')
})

test.each([
  [
    'Pay rent on the 1st of every month',
    '2027-02-01T12:00Z',
    '2027-03-01T12:00Z',
    { unit: 'month', monthDay: 1 },
  ],
  ['Bins every other Friday 8pm', '2027-01-08T20:00Z', '2027-02-05T20:00Z', { every: 2, weekdays: [5] }],
  ['Take the tablet every day at 8am', '2027-01-07T08:00Z', '2027-02-02T08:00Z', { unit: 'day' }],
])('"%s", which was tracked once, is offered with its pattern', (rawText, dueAt, nextDueAt, repeat) => {
  const again = promisedAgainAt(aCommitment({ rawText, dueAt: iso(dueAt) }), '2027-02-01T11:00Z')
  expect(again).toMatchObject({ dueAt: iso(nextDueAt), repeat })
})

describe('a series is offered with its own pattern', () => {
  const WEEKLY = { unit: 'week', every: 1, weekdays: [4] }
  const ended = (repeat, type) => {
    const series = aCommitment({ repeat })
    return advance(series, { type, round: series.round }, contextAt('2027-01-06T12:00Z'))
  }

  test.each([
    ['stopped before its round', WEEKLY, 'cancel', '2027-01-07T10:00Z', WEEKLY],
    [
      'done as often as promised',
      { ...WEEKLY, count: 1 },
      'done',
      '2027-01-14T10:00Z',
      { ...WEEKLY, count: 1 },
    ],
    ['at its end date', { ...WEEKLY, until: '2027-01-08' }, 'done', '2027-01-14T10:00Z', WEEKLY],
  ])('%s', (name, repeat, type, dueAt, offered) => {
    const again = promisedAgainAt(ended(repeat, type), '2027-01-06T13:00Z')
    expect([again.dueAt, again.repeat]).toEqual([iso(dueAt), offered])
  })
})
