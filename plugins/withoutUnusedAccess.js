const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  withPlugins,
} = require('expo/config-plugins')

// What Expo's template and the libraries ask for, by source. Most arrive only when Gradle merges manifests.
const UNUSED_PERMISSIONS = {
  template: [
    'android.permission.SYSTEM_ALERT_WINDOW',
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ],
  netinfo: ['android.permission.ACCESS_WIFI_STATE'],
  biometric: ['android.permission.USE_BIOMETRIC', 'android.permission.USE_FINGERPRINT'],
  installReferrer: ['com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE'],
  firebaseMessaging: ['android.permission.WAKE_LOCK', 'com.google.android.c2dm.permission.RECEIVE'],
  shortcutBadger: [
    'android.permission.READ_APP_BADGE',
    'com.anddoes.launcher.permission.UPDATE_COUNT',
    'com.htc.launcher.permission.READ_SETTINGS',
    'com.htc.launcher.permission.UPDATE_SHORTCUT',
    'com.huawei.android.launcher.permission.CHANGE_BADGE',
    'com.huawei.android.launcher.permission.READ_SETTINGS',
    'com.huawei.android.launcher.permission.WRITE_SETTINGS',
    'com.majeur.launcher.permission.UPDATE_BADGE',
    'com.oppo.launcher.permission.READ_SETTINGS',
    'com.oppo.launcher.permission.WRITE_SETTINGS',
    'com.sec.android.provider.badge.permission.READ',
    'com.sec.android.provider.badge.permission.WRITE',
    'com.sonyericsson.home.permission.BROADCAST_BADGE',
    'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
    'me.everything.badger.permission.BADGE_COUNT_READ',
    'me.everything.badger.permission.BADGE_COUNT_WRITE',
  ],
}

const withoutPermissions = config =>
  AndroidConfig.Permissions.withBlockedPermissions(config, Object.values(UNUSED_PERMISSIONS).flat())

// expo-notifications links Firebase even when every notification is local.
const withFirebaseOff = config =>
  withAndroidManifest(config, manifest => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults)
    for (const name of ['firebase_messaging_auto_init_enabled', 'firebase_data_collection_default_enabled']) {
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, name, 'false')
    }
    return manifest
  })

// The libraries add both merely by being installed, and a free Apple account can sign neither.
const withoutEntitlements = config =>
  withEntitlementsPlist(config, plist => {
    delete plist.modResults['aps-environment']
    if (!config.ios.usesAppleSignIn) delete plist.modResults['com.apple.developer.applesignin']
    return plist
  })

module.exports = config => withPlugins(config, [withoutPermissions, withFirebaseOff, withoutEntitlements])
