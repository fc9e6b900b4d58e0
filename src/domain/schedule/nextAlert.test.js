import { aCommitment, contextAt, iso, NOW } from '../../testing/builders'
import { catchUp } from './checkins'
import { advance } from '../commitment/lifecycle'
import { nextAlert } from './nextAlert'
import { pinsFor } from './timeOverrides'
import { upcomingAlerts } from './alerts'
import { toIso, toMs } from '../time'

const FRIDAY = { dueDay: '2027-01-08', dueAt: '2027-01-08T09:00Z' }

const putOff = (fields, time) =>
  advance(catchUp(aCommitment(fields), {}, contextAt(time)), { type: 'not_yet' }, contextAt(time))

function asksOf(commitment, time, count, settings) {
  const context = contextAt(time, settings)
  const asks = upcomingAlerts(commitment, context.settings, context.now)
  return Array.from({ length: count }, () => asks.next().value).map(
    ({ kind, fireAt }) => `${kind} ${toIso(fireAt).slice(8, 16)}`,
  )
}

describe('a deadline is never silent', () => {
  test('after Not yet, the lead time and the due time remind until the check-in', () => {
    const commitment = putOff({ dueAt: '2027-01-06T17:00Z', leadMin: 180 }, NOW)
    expect(asksOf(commitment, NOW, 4)).toEqual([
      'reminder 06T14:00',
      'reminder 06T17:00',
      'first 07T10:00',
      'again 08T10:00',
    ])
    expect(nextAlert(commitment, contextAt(NOW))).toMatchObject({ kind: 'reminder', about: 'lead' })
  })

  test('after the check-in they ask again', () => {
    const commitment = putOff({ dueAt: '2027-01-11T17:00Z', leadMin: 60 }, NOW)
    expect(asksOf(commitment, NOW, 4)).toEqual([
      'first 07T10:00',
      'again 11T16:00',
      'again 11T17:00',
      'again 12T17:00',
    ])
    expect(nextAlert(commitment, contextAt(NOW))).toMatchObject({ kind: 'first', about: 'notYet' })
  })

  test('a held check-in that was answered does not come back as a reminder', () => {
    const commitment = putOff({ dueAt: '2027-01-07T08:00Z', leadMin: 180 }, '2027-01-07T06:00Z')
    const night = { quietStart: '22:00', quietEnd: '07:00' }
    expect(asksOf(commitment, '2027-01-07T06:00Z', 1, night)).toEqual(['reminder 07T08:00'])
  })
})

test.each([
  ['no quiet hours', {}, ['first 08T09:00', 'reminder 08T17:00', 'again 09T09:00']],
  [
    'quiet hours that end that day',
    { quietStart: '16:00', quietEnd: '20:00' },
    ['first 08T09:00', 'reminder 08T20:00', 'again 09T09:00'],
  ],
  [
    'quiet hours until the next day',
    { quietStart: '16:00', quietEnd: '07:00' },
    ['first 08T09:00', 'again 09T09:00'],
  ],
  ['another zone', { timezone: 'America/New_York' }, ['first 08T09:00', 'reminder 08T22:00']],
])('a day with no time reminds once more at 17:00: %s', (name, settings, asks) => {
  expect(asksOf(aCommitment(FRIDAY), NOW, asks.length, settings)).toEqual(asks)
})

test('it is said to be held only by quiet hours that Settings has', () => {
  const commitment = aCommitment({ dueAt: '2027-01-06T23:00Z' })
  const night = contextAt('2027-01-06T23:10Z', { quietStart: '22:00', quietEnd: '07:00' })
  expect(nextAlert(commitment, night)).toMatchObject({
    heldFrom: toMs('2027-01-06T23:00Z'),
    isHeldPastDue: true,
  })
  const off = contextAt(night.now).settings
  const settings = { ...off, pinned: pinsFor([commitment], night.settings, off, night.now) }
  expect(nextAlert(commitment, { ...night, settings })).toMatchObject({
    at: toMs(iso('2027-01-06T23:10:10Z')),
    heldFrom: null,
  })
})
