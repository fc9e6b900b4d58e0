import { Platform } from 'react-native'
import { notificationId } from '../domain/schedule/plan'
import { toMs } from '../domain/time'
import i18n from '../i18n'
import { CHANNEL_ID, openChannel } from './notificationChannel'

// For a date that has passed by the time it arrives, iOS rejects the call and Android drops it silently.
const MIN_NOTICE_MS = 5000

// The response that launched the app can arrive both as the last one and as an event. Later, the same response is a
// new press: Android leaves a notification in the tray until its answer is taken.
const ECHO_MS = 2000

const IOS_OPTIONS = { ios: { allowAlert: true, allowSound: true, allowBadge: true } }

const BUTTON_TITLES = { done: 'answer.done', not_yet: 'answer.not_yet' }
const categoryOf = buttons => buttons.join('_')

// Without sound Android shows no banner.
function inForeground({ request }) {
  const isNews = !request.content.data?.isReworded
  return { shouldShowBanner: isNews, shouldShowList: true, shouldPlaySound: isNews, shouldSetBadge: false }
}

// The time is read from `data` because iOS lists a pending date as an interval. Android adds entries of its
// own to the tray, such as a group's summary, and dismissing that would take the whole group along.
const toNotifications = requests =>
  requests
    .filter(({ content }) => content.data?.commitmentId)
    .map(({ identifier, content: { body, data } }) => {
      const { commitmentId, fireAt, owner, round = null, buttons = [], badge = null } = data
      return { localId: identifier, commitmentId, fireAt, body, owner, round, buttons, badge }
    })

function contentOf(commitmentId, fireAt, body, { owner, round = null, buttons = [], badge = null } = {}) {
  const counted = badge !== null && { badge }
  return {
    title: i18n.t('appName'),
    body,
    sound: true,
    data: { commitmentId, fireAt, owner, buttons, ...(round && { round }), ...counted },
    ...counted,
    ...(buttons.length > 0 && { categoryIdentifier: categoryOf(buttons) }),
  }
}

/**
 * The phone's local notifications. Times are ISO strings, and all calls but `onResponse` return promises.
 * A notification is listed as `{ localId, commitmentId, fireAt, body, buttons, badge, owner, round }`, where `owner`
 * names the account's data and `round` the round of a repeating commitment.
 */
export function createNotifier(expo = require('expo-notifications'), platform = Platform.OS) {
  expo.setNotificationHandler({ handleNotification: async notification => inForeground(notification) })

  const categories = new Set()
  let opening, lastResponse

  // Where there can be no channel, as in Expo Go, Android falls back to one of its own.
  const readChannel = () => (opening = openChannel(expo).catch(() => null))

  // iOS has no time to spare for a button in the background, so each one opens the app.
  async function registerButtons(buttons) {
    if (buttons.length === 0 || categories.has(categoryOf(buttons))) return
    const actions = buttons.map(identifier => ({
      identifier,
      buttonTitle: i18n.t(BUTTON_TITLES[identifier]),
      options: { opensAppToForeground: true },
    }))
    await expo.setNotificationCategoryAsync(categoryOf(buttons), actions)
    categories.add(categoryOf(buttons))
  }

  async function permissionFrom(request) {
    // Android prompts only once it has tried for a channel.
    const channel = await readChannel()
    // On Android `granted` can be true with notifications switched off; `status` tells the truth.
    const { status, ios } = await request()
    if (ios?.status === expo.IosAuthorizationStatus.PROVISIONAL) return 'granted'
    // Release 1.0.0 did not ask for the badge. Once permission is granted, asking shows no prompt.
    if (ios && status === 'granted' && typeof ios.allowsBadge !== 'boolean')
      await expo.requestPermissionsAsync(IOS_OPTIONS).catch(() => {})
    return channel?.importance === expo.AndroidImportance.NONE ? 'denied' : status
  }

  async function send(content, trigger) {
    const { commitmentId, fireAt } = content.data
    await (opening ?? readChannel())
    const identifier = notificationId(commitmentId, fireAt)
    return expo.scheduleNotificationAsync({
      identifier,
      content,
      trigger: { ...trigger, channelId: CHANNEL_ID },
    })
  }

  const pending = async () => toNotifications(await expo.getAllScheduledNotificationsAsync())
  const shown = async () =>
    toNotifications((await expo.getPresentedNotificationsAsync()).map(one => one.request))

  async function remove(localId) {
    await expo.cancelScheduledNotificationAsync(localId)
    await expo.dismissNotificationAsync(localId)
  }

  // On Android a count of 0 would clear the whole tray.
  const supportsBadge = platform === 'ios'
  const setBadge = async count => supportsBadge && expo.setBadgeCountAsync(count)

  return {
    /** Whether what is scheduled stays so when the app ends. */
    outlivesApp: true,
    /** Android stops an app that goes unused for a few months, and its alarms with it. */
    maxDaysUnopened: platform === 'android' ? 60 : null,
    supportsBadge,
    setBadge,
    /** Makes a set of buttons known to the phone. Until then a notification shows without them. */
    registerButtons,
    pending,
    /** Those in the tray. */
    shown,
    /** 'granted', 'denied' or 'undetermined'. Android also says 'denied' before its first prompt. */
    permission: () => permissionFrom(() => expo.getPermissionsAsync()),
    askPermission: () => permissionFrom(() => expo.requestPermissionsAsync(IOS_OPTIONS)),

    /** Adds or replaces the notification for that commitment and time. `extras` are its other listed fields. */
    schedule: (commitmentId, fireAt, body, extras) =>
      send(contentOf(commitmentId, fireAt, body, extras), {
        type: 'date',
        date: Math.max(toMs(fireAt), Date.now() + MIN_NOTICE_MS),
      }),

    /** Silently replaces one that is in the tray: without a date it shows at once, under the same identifier. */
    reword(commitmentId, fireAt, body, extras) {
      const content = contentOf(commitmentId, fireAt, body, extras)
      return send({ ...content, sound: false, data: { ...content.data, isReworded: true } })
    },

    /** Removes that one or, without `fireAt`, all of the commitment's, whether pending or in the tray. */
    async cancel(commitmentId, fireAt) {
      if (fireAt) return remove(notificationId(commitmentId, fireAt))
      for (const one of [...(await pending()), ...(await shown())]) {
        if (one.commitmentId === commitmentId) await remove(one.localId)
      }
    },

    clear: () =>
      Promise.all([
        expo.cancelAllScheduledNotificationsAsync(),
        expo.dismissAllNotificationsAsync(),
        setBadge(0),
      ]),

    /** Tells the listener of each tap or button, including the one that launched the app. Returns how to stop. */
    onResponse(listener) {
      function deliver(response) {
        if (!response) return
        expo.clearLastNotificationResponse()
        const { actionIdentifier, notification } = response
        const name = `${notification.request.identifier} ${notification.date} ${actionIdentifier}`
        if (name === lastResponse?.name && Math.abs(Date.now() - lastResponse.at) < ECHO_MS) return
        lastResponse = { name, at: Date.now() }
        const button = Object.hasOwn(BUTTON_TITLES, actionIdentifier) ? actionIdentifier : null
        for (const { commitmentId, fireAt, owner, round } of toNotifications([notification.request])) {
          listener({ commitmentId, fireAt, owner, round, button })
        }
      }
      const subscription = expo.addNotificationResponseReceivedListener(deliver)
      deliver(expo.getLastNotificationResponse())
      return () => subscription.remove()
    },
  }
}
