import assert from 'node:assert/strict'
import { test } from 'node:test'
import { hasRightWording, judge } from './judge.js'

const timezone = 'America/New_York'
const FRIDAYS = { unit: 'week', every: 1, weekdays: [5] }
const FRIDAY = { dueAt: ['2027-01-08'] }
// This is 23:30 on Friday 8 January in New York.
const dueAt = '2027-01-09T04:30:00.000Z'
const READING = { dueAt, repeats: false, repeat: null, leadMin: null, confidence: 0.9 }
const repeating = repeat => ({ repeats: true, repeat })

for (const [name, expect, reading, verdict] of [
  ['a time within the labelled day', FRIDAY, {}, 'right'],
  ['a time at the end of a period', { dueAt: ['2027-01-08T17:00/2027-01-08T23:30'] }, {}, 'right'],
  ['a time that is a minute off', { dueAt: ['2027-01-08T23:29', '2027-01-08T23:31'] }, {}, 'wrong'],
  ['a doubted time', FRIDAY, { confidence: 0.3 }, 'declined'],
  ['a time where the words give none', { dueAt: null }, {}, 'wrong'],
  ['no time where the words give none', { dueAt: null }, { dueAt: null }, 'right'],
  ['a dropped lead', { ...FRIDAY, leadMin: 60 }, {}, 'wrong'],
  ['a made-up lead', FRIDAY, { leadMin: 60 }, 'wrong'],
  ['a made-up repeat', FRIDAY, repeating(FRIDAYS), 'wrong'],
  ['a repeat read as a one-off', { ...FRIDAY, repeat: FRIDAYS }, {}, 'wrong'],
  ['a repeat with no pattern', { ...FRIDAY, repeat: FRIDAYS }, repeating(null), 'declined'],
  ['a repeat without its end', { ...FRIDAY, repeat: { ...FRIDAYS, count: 2 } }, repeating(FRIDAYS), 'wrong'],
  [
    'an end given in one of its two forms',
    { ...FRIDAY, repeat: { ...FRIDAYS, count: 2, until: '2027-01-15' } },
    repeating({ ...FRIDAYS, count: 2 }),
    'right',
  ],
  ['a pattern where none fits', { ...FRIDAY, repeat: 'unsupported' }, repeating(FRIDAYS), 'wrong'],
]) {
  test(`${name} is ${verdict}`, () => {
    assert.equal(judge({ timezone, expect }, { ...READING, ...reading }), verdict)
  })
}

test('a reply is judged by its action and then by its time', () => {
  const sentence = { timezone, commitment: {}, expect: { action: ['reschedule'], ...FRIDAY } }
  assert.equal(judge(sentence, { action: 'reschedule', dueAt }), 'right')
  assert.equal(judge(sentence, { action: 'reschedule', dueAt: null }), 'declined')
  assert.equal(judge(sentence, { action: 'unknown' }), 'declined')
  assert.equal(judge(sentence, { action: 'reschedule', dueAt: '2027-01-09T05:00:00.000Z' }), 'wrong')
  assert.equal(judge(sentence, { action: 'done' }), 'wrong')
})

test('wording is right only if both the title and the person are', () => {
  const sentence = { expect: { titleHas: ['call'], titleLacks: ['friday'], forWhom: ['ann'] } }
  assert.equal(hasRightWording(sentence, { title: 'Call Ann', forWhom: 'Ann' }), true)
  assert.equal(hasRightWording(sentence, { title: 'Call Ann Friday', forWhom: 'Ann' }), false)
  assert.equal(hasRightWording(sentence, { title: 'Call Ann', forWhom: null }), false)
})
