import { aCommitment, contextAt, iso } from '../../testing/builders'
import { advance } from './lifecycle'
import { promisedAgain } from './promiseAgain'
import { toMs } from '../time'

test.each([
  ['done early, it is the week after', '2027-01-06T12:00Z', '2027-01-14T10:00Z'],
  ['a minute before that time, it is today', '2027-01-21T09:59Z', '2027-01-21T10:00Z'],
  ['at that time, it is a week on', '2027-01-21T10:00Z', '2027-01-28T10:00Z'],
  ['after a clock change, it keeps its time of day', '2027-06-01T10:00Z', '2027-06-03T09:00Z'],
])('due on a Thursday at 10:00 and %s', (name, now, dueAt) => {
  expect(promisedAgain(aCommitment(), toMs(now), 'Europe/London')).toMatchObject({
    dueAt: iso(dueAt),
    dueDay: null,
  })
})

test('a day with no time stays one', () => {
  const commitment = aCommitment({ dueAt: '2027-01-07T09:00Z', dueDay: '2027-01-07' })
  expect(promisedAgain(commitment, toMs('2027-01-15T10:00Z'), 'Europe/London')).toMatchObject({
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
  ])('it repeats what the user chose: %s', (name, fields, actions, dueAt, dueDay) => {
    const commitment = actions.reduce(
      (current, action, nth) => advance(current, action, contextAt(`2027-01-12T1${2 * nth}:37Z`)),
      aCommitment(fields),
    )
    const again = promisedAgain(commitment, toMs('2027-01-13T10:00Z'), 'Europe/London')
    expect(again).toMatchObject({ dueAt: iso(dueAt), dueDay })
  })
})
