import { createSignal } from './standIns'

export const IMPORTANCE_NONE = 2
const ANDROID_TRAY_HOLDS = 50
const DEFAULT_ACTION = 'expo.modules.notifications.actions.DEFAULT'

const isRefill = view => view.data?.commitmentId === 'refill'

const inOrder = views => views.sort((a, b) => a.fireAt - b.fireAt)

/**
 * The operating system behind fakeExpoNotifications.js. It outlives the app, and reads Date.now:
 * whatever is due is delivered before anything looks. `phone` is for tests, `system` for the fake library.
 */
export function createFakePhone(platform) {
  const alarms = new Map()
  const tray = new Map()
  const channels = new Map()
  const categories = new Map()
  let permission = 'undetermined'

  function toView({ identifier, content }, fireAt) {
    const { title, body, data, badge, categoryIdentifier } = content
    const buttons = (categories.get(categoryIdentifier) ?? []).map(action => action.buttonTitle)
    return { identifier, fireAt, title, body, data, badge, buttons }
  }

  function present(request, fireAt) {
    // A channel that does not exist falls back to one of the library's own.
    const isBlocked = channels.get(request.trigger?.channelId)?.importance === IMPORTANCE_NONE
    if (!['granted', 'provisional'].includes(permission) || isBlocked) return
    if (platform === 'android' && tray.size >= ANDROID_TRAY_HOLDS && !tray.has(request.identifier)) return
    if (platform === 'ios' && phone.allowsBadge) phone.badge = request.content.badge ?? phone.badge
    const date = platform === 'ios' ? fireAt / 1000 : fireAt
    tray.set(request.identifier, { notification: { request, date }, fireAt })
  }

  // The last response is one slot in the app's memory, and is an event as well.
  function respond(identifier, actionIdentifier, staysInTray) {
    const response = { actionIdentifier, notification: tray.get(identifier).notification }
    if (!staysInTray) tray.delete(identifier)
    phone.deliver(response)
    return response
  }

  function deliverDue() {
    const due = [...alarms.values()].filter(one => !one.isLost && one.fireAt + phone.lateBy <= Date.now())
    for (const { request, fireAt } of inOrder(due)) {
      alarms.delete(request.identifier)
      present(request, fireAt)
    }
  }

  const afterDelivery =
    call =>
    (...args) => {
      deliverDue()
      return call(...args)
    }

  const armed = afterDelivery(() =>
    inOrder([...alarms.values()].filter(one => !one.isLost).map(one => toView(one.request, one.fireAt))),
  )

  const bridge =
    (name, call) =>
    async (...args) => {
      phone.calls.push(name)
      await phone.beforeCall?.(name)
      return afterDelivery(call)(...args)
    }

  const system = {
    alarms,
    tray,
    channels,
    categories,
    responses: createSignal(),
    lastResponse: null,
    present,
    bridge,
  }

  const phone = {
    /** What the user says to the prompt. */
    answer: 'granted',
    /** The name of each asynchronous call so far. */
    calls: [],
    /** Gets each call's name first. It can throw to fail the call, or return a promise to hold it. */
    beforeCall: null,
    /** Android without exact alarms: how many ms late each one fires. */
    lateBy: 0,
    /** Android: the channels by id. A test changes one as the user would in the system's settings. */
    channels,
    /** iOS: the number on the icon. */
    badge: 0,
    /** iOS: the user's switch for that number, or null if the app has never asked for it. */
    allowsBadge: true,

    get permission() {
      return permission
    },
    set permission(value) {
      deliverDue()
      permission = value
    },

    /** The commitments' notifications that will really fire, which leaves out lost alarms. */
    pending: () => armed().filter(one => !isRefill(one)),
    /** Those that will ask the user to open the app. */
    refills: () => armed().filter(isRefill),
    tray: afterDelivery(() =>
      inOrder([...tray.values()].map(one => toView(one.notification.request, one.fireAt))),
    ),

    tap: afterDelivery(identifier => respond(identifier, DEFAULT_ACTION)),

    /** Presses a button by its title. iOS then removes the notification, and Android leaves it. */
    press: afterDelivery((identifier, title) => {
      const { categoryIdentifier } = tray.get(identifier).notification.request.content
      const action = categories.get(categoryIdentifier).find(one => one.buttonTitle === title)
      const opensApp = action.options?.opensAppToForeground ?? platform === 'android'
      if (!opensApp) throw new Error('The button does not open the app')
      return respond(identifier, action.identifier, platform === 'android')
    }),

    /** Hands the app a response, such as one that it has had before. */
    deliver(response) {
      system.lastResponse = response
      system.responses.emit(response)
    },

    /** What a restored backup finds on a new phone: nothing scheduled, shown or allowed. */
    reset() {
      for (const held of [alarms, tray, channels, categories]) held.clear()
      permission = 'undetermined'
    },

    /** Android's force-stop: the alarms never fire, yet the library still lists them. */
    loseAlarms: afterDelivery(() => alarms.forEach(alarm => Object.assign(alarm, { isLost: true }))),

    /** Fails every call whose name starts with `prefix`, until `beforeCall` is reset. */
    fail(prefix = '') {
      phone.beforeCall = name => {
        if (name.startsWith(prefix)) throw new Error(`${name} failed`)
      }
    },
  }

  return { phone, system }
}
