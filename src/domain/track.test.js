import * as fc from 'fast-check'
import { aCommitment, contextAt, iso } from '../testing/builders'
import { advance } from './lifecycle'
import { DAY, toMs } from './time'
import { layOutTrack, trackMarks, trackStretches } from './track'

function trackOf(movedTo, now) {
  const first = aCommitment({ dueAt: '2027-01-10T10:00Z' })
  const moved = movedTo
    ? advance(first, { type: 'reschedule', dueAt: iso(movedTo) }, contextAt('2027-01-06T11:00Z'))
    : first
  const marks = trackMarks(moved, first.dueAt, toMs(now))
  const stretches = trackStretches(marks).map(({ tone, isMoved }) => (isMoved ? `${tone}, moved` : tone))
  return marks.flatMap((mark, index) => [mark.kind, stretches[index] ?? []].flat())
}

test('the marks stand in time order, with what lies between them', () => {
  expect(trackOf(null, '2027-01-07T10:00Z')).toEqual(['created', 'elapsed', 'now', 'ahead', 'due'])
  expect(trackOf('2027-01-12T10:00Z', '2027-01-14T10:00Z').join(' | ')).toBe(
    'created | elapsed | firstDue | elapsed, moved | due | overdue | now',
  )
})

test('a date moved earlier stands before the first due time', () => {
  expect(trackOf('2027-01-08T10:00Z', '2027-01-09T10:00Z').join(' | ')).toBe(
    'created | elapsed | due | overdue, moved | now | ahead, moved | firstDue',
  )
})

test('an outcome on time draws no overdue stretch', () => {
  const toneUntil = time => {
    const done = advance(aCommitment(), { type: 'done' }, contextAt(time))
    return trackStretches(trackMarks(done, done.dueAt, toMs(time))).at(-1).tone
  }
  expect(['2027-01-07T10:05Z', '2027-01-07T12:00Z'].map(toneUntil)).toEqual(['elapsed', 'overdue'])
})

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
