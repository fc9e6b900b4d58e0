import { HOUR, toIso } from '../domain/time'
import { NOW } from '../testing/builders'
import { createExpoNotifications } from '../testing/fakeExpoNotifications'
import { createNotifier } from './notifier'

const [NONE, LOW, HIGH] = [2, 4, 6]
const OLD = { id: 'check-ins', importance: HIGH, sound: 'default', enableVibrate: false, showBadge: true }

beforeEach(() => jest.useFakeTimers({ now: NOW }))

function android({ old, ...options } = {}) {
  const expo = createExpoNotifications({ platform: 'android', ...options })
  if (old) expo.phone.channels.set(OLD.id, { ...OLD, ...old })
  return { expo, phone: expo.phone, notifier: createNotifier(expo, 'android') }
}

test.each([
  ['a new install', undefined, { importance: HIGH, sound: 'default', enableVibrate: true }, 'granted'],
  ['an untouched old channel', {}, { importance: HIGH, sound: 'default', enableVibrate: true }, 'granted'],
  ['one switched off', { importance: NONE }, { importance: NONE }, 'denied'],
  ['one made silent', { importance: LOW }, { importance: LOW, enableVibrate: false }, 'granted'],
  [
    'one without a sound or a dot',
    { sound: null, showBadge: false },
    { sound: null, showBadge: false, enableVibrate: false },
    'granted',
  ],
])('the channel after %s', async (name, old, expected, permission) => {
  const { phone, notifier } = android({ old })
  expect(await notifier.askPermission()).toBe(permission)
  expect([...phone.channels.values()]).toMatchObject([{ name: 'Check-ins', ...expected }])
})

test('the old channel stays while its check-in is in the tray', async () => {
  const { expo, phone, notifier } = android({ old: {} })
  phone.permission = 'granted'
  await expo.scheduleNotificationAsync({ identifier: 'old', content: {}, trigger: { channelId: OLD.id } })
  await notifier.permission()
  expect([phone.tray().length, phone.channels.size]).toEqual([1, 2])
})

test('where no channel can be made, as in Expo Go, the app still prompts and notifies', async () => {
  const { phone, notifier } = android({ isExpoGo: true })
  expect(await notifier.askPermission()).toBe('granted')
  await notifier.schedule('a', toIso(NOW + HOUR), 'Now')
  jest.advanceTimersByTime(HOUR)
  expect(phone.tray()).toMatchObject([{ body: 'Now' }])
})
