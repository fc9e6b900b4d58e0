import * as fc from 'fast-check'
import { aCommitment, contextAt, NOW } from '../../testing/builders'
import { addNote } from '../commitment/notes'
import { find, indexOf, reasonFor, termsOf } from './search'

const noted = (commitment, ...notes) =>
  notes.reduce((one, note) => addNote(one, note, contextAt(NOW)), commitment)
const finds = (commitment, query) => find(indexOf([commitment]), termsOf(query)).length === 1

const room = noted(
  aCommitment({ title: 'Book the room', forWhom: 'Helen', rawText: 'told the board I’d book it' }),
  'Sarah has the key',
  'Sarah booked it instead',
  'Paid',
)

test.each(['room', 'helen', 'board', 'key', 'OOK', '  key   HELEN board room '])('"%s" is found', query =>
  expect(finds(room, query)).toBe(true),
)

test.each(['tom', 'room tom', 'roomhelen', 'null', '.*', '(', 'created'])('"%s" is not', query => {
  expect([finds(room, query), finds(aCommitment(), query)]).toEqual([false, false])
})

test.each([
  ['Zoë', 'ZOE'],
  ['Zoe\u0308', 'Zo\u00eb'],
  ['Søren', 'soren'],
  ['Straße', 'STRASSE'],
  ['Łódź', 'lodz'],
  ['Œuvre', 'oeuvre'],
  ['Đặng', 'dang'],
  ['İzmir', 'ızmir'],
  ['ΟΔΌΣ', 'οδοσ'],
  ['Ёлка', 'елка'],
  ['O’Brien', "o'brien"],
  ['don‘t', 'dont'],
  ['“final”', '"ﬁnal"'],
  ['ＡＢＣ', 'abc'],
  ['❤️', '❤'],
])('%s and %s find each other', (one, other) => {
  expect([finds(aCommitment({ rawText: one }), other), finds(aCommitment({ rawText: other }), one)]).toEqual([
    true,
    true,
  ])
})

test('any text is found by itself, in a note too', () => {
  fc.assert(fc.property(fc.string({ unit: 'grapheme' }), text => finds(noted(aCommitment(), text), text)))
})

test('the index is built a part at a time, and reads each commitment once', () => {
  let reads = 0
  const counted = ({ events, ...fields }) =>
    Object.defineProperty(fields, 'events', { get: () => ++reads && events })
  const all = [1, 2, 3, 4, 5].map(() => counted(aCommitment()))
  expect([indexOf(all, 2), indexOf(all, 2), reads]).toEqual([null, null, 4])
  expect(find(indexOf(all, 2), ['proposal'])).toHaveLength(5)
  expect(reads).toBe(5)
})

test.each([
  ['book helen', null],
  ['sarah', { source: 'note', text: 'Sarah booked it instead' }],
  ['room sarah key', { source: 'note', text: 'Sarah has the key' }],
  ['board', { source: 'words', text: 'told the board I’d book it' }],
])('the reason for "%s" is what the row does not already show', (query, reason) => {
  expect(reasonFor(room, termsOf(query))).toEqual(reason)
})

test('a long note is quoted from just before the match, on one line', () => {
  const long = noted(aCommitment(), `${'and so on '.repeat(20)}then rang\nZoë twice`)
  expect(reasonFor(long, ['zoe']).text).toBe('…then rang Zoë twice')
})
