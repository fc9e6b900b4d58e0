const { cp } = require('node:fs/promises')
const path = require('node:path')
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withGradleProperties,
  withInfoPlist,
  withPlugins,
} = require('expo/config-plugins')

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

// AsyncStorage is a database. The token and the text of pending notifications are shared preferences.
const withAndroidBackup = config =>
  withAndroidManifest(config, manifest => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults).$, {
      'android:allowBackup': 'true',
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    })
    return manifest
  })

const withBackupRuleFiles = config =>
  withDangerousMod(config, [
    'android',
    async project => {
      const resources = path.join(project.modRequest.platformProjectRoot, 'app/src/main/res/xml')
      await cp(path.resolve(project.modRequest.projectRoot, 'plugins/backup'), resources, { recursive: true })
      return project
    },
  ])

const withIosBackup = config =>
  withInfoPlist(config, plist => {
    plist.modResults.RCTAsyncStorageExcludeFromBackup = false
    return plist
  })

/** The phone holds the only copy of the commitments: give them room, and a place in its own backup. */
module.exports = config =>
  withPlugins(config, [withRoomForData, withAndroidBackup, withBackupRuleFiles, withIosBackup])
