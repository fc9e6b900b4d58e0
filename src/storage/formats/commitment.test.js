import * as fc from 'fast-check'
import { catchUp } from '../../domain/schedule/checkins'
import { dueProblem } from '../../domain/commitment/due'
import { create } from '../../domain/commitment/editing'
import { advance } from '../../domain/commitment/lifecycle'
import { annotate } from '../../domain/commitment/notes'
import { DAY, toIso } from '../../domain/time'
import { aCommitment, contextAt, shownAt, NOW } from '../../testing/builders'
import { isCommitment } from './commitment'

const step = fc.record({
  type: fc.constantFrom('done', 'cancel', 'not_yet', 'reschedule', 'edit', 'reopen'),
  afterMs: fc.integer({ min: -DAY, max: 5 * DAY }),
  dueInMs: fc.integer({ min: -DAY, max: 5 * DAY }),
  title: fc.string({ unit: 'grapheme' }),
  forWhom: fc.option(fc.string()),
  leadMin: fc.nat(1440),
  note: fc.option(fc.string()),
})

test('nothing that the rules can make counts as damaged', () => {
  const property = fc.property(fc.array(step, { maxLength: 15 }), steps => {
    let now = NOW
    let one = aCommitment()
    for (const { afterMs, dueInMs, ...action } of steps) {
      const context = contextAt((now += afterMs), { quietStart: '22:00', quietEnd: '11:00' })
      one = advance(
        catchUp(one, shownAt([now]), context),
        { ...action, dueAt: toIso(now + dueInMs) },
        context,
      )
      one = annotate(one, one.events.at(-1).id, action.title, context)
      expect(isCommitment(JSON.parse(JSON.stringify(one)))).toBe(true)
    }
  })
  fc.assert(property, { seed: 1, numRuns: 200 })
})

test('every due that the rules accept is read back, in any zone and after any answer', () => {
  const years = fc.oneof(
    fc.constantFrom(2199, 2200, 9999, 10_000, 275_000),
    fc.integer({ min: 2027, max: 2300 }),
  )
  const zones = fc.constantFrom('Pacific/Kiritimati', 'Etc/GMT+12', 'Europe/London')
  const property = fc.property(
    years,
    fc.integer({ min: 0, max: 48 }),
    zones,
    fc.boolean(),
    (year, hours, timezone, isDay) => {
      const context = contextAt(NOW, { timezone })
      const dueAt = toIso(Date.UTC(year, 11, 31, hours))
      const due = { dueAt, dueDay: isDay ? dueAt.split('T')[0] : null }
      const moved = advance(aCommitment(), { type: 'reschedule', ...due }, context)
      const created = create({ rawText: 'Far off', leadMin: 0, source: 'manual', ...due }, context)
      expect(created === null).toBe(dueProblem(due, NOW, timezone) !== null)
      for (const one of [moved, created ?? moved]) {
        const reopened = ['done', 'reopen'].reduce((next, type) => advance(next, { type }, context), one)
        expect(isCommitment(JSON.parse(JSON.stringify(reopened)))).toBe(true)
      }
    },
  )
  fc.assert(property, { seed: 1, numRuns: 300 })
})
