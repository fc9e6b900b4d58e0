import { aCommitment, contextAt, shownAt, iso, NOW } from '../../testing/builders'
import { catchUp } from './checkins'
import { eventsAsOf } from '../commitment/events'
import { advance } from '../commitment/lifecycle'
import { addNote } from '../commitment/notes'
import { toMs } from '../time'

const DUE = '2027-01-07T10:00Z'
const NUDGES = ['2027-01-08T10:00Z', '2027-01-09T10:00Z']
const LATER = contextAt('2027-01-09T12:00Z')

const kindsAt = (commitment, time) => eventsAsOf(commitment, time).map(event => event.kind)

test('a check-in is logged once, dated when it was due and not when the app noticed', () => {
  const commitment = catchUp(aCommitment(), shownAt([DUE], 'checkin'), LATER)
  expect(commitment.state).toBe('needs_checkin')
  expect(commitment.events.slice(1)).toMatchObject([{ kind: 'checkin_sent', at: iso(DUE), via: null }])
  expect(commitment.events[1].changes.fireAt).toBeUndefined()
  expect(catchUp(commitment, {}, LATER)).toBe(commitment)
})

test('quiet hours hold the notification and not the state', () => {
  const awaited = shownAt(['2027-01-07T12:00Z'], 'checkin').shown
  const morning = { quietStart: '09:00', quietEnd: '12:00' }
  const commitment = catchUp(aCommitment(), { awaited }, contextAt(DUE, morning))
  expect(commitment.state).toBe('needs_checkin')
  expect(commitment.events[1].changes.fireAt.to).toBe(iso('2027-01-07T12:00Z'))
})

test('each nudge that was shown is logged once and in order, also before a later note; a reminder never is', () => {
  const noted = addNote(catchUp(aCommitment(), {}, LATER), 'Waiting', LATER)
  const shown = shownAt([...NUDGES].reverse())
  const commitment = catchUp(noted, shown, LATER)
  expect(commitment.events.slice(2).map(event => event.note ?? event.at)).toEqual([
    ...NUDGES.map(iso),
    'Waiting',
  ])
  expect(catchUp(commitment, shown, LATER)).toBe(commitment)
  expect(catchUp(noted, shownAt(NUDGES, 'reminder'), LATER)).toBe(noted)
})

describe('after the clock went forward and back', () => {
  const ahead = addNote(catchUp(aCommitment(), shownAt(NUDGES), LATER), 'Typed in the future', LATER)
  const back = catchUp(ahead, {}, contextAt(NOW))

  test("the future's check-ins do not show, and the user's own entry does", () => {
    expect([back.state, kindsAt(back, NOW)]).toEqual(['active', ['created', 'note']])
  })

  test('the next answer drops them, and nothing else', () => {
    const answered = advance(back, { type: 'not_yet' }, contextAt(NOW))
    expect(answered.events.map(event => event.kind)).toEqual(['created', 'not_yet', 'note'])
  })

  test('if it was the later time that was right, they are all there again, once', () => {
    const again = catchUp(addNote(back, 'Typed meanwhile', contextAt(NOW)), shownAt(NUDGES), LATER)
    expect(again.state).toBe('needs_checkin')
    expect(kindsAt(again, toMs('2027-02-01')).join()).toBe(
      'created,note,checkin_sent,checkin_sent,checkin_sent,note',
    )
  })
})
