import * as fc from 'fast-check'
import { aCommitment, iso, NOW, settingsWith } from '../../testing/builders'
import { expectedNotifications } from '../../testing/expectedNotifications'
import { planNotifications } from './plan'
import { pinsFor } from './timeOverrides'
import * as schedule from './alerts'
import { DAY, HOUR, MINUTE, toIso, toMs } from '../time'

const NIGHTS = { quietStart: '22:00', quietEnd: '07:00' }

const dueAtTimes = times =>
  times.map((time, index) => ({
    id: `c${index}`,
    dueAt: toIso(time),
    nextCheckinAt: toIso(time),
    leadMin: 0,
    events: [{ kind: 'created', at: toIso(0) }],
  }))
const spread = (count, from, step) => Array.from({ length: count }, (none, index) => from + index * step)
const wholePlan = (commitments, settings, now = NOW) =>
  planNotifications(commitments, settingsWith(settings), now).notifications
const plan = (...args) => wholePlan(...args).filter(one => one.kind !== 'refill')

afterEach(() => jest.restoreAllMocks())

test('one commitment gets eight: its lead, its due time, then 1, 2, 3, 10, 17 and 24 days on', () => {
  const notifications = plan([aCommitment({ dueAt: '2027-01-07T10:00Z', leadMin: 30 })])
  expect(notifications.map(one => [one.fireAt, one.kind])).toEqual([
    [iso('2027-01-07T09:30Z'), 'first'],
    ...['07', '08', '09', '10', '17', '24', '31'].map(day => [iso(`2027-01-${day}T10:00Z`), 'again']),
  ])
})

test("a first check-in within 30 days goes before others' repeats, and says when a later one will", () => {
  const commitments = dueAtTimes([...spread(50, NOW + HOUR, MINUTE), NOW + 30 * DAY, NOW + 30 * DAY + MINUTE])
  const { validUntil } = planNotifications(commitments, settingsWith(), NOW)
  expect(plan(commitments)).toHaveLength(60)
  expect(plan(commitments).at(-1).commitmentId).toBe('c50')
  expect(validUntil).toBe(NOW + MINUTE)
  expect(plan(commitments, {}, validUntil).at(-1).commitmentId).toBe('c51')
})

test('beside 8 ignored commitments, one due in 45 days has a place', () => {
  const commitments = dueAtTimes([...spread(8, NOW - HOUR, 0), NOW + 45 * DAY])
  expect(plan(commitments).filter(one => one.commitmentId === 'c8')).toMatchObject([
    { fireAt: toIso(NOW + 45 * DAY) },
  ])
})

test('distant commitments leave 15 places to the repeats of near ones', () => {
  const notifications = plan(dueAtTimes([...spread(5, NOW + HOUR, 0), ...spread(100, NOW + 90 * DAY, DAY)]))
  expect(notifications.filter(one => one.kind === 'first')).toHaveLength(45)
  expect(notifications.filter(one => one.kind === 'again' && toMs(one.fireAt) < NOW + 4 * DAY)).toHaveLength(
    15,
  )
})

test.each([
  ['one commitment has had its eight', [NOW + DAY], NOW + 39 * DAY],
  ['one has had its eight, long before another is due', [NOW + DAY, NOW + 300 * DAY], NOW + 39 * DAY],
  ['the places are full', spread(70, NOW + DAY, MINUTE), NOW + DAY + 60 * MINUTE],
])('the user is asked to open the app when %s', (name, times, at) => {
  expect(wholePlan(dueAtTimes(times)).filter(one => one.kind === 'refill')).toMatchObject([
    { fireAt: toIso(at) },
  ])
})

test('with nothing open nothing is planned', () => expect(wholePlan([])).toEqual([]))

test('at one instant, a new check-in goes before the repeats of ignored ones', () => {
  const commitments = dueAtTimes([...spread(70, NOW - 9 * DAY, 0), NOW + DAY])
  expect(plan(commitments)[0].commitmentId).toBe('c70')
})

// The table in docs/notifications.md.
test.each([
  [1, 31],
  [7, 31],
  [10, 17],
  [15, 3],
  [20, 2],
  [30, 1],
  [60, 0],
])('with %i due together, the last notification comes %i days later', (count, days) => {
  const notifications = plan(dueAtTimes(spread(count, NOW + DAY, 0)))
  expect(toMs(notifications.at(-1).fireAt)).toBe(NOW + DAY + days * DAY)
})

test.each([
  ['ahead', spread(10_000, NOW + MINUTE, HOUR)],
  ['overdue', spread(10_000, NOW - MINUTE, -53 * MINUTE)],
  ['due at one instant', spread(10_000, NOW + DAY, 0)],
])('of 10,000 commitments %s, under 500 cost any calendar arithmetic', (name, times) => {
  const calendar = jest.spyOn(schedule, 'upcomingAlerts')
  expect(plan(dueAtTimes(times), NIGHTS)).toHaveLength(60)
  expect(calendar.mock.calls.length).toBeGreaterThanOrEqual(60)
  expect(calendar.mock.calls.length).toBeLessThan(500)
})

test.each([
  ['ahead', spread(10_000, NOW + MINUTE, HOUR)],
  ['overdue', spread(10_000, NOW - MINUTE, -53 * MINUTE)],
])(
  'when quiet hours change, of 10,000 commitments %s, under 500 cost any calendar arithmetic',
  (name, times) => {
    const calendar = jest.spyOn(schedule, 'asksSince').mockClear()
    pinsFor(dueAtTimes(times), settingsWith(), settingsWith(NIGHTS), NOW)
    expect(new Set(calendar.mock.calls.map(([commitment]) => commitment)).size).toBeLessThan(500)
  },
)

test('skipping commitments never changes the plan, also around clock changes', () => {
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
      const commitments = dueAtTimes(spread(250, now + start * 15 * MINUTE, step * MINUTE))
      const settings = settingsWith({ ...quiet, timezone })
      const planned = wholePlan(commitments, settings, now).map(one => [one.commitmentId, one.fireAt])
      expect(planned.sort()).toEqual(expectedNotifications(commitments, settings, now))
    }),
    { seed: 60, numRuns: 60 },
  )
})
