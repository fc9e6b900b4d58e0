import { aCommitment } from '../../testing/builders'
import { createKeyValue } from '../../testing/fakeKeyValue'
import {
  createStoredApp,
  done,
  launch,
  launchWith,
  lossOf,
  PREFIX,
  relaunch,
  someCommitments,
  watchWrites,
  withFakeTimers,
} from '../../testing/storedApp'
import { MIGRATIONS } from '../formats/migrations'

withFakeTimers()

const all = someCommitments(20)
const saved = async () => createKeyValue((await launchWith(all)).keyValue.rows)
const withStep = commitment => ({ migrations: [...MIGRATIONS, { commitment }] })
const nextRelease = withStep(value => ({ ...value, tags: value.tags ? ['twice'] : [] }))

async function expectRefusal(keyValue, kind, options) {
  const writes = watchWrites(keyValue)
  const app = createStoredApp(keyValue, options)
  await expect(app.load()).rejects.toMatchObject({ kind })
  app.put(aCommitment())
  expect(await app.flush()).toBe(false)
  await jest.advanceTimersByTimeAsync(60_000)
  await app.close()
  expect(writes).toEqual([])
}

test('a failed read writes nothing, and the next try finds everything', async () => {
  const keyValue = await saved()
  keyValue.failReads = true
  await expectRefusal(keyValue, 'unreadable')
  keyValue.failReads = false
  expect((await launch(keyValue)).all()).toEqual(all)
})

test.each(['settings', 'page:1 page:2'])('unreadable rows (%s) fail the read', async names => {
  const keyValue = await saved()
  keyValue.unreadable = new Set(names.split(' ').map(name => PREFIX + name))
  await expectRefusal(keyValue, 'unreadable')
})

test.each(['version', 'ledger', 'entitlement', 'notifications'])(
  'an unreadable %s row is rebuilt',
  async name => {
    const keyValue = await saved()
    keyValue.unreadable.add(PREFIX + name)
    const writes = watchWrites(keyValue)
    const app = await launch(keyValue)
    expect([app.all(), lossOf(app), await app.flush()]).toEqual([all, {}, true])
    expect(writes).toContain(PREFIX + name)
  },
)

test('a slow read is waited for', async () => {
  const keyValue = await saved()
  const writes = watchWrites(keyValue)
  keyValue.readsWaitFor = new Promise(resolve => setTimeout(resolve, 120_000))
  const launching = launch(keyValue)
  await jest.advanceTimersByTimeAsync(121_000)
  expect((await launching).all()).toEqual(all)
  expect(writes).toEqual([])
})

describe('data from a newer version', () => {
  async function afterNextRelease() {
    const app = await launch(await saved(), nextRelease)
    app.put(done(app.all()[0]))
    await app.close()
    return app.keyValue
  }

  test('is refused', async () => {
    await expectRefusal(await afterNextRelease(), 'newer')
  })

  test('is refused even with its version row damaged', async () => {
    const keyValue = await afterNextRelease()
    keyValue.rows.set(`${PREFIX}version`, '\0')
    await expectRefusal(keyValue, 'newer')
  })

  test('is refused even with its version row unreadable', async () => {
    const keyValue = await afterNextRelease()
    keyValue.unreadable.add(`${PREFIX}version`)
    await expectRefusal(keyValue, 'newer')
  })

  test('opens in that version, each value migrated once although only one page was rewritten', async () => {
    const app = await relaunch(await afterNextRelease(), nextRelease)
    expect(app.all().map(one => one.tags)).toEqual(all.map(() => []))
  })
})

test.each([
  ['throws', value => value.missing.field],
  ['gives a broken value', ({ events, ...rest }) => rest],
])('a migration that %s writes nothing', async (_, step) => {
  await expectRefusal(await saved(), 'unreadable', withStep(step))
})
