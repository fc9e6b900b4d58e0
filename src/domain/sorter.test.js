import * as fc from 'fast-check'
import { createSorter } from './sorter'

test('whatever it was last given, it sorts as afresh and leaves its earlier results alone', () => {
  const edit = fc.record({
    at: fc.nat(80),
    removed: fc.nat(2),
    added: fc.array(fc.nat(9), { maxLength: 40 }),
    sign: fc.constantFrom(0, 0, 0, 1),
  })
  const property = fc.property(fc.array(edit, { maxLength: 12 }), edits => {
    const compare = (a, b) => a.key - b.key || a.id - b.id
    const ways = [1, -1].map(sign => item => ({ ...item, key: sign * item.key }))
    const sort = createSorter(compare)
    let [items, id] = [[], 0]
    const results = edits.map(({ at, removed, added, sign }) => {
      items = items.toSpliced(at, removed, ...added.map(key => ({ key, id: id++ })))
      return [sort(items, ways[sign]), items.map(ways[sign]).sort(compare)]
    })
    for (const [sorted, afresh] of results) expect(sorted).toEqual(afresh)
  })
  fc.assert(property, { seed: 1, numRuns: 200 })
})
