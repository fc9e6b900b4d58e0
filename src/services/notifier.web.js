import { notificationId } from '../domain/notificationPlan'
import { MINUTE, toMs } from '../domain/time'
import i18n from '../i18n'

const PERMISSIONS = { default: 'undetermined', granted: 'granted', denied: 'denied' }

/** The browser's twin of notifier.js. It notifies only while the page is open. */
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

  function tap({ localId, commitmentId }) {
    globalThis.focus()
    remove(localId)
    if (listeners.size === 0) unheardTap = commitmentId
    listeners.forEach(listener => listener(commitmentId))
  }

  function show(record) {
    pending.delete(record.localId)
    try {
      const popup = new Notification(i18n.t('appName'), { body: record.body, tag: record.localId })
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
        due.forEach(show)
        watch()
      },
      Math.min(MINUTE, ...[...pending.values()].map(waitFor)),
    )
  }

  return {
    permission,
    pending: async () => [...pending.values()],
    shown: async () => [...shown.values()].map(one => one.record),

    async askPermission() {
      await globalThis.Notification?.requestPermission()
      return permission()
    },

    async schedule(commitmentId, fireAt, body) {
      const localId = notificationId(commitmentId, fireAt)
      pending.set(localId, { localId, commitmentId, fireAt, body })
      watch()
      return localId
    },

    cancel: async (commitmentId, fireAt) =>
      removeWhere(one => one.commitmentId === commitmentId && (!fireAt || one.fireAt === fireAt)),

    clear: async () => removeWhere(() => true),

    onTap(listener) {
      listeners.add(listener)
      const commitmentId = unheardTap
      unheardTap = null
      if (commitmentId) listener(commitmentId)
      return () => listeners.delete(listener)
    },
  }
}
