import { aCommitment, contextAt, NOW } from '../../testing/builders'
import { advance } from '../commitment/lifecycle'
import { commitmentsToStore, planImport } from './planImport'

const after = (commitment, ...types) =>
  types.reduce((one, type) => advance(one, { type }, contextAt(NOW)), commitment)

const start = aCommitment()
const finished = after(start, 'done')
const outcomesOf = plan => plan.map(({ outcome }) => outcome)

const storedBy = (plan, { chosenIds = [], takenIds = [] } = {}) =>
  commitmentsToStore(plan, new Set(chosenIds), {
    isIdTaken: id => takenIds.includes(id),
    newId: () => 'fresh',
    userId: 'user-1',
  })

test.each([
  ['new', start, []],
  ['same', start, [finished]],
  ['updated', finished, [start]],
  ['reopened', after(finished, 'reopen'), [finished]],
  ['conflict', after(start, 'not_yet'), [finished]],
])('finds the outcome %s', (outcome, theirs, onPhone) => {
  expect(outcomesOf(planImport([theirs], onPhone))).toEqual([outcome])
})

test('one that was deleted here comes back only if it is chosen', () => {
  const plan = planImport([start], [], [start.id])
  expect(outcomesOf(plan)).toEqual(['deleted'])
  expect(storedBy(plan)).toEqual([])
  expect(storedBy(plan, { chosenIds: [start.id] })).toEqual([start])
})

describe('a copy that 1.1.0 made under another id', () => {
  const copy = { ...finished, id: 'copy' }

  test('updates its original', () => {
    expect(storedBy(planImport([copy], [start]))).toEqual([finished])
  })

  test('is a commitment of its own where the file has the original too', () => {
    expect(outcomesOf(planImport([copy, start], [start]))).toEqual(['new', 'same'])
  })
})

test('an unrelated commitment with an id that is taken gets a fresh one, once', () => {
  const stranger = { ...aCommitment(), id: start.id }
  const stored = storedBy(planImport([stranger], [start]), { takenIds: [start.id] })
  expect(stored.map(({ id }) => id)).toEqual(['fresh'])
  expect(outcomesOf(planImport([stranger], [start, ...stored]))).toEqual(['same'])
})
