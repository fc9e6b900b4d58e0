import assert from 'node:assert/strict'
import { it } from 'node:test'
import * as fc from 'fast-check'
import { rulesReader } from './index.js'
import { all, parse, table } from './testing.js'

const fields = text => {
  const { title, forWhom, due, confidence } = parse(text)
  return { title, forWhom, due, isOffered: confidence >= 0.5 }
}

table(
  'case, spacing and spelling change nothing',
  fields,
  all({ title: 'Call mum', forWhom: 'mum', due: '2027-03-14 18:00', isOffered: true }, [
    'Call mum Sunday 6pm',
    'CALL MUM SUNDAY 6PM',
    '  call\u00a0mum \t sunday  6\u202fp.m. ',
    'I’ll call mum on Sun. at six o’clock',
    'call mum (14 March, １８：００)',
  ]),
)

table(
  'text with no task and no date',
  text => fields(text).isOffered,
  all(false, ['???', 'hello', 'sdfgh', 'set a reminder']),
)

const WORDS =
  `call Noor at by on in the next last before to not done cancel push 0 1 5 12 31 99 9999 5th 24:00 3pm 1/2
  31/2/27 half quarter week days hours Friday may tonight noon Easter end of 's , - constructor İ 🎉`.split(
    /\s+/,
  )

it('keeps its contract for any text, time and zone', () => {
  const requests = fc.record({
    text: fc.oneof(
      fc.array(fc.constantFrom(...WORDS), { minLength: 1, maxLength: 12 }).map(words => words.join(' ')),
      fc.string({ unit: 'grapheme', minLength: 1, maxLength: 200 }),
    ),
    now: fc.date({ min: new Date('2020-01-01'), max: new Date('2040-01-01'), noInvalidDate: true }),
    timezone: fc.constantFrom('UTC+1', 'America/Santiago', 'Australia/Lord_Howe', 'America/Chicago'),
  })
  const keepsContract = request => {
    const { title, forWhom, dueAt } = rulesReader.parse(request)
    const moved = rulesReader.reply({ ...request, commitment: { title, dueAt: request.now.toISOString() } })
    assert.ok(title.length >= 1 && [...title].length <= 120)
    assert.ok(forWhom === null || forWhom.length <= 80)
    for (const due of [dueAt, moved.dueAt]) assert.ok(due === null || new Date(due) > request.now)
  }
  fc.assert(fc.property(requests, keepsContract), { numRuns: 2000, seed: 1 })
})
