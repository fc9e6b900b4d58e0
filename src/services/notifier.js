import { notificationId } from '../domain/notificationPlan'
import { toMs } from '../domain/time'
import i18n from '../i18n'

const CHANNEL_ID = 'check-ins'

// For a date that has passed by the time it arrives, iOS rejects the call and Android drops it silently.
const MIN_NOTICE_MS = 5000

// Without sound Android shows no banner.
const IN_FOREGROUND = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
}

// The time is read from `data` because iOS lists a pending date as an interval. Android adds entries of its
// own to the tray, such as a group's summary, and dismissing that would take the whole group along.
const toCheckins = requests =>
  requests
    .filter(({ content }) => content.data?.commitmentId)
    .map(({ identifier, content: { body, data } }) => ({
      localId: identifier,
      commitmentId: data.commitmentId,
      fireAt: data.fireAt,
      body,
    }))

/** The phone's local notifications. Times are ISO strings. docs/notifications.md lists the interface. */
export function createNotifier(expo = require('expo-notifications')) {
  expo.setNotificationHandler({ handleNotification: async () => IN_FOREGROUND })

  let channel, lastTap

  // Android prompts only once a channel exists. iOS has none, and answers null.
  async function ensureChannel() {
    if (channel !== undefined) return
    channel = await expo.setNotificationChannelAsync(CHANNEL_ID, {
      name: i18n.t('notification.channel'),
      importance: expo.AndroidImportance.HIGH,
    })
  }

  async function permissionFrom(request) {
    await ensureChannel()
    // On Android `granted` can be true with notifications switched off; `status` tells the truth.
    const { status, ios } = await request()
    if (ios?.status === expo.IosAuthorizationStatus.PROVISIONAL) return 'granted'
    const current = channel && (await expo.getNotificationChannelAsync(CHANNEL_ID))
    return current?.importance === expo.AndroidImportance.NONE ? 'denied' : status
  }

  const pending = async () => toCheckins(await expo.getAllScheduledNotificationsAsync())
  const shown = async () => toCheckins((await expo.getPresentedNotificationsAsync()).map(one => one.request))

  async function remove(localId) {
    await expo.cancelScheduledNotificationAsync(localId)
    await expo.dismissNotificationAsync(localId)
  }

  return {
    pending,
    shown,
    permission: () => permissionFrom(() => expo.getPermissionsAsync()),
    askPermission: () =>
      permissionFrom(() => expo.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })),

    async schedule(commitmentId, fireAt, body) {
      await ensureChannel()
      const date = Math.max(toMs(fireAt), Date.now() + MIN_NOTICE_MS)
      return expo.scheduleNotificationAsync({
        identifier: notificationId(commitmentId, fireAt),
        content: { title: i18n.t('appName'), body, sound: true, data: { commitmentId, fireAt } },
        trigger: { type: 'date', date, channelId: CHANNEL_ID },
      })
    },

    async cancel(commitmentId, fireAt) {
      if (fireAt) return remove(notificationId(commitmentId, fireAt))
      for (const one of [...(await pending()), ...(await shown())]) {
        if (one.commitmentId === commitmentId) await remove(one.localId)
      }
    },

    clear: () =>
      expo.cancelAllScheduledNotificationsAsync().finally(() => expo.dismissAllNotificationsAsync()),

    onTap(listener) {
      function deliver(response) {
        if (!response) return
        expo.clearLastNotificationResponse()
        const { request, date } = response.notification
        // The tap that launched the app can arrive both as the last response and as an event.
        const tap = `${request.identifier} ${date}`
        if (tap === lastTap) return
        lastTap = tap
        toCheckins([request]).forEach(one => listener(one.commitmentId))
      }
      const subscription = expo.addNotificationResponseReceivedListener(deliver)
      deliver(expo.getLastNotificationResponse())
      return () => subscription.remove()
    },
  }
}
