import * as fc from 'fast-check'
import { catchUp } from '../../domain/schedule/checkins'
import { dueAtTime, dueOnDay } from '../../domain/commitment/due'
import { advance } from '../../domain/commitment/lifecycle'
import { sectionsOf } from '../../domain/lists/sections'
import { DAY, inZone, toMs } from '../../domain/time'
import { createFormat } from '../../i18n/format'
import { standingOf } from '../../i18n/phrases'
import { aCommitment, contextAt, NOW } from '../../testing/builders'
import { describeRow } from './describeRow'

const ZONE = 'Europe/London'
const TODAY = dueOnDay('2027-01-06', NOW, ZONE)
const QUIET = { quietStart: '09:00', quietEnd: '12:00' }
const after = (type, fields, settings) => advance(aCommitment(fields), { type }, contextAt(NOW, settings))

test.each(
  [
    ['For Sarah · Tomorrow 10:00', aCommitment({ forWhom: 'Sarah' })],
    ['Fri 15 Jan', aCommitment(dueOnDay('2027-01-15', NOW, ZONE))],
    ['Today 21:00', aCommitment({ dueAt: '2027-01-06T21:00Z' })],
    ['21:00', aCommitment({ dueAt: '2027-01-06T21:00Z' }), { isUnderToday: true }],
    ['Any time', aCommitment(TODAY), { isUnderToday: true }],
    ['Due today', catchUp(aCommitment(TODAY), {}, contextAt('2027-01-06T18:00Z'))],
    ['For Tom · asks tomorrow, 10:00', after('not_yet', { forWhom: 'Tom', dueAt: '2027-01-09T10:00Z' })],
    ['Asks tomorrow, 12:00', after('not_yet', { dueAt: '2027-01-09T10:00Z' }), { settings: QUIET }],
    ['Reminds today, 17:00', after('not_yet', { dueAt: '2027-01-06T17:00Z' })],
    ['Asks tomorrow, 10:00', after('not_yet', { dueAt: '2027-01-06T17:00Z' }), { notifies: false }],
    ['Today 10:00', after('done', { dueAt: '2027-01-20T17:00Z' })],
    ['Wed 6 Jan', after('cancel'), { now: toMs('2027-01-13T10:00Z') }],
  ].map(([line, commitment, options = {}]) => [line, commitment, options]),
)('a row reads "%s"', (line, commitment, { now = NOW, settings, notifies = true, isUnderToday }) => {
  const view = {
    format: createFormat({ now, zone: ZONE, uses24h: true }),
    scheduleContext: { ...contextAt(now, settings), notifies },
  }
  expect(describeRow(commitment, view, isUnderToday)).toBe(line)
})

test("a row's heading agrees with its chip and its date, in any zone and across a clock change", () => {
  const zones = fc.constantFrom(ZONE, 'America/Santiago', 'Asia/Kathmandu', 'Pacific/Kiritimati')
  const nows = fc.integer({ min: toMs('2027-03-26T00:00Z'), max: toMs('2027-04-06T00:00Z') })
  const gaps = fc.oneof(...[90_000, 2 * DAY].map(max => fc.integer({ min: -max, max })))
  fc.assert(
    fc.property(zones, nows, gaps, fc.boolean(), (zone, now, gap, isDay) => {
      const due = isDay ? dueOnDay(inZone(now + gap, zone).toISODate(), now, zone) : dueAtTime(now + gap)
      const format = createFormat({ now, zone, uses24h: true })
      const ahead = format.isToday(due) ? 'today' : 'later'
      const sections = sectionsOf(
        [
          { state: 'active', ...due },
          { state: 'needs_checkin', ...due },
        ],
        now,
        zone,
      )
      expect(sections.map(({ key }) => key)).toEqual([
        'needsYou',
        standingOf(due, format).isOverdue ? 'overdue' : ahead,
      ])
    }),
    { numRuns: 1000 },
  )
})
