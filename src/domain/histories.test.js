import * as fc from 'fast-check'
import { isCommitment } from '../storage/formats/commitment'
import { aCommitment, answeredAt, contextAt, NOW, openedAt } from '../testing/builders'
import { plainDates } from '../testing/plainCalendar'
import { dateAt, isQuietAt, release, wallTime } from '../testing/plainTime'
import { dueAtTime, dueOnDay, isSameDue } from './commitment/due'
import { create } from './commitment/editing'
import { eventBetween, eventsAsOf } from './commitment/events'
import { advance } from './commitment/lifecycle'
import { addNote } from './commitment/notes'
import { isRoundId, roundIdAfter, roundIdBefore } from './commitment/patterns'
import { repeatOf } from './commitment/repeat'
import { answerTo, roundOf, takeoverTime } from './commitment/rounds'
import { withPresentRound } from './commitment/presentRound'
import { isOpen, isRepeating } from './commitment/state'
import { upcomingAlerts } from './schedule/alerts'
import { catchUp } from './schedule/checkins'
import { inPhoneZone } from './schedule/travel'
import { DAY, toIso, toMs } from './time'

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
  ['04:00', '03:30'],
]
const ACTIONS = [
  'wait',
  'note',
  'done',
  'skip',
  'cancel',
  'not_yet',
  'reschedule',
  'edit',
  'reopen',
  'reopen_round',
  'set_done_time',
  'move_to_local_time',
]

const every = fc.constantFrom(1, 1, 2, 3)
const weekday = fc.integer({ min: 1, max: 7 })
const anyRepeat = fc
  .tuple(
    fc.oneof(
      fc.record({ unit: fc.constantFrom('day', 'year'), every }),
      fc.record({
        unit: fc.constant('week'),
        every,
        weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
      }),
      fc.record({ unit: fc.constant('month'), every, monthDay: fc.constantFrom(1, 15, 29, 30, 31, -1) }),
      fc.record({ unit: fc.constant('month'), every, nth: fc.constantFrom(1, 2, 3, 4, -1), weekday }),
    ),
    fc.constantFrom({}, {}, { count: 3 }, { until: '2029-06-30' }),
  )
  .map(([repeat, end]) => ({ ...repeat, ...end }))

const aStep = repeat =>
  fc.record({
    type: fc.constantFrom(...ACTIONS),
    jump: fc.oneof(
      ...[
        [0, 2000],
        [0, DAY],
        [-2 * DAY, 40 * DAY],
      ].map(([min, max]) => fc.integer({ min, max })),
    ),
    dueIn: fc.oneof(fc.integer({ min: 0, max: DAY }), fc.integer({ min: -DAY, max: 20 * DAY })),
    title: fc.constantFrom('Send the proposal', 'Call mum', ' '),
    leadMin: fc.constantFrom(0, 0, 15, 1440, 3 * 1440),
    repeat,
    isDay: fc.boolean(),
    hasExtras: fc.boolean(),
    roundsOff: fc.constantFrom(0, 0, 0, -1, 1),
    timezone: fc.constantFrom(...ZONES),
    quiet: fc.constantFrom(...QUIET),
  })

function actionOf(
  { type, title, leadMin, repeat, dueIn, isDay, hasExtras, roundsOff },
  commitment,
  { now, settings },
) {
  const date = dateAt(now + dueIn, settings.timezone)
  const due = isDay ? dueOnDay(date, now, settings.timezone) : dueAtTime(now + dueIn)
  const neighbour = roundsOff < 0 ? roundIdBefore : roundIdAfter
  const round =
    commitment.round && roundsOff !== 0 ? neighbour(commitment, commitment.round) : commitment.round
  const extras = { askAt: toIso(now + dueIn), until: date, isCorrection: true, doneAt: toIso(now - dueIn) }
  const keepsDue = type === 'edit' && hasExtras
  return {
    type,
    title,
    leadMin,
    repeat,
    round,
    ...(keepsDue ? { dueAt: commitment.dueAt, dueDay: commitment.dueDay } : due),
    ...(hasExtras && extras),
  }
}

/** Calls `check(commitment, context, { before, type, hasClockGoneBack })` after every step of random histories. */
function afterEveryStep(check, repeat = fc.option(anyRepeat)) {
  const property = fc.property(
    repeat,
    fc.array(aStep(repeat), { maxLength: 25, size: 'max' }),
    (first, steps) => {
      let commitment = aCommitment({ repeat: first })
      let context = contextAt(NOW)
      let hasClockGoneBack = false
      for (const step of steps) {
        const { type, jump, timezone, quiet } = step
        const before = commitment
        hasClockGoneBack ||= jump < 0
        commitment = catchUp(commitment, {}, { ...context, now: context.now + jump })
        context = contextAt(context.now + jump, { timezone, quietStart: quiet[0], quietEnd: quiet[1] })
        if (isOpen(commitment))
          commitment = catchUp(inPhoneZone(commitment, context.now, timezone), {}, context)
        if (type === 'note') commitment = addNote(commitment, step.title, context)
        else if (type !== 'wait')
          commitment = advance(commitment, actionOf(step, commitment, context), context)
        commitment = catchUp(commitment, {}, context)
        check(commitment, context, { before, type, hasClockGoneBack })
      }
    },
  )
  fc.assert(property, { seed: 2027, numRuns: Number(process.env.RUNS ?? 150) })
}

test('an open commitment always has a next check-in, a resolved one has none, and storage accepts both', () =>
  afterEveryStep((commitment, { now }) => {
    expect(commitment.nextCheckinAt !== null).toBe(isOpen(commitment))
    expect(commitment.resolvedAt === null).toBe(isOpen(commitment))
    expect(commitment.state === 'needs_checkin').toBe(toMs(commitment.nextCheckinAt) <= now)
    expect(isCommitment(commitment)).toBe(true)
  }))

test("replaying a one-off's events gives its present words, deadline and outcome", () =>
  afterEveryStep((commitment, { now }) => {
    for (const field of ['title', 'dueDay', 'doneAt', 'leadMin', 'snoozeCount', 'resolvedAt']) {
      const changes = eventsAsOf(commitment, now).flatMap(event => event.changes?.[field] ?? [])
      const start = field === 'snoozeCount' ? 0 : null
      expect([...changes.map(change => change.from), commitment[field]]).toEqual([
        start,
        ...changes.map(change => change.to),
      ])
    }
  }, fc.constant(null)))

test('only Reschedule, Edit and Reopen move a due time or a due day', () =>
  afterEveryStep((commitment, { settings }, { before, type }) => {
    if (['reschedule', 'edit', 'move_to_local_time', 'reopen'].includes(type)) return
    const after = isRepeating(before) ? roundOf(commitment, before.round, settings.timezone) : commitment
    expect(isSameDue(after, before)).toBe(true)
  }))

test('an open commitment is always asked again, never in quiet hours, and by a timed deadline that is ahead', () =>
  afterEveryStep((commitment, context) => {
    if (!isOpen(commitment)) return
    const { now, settings } = context
    const { fireAt } = upcomingAlerts(commitment, context).next().value
    expect([fireAt > now, isQuietAt(fireAt, settings)]).toEqual([true, false])
    const latest = release(toMs(commitment.dueAt), settings)
    const isDeadlineAhead = !commitment.dueDay && toMs(commitment.dueAt) > now
    if (isDeadlineAhead && latest < takeoverTime(commitment, settings.timezone))
      expect(fireAt).toBeLessThanOrEqual(latest)
  }))

test('the present round is an unanswered round of its patterns, and follows from the events and the clock', () =>
  afterEveryStep((commitment, context, { hasClockGoneBack }) => {
    if (!isRepeating(commitment) || !isOpen(commitment)) return
    expect([isRoundId(commitment, commitment.round), answerTo(commitment, commitment.round)]).toEqual([
      true,
      null,
    ])
    expect(repeatOf(commitment)).not.toBeNull()
    if (hasClockGoneBack) return
    const derived = withPresentRound(commitment, context)
    expect([derived.round, isSameDue(derived, commitment)]).toEqual([commitment.round, true])
  }))

test('a new title is always accepted, and changes nothing else', () =>
  afterEveryStep((commitment, context) => {
    if (!isOpen(commitment)) return
    const edited = advance(commitment, { ...commitment, type: 'edit', title: 'Another title' }, context)
    expect(Object.keys(eventBetween(commitment, edited).changes)).toEqual(['title'])
  }))

test('an edit rewrites no past round', () =>
  afterEveryStep((commitment, context, { before, type }) => {
    const id = type === 'edit' && isRepeating(before) && roundIdBefore(before, before.round)
    if (!id || id >= dateAt(context.now, context.settings.timezone) || toMs(before.updatedAt) > context.now)
      return
    const [was, is] = [before, commitment].map(one => roundOf(one, id, context.settings.timezone))
    expect([isRoundId(commitment, id), isSameDue(was, is), is.answer]).toEqual([true, true, was.answer])
  }))

describe('over ten years, in zones with clock changes', () => {
  const series = fc.record({
    repeat: anyRepeat,
    from: fc.constantFrom('2027-01-08', '2027-01-31', '2027-10-30', '2028-02-29'),
    time: fc.constantFrom('08:00', '23:30', null),
    timezone: fc.constantFrom(...ZONES),
  })

  function start({ repeat, from, time, timezone }) {
    const instantOf = date => wallTime(Date.parse(`${date}T${time ?? '09:00'}Z`), timezone)
    const form = {
      rawText: 'Pay',
      repeat,
      leadMin: 0,
      dueAt: toIso(instantOf(from)),
      dueDay: time ? null : from,
    }
    const rounds = plainDates(repeat, from, 3653).map(date => [date, instantOf(date)])
    return { commitment: create(form, contextAt(NOW, { timezone })), rounds }
  }

  test('the check-ins scheduled ahead agree with a plain day-by-day calendar', () =>
    fc.assert(
      fc.property(series, chosen => {
        const { commitment, rounds } = start(chosen)
        const found = []
        for (const { kind, round, fireAt } of upcomingAlerts(
          commitment,
          contextAt(NOW, { timezone: chosen.timezone }),
        )) {
          if (fireAt > rounds.at(-1)[1]) break
          if (kind === 'checkin') found.push([round, fireAt])
        }
        expect(found).toEqual(rounds)
      }),
      { seed: 21, numRuns: 12 },
    ))

  test('so does the present round, whichever rounds were answered or ignored', () =>
    fc.assert(
      fc.property(
        series,
        fc.array(fc.tuple(fc.integer({ min: 1, max: 200 * 24 }), fc.boolean()), {
          minLength: 40,
          maxLength: 40,
        }),
        (chosen, visits) => {
          const settings = { timezone: chosen.timezone }
          const { commitment: first, rounds } = start(chosen)
          let [commitment, now, answeredCount] = [first, NOW, 0]
          for (const [hours, isDone] of visits) {
            now += hours * 3_600_000
            const index = Math.max(
              answeredCount,
              rounds.findLastIndex(([, at]) => at <= now),
            )
            if (index >= rounds.length - 1) return
            commitment = openedAt(commitment, now, settings)
            expect([commitment.round, toMs(commitment.dueAt)]).toEqual(rounds[index])
            if (isDone)
              [commitment, answeredCount] = [
                answeredAt(commitment, now, { type: 'done' }, settings),
                index + 1,
              ]
          }
        },
      ),
      { seed: 21, numRuns: 100 },
    ))
})
