import { openedOnInstall, selectNotifications } from '../redux/NotificationsSlice'
import { settingsChosen } from '../redux/SettingsSlice'

/**
 * A backup brings the records of notifications to a phone that never had them, and brings no permission.
 * So on another install the records go, and Onboarding comes again.
 */
export async function claimInstall(store, { install, notifier }, { isSignIn, wasCleared }) {
  const { installId: stored, permission } = selectNotifications(store.getState())
  // A keychain that cannot be read just now is no new install.
  const installId = await install.id().catch(() => stored)
  // Release 1.0.0 noted no install. No backup holds a token, so data that opened without a sign-in is at home.
  const isOther = stored ? stored !== installId : Boolean(isSignIn)
  store.dispatch(
    openedOnInstall({ installId, keepsRecords: notifier.outlivesApp && !isOther && !wasCleared }),
  )
  if (isOther && (stored || permission !== 'granted')) store.dispatch(settingsChosen({ onboarded: false }))
}
