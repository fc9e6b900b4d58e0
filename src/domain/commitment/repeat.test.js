import {
  aCommitment,
  answeredAt,
  contextAt,
  DAILY,
  FRIDAYS,
  iso,
  NOW,
  openedAt,
} from '../../testing/builders'
import { addNote } from './notes'
import { roundIdAfter } from './patterns'
import { defaultLeadFor, isInOtherZone, repeatOf } from './repeat'
import { previewRounds, repeatProblem } from './planRounds'
import { nextRoundOf, roundOf } from './rounds'

const LONDON = 'Europe/London'
const NEW_YORK = { timezone: 'America/New_York' }
const MONDAYS = { ...FRIDAYS, weekdays: [1] }
const FRIDAY = { dueAt: iso('2027-01-08T16:00Z'), dueDay: null, leadMin: 0 }

const report = (repeat = FRIDAYS) => aCommitment({ ...FRIDAY, repeat })
const doneOnce = repeat => answeredAt(report(repeat), '2027-01-08T16:05Z', { type: 'done' })
const edit = (commitment, time, fields) =>
  answeredAt(commitment, time, { ...openedAt(commitment, time), type: 'edit', ...fields })

describe('the form', () => {
  test.each([
    ['interval', { ...DAILY, every: 0 }, 0],
    ['noWeekday', { ...FRIDAYS, weekdays: [] }, 0],
    ['dayOfMonth', { unit: 'month', every: 1, monthDay: 32 }, 0],
    ['count', { ...DAILY, count: 0 }, 0],
    ['until', { ...DAILY, until: '2027-02-30' }, 0],
    ['endsBeforeStart', { ...FRIDAYS, until: '2027-01-07' }, 0],
    ['leadTooLong', { ...FRIDAYS, weekdays: [1, 7] }, 1440],
    [null, FRIDAYS, 3 * 1440],
  ])('its problem is %s', (problem, repeat, leadMin) => {
    expect(repeatProblem({ ...FRIDAY, repeat, leadMin }, null, NOW, LONDON)).toBe(problem)
    expect(aCommitment({ ...FRIDAY, repeat, leadMin }) === null).toBe(problem !== null)
  })

  test('a default lead as long as the gap becomes 0', () => {
    expect(defaultLeadFor(DAILY, { defaultLeadMin: 1440 })).toBe(0)
    expect(defaultLeadFor(FRIDAYS, { defaultLeadMin: 1440 })).toBe(1440)
  })

  test('the preview stops at the end of the series', () => {
    const dues = previewRounds({ ...FRIDAY, repeat: { ...MONDAYS, count: 2 } }, null, NOW, LONDON)
    expect(dues.map(({ dueAt }) => dueAt)).toEqual(['2027-01-11T16:00Z', '2027-01-18T16:00Z'].map(iso))
  })

  test('Edit shows how many rounds are left', () => {
    expect(repeatOf(doneOnce({ ...FRIDAYS, count: 5 }))).toEqual({ ...FRIDAYS, count: 4 })
  })
})

describe('Edit', () => {
  test('a new pattern holds from the present round on, which keeps its notes, and past rounds stay', () => {
    const noted = addNote(doneOnce(), 'Ask for the figures', contextAt('2027-01-09T09:00Z'))
    const edited = edit(noted, '2027-01-09T10:00Z', { repeat: MONDAYS })
    expect(edited.dueAt).toBe(iso('2027-01-11T16:00Z'))
    expect(roundOf(edited, '2027-01-08', LONDON)).toMatchObject({ status: 'done', dueAt: FRIDAY.dueAt })
    expect(roundOf(edited, '2027-01-11', LONDON).events[0].note).toBe('Ask for the figures')
    expect(roundIdAfter(edited, '2027-01-11')).toBe('2027-01-18')
  })

  test('a new time never brings back a round that is done', () => {
    const done = answeredAt(aCommitment({ dueAt: '2027-01-07T08:00Z', repeat: DAILY }), '2027-01-07T08:05Z', {
      type: 'done',
    })
    expect(edit(done, '2027-01-07T09:00Z', { dueAt: iso('2027-01-07T20:00Z') }).dueAt).toBe(
      iso('2027-01-08T20:00Z'),
    )
  })

  test('a new end leaves an overdue round asking, and a fortnight on its own weeks', () => {
    const fortnightly = { ...FRIDAYS, every: 2 }
    const edited = edit(report(fortnightly), '2027-01-11T10:00Z', { repeat: { ...fortnightly, count: 2 } })
    expect(edited).toMatchObject({ round: '2027-01-08', state: 'needs_checkin' })
    expect([roundIdAfter(edited, '2027-01-08'), roundIdAfter(edited, '2027-01-22')]).toEqual([
      '2027-01-22',
      null,
    ])
    expect(repeatOf(edited).count).toBe(2)
  })

  test('the time of a moved round does not pass to the others', () => {
    const moved = answeredAt(report(), NOW, { type: 'reschedule', dueAt: iso('2027-01-09T09:00Z') })
    const edited = edit(moved, NOW, { repeat: { ...FRIDAYS, count: 9 } })
    expect(edited.dueAt).toBe(moved.dueAt)
    expect(answeredAt(edited, '2027-01-09T09:05Z', { type: 'done' }).dueAt).toBe(iso('2027-01-15T16:00Z'))
  })

  test('the same pattern changes and logs nothing', () => {
    const before = doneOnce({ ...FRIDAYS, count: 5 })
    expect(edit(before, '2027-01-09T10:00Z', { repeat: repeatOf(before) })).toBe(before)
  })

  test('a one-off can be given a pattern', () => {
    expect(edit(aCommitment(FRIDAY), NOW, { repeat: FRIDAYS })).toMatchObject({
      ...FRIDAY,
      round: '2027-01-08',
    })
  })

  test('without its pattern, the present round is a one-off and the past ones stay', () => {
    const oneOff = edit(doneOnce(), '2027-01-09T10:00Z', { repeat: null })
    expect(oneOff).toMatchObject({ round: null, dueAt: iso('2027-01-15T16:00Z') })
    expect(roundOf(oneOff, '2027-01-08', LONDON).status).toBe('done')
    expect(answeredAt(oneOff, '2027-01-30T10:00Z', { type: 'done' }).state).toBe('done')
  })
})

describe('Edit never swallows a round', () => {
  const MONTHLY = { unit: 'month', every: 1, monthDay: 1 }
  const rent = () => aCommitment({ dueAt: '2027-02-01T09:00Z', repeat: MONTHLY })
  const move = (commitment, dueAt) => answeredAt(commitment, NOW, { type: 'reschedule', dueAt: iso(dueAt) })
  const nextDue = commitment => nextRoundOf(commitment, LONDON).dueAt

  test('a new time for a moved round holds for it and for the later ones', () => {
    const edited = edit(move(rent(), '2027-02-03T09:00Z'), '2027-02-02T10:00Z', {
      dueAt: iso('2027-02-03T12:00Z'),
    })
    expect([edited.round, edited.dueAt, nextDue(edited)]).toEqual([
      '2027-02-01',
      iso('2027-02-03T12:00Z'),
      iso('2027-03-01T12:00Z'),
    ])
  })

  test('a moved round of a fortnight does not shift its weeks', () => {
    const moved = move(report({ ...FRIDAYS, every: 2 }), '2027-01-09T16:00Z')
    expect(nextDue(edit(moved, NOW, { dueAt: iso('2027-01-09T12:00Z') }))).toBe(iso('2027-01-22T12:00Z'))
  })

  test('a new time that has passed leaves the overdue round asking', () => {
    const edited = edit(rent(), '2027-02-01T12:00Z', { dueAt: iso('2027-02-01T10:00Z') })
    expect([edited.round, edited.state, nextDue(edited)]).toEqual([
      '2027-02-01',
      'needs_checkin',
      iso('2027-03-01T10:00Z'),
    ])
  })

  test('a date that the pattern does not have moves this round only', () => {
    const edited = edit(rent(), NOW, { dueAt: iso('2027-02-03T09:00Z') })
    expect([edited.dueAt, nextDue(edited)]).toEqual(['2027-02-03T09:00Z', '2027-03-01T09:00Z'].map(iso))
  })

  test('a longer lead neither ends a moved round early nor dates a check-in in the past', () => {
    const moved = move(report(), '2027-01-13T18:00Z')
    const form = { ...moved, repeat: FRIDAYS, leadMin: 3 * 1440 }
    expect(repeatProblem(form, moved, NOW, LONDON)).toBe('leadTooLong')
    const edited = openedAt(edit(moved, '2027-01-13T10:00Z', { leadMin: 3 * 1440 }), '2027-01-13T10:01Z')
    expect([edited.round, nextRoundOf(edited, LONDON).nextCheckinAt]).toEqual([
      '2027-01-08',
      iso('2027-01-15T16:00Z'),
    ])
  })

  test('a weekday that is added starts this week', () => {
    expect(edit(doneOnce(), '2027-01-11T10:00Z', { repeat: { ...FRIDAYS, weekdays: [2, 5] } }).round).toBe(
      '2027-01-12',
    )
  })
})

describe('during a pause', () => {
  const TIME = '2027-01-10T10:00Z'
  const paused = answeredAt(aCommitment({ dueAt: '2027-01-07T08:00Z', repeat: DAILY }), NOW, {
    type: 'skip',
    until: '2027-03-01',
  })
  const resume = commitment => answeredAt(commitment, TIME, { type: 'reopen_round', round: undefined })

  test('an edit leaves the pause, which can still be ended and then has the new time', () => {
    const edited = edit(paused, TIME, { dueAt: iso('2027-03-01T09:00Z') })
    expect([edited.round, resume(edited).dueAt]).toEqual(['2027-03-01', iso('2027-01-11T09:00Z')])
    expect(resume(edit(paused, TIME, { leadMin: 30 })).nextCheckinAt).toBe(iso('2027-01-11T07:30Z'))
  })

  test('a time that was set during it does not outlast a later edit', () => {
    const resumed = resume(edit(paused, TIME, { dueAt: iso('2027-03-01T09:00Z') }))
    const edited = edit(resumed, '2027-01-10T11:00Z', { dueAt: iso('2027-01-11T07:00Z') })
    expect(openedAt(edited, '2027-03-01T07:00Z')).toMatchObject({
      round: '2027-03-01',
      dueAt: iso('2027-03-01T07:00Z'),
      state: 'needs_checkin',
    })
  })

  test('a due within it ends it there', () => {
    const edited = edit(paused, TIME, { dueAt: iso('2027-01-12T08:00Z') })
    expect([edited.round, nextRoundOf(edited, LONDON).round]).toEqual(['2027-01-12', '2027-01-13'])
    expect(roundOf(edited, '2027-01-11', LONDON).status).toBe('skipped')
  })
})

describe('in another zone', () => {
  const move = (commitment, time) => answeredAt(commitment, time, { type: 'move_to_local_time' }, NEW_YORK)

  test('a timed repeat keeps the clock on which it was set until it is moved to local time', () => {
    const away = answeredAt(report(), '2027-01-08T16:05Z', { type: 'done' }, NEW_YORK)
    expect([away.dueAt, isInOtherZone(away, NEW_YORK.timezone)]).toEqual([iso('2027-01-15T16:00Z'), true])
    const moved = move(away, '2027-01-09T10:00Z')
    expect([moved.dueAt, isInOtherZone(moved, NEW_YORK.timezone)]).toEqual([iso('2027-01-15T21:00Z'), false])
    expect(roundOf(moved, '2027-01-08', NEW_YORK.timezone).dueAt).toBe(FRIDAY.dueAt)
  })

  test('a round that is being asked about keeps its due, and the next is local', () => {
    const moved = move(report(), '2027-01-08T17:00Z')
    expect(moved).toMatchObject({ dueAt: FRIDAY.dueAt, state: 'needs_checkin' })
    expect(answeredAt(moved, '2027-01-08T17:01Z', { type: 'done' }, NEW_YORK).dueAt).toBe(
      iso('2027-01-15T21:00Z'),
    )
  })

  test('after a flight east, a round whose local time has passed asks at once and not in the night', () => {
    const [time, sydney] = ['2027-01-07T23:00Z', { timezone: 'Australia/Sydney' }]
    const done = answeredAt(aCommitment({ dueAt: '2027-01-07T08:00Z', repeat: DAILY }), '2027-01-07T08:05Z', {
      type: 'done',
    })
    const moved = answeredAt(done, time, { type: 'move_to_local_time' }, sydney)
    expect([moved.nextCheckinAt, nextRoundOf(moved, sydney.timezone).dueAt]).toEqual(
      [time, '2027-01-08T21:00Z'].map(iso),
    )
  })

  test('a zone with the same clock needs no move', () => {
    expect(isInOtherZone(report(), 'Europe/Dublin')).toBe(false)
  })
})
