import { aCommitment, answeredAt, contextAt, DAILY, FRIDAYS, iso, openedAt } from '../../testing/builders'
import { toMs } from '../time'
import { advance, refusalOf } from './lifecycle'
import { addNote } from './notes'
import { reopenableRound, roundsThatDoneMayMean, unansweredRoundBefore } from './roundChoices'
import { roundOf } from './rounds'
import { withPresentRound } from './presentRound'

const LONDON = 'Europe/London'
const DONE = { type: 'done' }

// The clock starts on Wednesday 6 January 2027, at 10:00.
const report = (repeat = FRIDAYS, fields) => aCommitment({ dueAt: '2027-01-08T16:00Z', repeat, ...fields })
const tablet = fields => aCommitment({ dueAt: '2027-01-07T08:00Z', repeat: DAILY, ...fields })
const statusOf = (commitment, id) => roundOf(commitment, id, LONDON).status

describe('the present round', () => {
  test('the first is the first match still ahead, and today only if today matches', () => {
    expect(aCommitment({ dueAt: '2027-01-06T16:00Z', repeat: FRIDAYS }).dueAt).toBe(iso('2027-01-08T16:00Z'))
    expect(aCommitment({ dueAt: '2027-01-06T16:00Z', repeat: DAILY }).round).toBe('2027-01-06')
    expect(aCommitment({ dueAt: '2027-01-06T08:00Z', repeat: DAILY }).round).toBe('2027-01-07')
  })

  test('the 31st gives 28 February and then 31 March, at the same time after the clocks change', () => {
    const rent = aCommitment({
      dueAt: '2027-01-31T09:00Z',
      repeat: { unit: 'month', every: 1, monthDay: 31 },
    })
    const february = answeredAt(rent, '2027-01-31T09:05Z', DONE)
    expect(february.dueAt).toBe(iso('2027-02-28T09:00Z'))
    expect(answeredAt(february, '2027-02-28T09:05Z', DONE).dueAt).toBe(iso('2027-03-31T08:00Z'))
  })

  test('ignored rounds do not pile up: one round asks, and the others read as unanswered', () => {
    const later = openedAt(tablet(), '2027-01-20T09:00Z')
    expect(later).toMatchObject({
      round: '2027-01-20',
      state: 'needs_checkin',
      dueAt: iso('2027-01-20T08:00Z'),
    })
    expect(statusOf(later, '2027-01-12')).toBe('noAnswer')
    expect(unansweredRoundBefore(later, LONDON).id).toBe('2027-01-19')
    expect(later.events.map(event => event.kind)).toEqual(['created', 'checkin_sent', 'checkin_sent'])
  })

  test('with a lead, the next round takes over at its check-in', () => {
    expect(openedAt(tablet({ leadMin: 60 }), '2027-01-08T06:59Z').round).toBe('2027-01-07')
    expect(openedAt(tablet({ leadMin: 60 }), '2027-01-08T07:00Z').round).toBe('2027-01-08')
  })

  test('a clock that ran a year ahead and was corrected brings the real round back', () => {
    const back = openedAt(openedAt(tablet(), '2028-01-06T10:00Z'), '2027-01-06T11:00Z')
    expect(back).toMatchObject({
      round: '2027-01-07',
      state: 'active',
      nextCheckinAt: iso('2027-01-07T08:00Z'),
    })
  })

  test('an answer to a date that an edit has since taken off the pattern does not move it', () => {
    const answered = answeredAt(report(), '2027-01-15T12:00Z', { type: 'done', round: '2027-01-15' })
    const back = openedAt(answered, '2027-01-07T10:00Z')
    const edited = answeredAt(back, '2027-01-07T10:00Z', {
      ...back,
      type: 'edit',
      repeat: { unit: 'month', every: 1, monthDay: 9 },
    })
    expect(withPresentRound(edited, contextAt('2027-01-16T10:00Z')).round).toBe('2027-01-09')
  })

  test("two phones' answers to different rounds give the round after both", () => {
    const start = tablet()
    const first = answeredAt(start, '2027-01-07T08:05Z', DONE)
    const second = answeredAt(start, '2027-01-08T08:05Z', DONE)
    const joined = { ...first, events: [...first.events, ...second.events.slice(2)] }
    expect(withPresentRound(joined, contextAt('2027-01-08T12:00Z')).round).toBe('2027-01-09')
  })
})

describe('Done and Skip', () => {
  test.each([
    ['early', '2027-01-07T10:00Z'],
    ['late', '2027-01-14T10:00Z'],
  ])('Done %s answers its own round, and the next keeps its date', (name, time) => {
    const after = answeredAt(report(), time, DONE)
    expect(statusOf(after, '2027-01-08')).toBe('done')
    expect(after).toMatchObject({ round: '2027-01-15', state: 'active', dueAt: iso('2027-01-15T16:00Z') })
  })

  test.each(['done', 'skip', 'not_yet'])('%s that names an answered round changes nothing', type => {
    const after = answeredAt(report(), '2027-01-08T16:05Z', DONE)
    expect(advance(after, { type, round: '2027-01-08' }, contextAt('2027-01-08T16:06Z'))).toBe(after)
  })

  test('an answer that names no round, or a date that is no round, changes nothing', () => {
    const before = report()
    for (const round of [undefined, '2027-01-07', '2027-01-22'])
      expect(advance(before, { type: 'done', round }, contextAt('2027-01-07T10:00Z'))).toBe(before)
  })

  test('a past round can be answered and corrected, which leaves the present one alone', () => {
    const now = '2027-01-15T17:00Z'
    const done = answeredAt(report(), now, { type: 'done', round: '2027-01-08' })
    const corrected = answeredAt(done, now, { type: 'skip', round: '2027-01-08', isCorrection: true })
    expect([statusOf(done, '2027-01-08'), statusOf(corrected, '2027-01-08')]).toEqual(['done', 'skipped'])
    expect(corrected).toMatchObject({ round: '2027-01-15', state: 'needs_checkin' })
  })

  test("answering today's round before its check-in leaves yesterday's unanswered", () => {
    const after = answeredAt(tablet(), '2027-01-08T07:00Z', { type: 'done', round: '2027-01-08' })
    expect([statusOf(after, '2027-01-07'), after.round]).toEqual(['noAnswer', '2027-01-09'])
  })

  test('a round keeps the time at which the user says it was done', () => {
    const doneAt = iso('2027-01-08T15:00Z')
    const after = answeredAt(report(), '2027-01-09T10:00Z', { type: 'done', doneAt })
    expect([roundOf(after, '2027-01-08', LONDON).doneAt, after.doneAt]).toEqual([doneAt, null])
    const corrected = answeredAt(after, '2027-01-09T10:01Z', {
      type: 'set_done_time',
      round: '2027-01-08',
      doneAt: 'on_time',
    })
    expect(roundOf(corrected, '2027-01-08', LONDON).doneAt).toBe('on_time')
  })

  test.each([
    ['at its check-in', '2027-01-07T08:00Z', null],
    ['earlier that day', '2027-01-07T06:00Z', null],
    ['the day before', '2027-01-06T20:00Z', ['early', '2027-01-07']],
    ['an hour before the next', '2027-01-08T07:00Z', ['nextIsNearer', '2027-01-07', '2027-01-08']],
  ])('which round Done means %s', (name, time, expected) => {
    const choice = roundsThatDoneMayMean(openedAt(tablet(), time), toMs(time), LONDON)
    expect(choice && [choice.reason, ...choice.rounds.map(({ id }) => id)]).toEqual(expected)
  })

  test('Done asks which is meant while the deadline is ahead and the round before has no answer', () => {
    const time = '2027-01-08T07:30Z'
    const { reason } = roundsThatDoneMayMean(openedAt(tablet({ leadMin: 60 }), time), toMs(time), LONDON)
    expect(reason).toBe('roundBeforeUnanswered')
  })
})

describe('pausing and reopening a round', () => {
  const paused = answeredAt(tablet(), '2027-01-07T09:00Z', { type: 'skip', until: '2027-02-01' })

  test('Skip until a date skips every round before it', () => {
    expect([paused.round, statusOf(paused, '2027-01-31')]).toEqual(['2027-02-01', 'skipped'])
    expect(openedAt(paused, '2027-01-20T09:00Z')).toBe(paused)
  })

  test('a pause that is saved just after the next round took over still holds', () => {
    const action = { type: 'skip', round: '2027-01-07', until: '2027-01-20' }
    expect(answeredAt(tablet(), '2027-01-08T08:01Z', action).round).toBe('2027-01-20')
  })

  test('ending a pause resumes with the next round ahead, and the skipped ones stay skipped', () => {
    const resumed = answeredAt(paused, '2027-01-20T09:00Z', { type: 'reopen_round', round: undefined })
    expect(resumed).toMatchObject({ round: '2027-01-21', nextCheckinAt: iso('2027-01-21T08:00Z') })
    expect(statusOf(resumed, '2027-01-20')).toBe('skipped')
    expect(answeredAt(resumed, '2027-01-21T08:05Z', DONE).round).toBe('2027-01-22')
  })

  test("the latest answered round can be reopened until the next one's check-in", () => {
    const done = addNote(
      answeredAt(report(), '2027-01-08T16:05Z', DONE),
      'A note',
      contextAt('2027-01-09T09:00Z'),
    )
    const reopened = answeredAt(done, '2027-01-09T10:00Z', { type: 'reopen_round', round: '2027-01-08' })
    expect(reopened).toMatchObject({
      dueAt: iso('2027-01-08T16:00Z'),
      nextCheckinAt: iso('2027-01-09T11:00Z'),
    })
    expect(withPresentRound(reopened, contextAt('2027-01-09T10:30Z')).round).toBe('2027-01-08')
    const time = '2027-01-15T16:00Z'
    expect(reopenableRound(openedAt(done, time), toMs(time), LONDON)).toBeNull()
  })
})

describe('Not yet and Reschedule', () => {
  test('Not yet counts for one round only, which then reads as Not yet', () => {
    const postponed = answeredAt(report(), '2027-01-08T16:05Z', { type: 'not_yet' })
    const next = openedAt(postponed, '2027-01-15T16:00Z')
    expect([postponed.snoozeCount, next.snoozeCount, statusOf(next, '2027-01-08')]).toEqual([1, 0, 'notYet'])
  })

  test.each([
    ['in an hour where a day is too late', '2027-01-07T08:05Z', '2027-01-07T09:05Z', 1],
    [
      'with the next round, uncounted, where an hour is too late',
      '2027-01-08T07:30Z',
      '2027-01-08T08:00Z',
      0,
    ],
  ])('Not yet asks %s', (name, time, at, snoozeCount) =>
    expect(answeredAt(tablet(), time, { type: 'not_yet' })).toMatchObject({
      nextCheckinAt: iso(at),
      snoozeCount,
    }),
  )

  test('moving one round moves no other, and cannot reach the next', () => {
    const time = '2027-01-07T10:00Z'
    const moved = answeredAt(report(), time, { type: 'reschedule', dueAt: iso('2027-01-11T09:00Z') })
    expect(moved).toMatchObject({ round: '2027-01-08', dueAt: iso('2027-01-11T09:00Z') })
    expect(answeredAt(moved, '2027-01-11T09:05Z', DONE).dueAt).toBe(iso('2027-01-15T16:00Z'))
    const tooLate = { type: 'reschedule', round: '2027-01-08', dueAt: iso('2027-01-15T16:00Z') }
    expect(refusalOf(moved, tooLate, contextAt(time))).toBe('afterNextRound')
  })
})

describe('ending', () => {
  const once = answeredAt(report({ ...FRIDAYS, count: 2 }), '2027-01-08T16:05Z', DONE)

  test('the last round stays open however long it is ignored, and its answer ends the series', () => {
    expect(openedAt(once, '2027-06-01T10:00Z')).toMatchObject({ round: '2027-01-15', state: 'needs_checkin' })
    expect(answeredAt(once, '2027-06-01T10:00Z', { type: 'skip' })).toMatchObject({
      state: 'done',
      nextCheckinAt: null,
    })
  })

  test('a stopped series is done if any round was, and otherwise cancelled', () => {
    expect(answeredAt(once, '2027-01-09T10:00Z', { type: 'cancel' }).state).toBe('done')
    expect(answeredAt(report(), '2027-01-09T10:00Z', { type: 'cancel' }).state).toBe('cancelled')
  })

  test('Reopen goes on from the next round ahead, and the stopped weeks were no rounds', () => {
    const stopped = answeredAt(report({ ...FRIDAYS, every: 2 }), '2027-01-09T10:00Z', { type: 'cancel' })
    const reopened = answeredAt(stopped, '2027-02-08T10:00Z', { type: 'reopen' })
    expect(reopened).toMatchObject({ state: 'active', resolvedAt: null, dueAt: iso('2027-02-19T16:00Z') })
    expect(unansweredRoundBefore(reopened, LONDON)).toBeNull()
  })

  test('the weeks in which it was stopped do not use up its count', () => {
    const stopped = answeredAt(once, '2027-01-09T10:00Z', { type: 'cancel' })
    const reopened = answeredAt(stopped, '2027-02-08T10:00Z', { type: 'reopen' })
    expect([reopened.round, reopened.patterns.at(-1).count]).toEqual(['2027-02-12', 1])
  })

  test('a series that was stopped under a clock far ahead reopens at the real date', () => {
    const stopped = answeredAt(tablet(), '2028-01-06T10:00Z', { type: 'cancel' })
    expect(answeredAt(stopped, '2027-01-06T11:00Z', { type: 'reopen' }).round).toBe('2027-01-07')
  })

  test('with no round left, Reopen makes it a one-off', () => {
    const ended = answeredAt(once, '2027-01-15T16:05Z', DONE)
    const reopened = answeredAt(ended, '2027-02-01T10:00Z', { type: 'reopen' })
    expect(reopened).toMatchObject({ round: null, dueAt: iso('2027-02-01T11:00Z') })
    expect(answeredAt(reopened, '2027-02-01T12:00Z', DONE).state).toBe('done')
  })
})
