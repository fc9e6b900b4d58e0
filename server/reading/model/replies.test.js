import assert from 'node:assert/strict'
import { test } from 'node:test'
import { replyFromAnswer, replyQuestion } from './replies.js'

const INPUT = {
  text: 'las palabras',
  commitment: { title: 'Call mum', dueAt: '2027-01-06T16:00:00Z' },
  now: new Date('2027-01-06T12:00:00Z'),
  timezone: 'Europe/London',
}
const NO_TIMES = { dueAt: null, dueDay: null, askAt: null, doneAt: null }

const read = (action, english, input) =>
  replyFromAnswer({ action, when: { quote: 'las palabras', english } }, { ...INPUT, ...input })

for (const [action, english, expected] of [
  ['reschedule', 'tomorrow morning', { dueAt: '2027-01-07T09:00:00.000Z' }],
  ['reschedule', 'Friday', { dueAt: '2027-01-08T16:00:00.000Z' }],
  ['reschedule', '1 January 9999', {}],
  ['reschedule', 'Monday 8 January', {}],
  ['remind', 'in 20 minutes', { action: 'not_yet', askAt: '2027-01-06T12:20:00.000Z' }],
  ['done', 'yesterday at 4pm', { doneAt: '2027-01-05T16:00:00.000Z' }],
  ['done', 'tomorrow at 4pm', {}],
  ['not_yet', 'Friday', {}],
  ['cancel', 'Friday', {}],
]) {
  test(`${action} with "${english}" gives ${JSON.stringify(expected)}`, () => {
    assert.deepEqual(read(action, english), { action, ...NO_TIMES, ...expected })
  })
}

test('a day with no time stays one', () => {
  const commitment = { ...INPUT.commitment, dueDay: '2027-01-06' }
  assert.equal(read('reschedule', 'Friday', { commitment }).dueDay, '2027-01-08')
})

test('without a zone, a clock time gives no instant', () => {
  assert.equal(read('reschedule', 'Friday at 3pm', { timezone: undefined }).dueAt, null)
})

test('the times in the examples that the model is shown can all be read', () => {
  for (const { input, answer } of replyQuestion.examples) {
    const { dueAt, askAt, doneAt } = replyFromAnswer(replyQuestion.schema.parse(answer), {
      ...INPUT,
      text: input.reply,
    })
    assert.equal(Boolean(dueAt ?? askAt ?? doneAt), Boolean(answer.when), input.reply)
  }
})
