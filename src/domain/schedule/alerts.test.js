import { aCommitment, contextAt, iso, NOW, settingsWith } from '../../testing/builders'
import { afterQuietHours } from './quietHours'
import { upcomingAlerts } from './alerts'
import { toIso, toMs } from '../time'

function firstAlerts(count, commitment, settings, now = NOW) {
  const alerts = upcomingAlerts(commitment, contextAt(now, settings))
  return Array.from({ length: count }, () => toIso(alerts.next().value.fireAt))
}

test('an ignored commitment is asked at its lead, its due time, then 1, 2, 3, 10 and 17 days later', () => {
  const days = ['07T09', '07T10', '08T10', '09T10', '10T10', '17T10', '24T10']
  expect(firstAlerts(7, aCommitment({ leadMin: 60 }))).toEqual(days.map(day => iso(`2027-01-${day}:00Z`)))
})

test('nudges keep their local time across a clock change, also years later', () => {
  const commitment = aCommitment({ dueAt: '2027-03-27T10:00Z' })
  expect(firstAlerts(2, commitment)).toEqual(['2027-03-27T10:00Z', '2027-03-28T09:00Z'].map(iso))
  expect(firstAlerts(1, commitment, {}, toMs('2030-01-02T00:00Z'))).toEqual([iso('2030-01-08T10:00Z')])
})

test('two alerts that quiet hours hold to the same instant are one', () => {
  const commitment = aCommitment({ dueAt: '2027-01-06T23:30Z', leadMin: 60 })
  const alerts = firstAlerts(2, commitment, { quietStart: '22:00', quietEnd: '07:00' })
  expect(alerts).toEqual(['2027-01-07T07:00Z', '2027-01-08T07:00Z'].map(iso))
})

test.each([
  ['the start is quiet', '22:00', '07:00', '2027-01-06T22:00Z', '2027-01-07T07:00Z'],
  ['the end is not', '22:00', '07:00', '2027-01-07T07:00Z', '2027-01-07T07:00Z'],
  ['after midnight ends the same day', '22:00', '07:00', '2027-01-07T06:59:59Z', '2027-01-07T07:00Z'],
  ['they can lie within a day', '13:00', '14:30', '2027-01-07T13:10Z', '2027-01-07T14:30Z'],
  ['the end is wall time across a clock change', '22:00', '07:00', '2027-03-27T23:00Z', '2027-03-28T06:00Z'],
  ['equal times hold nothing', '09:00', '09:00', '2027-01-07T12:00Z', '2027-01-07T12:00Z'],
])('quiet hours: %s', (name, quietStart, quietEnd, at, expected) => {
  expect(toIso(afterQuietHours(toMs(at), settingsWith({ quietStart, quietEnd })))).toBe(iso(expected))
})
