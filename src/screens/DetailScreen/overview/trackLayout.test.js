import * as fc from 'fast-check'
import { DAY } from '../../../domain/time'
import { layOutTrack } from './trackLayout'

test('marks with room stand in proportion to time', () => {
  const places = layOutTrack([{ at: 0 }, { at: 25 }, { at: 100 }], [40, 40, 40], 400)
  expect(places).toEqual([
    { x: 0, labelLeft: 0, lane: 0 },
    { x: 100, labelLeft: 80, lane: 0 },
    { x: 400, labelLeft: 360, lane: 0 },
  ])
})

test('labels never collide or leave the track, from minutes to years and up to twice the text size', () => {
  const aMark = fc.record({
    after: fc.oneof(
      fc.constant(0),
      fc.integer({ min: 0, max: 600_000 }),
      fc.integer({ min: 0, max: 730 * DAY }),
    ),
    labelWidth: fc.integer({ min: 24, max: 150 }),
  })
  const property = fc.property(
    fc.array(aMark, { minLength: 3, maxLength: 4 }),
    fc.integer({ min: 288, max: 800 }),
    (given, width) => {
      let at = 0
      const marks = given.map(({ after }) => ({ at: (at += after) }))
      const boxes = layOutTrack(
        marks,
        given.map(mark => mark.labelWidth),
        width,
      ).map((place, index) => ({
        ...place,
        right: place.labelLeft + given[index].labelWidth,
      }))
      boxes.forEach((box, index) => {
        expect(box.labelLeft).toBeGreaterThan(-0.01)
        expect(box.right).toBeLessThan(width + 0.01)
        for (const earlier of boxes.slice(0, index)) {
          expect(box.x - earlier.x).toBeGreaterThan(12)
          if (earlier.lane === box.lane) expect(box.labelLeft).toBeGreaterThan(earlier.right)
        }
      })
    },
  )
  fc.assert(property, { seed: 2027, numRuns: 1000 })
})
