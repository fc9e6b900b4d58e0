import { execFileSync } from 'node:child_process'
import { existsSync, readFileSync } from 'node:fs'
import path from 'node:path'

// Checks both platforms. The file's name only keeps it from running under each preset.

const ROOT = path.resolve(__dirname, '../..')
const read = file => readFileSync(path.join(ROOT, file), 'utf8')

let android, ios, manifest, application

beforeAll(() => {
  const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json']
  const env = { ...process.env, EXPO_OFFLINE: '1', APPLE_SIGN_IN: '' }
  ;({ android, ios } = JSON.parse(execFileSync('node', command, { cwd: ROOT, env }))._internal.modResults)
  manifest = android.manifest.manifest
  application = manifest.application[0]
})

// What Gradle would merge in from the installed packages. Their Maven dependencies cannot be seen from here.
function libraryPermissions() {
  return Object.keys(JSON.parse(read('package-lock.json')).packages)
    .map(folder => path.join(folder, 'android/src/main/AndroidManifest.xml'))
    .filter(file => existsSync(path.join(ROOT, file)))
    .flatMap(file => [...read(file).matchAll(/<uses-permission[^>]*?android:name="([^"]+)"/g)])
    .map(match => match[1])
}

function permissions() {
  const declared = manifest['uses-permission'].map(item => item.$)
  const removed = declared.filter(item => item['tools:node'] === 'remove').map(item => item['android:name'])
  const asked = new Set([...declared.map(item => item['android:name']), ...libraryPermissions()])
  return { removed, kept: [...asked].filter(name => !removed.includes(name)).sort() }
}

test('Android asks for exact alarms, and for nothing that the app does not use', () => {
  expect(permissions().kept).toEqual(
    [
      'ACCESS_NETWORK_STATE',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
    ].map(name => `android.permission.${name}`),
  )
})

test('iOS has no usage string, entitlement or background mode', () => {
  expect(Object.keys(ios.infoPlist).filter(key => /UsageDescription|BackgroundModes/.test(key))).toEqual([])
  expect(ios.entitlements).toEqual({})
})

test("iOS uses the scene life cycle, through Expo's delegate, which passes links on", () => {
  const { UISceneConfigurations } = ios.infoPlist.UIApplicationSceneManifest
  expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
    { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
  ])
  expect(ios.infoPlist.CFBundleURLTypes.flatMap(type => type.CFBundleURLSchemes)).toContain('commitments')
})

test("AsyncStorage's total on Android is raised", () => {
  const { value } = android.gradleProperties.find(item => item.key === 'AsyncStorage_db_size_in_MB')
  expect(Number(value)).toBeGreaterThanOrEqual(100)
})

test("iOS's backup includes the commitments", () => {
  expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false)
})

test.each([
  ['android:fullBackupContent', 'full-backup-content'],
  ['android:dataExtractionRules', 'cloud-backup'],
  ['android:dataExtractionRules', 'device-transfer'],
])("Android's %s <%s> takes the commitments, and not the token or notification text", (attribute, tag) => {
  expect(application.$['android:allowBackup']).toBe('true')
  const rules = read(`${application.$[attribute].replace('@xml', 'plugins/backup')}.xml`)
  const section = rules.match(new RegExp(`<${tag}>(.*)</${tag}>`, 's'))[1]
  expect(section.trim()).toBe('<include domain="database" path="." />')
})

test('Firebase and over-the-air updates are off', () => {
  const metaData = application['meta-data'].map(({ $ }) => [$['android:name'], $['android:value']])
  expect(Object.fromEntries(metaData)).toMatchObject({
    firebase_messaging_auto_init_enabled: 'false',
    firebase_data_collection_default_enabled: 'false',
    'expo.modules.updates.ENABLED': 'false',
  })
  expect(permissions().removed).toContain('com.google.android.c2dm.permission.RECEIVE')
  expect(ios.expoPlist.EXUpdatesEnabled).toBe(false)
})
