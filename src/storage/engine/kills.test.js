import * as fc from 'fast-check'
import { aCommitment } from '../../testing/builders'
import {
  done,
  launch,
  launchWith,
  lossOf,
  relaunch,
  someCommitments,
  storedText,
  withNotes,
  withFakeTimers,
} from '../../testing/storedApp'
import { commitmentDeleted } from '../../redux/CommitmentsSlice'
import { EVENTS_PER_PART } from './parts'

withFakeTimers()

const NOTE = 'n'.repeat(500)

// Each takes the commitment as it is and as it began, and gives the next one, or nothing to delete it.
const CHANGES = {
  answer: now => now && done(now),
  outgrowLine: now => now && withNotes(now, 35, NOTE),
  outgrowRow: now => now && withNotes(now, 1, NOTE.repeat(700)),
  outgrowRun: now => now && withNotes(now, 2 * EVENTS_PER_PART - 1, ''),
  dropEarlyNote: now => now && { ...now, events: now.events.filter((event, index) => index !== 1) },
  restore: (now, first) => first,
  remove: () => undefined,
}

const change = fc.record({
  kind: fc.constantFrom(...Object.keys(CHANGES)),
  target: fc.constantFrom(0, 1, 14, 15, 16, 17),
})
const step = fc.record({
  changes: fc.array(change, { minLength: 1, maxLength: 3 }),
  writesLeft: fc.constantFrom(0, 1, 2, 3, Infinity, Infinity),
  thenKilled: fc.boolean(),
})

const entitiesOf = app => app.getState().commitments.entities

async function live(steps) {
  const firsts = [
    ...someCommitments(15),
    ...['Alpha', 'Beta', 'Gamma'].map(rawText => aCommitment({ rawText })),
  ]
  let app = await launchWith(firsts.slice(0, 15))
  // The states that a kill may leave a commitment in: the last one known to be saved, and those since.
  let allowed = [entitiesOf(app)]

  for (const { changes, writesLeft, thenKilled } of steps) {
    for (const { kind, target } of changes) {
      const first = firsts[target]
      const next = CHANGES[kind](entitiesOf(app)[first.id], first)
      if (next) app.put(next)
      else app.dispatch(commitmentDeleted(first.id))
    }
    allowed.push(entitiesOf(app))

    const { keyValue } = app
    const moments = []
    Object.assign(keyValue, { writesLeft, onWrite: () => moments.push({ rows: new Map(keyValue.rows) }) })
    const isSaved = await app.flush()
    for (const moment of moments) {
      const found = await relaunch(moment)
      expect(lossOf(found)).toEqual({})
      for (const { id } of firsts) expect(allowed.map(one => one[id])).toContainEqual(entitiesOf(found)[id])
    }

    if (isSaved) expect(entitiesOf(await relaunch(keyValue))).toEqual(entitiesOf(app))
    if (thenKilled) app = await relaunch(keyValue)
    if (isSaved || thenKilled) allowed = [entitiesOf(app)]
  }

  app.keyValue.writesLeft = Infinity
  expect(await app.flush()).toBe(true)
  expect(entitiesOf(await launch(app.keyValue))).toEqual(entitiesOf(app))
  const text = storedText(app.keyValue)
  for (const { id } of firsts) expect(text.split(`"id":"${id}"`).length - 1).toBe(entitiesOf(app)[id] ? 1 : 0)
}

test('a kill or a failure at any write leaves each commitment whole, and in the end stored once or not at all', () =>
  fc.assert(fc.asyncProperty(fc.array(step, { minLength: 2, maxLength: 6 }), live), {
    seed: 1,
    numRuns: 80,
  }))
