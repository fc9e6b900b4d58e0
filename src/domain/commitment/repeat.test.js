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
import { defaultLeadFor, isInOtherZone, previewRounds, repeatOf, repeatProblem } from './repeat'
import { roundOf } from './rounds'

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

  test('a zone with the same clock needs no move', () => {
    expect(isInOtherZone(report(), 'Europe/Dublin')).toBe(false)
  })
})
