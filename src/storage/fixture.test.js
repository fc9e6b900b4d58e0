import { createKeyValue } from '../testing/fakeKeyValue'
import { launch, relaunch, withFakeTimers } from '../testing/storedApp'
import format1 from './fixtures/format1.json'
import { MIGRATIONS } from './migrations'

withFakeTimers()

// A fixture is what a released version left on phones: never edit or regenerate its rows.
const FIXTURES = [format1]

test('every format has a fixture', () => {
  expect(FIXTURES).toHaveLength(MIGRATIONS.length + 1)
})

test.each(FIXTURES)('format $version opens whole, also after it is saved again', async ({ rows, state }) => {
  const expected = { ...state, storage: { damagedCount: 0 } }
  const app = await launch(createKeyValue(Object.entries(rows)))
  expect(app.getState()).toMatchObject(expected)
  app.all().forEach(one => app.put({ ...one }))
  await app.flush()
  expect((await relaunch(app.keyValue)).getState()).toMatchObject(expected)
})
