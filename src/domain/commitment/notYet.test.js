import { aCommitment, answeredAt, contextAt, DAILY, iso, NOW } from '../../testing/builders'
import { toIso } from '../time'
import { askAtProblem, askLaterOptions } from './notYet'

const NIGHT = { quietStart: '22:00', quietEnd: '07:00' }
const tender = aCommitment({ dueAt: '2027-01-29T12:00Z' })
const tablet = aCommitment({ dueAt: '2027-01-07T08:00Z', repeat: DAILY })

const optionsAt = (commitment, time, settings) =>
  askLaterOptions(commitment, contextAt(time, settings)).map(
    ({ key, at }) => `${key} ${toIso(at).slice(8, 16)}`,
  )

test('a Not yet with a time counts as one, asks then, and leaves the deadline', () => {
  const askAt = iso('2027-01-07T09:00Z')
  expect(answeredAt(tender, NOW, { type: 'not_yet', askAt })).toMatchObject({
    dueAt: tender.dueAt,
    nextCheckinAt: askAt,
    snoozeCount: 1,
  })
})

test.each([
  ['2027-01-06T17:29Z', {}, ['hour 06T18:29', 'evening 06T19:00']],
  ['2027-01-06T17:30Z', {}, ['hour 06T18:30', 'morning 07T09:00']],
  ['2027-01-06T21:30Z', NIGHT, ['hour 07T07:00', 'morning 07T09:00']],
])('at %s with %j the options are %j', (time, settings, expected) =>
  expect(optionsAt(tender, time, settings)).toEqual(expected),
)

test("a time that reaches the next round's check-in is not offered", () => {
  expect(optionsAt(tablet, '2027-01-07T20:00Z')).toEqual(['hour 07T21:00'])
})

test.each([
  ['past', '2027-01-06T09:00Z'],
  ['afterNextRound', '2027-01-08T08:00Z'],
  [null, '2027-01-08T07:59Z'],
])('the problem with a chosen time is %s', (problem, askAt) =>
  expect(askAtProblem(tablet, iso(askAt), contextAt(NOW))).toBe(problem),
)
