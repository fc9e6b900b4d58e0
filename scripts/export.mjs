// Builds the web preview into dist/, or the iOS and Android Hermes bundles into dist-native/.
import { spawnSync } from 'node:child_process'
import { expoCommand, expoEnv } from './expo.mjs'

const TARGETS = {
  web: ['--platform', 'web', '--output-dir', 'dist'],
  native: ['--platform', 'ios', '--platform', 'android', '--output-dir', 'dist-native'],
}

const { status } = spawnSync(process.execPath, [expoCommand, 'export', ...TARGETS[process.argv[2]]], {
  stdio: 'inherit',
  env: expoEnv,
})
process.exit(status ?? 1)
