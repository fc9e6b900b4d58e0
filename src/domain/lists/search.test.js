import * as fc from 'fast-check'
import { aCommitment, contextAt, NOW } from '../../testing/builders'
import { addNote } from '../commitment/notes'
import { buildIndex, promisedTo, reasonFor, search } from './search'

const noted = (commitment, ...notes) =>
  notes.reduce((one, note) => addNote(one, note, contextAt(NOW)), commitment)
const finds = (commitment, query) => search(buildIndex([commitment]), query).found.length === 1
const whyFound = (commitment, query) => reasonFor(commitment, search(buildIndex([commitment]), query))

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

test.each([
  ['ann', ['Call Ann', 'annual (Mary-Ann)', '给Ann回电话']],
  ['anning', ['planning']],
  ['plan ann', ['planning']],
  ['电话', ['给Ann回电话', '电话费']],
])('"%s" matches at the starts of words, or else inside them', (query, expected) => {
  const texts = ['Call Ann', 'Call Hannah', 'planning', 'annual (Mary-Ann)', '给Ann回电话', '电话费']
  const index = buildIndex(texts.map(rawText => aCommitment({ rawText })))
  expect(search(index, query).found.map(({ rawText }) => rawText)).toEqual(expected)
})

test('a match inside a word of the title does not hide the note that was really found', () => {
  const plan = noted(aCommitment({ rawText: 'Do the planning' }), 'Ann has the figures')
  expect(whyFound(plan, 'ann')).toEqual({ source: 'note', text: 'Ann has the figures' })
})

test("a person's commitments are those made to that person alone", () => {
  const all = ['Ann', 'ann', 'Anna', 'Hannah', 'Ann Lee', null].map(forWhom =>
    aCommitment({ rawText: 'Ask Ann', forWhom }),
  )
  expect(promisedTo(all, 'Ann').map(({ forWhom }) => forWhom)).toEqual(['Ann', 'ann'])
})

test('the index is built a part at a time', () => {
  const all = [1, 2, 3, 4, 5].map(() => aCommitment())
  expect([buildIndex(all, 2), buildIndex(all, 2)]).toEqual([null, null])
  expect(search(buildIndex(all, 2), 'proposal').found).toHaveLength(5)
})

test.each([
  ['book helen', null],
  ['sarah', { source: 'note', text: 'Sarah booked it instead' }],
  ['room sarah key', { source: 'note', text: 'Sarah has the key' }],
  ['board', { source: 'words', text: 'told the board I’d book it' }],
])('the reason for "%s" is what the row does not already show', (query, reason) => {
  expect(whyFound(room, query)).toEqual(reason)
})

test('a long note is quoted from just before the match, on one line', () => {
  const long = noted(aCommitment(), `${'and so on '.repeat(20)}then rang\nZoë twice`)
  expect(whyFound(long, 'zoe').text).toBe('…then rang Zoë twice')
})

test('what a query finds does not depend on the queries before it', () => {
  const all = ['Call Ann', 'Plan the annual call', 'Pay Hannah'].map(title => aCommitment({ title }))
  const query = fc.string({ unit: fc.constantFrom('a', 'n', 'c', 'p', ' '), maxLength: 4 })
  fc.assert(
    fc.property(fc.array(query), queries => {
      const index = buildIndex(all)
      for (const text of queries)
        expect(search(index, text).found).toEqual(search(buildIndex(all), text).found)
    }),
    { seed: 22 },
  )
})
