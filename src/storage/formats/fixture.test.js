import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { zoneChanged } from '../../redux/ClockSlice'
import { NO_LOSS } from '../../redux/StorageSlice'
import { createKeyValue } from '../../testing/fakeKeyValue'
import { launch, lossOf, relaunch, withFakeTimers } from '../../testing/storedApp'
import { exportText } from '../export/exportFile'
import format1 from './fixtures/format1.json'
import format2 from './fixtures/format2.json'
import { parseExport } from '../export/importFile'
import format3 from './fixtures/format3.json'
import { withoutOwner } from './commitment'
import { CURRENT_FORMAT } from './migrations'

withFakeTimers()

// A fixture is what a released version left on phones: never edit or regenerate its rows.
const FIXTURES = [format1, format2, format3]

// Format 3 moved the time overrides out of the settings, and renamed two kinds of notification.
function inTodaysPlaces({ settings: { pinned, ...settings }, notifications, storage, ...slices }) {
  const renamed = one => ({ ...one, kind: { first: 'checkin', again: 'nudge' }[one.kind] ?? one.kind })
  const moved = { ...notifications, scheduled: notifications?.scheduled.map(renamed), timeOverrides: pinned }
  return {
    ...slices,
    settings,
    storage: { loss: storage?.loss ?? NO_LOSS },
    ...(notifications && { notifications: pinned ? moved : notifications }),
  }
}

test('every format has a fixture', () => {
  expect(FIXTURES).toHaveLength(CURRENT_FORMAT)
})

test.each(FIXTURES)('format $version opens whole, also after it is saved again', async ({ rows, state }) => {
  const expected = inTodaysPlaces(state)
  const app = await launch(createKeyValue(Object.entries(rows)))
  expect(app.getState()).toMatchObject(expected)
  app.all().forEach(one => app.put({ ...one }))
  await app.flush()
  expect((await relaunch(app.keyValue)).getState()).toMatchObject(expected)
})

describe.each(FIXTURES.slice(0, -1))('an upgrade from format $version', ({ rows }) => {
  const launchIn = (phoneZone, from) => launch(createKeyValue(from), { phoneZone })

  test('gives what had no zone the one that was stored, wherever the phone is', async () => {
    const app = await launchIn('Asia/Tokyo', Object.entries(rows))
    const zones = app.all().flatMap(({ dueZone, events }) => [dueZone, ...events.map(({ zone }) => zone)])
    expect(new Set(zones)).toEqual(new Set(['Europe/London']))
  })

  test('opens the same after a kill at any write, although the phone has travelled', async () => {
    const app = await launchIn('Asia/Tokyo', Object.entries(rows))
    const contentsOf = one => {
      const { commitments, notifications, settings, captureDraft, wordDrafts, entitlement } = one.getState()
      const chosen = { ...settings, timezone: null }
      return { commitments, notifications, chosen, captureDraft, wordDrafts, entitlement, loss: lossOf(one) }
    }
    const expected = contentsOf(app)
    const moments = []
    app.keyValue.onWrite = () => moments.push(new Map(app.keyValue.rows))
    app.dispatch(zoneChanged({ timezone: 'Asia/Tokyo', timeOverrides: expected.notifications.timeOverrides }))
    await app.flush()
    for (const one of app.all()) {
      app.put({ ...one })
      await app.flush()
    }
    expect(moments.length).toBeGreaterThan(app.all().length)
    for (const moment of moments) expect(contentsOf(await launchIn('America/Lima', moment))).toEqual(expected)
  })
})

// Release 1.0.0 had no export.
test.each(FIXTURES.slice(1))('the export of format $version is imported whole', ({ version, state }) => {
  const { ids, entities } = state.commitments
  expect(parseExport(readFileSync(join(__dirname, `fixtures/export${version}.json`), 'utf8'))).toMatchObject({
    commitments: ids.map(id => withoutOwner(entities[id])),
    skippedCount: 0,
  })
})

test.each(FIXTURES)('all that format $version holds can be exported and imported', async ({ rows }) => {
  const app = await launch(createKeyValue(Object.entries(rows)))
  const text = exportText({ commitments: app.getState().commitments, damaged: [] }, 0)
  expect(parseExport(text).commitments).toEqual(app.all().map(withoutOwner))
})
