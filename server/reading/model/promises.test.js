import assert from 'node:assert/strict'
import { test } from 'node:test'
import { promiseFromAnswer, promiseQuestion } from './promises.js'

// It is a Saturday, and London's clocks go forward that night.
const HERE = { now: new Date('2027-03-27T12:00:41Z'), timezone: 'Europe/London' }
const TEXT = "Llevar el café a casa de Ana's mañana, avísame antes"
const RULES_READING = { title: 'Title by the rules', forWhom: 'Person by the rules' }
const ANSWER = { when: null, lead: null, title: 'Llevar el café', forWhom: null }

const read = (fields, input) =>
  promiseFromAnswer({ ...ANSWER, ...fields }, { ...HERE, text: TEXT, ...input }, RULES_READING)
const readTime = (english, input) => read({ when: { quote: 'mañana', english } }, input)

test("the built-in reader turns the model's words into an instant or a day", () => {
  for (const [english, dueAt, dueDay = null] of [
    ['tomorrow at 6pm', '2027-03-28T17:00:00.000Z'],
    ['tomorrow', '2027-03-28T08:00:00.000Z', '2027-03-28'],
    ['in 24 hours', '2027-03-28T12:00:00.000Z'],
  ]) {
    const reading = readTime(english)
    assert.deepEqual([reading.dueAt, reading.dueDay], [dueAt, dueDay], english)
  }
  assert.equal(readTime('4/5', { locale: 'en-US' }).dueDay, '2027-04-05')
})

test("the built-in reader turns the model's words into a pattern", () => {
  const { dueAt, repeats, repeat } = readTime('every Friday at 4pm')
  assert.deepEqual([dueAt, repeats], ['2027-04-02T15:00:00.000Z', true])
  assert.deepEqual(repeat, { unit: 'week', every: 1, weekdays: [5] })
})

test('a time that is impossible, past or unclear is a failure', () => {
  for (const english of ['Monday 30 March', '1 January 9999', '30 February', 'yesterday', 'mañana', '']) {
    assert.throws(() => readTime(english), { reason: 'unreadable_time' }, english)
  }
})

test("a title or a person that is not from the user's words gives way to the rules'", () => {
  for (const title of ['Bring the coffee', 'Llevar el café a Pedro', '…', 'Llevar '.repeat(18)]) {
    assert.equal(read({ title }).title, RULES_READING.title, title)
  }
  for (const forWhom of ['Pedro', 'An']) assert.equal(read({ forWhom }).forWhom, RULES_READING.forWhom)
})

test("case, accents, a possessive and a script without spaces do not hide the user's words", () => {
  const { title, forWhom } = read({ title: 'llevar el\ncafe', forWhom: 'Ana' })
  assert.deepEqual([title, forWhom], ['llevar el cafe', 'Ana'])
  assert.equal(read({ title: '给老师打电话' }, { text: '明天下午给老师打电话' }).title, '给老师打电话')
})

test('a lead counts only if the words ask for it, and only up to 7 days', () => {
  const leadMin = (amount, unit, quote = 'avísame antes') => read({ lead: { quote, amount, unit } }).leadMin
  assert.deepEqual([leadMin(1.5, 'hours'), leadMin(2, 'days'), leadMin(1, 'weeks')], [90, 2880, 10080])
  assert.deepEqual(
    [leadMin(8, 'days'), leadMin(-1, 'hours'), leadMin(1, 'days', 'a day')],
    [null, null, null],
  )
})

test('words that are no promise get no confidence', () => {
  const { title, dueAt, confidence } = read({ title: null })
  assert.deepEqual([title, dueAt, confidence], [RULES_READING.title, null, 0])
})

test('the examples that the model is shown pass the checks themselves', () => {
  for (const { input, answer } of promiseQuestion.examples.filter(example => example.answer.title)) {
    const { title, forWhom, dueAt, leadMin } = read(promiseQuestion.schema.parse(answer), input)
    assert.deepEqual(
      [title, forWhom, Boolean(dueAt), Boolean(leadMin)],
      [answer.title, answer.forWhom, Boolean(answer.when), Boolean(answer.lead)],
    )
  }
})
