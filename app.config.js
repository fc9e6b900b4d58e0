const { withGradleProperties } = require('expo/config-plugins')

const BRAND = '#2d569f'
const APP_ID = process.env.APP_ID ?? 'app.commitmenttracker'
const { API_URL, API_PORT, APPLE_SIGN_IN, GOOGLE_WEB_CLIENT_ID } = process.env

// Android caps AsyncStorage at 6 MB by default, which about 2,000 commitments would fill.
const withRoomForData = config =>
  withGradleProperties(config, gradle => {
    const key = 'AsyncStorage_db_size_in_MB'
    gradle.modResults = [
      ...gradle.modResults.filter(item => item.key !== key),
      { type: 'property', key, value: '256' },
    ]
    return gradle
  })

module.exports = () =>
  withRoomForData({
    name: 'Commitment Tracker',
    slug: 'commitment-tracker',
    scheme: 'commitments',
    version: require('./package.json').version,
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    updates: { enabled: false },
    ios: {
      bundleIdentifier: APP_ID,
      usesAppleSignIn: APPLE_SIGN_IN === '1',
      infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
    },
    android: {
      package: APP_ID,
      allowBackup: true,
      adaptiveIcon: {
        foregroundImage: './assets/mark.png',
        monochromeImage: './assets/mark.png',
        backgroundColor: BRAND,
      },
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
      blockedPermissions: ['SYSTEM_ALERT_WINDOW', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'].map(
        name => `android.permission.${name}`,
      ),
    },
    web: { favicon: './assets/icon.png', output: 'single' },
    plugins: [
      'expo-localization',
      ['expo-notifications', { icon: './assets/notification.png', color: BRAND }],
      ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
      ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 240, backgroundColor: BRAND }],
    ],
    extra: {
      apiUrl: API_URL,
      apiPort: API_PORT ?? '3000',
      appleSignIn: APPLE_SIGN_IN === '1',
      googleWebClientId: GOOGLE_WEB_CLIENT_ID,
    },
  })
