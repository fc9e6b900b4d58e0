import { Platform } from 'react-native'
import { DAY, HOUR, toIso } from '../domain/time'
import { NOW } from '../testing/builders'
import { createExpoNotifications } from '../testing/fakeExpoNotifications'
import { createNotifier } from './notifier'

let expo, phone, notifier

beforeEach(() => {
  jest.useFakeTimers({ now: NOW })
  expo = createExpoNotifications({ platform: Platform.OS })
  phone = expo.phone
  phone.permission = 'granted'
  notifier = createNotifier(expo)
})

async function deliverAndKeepOnePending(commitmentId) {
  const localId = await notifier.schedule(commitmentId, toIso(Date.now() + HOUR), 'Now')
  await notifier.schedule(commitmentId, toIso(Date.now() + DAY), 'Later')
  jest.advanceTimersByTime(HOUR)
  return localId
}

test('the prompt appears, which on Android takes a channel', async () => {
  phone.permission = 'undetermined'
  expect(await notifier.askPermission()).toBe('granted')
})

test('a notification is scheduled by date on a channel that exists, and listed with its time', async () => {
  const schedule = jest.spyOn(expo, 'scheduleNotificationAsync')
  const createChannel = jest.spyOn(expo, 'setNotificationChannelAsync')
  const fireAt = toIso(NOW + DAY)
  const localId = await notifier.schedule('a', fireAt, 'Old words')
  await notifier.schedule('a', fireAt, 'New words')
  const [[channelId, { name }]] = createChannel.mock.calls
  expect(name).toBe('Check-ins')
  expect(schedule.mock.calls[0][0].trigger).toEqual({ type: 'date', date: NOW + DAY, channelId })
  expect(await notifier.pending()).toEqual([
    { localId, commitmentId: 'a', fireAt, body: 'New words', buttons: [], badge: null, round: null },
  ])
})

test('a time that has just passed still notifies', async () => {
  await notifier.schedule('a', toIso(NOW - 1), 'Now')
  jest.advanceTimersByTime(5000)
  expect(phone.tray()).toHaveLength(1)
})

test('a notification shows with the app in front, and one put in new words does so silently', async () => {
  const schedule = jest.spyOn(expo, 'scheduleNotificationAsync')
  await deliverAndKeepOnePending('a')
  await notifier.reword('a', toIso(NOW + HOUR), 'Other words')
  const behaviourOf = ([request]) => phone.handler.handleNotification({ request })
  expect(await Promise.all([0, 2].map(call => behaviourOf(schedule.mock.calls[call])))).toMatchObject([
    { shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true },
    { shouldShowBanner: false, shouldShowList: true, shouldPlaySound: false },
  ])
  expect(phone.tray()).toMatchObject([{ body: 'Other words' }])
})

test('on iOS, provisional permission counts as granted', async () => {
  const other = createExpoNotifications({ platform: 'ios' })
  other.phone.permission = 'provisional'
  expect(await createNotifier(other).permission()).toBe('granted')
})

test('a check-in whose buttons cannot be registered comes without them', async () => {
  phone.fail('setNotificationCategory')
  await expect(notifier.registerButtons(['done'])).rejects.toThrow()
  await notifier.schedule('a', toIso(NOW + HOUR), 'Now', { buttons: ['done'] })
  expect(phone.pending()).toMatchObject([{ body: 'Now', buttons: [] }])
})

test("cancel removes one commitment's notifications and clear removes all, from the tray too", async () => {
  await deliverAndKeepOnePending('a')
  await deliverAndKeepOnePending('b')
  await notifier.cancel('a')
  expect([...phone.pending(), ...phone.tray()].map(one => one.data.commitmentId)).toEqual(['b', 'b'])
  await notifier.clear()
  expect([...phone.pending(), ...phone.tray()]).toEqual([])
})

test("the system's own entries in the tray are not listed", async () => {
  await expo.scheduleNotificationAsync({ identifier: 'summary', content: {}, trigger: null })
  expect(phone.tray()).toHaveLength(1)
  expect(await notifier.shown()).toEqual([])
})

test.each(['before', 'after'])(
  'a tap %s the app listens is delivered once and never replayed',
  async when => {
    const localId = await deliverAndKeepOnePending('a')
    const listener = jest.fn()
    if (when === 'before') phone.tap(localId)
    const unsubscribe = notifier.onResponse(listener)
    if (when === 'after') phone.tap(localId)
    unsubscribe()
    createNotifier(expo).onResponse(listener)
    expect(listener.mock.calls).toMatchObject([[{ commitmentId: 'a', button: null }]])
  },
)

test('a cold-start tap that also arrives as an event is delivered once', async () => {
  phone.tap(await deliverAndKeepOnePending('a'))
  const response = expo.getLastNotificationResponse()
  const subscribe = jest.spyOn(expo, 'addNotificationResponseReceivedListener')
  const listener = jest.fn()
  notifier.onResponse(listener)
  subscribe.mock.calls[0][0](response)
  expect(listener.mock.calls).toMatchObject([[{ commitmentId: 'a', button: null }]])
})

test('a button that Android left in the tray is heard when it is pressed again', async () => {
  const android = createExpoNotifications({ platform: 'android' })
  android.phone.permission = 'granted'
  const other = createNotifier(android, 'android')
  await other.registerButtons(['done'])
  const localId = await other.schedule('a', toIso(NOW + HOUR), 'Now', { buttons: ['done'] })
  const listener = jest.fn()
  other.onResponse(listener)
  for (const pause of [HOUR, 3000]) {
    jest.advanceTimersByTime(pause)
    android.phone.press(localId, 'Done')
  }
  expect(listener).toHaveBeenCalledTimes(2)
})

test.each([
  ['as release 1.0.0 asked', null, 2],
  ['and the user switched it off', false, 0],
])('on iOS, with permission but no badge, %s', async (name, allowsBadge, badge) => {
  const ios = createExpoNotifications({ platform: 'ios' })
  Object.assign(ios.phone, { permission: 'granted', allowsBadge })
  const other = createNotifier(ios, 'ios')
  expect(await other.permission()).toBe('granted')
  await other.setBadge(2)
  expect(ios.phone.badge).toBe(badge)
})
