const BRAND = '#2d569f'
const APP_ID = process.env.APP_ID ?? 'app.commitmenttracker'
const APPLE_SIGN_IN = process.env.APPLE_SIGN_IN === '1'

module.exports = () => ({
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
    usesAppleSignIn: APPLE_SIGN_IN,
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: BRAND,
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
  },
  web: { favicon: './assets/icon.png', output: 'single' },
  plugins: [
    // First in the list, so that it runs last and sees what the others added.
    './plugins/withoutUnusedAccess',
    './plugins/withDurableStorage',
    // An app built with Xcode 27 stops at launch without the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    'expo-localization',
    ['expo-notifications', { icon: './assets/notification.png', color: BRAND }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 240, backgroundColor: BRAND }],
  ],
  extra: {
    apiUrl: process.env.API_URL,
    apiPort: process.env.API_PORT ?? '3000',
    appleSignIn: APPLE_SIGN_IN,
    googleWebClientId: process.env.GOOGLE_WEB_CLIENT_ID,
  },
})
