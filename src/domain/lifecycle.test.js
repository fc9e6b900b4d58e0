import { aCommitment, contextAt, iso, NOW } from '../testing/builders'
import { catchUp } from './checkins'
import { advance } from './lifecycle'
import { annotate } from './notes'

const NIGHT = { quietStart: '22:00', quietEnd: '07:00' }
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

describe('coming due', () => {
  test('it is logged once, dated when it was due and not when the app noticed', () => {
    const commitment = asked()
    expect(commitment.state).toBe('needs_checkin')
    expect(last(commitment)).toMatchObject({ kind: 'checkin_sent', at: iso('2027-01-07T10:00Z'), via: null })
    expect(catchUp(commitment, {}, contextAt('2027-01-09T10:00Z'))).toBe(commitment)
  })

  test('quiet hours hold the notification and not the state', () => {
    const commitment = catchUp(
      aCommitment({ dueAt: '2027-01-06T23:30Z' }),
      [],
      contextAt('2027-01-06T23:30Z', NIGHT),
    )
    expect(commitment.state).toBe('needs_checkin')
    expect(last(commitment).changes.fireAt.to).toBe(iso('2027-01-07T07:00Z'))
  })

  test('each repeat that fired is logged once, in order', () => {
    const repeats = ['2027-01-09T10:00Z', '2027-01-08T10:00Z'].map(iso)
    const context = contextAt('2027-01-09T12:00Z')
    const commitment = catchUp(aCommitment(), repeats, context)
    expect(commitment.events.slice(2).map(event => event.at)).toEqual([repeats[1], repeats[0]])
    expect(catchUp(commitment, repeats, context)).toBe(commitment)
  })
})

describe('answering', () => {
  test.each([
    ['done', 'done'],
    ['cancel', 'cancelled'],
  ])('%s ends the watch, and nothing but Reopen applies afterwards', (type, state) => {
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

test("a note goes on one's own entries, but not on a check-in or a reply", () => {
  const commitment = apply(asked(), { type: 'done', reply: 'sent it' })
  const [created, checkin, reply] = commitment.events
  const noted = (event, text, one = commitment) => annotate(one, event.id, text, contextAt(LATE))
  expect(noted(created, ' Why ').events[0].note).toBe('Why')
  expect(noted(created, ' ', noted(created, 'Why')).events[0].note).toBeNull()
  expect(noted(checkin, 'Why')).toBe(commitment)
  expect(noted(reply, 'Why')).toBe(commitment)
})
