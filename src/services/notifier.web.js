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
    const all = [...pending.values(), ...[...shown.values()].map(one => one.record)]
    all.filter(matches).forEach(record => remove(record.localId))
    watch()
  }

  function tap({ localId, commitmentId, fireAt, owner }) {
    const response = { commitmentId, fireAt, owner, button: null }
    globalThis.focus()
    remove(localId)
    if (listeners.size === 0) unheardTap = response
    listeners.forEach(listener => listener(response))
  }

  function show(record, silent = false) {
    pending.delete(record.localId)
    try {
      const popup = new Notification(i18n.t('appName'), { body: record.body, tag: record.localId, silent })
      popup.onclick = () => tap(record)
      shown.set(record.localId, { record, popup })
    } catch {
      // Phone browsers notify only from a service worker. The check-in still comes due in the page.
    }
  }

  // Waits a minute at most: timers stand still while a computer sleeps, and fire at once beyond 24.8 days.
  function watch() {
    clearTimeout(timer)
    if (pending.size === 0) return
    const waitFor = record => toMs(record.fireAt) - Date.now()
    timer = setTimeout(
      () => {
        const due = [...pending.values()].filter(record => waitFor(record) <= 0)
        due.forEach(record => show(record))
        watch()
      },
      Math.min(MINUTE, ...[...pending.values()].map(waitFor)),
    )
  }

  const recordOf = (commitmentId, fireAt, body, { owner, buttons = [], badge = null } = {}) => ({
    localId: notificationId(commitmentId, fireAt),
    commitmentId,
    fireAt,
    body,
    owner,
    buttons,
    badge,
  })

  return {
    outlivesApp: false,
    hasBadge: false,
    setBadge: async () => {},
    registerButtons: async () => {},
    permission,
    pending: async () => [...pending.values()],
    shown: async () => [...shown.values()].map(one => one.record),

    async askPermission() {
      await globalThis.Notification?.requestPermission()
      return permission()
    },

    async schedule(...notification) {
      const record = recordOf(...notification)
      pending.set(record.localId, record)
      watch()
      return record.localId
    },

    async reword(...notification) {
      const record = recordOf(...notification)
      remove(record.localId)
      show(record, true)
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
