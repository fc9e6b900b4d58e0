import { aCommitment, contextAt, DAILY, iso, openedAt, NOW } from '../../testing/builders'
import { catchUp } from './checkins'
import { advance } from '../commitment/lifecycle'
import { nextAlert } from './nextAlert'
import { overridesFor } from './timeOverrides'
import { upcomingAlerts } from './alerts'
import { toIso, toMs } from '../time'

const FRIDAY = { dueDay: '2027-01-08', dueAt: '2027-01-08T09:00Z' }

const putOff = (fields, time) =>
  advance(catchUp(aCommitment(fields), {}, contextAt(time)), { type: 'not_yet' }, contextAt(time))

function alertsOf(commitment, time, count, settings) {
  const context = contextAt(time, settings)
  const alerts = upcomingAlerts(commitment, context)
  return Array.from({ length: count }, () => alerts.next().value).map(
    ({ kind, fireAt }) => `${kind} ${toIso(fireAt).slice(8, 16)}`,
  )
}

describe('a deadline is never silent', () => {
  test('after Not yet, the lead time and the due time remind until the check-in', () => {
    const commitment = putOff({ dueAt: '2027-01-06T17:00Z', leadMin: 180 }, NOW)
    expect(alertsOf(commitment, NOW, 4)).toEqual([
      'reminder 06T14:00',
      'reminder 06T17:00',
      'checkin 07T10:00',
      'nudge 08T10:00',
    ])
    expect(nextAlert(commitment, contextAt(NOW))).toMatchObject({ kind: 'reminder', about: 'lead' })
  })

  test('after the check-in they ask again', () => {
    const commitment = putOff({ dueAt: '2027-01-11T17:00Z', leadMin: 60 }, NOW)
    expect(alertsOf(commitment, NOW, 4)).toEqual([
      'checkin 07T10:00',
      'nudge 11T16:00',
      'nudge 11T17:00',
      'nudge 12T17:00',
    ])
    expect(nextAlert(commitment, contextAt(NOW))).toMatchObject({ kind: 'checkin', about: 'notYet' })
  })

  test('a held check-in that was answered does not come back as a reminder', () => {
    const commitment = putOff({ dueAt: '2027-01-07T08:00Z', leadMin: 180 }, '2027-01-07T06:00Z')
    const night = { quietStart: '22:00', quietEnd: '07:00' }
    expect(alertsOf(commitment, '2027-01-07T06:00Z', 1, night)).toEqual(['reminder 07T08:00'])
  })
})

test.each([
  ['no quiet hours', {}, ['checkin 08T09:00', 'reminder 08T17:00', 'nudge 09T09:00']],
  [
    'quiet hours that end that day',
    { quietStart: '16:00', quietEnd: '20:00' },
    ['checkin 08T09:00', 'reminder 08T20:00', 'nudge 09T09:00'],
  ],
  [
    'quiet hours until the next day',
    { quietStart: '16:00', quietEnd: '07:00' },
    ['checkin 08T09:00', 'nudge 09T09:00'],
  ],
])('a day with no time reminds once more at 17:00: %s', (name, settings, alerts) => {
  expect(alertsOf(aCommitment(FRIDAY), NOW, alerts.length, settings)).toEqual(alerts)
})

test('it is said to be held only by quiet hours that Settings has', () => {
  const commitment = aCommitment({ dueAt: '2027-01-06T23:00Z' })
  const night = contextAt('2027-01-06T23:10Z', { quietStart: '22:00', quietEnd: '07:00' })
  expect(nextAlert(commitment, night)).toMatchObject({
    heldFrom: toMs('2027-01-06T23:00Z'),
    isHeldPastDue: true,
  })
  const off = contextAt(night.now).settings
  const timeOverrides = overridesFor(commitment, commitment, night, off)
  expect(nextAlert(commitment, { ...night, settings: off, timeOverrides })).toMatchObject({
    at: toMs(iso('2027-01-06T23:10:10Z')),
    heldFrom: null,
  })
})

test.each([true, false])(
  "the next round's check-in follows an unanswered round, with notifications: %s",
  notifies => {
    const time = '2027-01-07T09:00Z'
    const tablet = openedAt(aCommitment({ dueAt: '2027-01-07T08:00Z', repeat: DAILY }), time)
    expect(nextAlert(tablet, { ...contextAt(time), notifies })).toMatchObject({
      about: 'nextRound',
      round: '2027-01-08',
      at: toMs('2027-01-08T08:00Z'),
    })
  },
)
