import { aCommitment, iso } from '../testing/builders'
import { promisedAgain } from './promiseAgain'
import { toMs } from './time'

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
