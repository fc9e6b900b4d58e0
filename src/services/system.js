import { applicationId } from 'expo-application'
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher'
import { Linking, Platform, Share } from 'react-native'

const ANDROID_12 = 31

/** What the app hands over to the operating system. A call resolves to the name of a message for the user, if there is one. */
export const system = {
  share: message => Share.share({ message }).then(() => null),
  openLink: url => Linking.openURL(url).then(() => null),
  openSettings: () => Linking.openSettings().then(() => null),
  openExactAlarmSettings:
    Platform.OS === 'android' && Platform.Version >= ANDROID_12
      ? () =>
          // The package that is running, which in Expo Go is not the one in the app's config.
          startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
            data: `package:${applicationId}`,
          }).then(() => null)
      : null,
}
