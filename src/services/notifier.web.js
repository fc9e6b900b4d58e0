import { notificationId } from '../domain/schedule/plan'
import { MINUTE, toMs } from '../domain/time'
import i18n from '../i18n'

const PERMISSIONS = { default: 'undetermined', granted: 'granted', denied: 'denied' }

/** The browser's twin of notifier.js. It notifies only while the page is open, and shows no buttons. */
export function createNotifier() {
  const pending = new Map()
  const shown = new Map()
  const listeners = new Set()
  let timer, unheardTap

  const permission = async () => PERMISSIONS[globalThis.Notification?.permission] ?? 'denied'

  function remove(localId) {
    pending.delete(localId)
    shown.get(localId)?.popup.close()
    shown.delete(localId)
  }

  function removeWhere(matches) {
    const all = [...pending.values(), ...[...shown.values()].map(one => one.notification)]
    all.filter(matches).forEach(notification => remove(notification.localId))
    setTimer()
  }

  function tap({ localId, commitmentId, fireAt, owner, round }) {
    const response = { commitmentId, fireAt, owner, round, button: null }
    globalThis.focus()
    remove(localId)
    if (listeners.size === 0) unheardTap = response
    listeners.forEach(listener => listener(response))
  }

  function show(notification, silent = false) {
    pending.delete(notification.localId)
    try {
      const popup = new Notification(i18n.t('appName'), {
        body: notification.body,
        tag: notification.localId,
        silent,
      })
      popup.onclick = () => tap(notification)
      shown.set(notification.localId, { notification, popup })
    } catch {
      // Phone browsers notify only from a service worker. The check-in still comes due in the page.
    }
  }

  // Waits a minute at most: timers stand still while a computer sleeps, and fire at once beyond 24.8 days.
  function setTimer() {
    clearTimeout(timer)
    if (pending.size === 0) return
    const waitFor = notification => toMs(notification.fireAt) - Date.now()
    timer = setTimeout(
      () => {
        const due = [...pending.values()].filter(notification => waitFor(notification) <= 0)
        due.forEach(notification => show(notification))
        setTimer()
      },
      Math.min(MINUTE, ...[...pending.values()].map(waitFor)),
    )
  }

  const notificationOf = (
    commitmentId,
    fireAt,
    body,
    { owner, round = null, buttons = [], badge = null } = {},
  ) => ({
    localId: notificationId(commitmentId, fireAt),
    commitmentId,
    fireAt,
    body,
    owner,
    round,
    buttons,
    badge,
  })

  return {
    outlivesApp: false,
    maxDaysUnopened: null,
    supportsBadge: false,
    setBadge: async () => {},
    registerButtons: async () => {},
    permission,
    pending: async () => [...pending.values()],
    shown: async () => [...shown.values()].map(one => one.notification),

    async askPermission() {
      await globalThis.Notification?.requestPermission()
      return permission()
    },

    async schedule(...args) {
      const notification = notificationOf(...args)
      pending.set(notification.localId, notification)
      setTimer()
      return notification.localId
    },

    async reword(...args) {
      const notification = notificationOf(...args)
      remove(notification.localId)
      show(notification, true)
    },

    cancel: async (commitmentId, fireAt) =>
      removeWhere(one => one.commitmentId === commitmentId && (!fireAt || one.fireAt === fireAt)),

    clear: async () => removeWhere(() => true),

    onResponse(listener) {
      listeners.add(listener)
      const response = unheardTap
      unheardTap = null
      if (response) listener(response)
      return () => listeners.delete(listener)
    },
  }
}
