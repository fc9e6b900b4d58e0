import { createRequire } from 'node:module'

export const expoCommand = createRequire(import.meta.url).resolve('expo/bin/cli')

// The project uses none of Expo's hosted services, so its tools have no reason to go online.
export const expoEnv = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env }
