import { aCommitment, contextAt, iso, openedAt } from '../../testing/builders'
import { upcomingAlerts } from './alerts'
import { overridesFor } from './timeOverrides'
import { inPhoneZone } from './travel'

/** The next two alerts of a promise for any time on Friday 8 January, after the phone changes zone at `time`. */
function alertsAfterFlight(from, to, time) {
  const [before, after] = [from, to].map(timezone => contextAt(time, { timezone }))
  const promised = aCommitment({ dueDay: '2027-01-08', dueAt: '2027-01-08T09:00Z' })
  const departing = openedAt(
    inPhoneZone(promised, Date.parse(promised.createdAt), from),
    time,
    before.settings,
  )
  const landed = inPhoneZone(departing, after.now, to)
  const timeOverrides = overridesFor(departing, landed, before, after.settings)
  const alerts = upcomingAlerts(landed, { ...after, timeOverrides })
  return [alerts.next(), alerts.next()].map(({ value }) => [value.kind, new Date(value.fireAt).toISOString()])
}

test('a due day that comes again across the date line reminds at 17:00, and does not ask twice', () => {
  expect(alertsAfterFlight('Pacific/Auckland', 'America/Los_Angeles', '2027-01-08T06:00Z')).toEqual([
    ['reminder', iso('2027-01-08T17:00-08:00')],
    ['nudge', iso('2027-01-09T09:00-08:00')],
  ])
})

test('a zone an hour behind does not bring the reminder of 17:00 a second time', () => {
  expect(alertsAfterFlight('Europe/Madrid', 'Europe/Lisbon', '2027-01-08T16:30Z')[0]).toEqual([
    'nudge',
    iso('2027-01-09T09:00Z'),
  ])
})
