import { createSignal } from './standIns'

const toView = ({ identifier, content: { title, body, data } }, fireAt) => ({
  identifier,
  fireAt,
  title,
  body,
  data,
})

const inOrder = views => views.sort((a, b) => a.fireAt - b.fireAt)

/**
 * The operating system behind fakeExpoNotifications.js. It outlives the app, and reads Date.now:
 * whatever is due is delivered before anything looks. `phone` is for tests, `system` for the fake library.
 */
export function createFakePhone(platform) {
  const alarms = new Map()
  const tray = new Map()
  let permission = 'undetermined'

  function present(request, fireAt) {
    if (!['granted', 'provisional'].includes(permission) || phone.isChannelBlocked) return
    const date = platform === 'ios' ? fireAt / 1000 : fireAt
    tray.set(request.identifier, { notification: { request, date }, fireAt })
  }

  function deliverDue() {
    for (const [identifier, { request, fireAt, isLost }] of alarms) {
      if (isLost || fireAt + phone.lateBy > Date.now()) continue
      alarms.delete(identifier)
      present(request, fireAt)
    }
  }

  const afterDelivery =
    call =>
    (...args) => {
      deliverDue()
      return call(...args)
    }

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
    channels: new Map(),
    taps: createSignal(),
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
    /** Android: the user switched off the channel rather than the app. */
    isChannelBlocked: false,

    get permission() {
      return permission
    },
    set permission(value) {
      deliverDue()
      permission = value
    },

    /** What will really fire, which leaves out lost alarms. */
    pending: afterDelivery(() =>
      inOrder([...alarms.values()].filter(one => !one.isLost).map(one => toView(one.request, one.fireAt))),
    ),
    tray: afterDelivery(() =>
      inOrder([...tray.values()].map(one => toView(one.notification.request, one.fireAt))),
    ),

    tap: afterDelivery(identifier => {
      system.lastResponse = { notification: tray.get(identifier).notification }
      tray.delete(identifier)
      return system.taps.emit(system.lastResponse)
    }),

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
