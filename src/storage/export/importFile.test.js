import * as fc from 'fast-check'
import { Buffer } from 'node:buffer'
import { catchUp } from '../../domain/schedule/checkins'
import { dueOnDay } from '../../domain/commitment/due'
import { commitmentsToStore, MAX_FILE_MB, planImport } from '../../domain/importing/planImport'
import { advance } from '../../domain/commitment/lifecycle'
import { ON_TIME } from '../../domain/commitment/state'
import { addNote, annotate } from '../../domain/commitment/notes'
import { DAY, toIso } from '../../domain/time'
import { aCommitment, contextAt, FRIDAYS, shownAt, NOW } from '../../testing/builders'
import { createFiles } from '../../testing/fakeFiles'
import { createClock } from '../../testing/standIns'
import { CURRENT_FORMAT } from '../formats/migrations'
import { exportText, shareExport } from './exportFile'
import { chooseExport, parseExport } from './importFile'

const textOf = (all, damaged = []) =>
  exportText(
    {
      commitments: {
        ids: all.map(one => one.id),
        entities: Object.fromEntries(all.map(one => [one.id, one])),
      },
      damaged,
    },
    NOW,
  )
const takenIn = text =>
  commitmentsToStore(planImport(parseExport(text).commitments, []), new Set(), {
    isIdTaken: () => false,
    userId: 'user-1',
  })

const later = contextAt(NOW + 2 * DAY)
const all = [
  aCommitment({ rawText: 'Send Zoë the “plan” \ufffd 👍\nwith two lines' }),
  advance(catchUp(aCommitment(), {}, later), { type: 'not_yet' }, later),
]
const text = textOf(all)

test('whatever the rules can make goes out and comes back equal', () => {
  const step = fc.record({
    type: fc.constantFrom('done', 'cancel', 'not_yet', 'reschedule', 'edit', 'reopen', 'set_done_time'),
    afterMs: fc.integer({ min: -DAY, max: 5 * DAY }),
    dueInMs: fc.integer({ min: -DAY, max: 5 * DAY }),
    isDay: fc.boolean(),
    title: fc.string({ unit: 'binary' }),
    forWhom: fc.option(fc.string()),
    leadMin: fc.nat(1440),
    via: fc.constantFrom(undefined, 'ai_reply', 'notification'),
  })
  const property = fc.property(fc.array(step, { maxLength: 15 }), steps => {
    let now = NOW
    let one = aCommitment()
    for (const { afterMs, dueInMs, isDay, ...action } of steps) {
      const context = contextAt((now += afterMs), { quietStart: '22:00', quietEnd: '11:00' })
      const dueAt = toIso(now + dueInMs)
      const due = isDay ? dueOnDay(dueAt.slice(0, 10), now, context.settings.timezone) : { dueAt }
      const doneAt = isDay ? ON_TIME : dueAt
      one = advance(catchUp(one, shownAt([now]), context), { ...action, ...due, doneAt }, context)
      one = addNote(annotate(one, one.events.at(-1).id, action.title, context), action.forWhom ?? '', context)
    }
    expect(takenIn(textOf([one]))).toEqual([one])
  })
  fc.assert(property, { seed: 1, numRuns: 300 })
})

test('10,000 commitments go out, come back equal, and are then all found to be here', () => {
  const many = Array.from({ length: 10_000 }, () => advance(aCommitment(), { type: 'done' }, later))
  const found = takenIn(textOf(many))
  expect(found).toEqual(many)
  expect(new Set(planImport(found, many).map(({ outcome }) => outcome))).toEqual(new Set(['same']))
})

const reversed = (key, value) =>
  value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value
const plain = textOf([aCommitment({ rawText: 'Call Zoë' }), all[1]])

test.each([
  ['a byte-order mark', `\ufeff${plain}`],
  ['CRLF', plain.replaceAll('\n', '\r\n')],
  ['tabs', JSON.stringify(JSON.parse(plain), null, '\t')],
  ['another key order', JSON.stringify(JSON.parse(plain), reversed)],
  ['fields of its own', plain.replaceAll('"rawText"', '"v":9,"userId":"x","__proto__":{"a":1},"rawText"')],
])('a file saved with %s gives the very same', (_, saved) => {
  expect(JSON.stringify(parseExport(saved))).toBe(JSON.stringify(parseExport(plain)))
})

test.each([
  ['foreign', '{"goals":[],"version":3}'],
  ['foreign', '[1,2]'],
  ['foreign', 'null'],
  ['foreign', '%PDF-1.7\0\ufffd'],
  ['empty', ' \n'],
  ['tooLarge', `[${'{},'.repeat(3e6)}{}]`],
  ['newer', JSON.stringify({ app: 'commitment-tracker', format: CURRENT_FORMAT + 1 })],
  ['cut', text.replace(`"format":${CURRENT_FORMAT}`, '"format":null')],
  ['encoding', Buffer.from(`\ufeff${plain}`, 'utf16le').toString()],
  ['encoding', Buffer.from(plain, 'latin1').toString()],
])('refusal %# names its cause: %s', (refusal, saved) => {
  expect(parseExport(saved)).toEqual({ refusal })
})

test('a file that is cut anywhere is called cut', () => {
  for (let length = 1; length < text.trimEnd().length; length++) {
    expect(parseExport(text.slice(0, length))).toEqual({ refusal: 'cut' })
  }
})

test('a file past the limit is refused unread, and one that fails to open says so', async () => {
  const files = createFiles()
  files.chosen = { text, size: MAX_FILE_MB * 1e6 + 1 }
  expect(await chooseExport(files)).toEqual({ name: 'commitments.json', refusal: 'tooLarge' })
  files.pick = async () => ({ size: 1, text: () => Promise.reject(new Error('Gone')) })
  expect(await chooseExport(files)).toEqual({ refusal: 'unreadable' })
})

test.each([
  [false, 'a'],
  [true, '約'],
])('Export says whether its file passes the limit in bytes: %s', async (isTooLarge, character) => {
  const state = { commitments: { ids: [] }, storage: {} }
  const damaged = [character.repeat((MAX_FILE_MB * 1e6) / 3)]
  const services = { files: createFiles(), clock: createClock() }
  expect(await shareExport(async () => ({ state, damaged }), services)).toMatchObject({ isTooLarge })
})

const withEvent =
  (index, fields) =>
  ({ events }) => ({
    events: events.map((event, at) => (at === index ? { ...event, ...fields } : event)),
  })

test.each([
  ['the id of another', () => ({ id: all[0].id })],
  ['an id that every object has', () => ({ id: '__proto__' })],
  ['an id that is a path', () => ({ id: '../x' })],
  ['a time with an offset', () => ({ dueAt: '2027-01-07T10:00:00+01:00' })],
  ['a day that is none', () => ({ dueDay: '2027-02-31' })],
  ['an endless lead', () => ({ leadMin: 1e300 })],
  ['no title', () => ({ title: ' ' })],
  ['an endless title', () => ({ title: 'a'.repeat(1e6) })],
  ['an event twice', ({ events }) => ({ events: [...events, events[2]] })],
  ['a Not yet without its time', withEvent(2, { changes: {} })],
  ['a move from no time', withEvent(1, { changes: { dueAt: { from: null, to: toIso(NOW) } } })],
])('a commitment with %s is left out and counted', (_, change) => {
  const file = JSON.parse(text)
  Object.assign(file.commitments[1], change(file.commitments[1]))
  const { commitments, skippedCount } = parseExport(JSON.stringify(file).replaceAll('\ufffd', '\\ufffd'))
  expect([commitments.map(one => one.id), skippedCount]).toEqual([[all[0].id], 1])
})

const withPattern =
  fields =>
  ({ patterns }) => ({ patterns: [{ ...patterns[0], ...fields }] })

test.each([
  ['every 0 weeks', withPattern({ every: 0 })],
  ['no weekday', withPattern({ weekdays: [] })],
  ['a start on another weekday', withPattern({ weekdays: [1] })],
  ['an end before its first round', withPattern({ until: '2027-01-07' })],
  ['no rounds', withPattern({ count: 0 })],
  ['a zone that is none', withPattern({ zone: 'Nowhere' })],
  ['a lead as long as the gap', () => ({ leadMin: 7 * 1440 })],
  ['a present round that is not one of its own', () => ({ round: '2027-01-09' })],
  ['a round but no pattern', () => ({ patterns: [] })],
  ['a pattern that goes on, but no round', () => ({ round: null })],
  ['two patterns at once', ({ patterns }) => ({ patterns: [patterns[0], patterns[0]] })],
])('a repeat with %s is left out and counted', (_, change) => {
  const file = JSON.parse(textOf([aCommitment({ repeat: FRIDAYS }), aCommitment({ repeat: FRIDAYS })]))
  Object.assign(file.commitments[1], change(file.commitments[1]))
  const { commitments, skippedCount } = parseExport(JSON.stringify(file))
  expect([commitments.length, skippedCount]).toEqual([1, 1])
})
