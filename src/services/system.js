import { applicationId } from 'expo-application'
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher'
import { Linking, Platform, Share } from 'react-native'

const ANDROID_12 = 31

/** Hands things to the operating system. Each call resolves to null, or on the web to the name of a message to show. */
export const system = {
  share: message => Share.share({ message }).then(() => null),
  openLink: url => Linking.openURL(url).then(() => null),
  openSettings: () => Linking.openSettings().then(() => null),
  openExactAlarmSettings:
    Platform.OS === 'android' && Platform.Version >= ANDROID_12
      ? () =>
          // In Expo Go the running package is not the one in the app's config, so the phone is asked for it.
          startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
            data: `package:${applicationId}`,
          }).then(() => null)
      : null,
}
