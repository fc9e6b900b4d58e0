import * as fc from 'fast-check'
import { isCommitment } from '../storage/formats/commitment'
import { aCommitment, contextAt, NOW } from '../testing/builders'
import { catchUp } from './schedule/checkins'
import { dueAtTime, dueOnDay } from './commitment/due'
import { eventsAsOf } from './commitment/events'
import { advance, isOpen } from './commitment/lifecycle'
import { addNote } from './commitment/notes'
import { upcomingAlerts } from './schedule/alerts'
import { DAY, inZone, toIso, toMs } from './time'
import { timelineRows } from './history/timeline'

const FIELDS = [
  'title',
  'forWhom',
  'dueAt',
  'dueDay',
  'doneAt',
  'leadMin',
  'nextCheckinAt',
  'state',
  'snoozeCount',
  'resolvedAt',
]
const ZONES = [
  'UTC',
  'Europe/London',
  'America/New_York',
  'Asia/Kolkata',
  'Australia/Lord_Howe',
  'America/Santiago',
]
const QUIET = [
  [null, null],
  ['22:00', '07:00'],
  ['13:00', '14:30'],
  ['03:00', '02:30'],
]

const aStep = fc.record({
  type: fc.constantFrom(
    'wait',
    'done',
    'cancel',
    'not_yet',
    'reschedule',
    'edit',
    'reopen',
    'set_done_time',
    'note',
  ),
  jump: fc.oneof(fc.integer({ min: 0, max: 2000 }), fc.integer({ min: -2 * DAY, max: 40 * DAY })),
  dueIn: fc.integer({ min: -DAY, max: 20 * DAY }),
  title: fc.constantFrom('Send the proposal', 'Call mum', ' '),
  forWhom: fc.constantFrom(null, 'mum'),
  leadMin: fc.constantFrom(0, 15, 1440),
  isDay: fc.boolean(),
  timezone: fc.constantFrom(...ZONES),
  quiet: fc.constantFrom(...QUIET),
})

/** Checks `holds(commitment, context)` after every step of random histories. */
function afterEveryStep(holds) {
  const property = fc.property(fc.array(aStep, { maxLength: 25, size: 'max' }), steps => {
    let commitment = aCommitment()
    let now = NOW
    for (const { jump, dueIn, isDay, timezone, quiet, ...action } of steps) {
      now += jump
      const context = contextAt(now, { timezone, quietStart: quiet[0], quietEnd: quiet[1] })
      commitment = catchUp(commitment, {}, context)
      const due = isDay
        ? dueOnDay(inZone(now + dueIn, timezone).toISODate(), now, timezone)
        : dueAtTime(now + dueIn)
      if (action.type === 'note') commitment = addNote(commitment, action.title, context)
      else if (action.type !== 'wait')
        commitment = advance(commitment, { ...action, ...due, doneAt: toIso(now - dueIn) }, context)
      holds(commitment, context)
    }
  })
  fc.assert(property, { seed: 2027, numRuns: 150 })
}

test('an open commitment always has a next check-in, a resolved one has none, and storage accepts both', () =>
  afterEveryStep((commitment, { now }) => {
    expect(commitment.nextCheckinAt !== null).toBe(isOpen(commitment))
    expect(commitment.resolvedAt === null).toBe(isOpen(commitment))
    expect(commitment.state === 'needs_checkin').toBe(toMs(commitment.nextCheckinAt) <= now)
    expect(isCommitment(commitment)).toBe(true)
  }))

test('replaying the events gives the present state, each change starting where the last ended', () =>
  afterEveryStep((commitment, { now }) => {
    for (const field of FIELDS) {
      const changes = eventsAsOf(commitment, now).flatMap(event => event.changes?.[field] ?? [])
      const start = field === 'snoozeCount' ? 0 : null
      expect([...changes.map(change => change.from), commitment[field]]).toEqual([
        start,
        ...changes.map(change => change.to),
      ])
    }
  }))

test('an open commitment is always asked again, never in quiet hours, and the timeline says when', () =>
  afterEveryStep((commitment, context) => {
    if (!isOpen(commitment)) return
    const { now, settings } = context
    const { fireAt } = upcomingAlerts(commitment, settings, now).next().value
    const { quietStart: start, quietEnd: end } = settings
    const time = inZone(fireAt, settings.timezone).toFormat('HH:mm')
    const isQuiet =
      start !== null && (start < end ? time >= start && time < end : time >= start || time < end)
    expect([fireAt > now, isQuiet]).toEqual([true, false])
    expect(timelineRows(commitment, { ...context, limit: 1 })).toMatchObject([{ type: 'next', at: fireAt }])
  }))
