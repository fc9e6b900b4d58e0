import { aCommitment, contextAt, iso, NOW } from '../../testing/builders'
import { catchUp } from '../schedule/checkins'
import { advance } from './lifecycle'
import { ON_TIME } from './state'
import { toMs } from '../time'

const NIGHT = { quietStart: '22:00', quietEnd: '07:00' }
const FRIDAY = { dueDay: '2027-01-08', dueAt: iso('2027-01-08T09:00Z') }
const LATE = '2027-01-07T12:00Z'

const asked = fields => catchUp(aCommitment(fields), {}, contextAt(LATE))
const apply = (commitment, action, time = LATE, settings) =>
  advance(commitment, action, contextAt(time, settings))
const edit = (commitment, fields, time) => apply(commitment, { ...commitment, ...fields, type: 'edit' }, time)
const last = commitment => commitment.events.at(-1)

describe('creating', () => {
  test('the check-in is the lead before the due time, or at it if that has passed', () => {
    expect(aCommitment({ leadMin: 60 }).nextCheckinAt).toBe(iso('2027-01-07T09:00Z'))
    expect(aCommitment({ leadMin: 60, dueAt: '2027-01-06T10:30Z' }).nextCheckinAt).toBe(
      iso('2027-01-06T10:30Z'),
    )
  })

  test('an empty title or a time that is not ahead makes nothing', () => {
    expect(aCommitment({ rawText: ' \u200b\n' })).toBeNull()
    expect(aCommitment({ dueAt: '2027-01-06T10:00Z' })).toBeNull()
  })

  test('long words stay whole beside their shortened title', () => {
    const rawText = 'word '.repeat(100).trim()
    expect(aCommitment({ rawText })).toMatchObject({ rawText, title: `${'word '.repeat(24).trim()}…` })
  })
})

describe('answering', () => {
  test.each([
    ['done', 'done'],
    ['cancel', 'cancelled'],
  ])('%s resolves it, and nothing but Reopen applies afterwards', (type, state) => {
    const resolved = apply(asked(), { type })
    expect(resolved).toMatchObject({ state, resolvedAt: iso(LATE), nextCheckinAt: null })
    for (const next of ['done', 'cancel', 'not_yet', 'reschedule', 'edit']) {
      expect(apply(resolved, { type: next, title: 'New', dueAt: iso('2027-02-01T10:00Z') })).toBe(resolved)
    }
  })

  test('Not yet asks in exactly 24 hours, also across a clock change, and leaves the due time', () => {
    const before = asked()
    expect(apply(before, { type: 'not_yet' }, '2027-03-27T12:00Z')).toMatchObject({
      state: 'active',
      snoozeCount: 1,
      dueAt: before.dueAt,
      nextCheckinAt: iso('2027-03-28T12:00Z'),
    })
  })

  test('each Not yet in one night records that it asks again when quiet hours end', () => {
    const first = apply(asked(), { type: 'not_yet' }, '2027-01-07T22:30Z', NIGHT)
    const second = apply(first, { type: 'not_yet' }, '2027-01-07T23:30Z', NIGHT)
    expect(last(second).changes.nextCheckinAt.to).toBe(iso('2027-01-09T07:00Z'))
  })

  test('Reschedule needs a time ahead, and keeps the count of Not yet', () => {
    const before = apply(asked({ leadMin: 30 }), { type: 'not_yet' })
    expect(apply(before, { type: 'reschedule', dueAt: iso(LATE) })).toBe(before)
    const after = apply(before, { type: 'reschedule', dueAt: iso('2027-01-10T10:00Z') })
    expect(after).toMatchObject({ snoozeCount: 1, nextCheckinAt: iso('2027-01-10T09:30Z') })
    expect(last(after).changes.dueAt).toEqual({ from: before.dueAt, to: after.dueAt })
  })

  test('Reopen moves a due time that has passed to an hour from now, and leaves one that is ahead', () => {
    const done = apply(aCommitment(), { type: 'done' }, NOW)
    expect(apply(done, { type: 'reopen' })).toMatchObject({
      state: 'active',
      resolvedAt: null,
      dueAt: iso('2027-01-07T13:00Z'),
    })
    expect(apply(done, { type: 'reopen' }, NOW)).toMatchObject({
      dueAt: done.dueAt,
      nextCheckinAt: done.dueAt,
    })
  })
})

describe('editing', () => {
  test('words, or the lead of an overdue commitment, leave its state and times alone', () => {
    const before = asked()
    const after = edit(before, { title: 'Send it', forWhom: ' Priya ', leadMin: 60 })
    expect(after).toMatchObject({
      state: 'needs_checkin',
      nextCheckinAt: before.nextCheckinAt,
      forWhom: 'Priya',
    })
    expect(Object.keys(last(after).changes)).toEqual(['title', 'forWhom', 'leadMin'])
    expect(last(after).via).toBe('edit')
  })

  test('a new due time, or a new lead while it is ahead, recomputes the check-in', () => {
    expect(edit(asked(), { dueAt: iso('2027-01-09T10:00Z') }).state).toBe('active')
    expect(edit(aCommitment(), { leadMin: 60 }, NOW).nextCheckinAt).toBe(iso('2027-01-07T09:00Z'))
  })

  test.each([
    {},
    { title: ' Send  the proposal ', forWhom: ' ' },
    { title: '' },
    { dueAt: iso('2027-01-07T11:00Z') },
  ])('an edit of %j changes and logs nothing', fields => {
    const before = asked()
    expect(edit(before, fields)).toBe(before)
  })
})

describe('no move that never happened', () => {
  // Release 1.0.0 stored the seconds of "+1 h".
  const withSeconds = { ...aCommitment(), dueAt: iso('2027-01-07T10:00:37Z') }

  test.each([
    ['its own time', aCommitment({ leadMin: 1380 }), { dueAt: iso('2027-01-07T10:00Z') }],
    ['the time it shows', withSeconds, { dueAt: iso('2027-01-07T10:00Z') }],
    ['its own day', aCommitment(FRIDAY), { ...FRIDAY, dueAt: iso('2027-01-08T17:00Z') }],
  ])('Reschedule or Edit to %s logs nothing', (name, commitment, due) => {
    const before = catchUp(commitment, {}, contextAt('2027-01-06T12:00Z'))
    expect(apply(before, { type: 'reschedule', ...due }, '2027-01-06T12:00Z')).toBe(before)
    expect(edit(before, due, '2027-01-06T12:00Z')).toBe(before)
  })

  test('a new lead keeps the due time to the second, and a time that is set is a whole minute', () => {
    expect(last(edit(withSeconds, { leadMin: 60 }, NOW)).changes.dueAt).toBeUndefined()
    expect(aCommitment({ dueAt: '2027-01-07T10:00:37Z' }).dueAt).toBe(iso('2027-01-07T10:00Z'))
    const done = apply(aCommitment(), { type: 'done' })
    expect(apply(done, { type: 'reopen' }, '2027-01-07T12:00:37Z').dueAt).toBe(iso('2027-01-07T13:00Z'))
  })
})

describe('a day with no time', () => {
  test.each([
    [60, 0, '2027-01-08T09:00Z'],
    [1440, 1440, '2027-01-07T09:00Z'],
  ])('a lead of %i minutes is %i, and asks at %s', (chosen, leadMin, at) => {
    expect(aCommitment({ ...FRIDAY, leadMin: chosen })).toMatchObject({ leadMin, nextCheckinAt: iso(at) })
  })

  test('a lead in days asks in the morning also across a clock change', () => {
    const monday = { dueDay: '2027-03-29', dueAt: '2027-03-29T08:00Z', leadMin: 2880 }
    expect(aCommitment(monday).nextCheckinAt).toBe(iso('2027-03-27T09:00Z'))
  })

  test('it can be set until it ends, and then asks later that day', () => {
    expect(aCommitment(FRIDAY, toMs('2027-01-08T12:00Z'))).toMatchObject({
      dueDay: '2027-01-08',
      nextCheckinAt: iso('2027-01-08T17:00Z'),
    })
    expect(aCommitment(FRIDAY, toMs('2027-01-09T00:00Z'))).toBeNull()
  })

  test('a chosen time clears it, even the instant that was behind it', () => {
    const after = apply(aCommitment(FRIDAY), { type: 'reschedule', dueAt: FRIDAY.dueAt })
    expect(last(after).changes).toEqual({ dueDay: { from: '2027-01-08', to: null } })
  })

  test('Reopen keeps it while it lasts, and clears it afterwards', () => {
    const done = apply(aCommitment(FRIDAY), { type: 'done' })
    expect(apply(done, { type: 'reopen' }, '2027-01-08T20:00Z')).toMatchObject({
      dueDay: '2027-01-08',
      nextCheckinAt: iso('2027-01-08T21:00Z'),
    })
    expect(apply(done, { type: 'reopen' }, '2027-01-09T08:00Z')).toMatchObject({
      dueDay: null,
      dueAt: iso('2027-01-09T09:00Z'),
    })
  })
})

test('when it was done can be given and corrected, never after the answer, and goes with a Reopen', () => {
  const done = apply(asked(), { type: 'done' })
  const date = (commitment, doneAt) =>
    apply(commitment, { type: 'set_done_time', doneAt }, '2027-01-09T12:00Z')
  const dated = date(date(done, ON_TIME), iso('2027-01-07T11:00Z'))
  expect(dated).toMatchObject({ resolvedAt: iso(LATE), doneAt: iso('2027-01-07T11:00Z') })
  expect(last(dated)).toMatchObject({ kind: 'edited', changes: { doneAt: { from: ON_TIME } } })
  expect(date(done, iso('2027-01-07T12:01Z'))).toBe(done)
  for (const other of [asked(), apply(asked(), { type: 'cancel' })]) expect(date(other, ON_TIME)).toBe(other)
  expect(apply(dated, { type: 'reopen' }).doneAt).toBeNull()
})
