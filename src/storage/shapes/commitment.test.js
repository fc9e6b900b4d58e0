import * as fc from 'fast-check'
import { catchUp } from '../../domain/checkins'
import { advance } from '../../domain/lifecycle'
import { annotate } from '../../domain/notes'
import { DAY, toIso } from '../../domain/time'
import { aCommitment, contextAt, firedAt, NOW } from '../../testing/builders'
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
        catchUp(one, firedAt([now]), context),
        { ...action, dueAt: toIso(now + dueInMs) },
        context,
      )
      one = annotate(one, one.events.at(-1).id, action.title, context)
      expect(isCommitment(JSON.parse(JSON.stringify(one)))).toBe(true)
    }
  })
  fc.assert(property, { seed: 1, numRuns: 200 })
})
