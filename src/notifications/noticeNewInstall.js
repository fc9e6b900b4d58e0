import { openedOnInstall, selectNotifications } from '../redux/NotificationsSlice'
import { settingsChosen } from '../redux/SettingsSlice'

/**
 * Checks whether this data was last opened by another install of the app, as when a backup is restored on a new phone.
 * That phone never had the scheduled notifications or the permission for them, so the list of scheduled ones is
 * emptied and Onboarding comes again. `wasCleared` says that the app itself has just removed all notifications.
 */
export async function noticeNewInstall(store, { install, notifier }, { isSignIn, wasCleared }) {
  const { installId: storedId, permission } = selectNotifications(store.getState())
  // The id is in the keychain. If that cannot be read just now, this counts as the same install.
  const installId = await install.id().catch(() => storedId)
  // Release 1.0.0 stored no id. A backup holds no token, so data that opened without a sign-in has not been moved.
  const isNewInstall = storedId ? storedId !== installId : Boolean(isSignIn)
  store.dispatch(
    openedOnInstall({ installId, keepsScheduled: notifier.outlivesApp && !isNewInstall && !wasCleared }),
  )
  const needsOnboarding = isNewInstall && (storedId || permission !== 'granted')
  if (needsOnboarding) store.dispatch(settingsChosen({ onboarded: false }))
}
