import { aCommitment, contextAt, FRIDAYS, NOW } from '../../../testing/builders'
import { EVERY_FRIDAY_AT_16, formatAt, lived, NIGHT, onDay } from '../../../testing/stories'
import { describeDue, describeLead, describeNotYets, describePattern, ownWordsOf } from './describeCommitment'

test.each([
  ['Europe/London', {}, 'Due tomorrow, 10:00'],
  ['Europe/Lisbon', {}, 'Due tomorrow, 10:00'],
  ['America/New_York', {}, 'Due tomorrow, 05:00 · 10:00 London time'],
  ['Pacific/Kiritimati', {}, 'Due tomorrow, 00:00 · Thu 10:00 London time'],
  ['America/New_York', onDay('2027-01-07'), 'Due tomorrow, any time'],
])('a deadline that was set in London reads in %s: %#', (timezone, fields, words) => {
  expect(describeDue(aCommitment(fields), { moves: 0 }, formatAt(contextAt(NOW, { timezone })))).toBe(words)
})

test.each([
  ['4 left', []],
  ['2 left', [['2027-01-22T17:00Z']]],
  ['6 left', [['2027-01-22T17:00Z', { type: 'edit', repeat: { ...FRIDAYS, count: 6 } }]]],
  ['the last one', [['2027-01-29T17:00Z']]],
  ['until 29 Jan', [['2027-01-29T17:00Z', { type: 'done' }]]],
])('a series of four rounds comes to read "%s"', (end, steps) => {
  const commitment = lived(steps, { ...EVERY_FRIDAY_AT_16, repeat: { ...FRIDAYS, count: 4 } })
  expect(describePattern(commitment, formatAt(contextAt(NOW)))).toBe(`Every Friday, 16:00, ${end}`)
})

test('the lead is named only while a check-in will come at it', () => {
  const lead = (fields, steps = [], settings) =>
    describeLead(lived(steps, fields), contextAt(steps.at(-1)?.[0] ?? NOW, settings))
  expect(lead({ leadMin: 60 })).toBe('Check in 1 hour before')
  expect(lead({ leadMin: 1440, ...onDay('2027-01-13') })).toBe('Check in the day before')
  expect([
    lead({ leadMin: 0 }),
    lead({ leadMin: 1440 }),
    lead({ leadMin: 180, dueAt: '2027-01-07T09:00Z' }, [], NIGHT),
    lead({ leadMin: 60 }, [[NOW, { type: 'not_yet' }]]),
    lead({ leadMin: 60 }, [['2027-01-07T09:30Z']]),
    lead({ leadMin: 60 }, [[NOW, { type: 'done' }]]),
  ]).toEqual(Array(6).fill(false))
})

test('"not yet" is counted only against a limit', () => {
  const count = (snoozeCount, hasPro) => describeNotYets({ ...aCommitment(), snoozeCount }, hasPro)
  expect([count(2, false), count(2, true), count(4, false)]).toEqual([
    '2 of 3 “not yet” used',
    false,
    'No free “not yet” left',
  ])
})

test("the user's words are shown only where they differ from the title", () => {
  expect(ownWordsOf({ title: 'Call mum', rawText: 'call  mum.' })).toBe(false)
  expect(ownWordsOf({ title: 'Call mum', rawText: 'Call mum at 6' })).toBe('Call mum at 6')
})
