import { iso } from '../../testing/builders'
import { lived, onDay } from '../../testing/stories'
import { ON_TIME } from '../commitment/state'
import { outcomeOf } from './outcome'

// Unless a test says otherwise, the commitment is due on Thursday 7 January at 10:00 in London.

const done = (time, doneAt) => [time, { type: 'done', doneAt }]
const saidDoneAt = doneAt => ['2027-01-25T12:00Z', { type: 'set_done_time', doneAt }]
const moved = (time, dueAt) => [time, { type: 'reschedule', dueAt: iso(dueAt) }]
const LATE_TAP = done('2027-01-11T08:10Z')
const REOPENED = ['2027-01-12T09:00Z', { type: 'reopen' }]

test.each([
  ['early', false, [done('2027-01-07T08:00Z')]],
  ['onTime', false, [done('2027-01-07T10:15:59Z')]],
  ['onlyMarked', true, [done('2027-01-07T10:16Z')]],
  ['onTime', true, [LATE_TAP, saidDoneAt(ON_TIME)]],
  ['early', true, [LATE_TAP, saidDoneAt('2027-01-07T07:00Z')]],
  ['late', true, [LATE_TAP, saidDoneAt(ON_TIME), saidDoneAt('2027-01-09T07:00Z')]],
  ['early', true, [done('2027-01-11T08:10Z', '2027-01-06T16:00Z')]],
  ['onlyMarked', true, [LATE_TAP, saidDoneAt(ON_TIME), REOPENED, done('2027-01-12T09:05Z')]],
  ['notJudged', true, [LATE_TAP, REOPENED, done('2027-01-12T09:05Z'), saidDoneAt('2027-01-09T07:00Z')]],
  ['late', false, [['2027-01-11T08:10Z', { type: 'cancel' }]]],
  [
    'early',
    false,
    [LATE_TAP, REOPENED, moved('2027-01-12T09:01Z', '2027-01-14T10:00Z'), done('2027-01-13T09:00Z')],
  ],
])('the verdict is %s, and whether its time can be set is %s', (verdict, canSetDoneTime, steps) => {
  expect(outcomeOf(lived(steps))).toMatchObject({ verdict, canSetDoneTime })
})

test.each([
  ['2027-01-06T23:00Z', 'early'],
  ['2027-01-07T00:00Z', 'onTime'],
  ['2027-01-08T00:15Z', 'onTime'],
  ['2027-01-08T00:16Z', 'onlyMarked'],
])('on a day with no time, an answer at %s is %s', (time, verdict) => {
  expect(outcomeOf(lived([done(time)], onDay('2027-01-07'))).verdict).toBe(verdict)
})

test('a day with no time ends by the clock of the zone in which the answer was given', () => {
  const answeredIn = timezone => lived([done('2027-01-09T01:00Z')], onDay('2027-01-08'), { timezone })
  expect(outcomeOf(answeredIn('America/New_York')).verdict).toBe('onTime')
  expect(outcomeOf(answeredIn('Europe/London')).verdict).toBe('onlyMarked')
})

test.each([
  [
    'had passed',
    [moved('2027-01-21T10:00Z', '2027-01-21T11:00Z'), done('2027-01-21T10:00Z')],
    { unit: 'days', count: 14 },
  ],
  ['was still ahead', [moved('2027-01-06T11:00Z', '2027-01-21T11:00Z'), done('2027-01-07T09:00Z')], null],
  ['was never moved', [LATE_TAP], null],
  ['was the later one', [moved('2027-01-06T11:00Z', '2027-01-06T18:00Z'), LATE_TAP], null],
  [
    'had not passed at the time that the user gave',
    [moved('2027-01-21T10:00Z', '2027-01-21T11:00Z'), done('2027-01-21T10:00Z', '2027-01-07T09:00Z')],
    null,
  ],
])('where the first deadline %s', (name, steps, distance) => {
  expect(outcomeOf(lived(steps)).afterFirstDue).toEqual(distance)
})
