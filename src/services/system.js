import Constants from 'expo-constants'
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher'
import { Linking, Platform, Share } from 'react-native'

const ANDROID_12 = 31

/** What the app hands over to the operating system. A call resolves to the name of a message for the user, if there is one. */
export const system = {
  share: message => Share.share({ message }).then(() => null),
  openSettings: () => Linking.openSettings().then(() => null),
  openExactAlarmSettings:
    Platform.OS === 'android' && Platform.Version >= ANDROID_12
      ? () =>
          startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
            data: `package:${Constants.expoConfig.android.package}`,
          })
      : null,
}
