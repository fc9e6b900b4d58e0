import { aCommitment, NOW } from '../testing/builders'
import { createKeyValue } from '../testing/fakeKeyValue'
import {
  createStoredApp,
  done,
  launch,
  launchWith,
  lossOf,
  PREFIX,
  relaunch,
  someCommitments,
  storedText,
  watchWrites,
  withFakeTimers,
} from '../testing/storedApp'
import { timePassed } from '../redux/ClockSlice'
import { commitmentDeleted } from '../redux/CommitmentsSlice'
import { connectionChanged } from '../redux/NetworkSlice'
import { permissionRead } from '../redux/NotificationsSlice'
import { settingsChosen } from '../redux/SettingsSlice'
import { selectStorage } from '../redux/StorageSlice'

withFakeTimers()

const wait = ms => jest.advanceTimersByTimeAsync(ms)

describe('saving', () => {
  test('a change is saved without a flush, in the one row that holds it', async () => {
    const all = someCommitments(40)
    const app = await launchWith(all)
    const writes = watchWrites(app.keyValue)
    app.put(done(all[20]))
    await wait(50)
    expect(writes).toEqual([`${PREFIX}page:2`])
    expect((await relaunch(app.keyValue)).all()).toEqual(app.all())
  })

  test('a launch, the minute tick and state that is not stored write nothing', async () => {
    const app = await relaunch((await launchWith(someCommitments(3))).keyValue)
    const writes = watchWrites(app.keyValue)
    app.dispatch(timePassed({ now: NOW, uses24h: false, changed: [], awaited: [] }))
    app.dispatch(permissionRead('granted'))
    app.dispatch(connectionChanged(false))
    expect(await app.flush()).toBe(true)
    expect(writes).toEqual([])
  })

  test('a deleted commitment’s text leaves storage, and so does an emptied page', async () => {
    const all = someCommitments(17)
    const app = await launchWith(all)
    app.dispatch(commitmentDeleted(all[3].id))
    app.dispatch(commitmentDeleted(all[16].id))
    await app.flush()
    expect(storedText(app.keyValue)).not.toMatch(/no\. (3|16)\./)
    expect(app.keyValue.rows.has(`${PREFIX}page:2`)).toBe(false)
    expect((await relaunch(app.keyValue)).all()).toHaveLength(15)
  })

  test('rows of billing and of other accounts are neither read nor changed', async () => {
    const theirs = [
      [`${PREFIX}grant`, '2028-01-01T00:00:00.000Z'],
      ['user:2:page:1', 'theirs'],
    ]
    const app = await launch(createKeyValue(theirs))
    app.keyValue.unreadable = new Set(theirs.map(([key]) => key))
    const writes = watchWrites(app.keyValue)
    app.put(aCommitment())
    await app.close()
    expect(writes.filter(key => !key.startsWith(PREFIX))).toEqual([])
    expect([...app.keyValue.rows]).toEqual(expect.arrayContaining(theirs))
    expect(lossOf(await launch(app.keyValue))).toEqual({})
  })

  test('commitments belong to the user who opens them', async () => {
    const { keyValue } = await launchWith([aCommitment()])
    expect((await relaunch(keyValue, { userId: 'new-id' })).all()[0].userId).toBe('new-id')
  })
})

describe('a failed write', () => {
  test('is shown, and retried by itself until it succeeds', async () => {
    const app = await launchWith([])
    app.keyValue.failWrites = true
    app.put(aCommitment())
    await wait(10 * 60_000)
    expect(selectStorage(app.getState()).writeFailed).toBe(true)
    app.keyValue.failWrites = false
    await wait(30_000)
    expect(selectStorage(app.getState()).writeFailed).toBe(false)
    await wait(10)
    expect(jest.getTimerCount()).toBe(0)
    expect((await relaunch(app.keyValue)).all()).toHaveLength(1)
  })

  test('makes flush answer false, and the next flush tries at once', async () => {
    const app = await launchWith([])
    app.keyValue.failWrites = true
    app.dispatch(settingsChosen({ defaultLeadMin: 15 }))
    expect(await app.flush()).toBe(false)
    app.keyValue.failWrites = false
    expect(await app.flush()).toBe(true)
    expect((await relaunch(app.keyValue)).getState().settings.defaultLeadMin).toBe(15)
  })
})

test('flush waits for a slow write and for the changes made during it', async () => {
  const app = await launchWith([])
  app.keyValue.writesWaitFor = new Promise(resolve => setTimeout(resolve, 5000))
  app.put(aCommitment())
  await wait(100)
  app.put(aCommitment())
  const found = app.flush().then(() => relaunch(app.keyValue))
  await wait(5000)
  expect((await found).all()).toHaveLength(2)
})

describe('close', () => {
  test.each([false, true])('tries once more and then never writes (failing: %s)', async failWrites => {
    const app = await launchWith([])
    app.keyValue.failWrites = failWrites
    app.put(aCommitment())
    expect(await app.close()).toBe(!failWrites)
    expect(app.keyValue.rows.has(`${PREFIX}page:1`)).toBe(!failWrites)

    app.keyValue.failWrites = false
    const writes = watchWrites(app.keyValue)
    app.put(aCommitment())
    await app.flush()
    await wait(10)
    expect(jest.getTimerCount()).toBe(0)
    expect(writes).toEqual([])
  })

  test('during the read leaves storage untouched', async () => {
    const app = createStoredApp(createKeyValue())
    await Promise.all([app.load(), app.close()])
    await wait(1000)
    expect(app.keyValue.rows.size).toBe(0)
  })
})
