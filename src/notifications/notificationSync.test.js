import { HOUR, MINUTE } from '../domain/time'
import { aCommitment, iso, NOW } from '../testing/builders'
import { launchApp } from '../testing/notifyingApp'
import { commitmentsImported } from '../redux/CommitmentsSlice'
import { selectPermission, selectScheduled } from '../redux/NotificationsSlice'
import { settingsChosen } from '../redux/SettingsSlice'

beforeEach(() => jest.useFakeTimers({ now: NOW }))
afterEach(() => jest.clearAllTimers())

const TOMORROW = '2027-01-07T10:00Z'
const scheduledTimes = app =>
  selectScheduled(app.state())
    .filter(one => one.kind !== 'refill')
    .map(one => one.fireAt)

describe.each(['ios', 'android'])('on %s', platform => {
  test('a tick that changes nothing calls nothing', async () => {
    const app = await launchApp(platform)
    await app.add('Call mum', TOMORROW)
    app.phone.calls.length = 0
    await app.wait(3 * HOUR)
    expect(app.state().clock.now).toBe(NOW + 3 * HOUR)
    expect(app.phone.calls).toEqual([])
  })

  test('a notification that fired is replaced by a later one while the app is open', async () => {
    const app = await launchApp(platform)
    await app.add('Call mum', '2027-01-06T10:05Z')
    await app.wait(5 * MINUTE)
    expect(app.phone.tray()).toHaveLength(1)
    expect(app.phone.pending()).toHaveLength(60)
  })

  test('runs never overlap, and stop waits for the last change to reach the phone', async () => {
    const app = await launchApp(platform)
    await app.add('Call mum', TOMORROW)
    let release
    const gate = new Promise(resolve => (release = resolve))
    app.phone.calls.length = 0
    app.phone.beforeCall = name => name.startsWith('schedule') && gate

    app.account.notifications.refresh()
    await jest.advanceTimersByTimeAsync(1000)
    const callsSoFar = [...app.phone.calls]
    expect(callsSoFar.at(-1)).toBe('scheduleNotificationAsync')
    app.account.store.dispatch(settingsChosen({ lockPreview: 'full' }))
    app.account.notifications.refresh()
    const stopping = app.account.notifications.stop()
    await jest.advanceTimersByTimeAsync(1000)
    expect(app.phone.calls).toEqual(callsSoFar)

    release()
    await stopping
    await app.choose({ notificationsOn: false })
    expect(app.phone.pending().map(one => one.body)).toEqual(Array(60).fill('Did you call mum?'))
  })

  test('a failed schedule is not recorded, and the next tick makes it good', async () => {
    const app = await launchApp(platform)
    app.phone.fail('schedule')
    await app.add('Call mum', TOMORROW)
    expect([scheduledTimes(app), app.state().notifications.isRefused]).toEqual([[], true])
    app.phone.beforeCall = null
    await app.wait(MINUTE)
    expect(app.state().notifications.isRefused).toBe(false)
    expect(app.pendingTimes()).toHaveLength(60)
    expect(scheduledTimes(app)).toEqual(app.pendingTimes())
  })

  test.each(['cancel', 'dismiss', 'getPresented'])('the next tick makes good a failed %s', async call => {
    const app = await launchApp(platform)
    const id = await app.add('Call mum', '2027-01-06T10:05Z')
    await app.wait(5 * MINUTE)
    app.phone.fail(call)
    await app.change(id, { type: 'done' })
    expect(app.phone.tray()).toHaveLength(1)
    app.phone.beforeCall = null
    await app.wait(MINUTE)
    expect([app.phone.pending(), app.phone.tray(), scheduledTimes(app)]).toEqual([[], [], []])
  })

  test('a phone that cannot list its notifications still gets the right ones', async () => {
    const app = await launchApp(platform)
    const id = await app.add('Call mum', TOMORROW)
    app.phone.fail('get')
    await app.change(id, { type: 'reschedule', dueAt: iso('2027-01-08T15:00Z') })
    expect(app.pendingTimes().slice(0, 2)).toEqual(['2027-01-08T15:00Z', '2027-01-09T15:00Z'].map(iso))
    expect(app.pendingTimes()).toHaveLength(60)
  })

  test('failed cancels never take the phone past 60', async () => {
    const app = await launchApp(platform)
    for (let n = 0; n < 8; n++) await app.add(`Task ${n}`, TOMORROW)
    app.phone.fail('cancel')
    await app.choose({ quietStart: '09:00', quietEnd: '12:00' })
    expect(app.phone.pending()).toHaveLength(60)
    expect(scheduledTimes(app)).toHaveLength(60)
  })

  test('a permission that cannot be read at launch cancels nothing, and is read again', async () => {
    const app = await launchApp(platform)
    await app.add('Call mum', TOMORROW)
    await app.close()
    app.phone.fail('getPermissions')
    await app.open()
    expect(app.phone.pending()).toHaveLength(60)
    app.phone.beforeCall = null
    await app.wait(MINUTE)
    expect(selectPermission(app.state())).toBe('granted')
  })

  test('nothing is pending until permission is given, by the prompt or in the system settings', async () => {
    const app = await launchApp(platform, { permission: 'undetermined' })
    await app.add('Call mum', TOMORROW)
    app.phone.fail('requestPermissions')
    await app.account.notifications.askPermission()
    app.phone.beforeCall = null
    app.phone.answer = 'denied'
    await app.account.notifications.askPermission()
    await app.account.notifications.settled()
    expect([selectPermission(app.state()), app.phone.pending().length]).toEqual(['denied', 0])

    app.phone.permission = 'granted'
    await app.foreground()
    expect([selectPermission(app.state()), app.phone.pending().length]).toEqual(['granted', 60])
  })

  test("another account's notifications are removed", async () => {
    const app = await launchApp(platform)
    await app.add('Call mum', TOMORROW)
    await app.closeUntil(TOMORROW)
    expect(app.phone.tray()).toHaveLength(1)
    await app.open('user-2')
    expect([app.phone.pending(), app.phone.tray()]).toEqual([[], []])
  })
})

test('nudges past the year 9999, which a due date of release 1.0.0 can have, are scheduled once', async () => {
  const app = await launchApp('ios')
  const far = iso('9999-12-31T00:00Z')
  await app.dispatch(commitmentsImported([{ ...aCommitment(), dueAt: far, nextCheckinAt: far }]))
  app.phone.calls.length = 0
  await app.wait(2 * MINUTE)
  expect([app.phone.calls, app.phone.pending().length]).toEqual([[], 60])
})

describe("Android's alarms", () => {
  test('those lost to a force-stop are armed again at launch, also after a failed first try', async () => {
    const app = await launchApp('android')
    await app.add('Call mum', TOMORROW)
    await app.close()
    app.phone.loseAlarms()
    app.phone.fail('schedule')
    await app.open()
    expect(app.phone.pending()).toEqual([])
    app.phone.beforeCall = null
    await app.wait(MINUTE)
    expect(app.phone.pending()).toHaveLength(60)
  })

  test('a lost one is armed again when the clock goes back to before its time', async () => {
    const app = await launchApp('android')
    await app.add('Call mum', TOMORROW)
    app.phone.loseAlarms()
    await app.closeUntil('2027-01-07T10:30Z')
    await app.open()
    jest.setSystemTime(NOW)
    await app.wait(MINUTE)
    expect(app.pendingTimes()[0]).toBe(iso(TOMORROW))
  })

  async function withLateAlarm() {
    const app = await launchApp('android', { lockPreview: 'full' })
    app.phone.lateBy = 50 * MINUTE
    const id = await app.add('Call mum', '2027-01-06T10:05Z')
    await app.wait(10 * MINUTE)
    await app.foreground()
    return { app, id }
  }

  test('one that is merely late still arrives', async () => {
    const { app } = await withLateAlarm()
    expect(app.trayBodies()).toEqual([])
    await app.wait(HOUR)
    expect(app.trayBodies()).toEqual(['Did you call mum?'])
  })

  test.each([
    ['an answer', ({ app, id }) => app.change(id, { type: 'not_yet' })],
    ['quiet hours', ({ app }) => app.choose({ quietStart: '10:08', quietEnd: '13:00' })],
  ])('a late one is cancelled by %s', async (name, change) => {
    const late = await withLateAlarm()
    await change(late)
    await late.app.closeUntil('2027-01-06T12:00Z')
    expect(late.app.trayBodies()).toEqual([])
  })

  test('a late one still comes after previews are hidden, without its title', async () => {
    const { app } = await withLateAlarm()
    await app.choose({ lockPreview: 'hidden' })
    await app.closeUntil('2027-01-06T12:00Z')
    expect(app.phone.tray()).toMatchObject([{ body: 'Commitment check-in', buttons: [] }])
  })

  test('one that never comes is given up after two hours', async () => {
    const { app } = await withLateAlarm()
    app.phone.lateBy = Infinity
    expect(app.phone.pending()).toHaveLength(61)
    await app.wait(2 * HOUR)
    expect(app.phone.pending()).toHaveLength(60)
  })
})
