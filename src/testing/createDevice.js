import { Platform } from 'react-native'
import { createApi } from '../services/api'
import { createBilling } from '../services/billing'
import { createNotifier } from '../services/notifier'
import { otherWindows } from '../services/otherWindows'
import { createAiStandIn } from './aiStandIn'
import { newId } from './builders'
import { createExpoNotifications } from './fakeExpoNotifications'
import { createFiles } from './fakeFiles'
import { createKeyValue } from './fakeKeyValue'
import { createFakeServer } from './fakeServer'
import { createClock, createInstall, createSignal } from './standIns'

/** A phone and a server that outlive the app. `services()` gives what one launch of the app gets. */
export function createDevice() {
  const expo = createExpoNotifications({ platform: Platform.OS })
  const keyValue = createKeyValue()
  const clock = createClock()
  const server = createFakeServer()

  const lasting = {
    ai: createAiStandIn(),
    appState: createSignal(),
    network: createSignal(),
    clock,
    files: createFiles(),
    install: createInstall(),
    keyValue,
    loadReader: jest.fn(async () => require('commitment-reader')),
    platformSignIn: { available: async () => null, forget: jest.fn(async () => {}) },
    system: {
      share: jest.fn(async () => null),
      openLink: jest.fn(async () => null),
      openSettings: jest.fn(async () => null),
      openExactAlarmSettings: Platform.OS === 'android' ? jest.fn(async () => null) : null,
    },
    token: {
      read: async () => device.savedToken,
      save: async value => (device.savedToken = value),
      discard: async () => (device.savedToken = null),
    },
  }

  const device = {
    ...lasting,
    phone: expo.phone,
    server,
    savedToken: null,
    billingMode: 'grant',
    services: () => ({
      ...lasting,
      api: createApi({ baseUrl: 'https://server.test', fetch: server.fetch }),
      billingFor: keyPrefix =>
        Object.defineProperty(createBilling({ keyValue, keyPrefix, clock }), 'mode', {
          get: () => device.billingMode,
        }),
      newId,
      notifier: createNotifier(expo),
      otherWindows,
    }),
  }
  return device
}
