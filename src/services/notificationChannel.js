import i18n from '../i18n'

// Android's channel. One that exists cannot be changed, and that of release 1.0.0 does not vibrate.
export const CHANNEL_ID = 'check-ins-2'
const OLD_CHANNEL_ID = 'check-ins'

// What the user chose for the old channel holds for the new one.
function inheritedFrom(old, { AndroidImportance }) {
  if (!old) return { importance: AndroidImportance.HIGH, enableVibrate: true }
  const { importance, sound, showBadge, enableVibrate } = old
  const isSilenced = sound === null || importance < AndroidImportance.DEFAULT
  return {
    importance,
    showBadge,
    enableVibrate: enableVibrate || !isSilenced,
    ...(sound === null && { sound }),
  }
}

/** Creates the channel if it is missing, and resolves to it as the user has set it. iOS has none, and gives null. */
export async function openChannel(expo) {
  const old = await expo.getNotificationChannelAsync(OLD_CHANNEL_ID)
  const channel =
    (await expo.getNotificationChannelAsync(CHANNEL_ID)) ??
    (await expo.setNotificationChannelAsync(CHANNEL_ID, {
      name: i18n.t('notification.channel'),
      ...inheritedFrom(old, expo),
    }))
  // Deleting a channel takes its notifications out of the tray.
  if (old && (await expo.getPresentedNotificationsAsync()).length === 0) {
    await expo.deleteNotificationChannelAsync(OLD_CHANNEL_ID)
  }
  return channel
}
