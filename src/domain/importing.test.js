import * as fc from 'fast-check'
import { aCommitment, contextAt, newId, NOW } from '../testing/builders'
import { catchUp } from './schedule/checkins'
import { isCheckin } from './commitment/events'
import { carryOut, planImport } from './importing'
import { advance } from './commitment/lifecycle'
import { addNote, annotate } from './commitment/notes'
import { DAY } from './time'

const now = contextAt(NOW)
const lastNote = one => one.events.findLast(event => event.kind === 'note') ?? one.events[0]

const DEEDS = {
  notYet: one => advance(one, { type: 'not_yet' }, now),
  done: one => advance(one, { type: 'done' }, now),
  reopen: one => advance(one, { type: 'reopen' }, now),
  addNote: one => addNote(one, 'Rang them', now),
  editNote: one => annotate(one, lastNote(one).id, `Note ${newId()}`, now),
  removeNote: one => annotate(one, lastNote(one).id, '', now),
  noteOnEntry: one => annotate(one, one.events[0].id, 'Why', now),
  checkin: one => catchUp(one, {}, contextAt(NOW + 3 * DAY)),
}
const after = (one, names) => names.reduce((next, name) => DEEDS[name](next), one)

function imported(found, here) {
  const plan = planImport(found, here)
  const isTaken = id => here.some(one => one.id === id)
  const stored = [...here, ...carryOut(plan, { isTaken, newId, userId: 'user-1' })]
  return {
    outcomes: plan.map(one => one.outcome),
    all: [...new Map(stored.map(one => [one.id, one])).values()],
  }
}

const start = after(aCommitment(), ['addNote'])

test.each([
  [[], [], 'same'],
  [['done'], [], 'same'],
  [[], ['done'], 'newer'],
  [['checkin'], ['done'], 'newer'],
  [[], ['checkin'], 'same'],
  [['done'], ['notYet'], 'copy'],
  [['editNote'], [], 'same'],
  [['removeNote'], [], 'same'],
  [['addNote', 'removeNote'], ['checkin'], 'same'],
  [['checkin'], ['editNote'], 'newer'],
  [['checkin'], ['removeNote'], 'newer'],
  [['removeNote'], ['done'], 'copy'],
  [['editNote'], ['editNote'], 'copy'],
  [['noteOnEntry'], ['done'], 'copy'],
])('after %j here and %j in the file, the file’s is %s', (here, there, outcome) => {
  expect(imported([after(start, there)], [after(start, here)]).outcomes).toEqual([outcome])
})

test('a note that 1.0.0 changed without a trace is not written over', () => {
  const { noteEdits, ...here } = after(start, ['noteOnEntry'])
  expect(imported([after(start, ['done'])], [here]).outcomes).toEqual(['copy'])
})

test('a copy is brought up to date by a later file, and not copied again', () => {
  const there = after(start, ['notYet'])
  const first = imported([there], [after(start, ['done'])])
  const second = imported([after(there, ['addNote'])], first.all)
  expect([second.outcomes, second.all.map(one => one.id)]).toEqual([['newer'], first.all.map(one => one.id)])
})

test('two phones that swap files end with the same two versions', () => {
  const [mine, theirs] = [after(start, ['done']), after(start, ['notYet'])]
  const { all } = imported(imported([theirs], [mine]).all, [theirs])
  expect(all.map(one => one.state)).toEqual(['active', 'done'])
  expect(imported(all, []).all).toEqual(all)
})

test('whatever two phones do and swap, an import loses and reverses nothing, and a second adds nothing', () => {
  const step = fc.record({
    phone: fc.nat(1),
    which: fc.nat(9),
    deed: fc.constantFrom('import', 'import', 'import', ...Object.keys(DEEDS)),
  })
  const entriesOf = one => JSON.stringify(one.events.filter(e => !isCheckin(e)).map(e => [e.id, e.note]))

  const property = fc.property(fc.array(step, { minLength: 8, maxLength: 30 }), steps => {
    const phones = [[start], [start]]
    // What each version grew from, known to the test alone.
    const keyOf = one => entriesOf(one) + JSON.stringify(one.noteEdits)
    const pasts = new Map([[keyOf(start), [keyOf(start)]]])
    for (const { phone, which, deed } of steps) {
      const here = phones[phone]
      if (deed === 'import') {
        const file = phones[1 - phone]
        const { all } = imported(file, here)
        const grewFrom = earlier => later => pasts.get(keyOf(later)).includes(keyOf(earlier))
        for (const one of here) expect(grewFrom(one)(all.find(({ id }) => id === one.id))).toBe(true)
        for (const one of file) expect(all.some(grewFrom(one))).toBe(true)
        expect(imported(file, all).all).toEqual(all)
        phones[phone] = all
      } else {
        const before = here[which % here.length]
        const next = DEEDS[deed](before)
        pasts.set(keyOf(next), [...pasts.get(keyOf(before)), keyOf(next)])
        phones[phone] = here.map(one => (one === before ? next : one))
      }
    }
  })
  fc.assert(property, { seed: 1, numRuns: 500 })
})
