import * as fc from 'fast-check'
import { aCommitment, contextAt, DAILY, FRIDAYS, iso, NOW } from '../../testing/builders'
import { expectedNotifications } from '../../testing/expectedNotifications'
import { DAY, HOUR, MINUTE, toIso, toMs } from '../time'
import { planNotifications } from './plan'

const NIGHTS = { quietStart: '22:00', quietEnd: '07:00' }

const LONG_AGO = toMs('2026-01-01')
const dueAtTimes = times =>
  times.map((time, index) => ({ ...aCommitment({ dueAt: toIso(time) }, LONG_AGO), id: `c${index}` }))
const spread = (count, from, step) => Array.from({ length: count }, (none, index) => from + index * step)
const wholePlan = (commitments, settings, now = NOW) =>
  planNotifications(commitments, contextAt(now, settings)).notifications
const plan = (...args) => wholePlan(...args).filter(one => one.kind !== 'refill')

test('a lone commitment gets its lead, its due time, and nudges 1, 2, 3, 10, 17… days on', () => {
  const notifications = plan([aCommitment({ dueAt: '2027-01-07T10:00Z', leadMin: 30 })])
  expect(notifications.slice(0, 7).map(one => [one.fireAt, one.kind])).toEqual([
    [iso('2027-01-07T09:30Z'), 'checkin'],
    ...['07', '08', '09', '10', '17', '24'].map(day => [iso(`2027-01-${day}T10:00Z`), 'nudge']),
  ])
})

test.each([8, 60, 200])('beside %i ignored commitments, a new one due in 45 days is scheduled', count => {
  const commitments = dueAtTimes([NOW + 45 * DAY, ...spread(count, NOW - HOUR, 0)])
  expect(plan(commitments).filter(one => one.commitmentId === 'c0')[0].fireAt).toBe(toIso(NOW + 45 * DAY))
})

test('distant commitments leave room for 15 nudges of near ones', () => {
  const notifications = plan(dueAtTimes([...spread(5, NOW + HOUR, 0), ...spread(100, NOW + 90 * DAY, DAY)]))
  expect(notifications.filter(one => one.kind === 'checkin')).toHaveLength(45)
  expect(notifications.filter(one => one.kind === 'nudge' && toMs(one.fireAt) < NOW + 4 * DAY)).toHaveLength(
    15,
  )
})

test('the user is asked to open the app when the first alert that was left out would have come', () => {
  const request = wholePlan(dueAtTimes(spread(70, NOW + DAY, MINUTE))).at(-1)
  expect(request).toMatchObject({ kind: 'refill', fireAt: toIso(NOW + DAY + 60 * MINUTE) })
})

describe('with the app never opened', () => {
  const tablets = ['08', '13', '20'].map(hour =>
    aCommitment({ dueAt: `2027-01-07T${hour}:00Z`, repeat: DAILY }),
  )
  const daysAsked = notifications =>
    Math.min(...tablets.map(({ id }) => notifications.filter(one => one.commitmentId === id).length))

  test('three daily commitments ask once a day for 20 days', () => {
    const notifications = plan(tablets)
    expect(daysAsked(notifications)).toBe(20)
    expect(notifications.filter(one => one.kind !== 'checkin' || !one.fireAt.startsWith(one.round))).toEqual(
      [],
    )
  })

  test.each([
    ['spread over weeks', spread(20, NOW + HOUR, DAY)],
    ['all due today', spread(20, NOW + HOUR, MINUTE)],
    ['all being ignored', spread(20, NOW - HOUR, -MINUTE)],
  ])('they ask for at least six days beside 20 one-offs that are %s', (name, times) => {
    expect(daysAsked(plan([...tablets, ...dueAtTimes(times)]))).toBeGreaterThanOrEqual(6)
  })

  test('the last round is nudged like a one-off, also if the app has yet to roll on to it', () => {
    const twice = aCommitment({ dueAt: '2027-01-07T08:00Z', repeat: { ...DAILY, count: 2 } })
    expect(plan([twice], {}, toMs('2027-01-08T08:00Z'))[0]).toMatchObject({
      kind: 'nudge',
      round: '2027-01-08',
    })
  })

  test('a weekly round is nudged until the next takes over', () => {
    const notifications = plan([aCommitment({ dueAt: '2027-01-08T16:00Z', repeat: FRIDAYS })]).slice(0, 6)
    expect(
      notifications.map(({ fireAt, kind, round }) => `${fireAt.slice(8, 10)} ${kind} of ${round.slice(8)}`),
    ).toEqual([
      '08 checkin of 08',
      '09 nudge of 08',
      '10 nudge of 08',
      '11 nudge of 08',
      '15 checkin of 15',
      '16 nudge of 15',
    ])
  })
})

test('with nothing open nothing is planned', () => expect(wholePlan([])).toEqual([]))

test('at one instant, a new check-in goes before the nudges of ignored ones', () => {
  const commitments = dueAtTimes([...spread(70, NOW - 9 * DAY, 0), NOW + DAY])
  expect(plan(commitments)[0].commitmentId).toBe('c70')
})

// The table in docs/notifications.md.
test.each([
  [5, 59],
  [10, 17],
  [15, 3],
  [20, 2],
  [30, 1],
  [60, 0],
])('with %i due together, the last notification comes %i days later', (count, days) => {
  const notifications = plan(dueAtTimes(spread(count, NOW + DAY, 0)))
  expect(toMs(notifications.at(-1).fireAt)).toBe(NOW + DAY + days * DAY)
})

test('the plan agrees with a plain working of the rules, also around clock changes', () => {
  const scenario = fc.record({
    day: fc.constantFrom('2027-03-13', '2027-03-27', '2027-04-03', '2027-10-30', '2027-11-06'),
    quarters: fc.integer({ min: 0, max: 300 }),
    timezone: fc.constantFrom('Europe/London', 'America/New_York', 'Australia/Lord_Howe'),
    quiet: fc.constantFrom({}, NIGHTS, { quietStart: '09:00', quietEnd: '08:00' }),
    start: fc.integer({ min: -40 * 96, max: 96 }),
    step: fc.integer({ min: 1, max: 90 }),
  })
  fc.assert(
    fc.property(scenario, ({ day, quarters, timezone, quiet, start, step }) => {
      const now = toMs(day) + quarters * 15 * MINUTE
      const commitments = dueAtTimes(spread(90, now + start * 15 * MINUTE, step * MINUTE))
      const settings = contextAt(now, { ...quiet, timezone }).settings
      const planned = wholePlan(commitments, settings, now).map(one => [one.commitmentId, one.fireAt])
      expect(planned.sort()).toEqual(expectedNotifications(commitments, settings, now))
    }),
    { seed: 60, numRuns: 25 },
  )
})
