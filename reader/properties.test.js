import assert from 'node:assert/strict'
import { it } from 'node:test'
import * as fc from 'fast-check'
import { DateTime } from 'luxon'
import { rulesReader } from './index.js'
import { firstMatchFrom } from './repeatDates.js'
import { lengthOf, MAX_TITLE_LENGTH } from './wording.js'

const holds = (arbitraries, check) =>
  fc.assert(fc.property(...arbitraries, check), { numRuns: 1000, seed: 1 })
const oneOf = list => fc.constantFrom(...list.split(/\s*\|\s*/))

const settings = fc.record({
  now: fc.date({ min: new Date('2020-01-01'), max: new Date('2040-01-01'), noInvalidDate: true }),
  timezone: oneOf('UTC+1 | America/Santiago | Australia/Lord_Howe | America/Chicago'),
})

const WORDS =
  `call Noor at by on in the next last before to not done cancel push 0 1 5 12 31 99 9999 5th 24:00 3pm 1/2
  31/2/27 half quarter week days hours Friday may tonight noon Easter end of 's , - . ( " constructor İ 🎉 every
  remind me reminder for meeting set a I'll hi so soup today's at5 tomorrow9 seconds
  each other until starting except monthly Mondays times twice * PST`.split(/\s+/)
const jumbles = fc
  .array(fc.constantFrom(...WORDS), { minLength: 1, maxLength: 12 })
  .map(words => words.join(' '))
const anyText = fc.oneof(jumbles, fc.string({ unit: 'grapheme', minLength: 1, maxLength: 200 }))

const sentences = fc.record({
  opener: oneOf(" | remind me to | I'll | please"),
  task: oneOf('send Noor the budget | hand the form in | read | book room 12 | pay the roofer'),
  time: oneOf(
    ' | tomorrow | by Friday | at 4 | in 2 hours | on 21 May at 9am | next week | every Monday | tonight',
  ),
})
const textOf = ({ opener, task, time }, addition = '') =>
  [opener, task, addition, time].filter(Boolean).join(' ')

const wordsOf = text => text.toLowerCase().match(/[\p{L}\p{M}\d]+/gu) ?? []

it('every word of a title is a whole word of the text', () => {
  holds([fc.oneof(jumbles, sentences.map(textOf)), settings], (text, setting) => {
    const typed = wordsOf(text)
    for (const word of wordsOf(rulesReader.parse({ text, ...setting }).title))
      assert.ok(typed.includes(word), word)
  })
})

function assertSameDue(text, longer, setting) {
  const [plain, added] = [text, longer].map(each => rulesReader.parse({ text: each, ...setting }))
  assert.deepEqual([added.dueAt, added.dueDay], [plain.dueAt, plain.dueDay])
}

it('a quoted phrase or a link does not change the due time', () => {
  const additions =
    oneOf(`"Monday at 9" | “see you tomorrow” | 'every Sunday' | https://example.org/2031-04-06?at=10:30
    | example.org/friday/3pm | notes_6-4-2031.txt`)
  holds([sentences, additions, settings], (sentence, addition, setting) =>
    assertSameDue(textOf(sentence), textOf(sentence, addition), setting),
  )
})

it('a greeting does not change the due time', () => {
  const greetings = oneOf(
    'Hi Ana, | Good morning! | Happy Friday! | Morning all, | Hello, lovely to see you today.',
  )
  holds([sentences, greetings, settings], (sentence, greeting, setting) =>
    assertSameDue(textOf(sentence), `${greeting} ${textOf(sentence)}`, setting),
  )
})

it('offers only whole minutes that are ahead, and fields that fit', () => {
  holds([fc.oneof(anyText, sentences.map(textOf)), settings], (text, setting) => {
    const { title, forWhom, dueAt } = rulesReader.parse({ text, ...setting })
    const moved = rulesReader.reply({
      text,
      ...setting,
      commitment: { title, dueAt: setting.now.toISOString() },
    })
    assert.ok(lengthOf(title) <= MAX_TITLE_LENGTH && (title || !text.trim()))
    assert.ok(forWhom === null || forWhom.length <= 80)
    for (const due of [dueAt, moved.dueAt].filter(Boolean))
      assert.ok(new Date(due) > setting.now && due.endsWith(':00.000Z'))
  })
})

it('the first round of a repeat is ahead, on its pattern and within its end', () => {
  const repeats = fc.tuple(
    oneOf(`daily | every 3 days | every other Friday | weekdays | monthly | on the 31st of every month
      | every last Sunday | every 29 February | at the end of each quarter | every night but Monday`),
    oneOf(' | at 8 | at midnight | at 2:30am | in the evening | 9am JST'),
    oneOf(' | starting tomorrow | from next month | until June | for 6 weeks | next week'),
  )
  holds([repeats, settings], (parts, setting) => {
    const { dueAt, repeat } = rulesReader.parse({ text: `stretch ${parts.join(' ')}`, ...setting })
    if (!repeat) return
    const first = DateTime.fromISO(dueAt, { zone: setting.timezone }).toISODate()
    assert.ok(new Date(dueAt) > setting.now)
    assert.equal(firstMatchFrom(repeat, first), first)
    assert.ok(!repeat.until || repeat.until >= first)
  })
})
