import assert from 'node:assert/strict'
import { test } from 'node:test'
import { lengthOf, shorten, taskOf } from './wording.js'

for (const [title, task] of [
  ['Call mum', 'call mum'],
  ['QA the build', 'QA the build'],
  ['WhatsApp Sam', 'WhatsApp Sam'],
  ["I'll send the deck.", 'send the deck'],
  ['i’ll Send it!!', 'send it'],
  ['I need to e-mail Zoë?', 'e-mail Zoë'],
  ['E-mail Tom', 'e-mail Tom'],
  ['I’m gonna fix it', 'fix it'],
  ["I promised Sam I'd send the deck", 'send the deck'],
  ["John's present", "John's present"],
  ['Ask “why?”', 'ask “why”'],
  ['?', '?'],
]) {
  test(`"${title}" completes the question as "${task}"`, () => assert.equal(taskOf(title).task, task))
}

for (const title of [
  'Return the drill',
  'book the van',
  'Board the ferry',
  'Resend it',
  'digitise my tapes',
  'pay Sam 4pm',
  'Read the next chapter',
])
  test(`"${title}" opens with a verb`, () => assert.equal(taskOf(title).opensWithVerb, true))

for (const title of [
  'dentist at 3',
  'board pack for Helen',
  'Sarah birthday present',
  'Book club',
  'call with Sam',
  'Water bill',
  'Ring mum. She is upset',
  'Call mum tomorrow 6pm',
  "Print tonight's menu",
  'pay Sam next Friday',
  'Check the oven in 20 mins',
])
  test(`"${title}" is quoted as typed`, () =>
    assert.deepEqual(taskOf(title), { task: title, opensWithVerb: false }))

test('short text is only put on one line', () => {
  assert.equal(shorten(' Call\n mum ', 120), 'Call mum')
  assert.equal(shorten('😀'.repeat(120), 120), '😀'.repeat(120))
})

test('long text is cut at a word', () =>
  assert.equal(shorten('one two three, four five', 17), 'one two three…'))

for (const symbol of ['😀', '👨‍👩‍👧‍👦', '🇬🇧', '👍🏽', '1️⃣', '日']) {
  test(`a run of ${symbol} is never cut inside one`, () => {
    const title = shorten(symbol.repeat(130), 120)
    assert.equal(title.replaceAll(symbol, ''), '…')
    assert.ok(lengthOf(title) <= 120 && lengthOf(title) > 110)
  })
}
