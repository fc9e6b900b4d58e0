import { createFakePhone, IMPORTANCE_NONE } from './fakePhone'

const AndroidImportance = { NONE: IMPORTANCE_NONE, LOW: 4, DEFAULT: 5, HIGH: 6 }
const IosAuthorizationStatus = { NOT_DETERMINED: 0, DENIED: 1, AUTHORIZED: 2, PROVISIONAL: 3 }
const IOS_STATUS = { undetermined: 0, denied: 1, granted: 2, provisional: 3 }
const IOS_KEEPS = 64
const ANDROID_ALLOWS = 500

/** expo-notifications as its source describes it on `platform`. Tests look and act through `phone`. */
export function createExpoNotifications({ platform, isExpoGo = false }) {
  const isIos = platform === 'ios'
  const { phone, system } = createFakePhone(platform)
  const { alarms, tray, channels, categories } = system

  function permissions() {
    const { permission } = phone
    const granted = permission === 'granted'
    if (isIos) {
      const status = permission === 'provisional' ? 'undetermined' : permission
      const ios = { status: IOS_STATUS[permission], allowsBadge: phone.allowsBadge }
      return { status, granted, canAskAgain: status !== 'denied', ios }
    }
    // Android reports "denied" until it is granted, also before the first prompt.
    return { status: granted ? 'granted' : 'denied', granted, canAskAgain: permission !== 'denied' }
  }

  function schedule({ identifier, content, trigger }) {
    const request = { identifier, content: JSON.parse(JSON.stringify(content)), trigger }
    if (trigger?.type !== 'date') return system.present(request, Date.now())
    if (typeof trigger.date === 'string') throw new TypeError('The date must be a Date or a number')
    const fireAt = Number(trigger.date)
    if (isIos && fireAt <= Date.now()) throw new Error('The time interval must be greater than 0')
    alarms.delete(identifier)
    if (fireAt < Date.now()) return
    if (!isIos && alarms.size >= ANDROID_ALLOWS) throw new Error('Maximum limit of concurrent alarms reached')
    alarms.set(identifier, { request, fireAt, isLost: false })
    if (isIos && alarms.size > IOS_KEEPS) alarms.delete(alarms.keys().next().value)
  }

  const listed = ({ request, fireAt }) => ({
    ...request,
    trigger: isIos
      ? { type: 'timeInterval', seconds: (fireAt - Date.now()) / 1000 }
      : { type: 'date', value: fireAt, channelId: request.trigger.channelId },
  })

  const channelOf = id => channels.get(id) ?? null

  const calls = {
    getPermissionsAsync: permissions,
    requestPermissionsAsync({ ios }) {
      // Android prompts only an app with a channel. Expo Go has its own.
      if (phone.permission === 'undetermined' && (isIos || isExpoGo || channels.size > 0)) {
        phone.permission = phone.answer
        phone.allowsBadge = null
      }
      // iOS is given new options also after it has granted others, and does not prompt again.
      if (phone.permission === 'granted' && ios.allowBadge) phone.allowsBadge ??= true
      return permissions()
    },
    // A channel that exists keeps its settings.
    setNotificationChannelAsync(id, channel) {
      if (isExpoGo) throw new Error('No channels provider')
      const defaults = { sound: 'default', enableVibrate: false, showBadge: true }
      if (!isIos && !channels.has(id)) channels.set(id, { id, ...defaults, ...channel })
      return channelOf(id)
    },
    getNotificationChannelAsync: channelOf,
    deleteNotificationChannelAsync(id) {
      channels.delete(id)
      for (const [identifier, { notification }] of tray)
        if (notification.request.trigger?.channelId === id) tray.delete(identifier)
    },
    setNotificationCategoryAsync: (identifier, actions) => void categories.set(identifier, actions),
    setBadgeCountAsync(count) {
      if (isIos && phone.allowsBadge) phone.badge = count
      if (!isIos && count === 0) tray.clear()
    },
    scheduleNotificationAsync(request) {
      schedule(request)
      return request.identifier
    },
    getAllScheduledNotificationsAsync: () => [...alarms.values()].map(listed),
    cancelScheduledNotificationAsync: identifier => void alarms.delete(identifier),
    cancelAllScheduledNotificationsAsync: () => alarms.clear(),
    getPresentedNotificationsAsync: () => [...tray.values()].map(one => one.notification),
    dismissNotificationAsync: identifier => void tray.delete(identifier),
    dismissAllNotificationsAsync: () => tray.clear(),
  }

  return {
    ...Object.fromEntries(Object.entries(calls).map(([name, call]) => [name, system.bridge(name, call)])),
    AndroidImportance,
    IosAuthorizationStatus,
    phone,
    setNotificationHandler(handler) {
      phone.handler = handler
    },
    addNotificationResponseReceivedListener: listener => ({ remove: system.responses.subscribe(listener) }),
    getLastNotificationResponse: () => system.lastResponse,
    clearLastNotificationResponse() {
      system.lastResponse = null
    },
  }
}
