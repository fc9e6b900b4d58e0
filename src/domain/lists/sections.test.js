import * as fc from 'fast-check'
import { createFormat } from '../../i18n/format'
import { standingOf } from '../../i18n/phrases'
import { aCommitment, NOW } from '../../testing/builders'
import { dueAtTime, dueOnDay } from '../commitment/due'
import { DAY, inZone, toMs } from '../time'
import { inActiveOrder, sectionsOf } from './sections'

const ZONE = 'Europe/London'
const dueAt = time => aCommitment({ title: time, dueAt: `2027-01-${time}Z` })
const dueOn = day => aCommitment({ title: day, ...dueOnDay(`2027-01-${day}`, NOW, ZONE) })

test("a day with no time comes after that day's timed commitments, and before the next day's", () => {
  const open = [dueAt('08T00:00'), dueOn('07'), dueAt('07T23:59'), dueAt('07T08:00')]
  expect(inActiveOrder(open, ZONE).map(({ title }) => title)).toEqual([
    '07T08:00',
    '07T23:59',
    '07',
    '08T00:00',
  ])
})

test('a commitment that needs an answer comes first, however late it is due', () => {
  const asking = { ...dueAt('20T10:00'), state: 'needs_checkin' }
  expect(inActiveOrder([dueAt('07T08:00'), asking], ZONE)[0]).toBe(asking)
})

test("a row's heading agrees with its chip and its date, in any zone and across a clock change", () => {
  const zones = fc.constantFrom(ZONE, 'America/Santiago', 'Asia/Kathmandu', 'Pacific/Kiritimati')
  const nows = fc.integer({ min: toMs('2027-03-22T00:00Z'), max: toMs('2027-04-06T00:00Z') })
  const gaps = fc.oneof(...[90_000, 2 * DAY, 9 * DAY].map(max => fc.integer({ min: -max, max })))
  const byDaysAway = ['today', 'tomorrow', ...Array(6).fill('nextSevenDays')]
  fc.assert(
    fc.property(zones, nows, gaps, fc.boolean(), (zone, now, gap, isDay) => {
      const due = isDay ? dueOnDay(inZone(now + gap, zone).toISODate(), now, zone) : dueAtTime(now + gap)
      const format = createFormat({ now, zone, uses24h: true })
      const open = ['active', 'needs_checkin'].map(state => ({ state, ...due }))
      expect(sectionsOf(open, now, zone).map(({ key }) => key)).toEqual([
        'needsYou',
        standingOf(due, format).isOverdue ? 'overdue' : (byDaysAway[format.daysAway(due)] ?? 'later'),
      ])
    }),
    { numRuns: 500, seed: 22 },
  )
})
