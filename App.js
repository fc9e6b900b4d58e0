import AsyncStorage from '@react-native-async-storage/async-storage'
import Constants from 'expo-constants'
import { useFonts } from 'expo-font'
import * as SplashScreen from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import { useEffect } from 'react'
import Root from './src/navigation/Root'
import { createSession } from './src/account/session'
import { createApi } from './src/services/api'
import { createBilling } from './src/services/billing'
import { clock } from './src/services/clock'
import { files } from './src/services/files'
import { install } from './src/services/install'
import { newId } from './src/services/newId'
import { createNotifier } from './src/services/notifier'
import { otherWindows } from './src/services/otherWindows'
import { platformSignIn } from './src/services/platformSignIn'
import { loadReader } from './src/services/reader'
import { serverUrl } from './src/services/serverUrl'
import { appState, network } from './src/services/signals'
import { system } from './src/services/system'
import { token } from './src/services/token'
import fontFiles from './src/theme/fontFiles'

SplashScreen.preventAutoHideAsync()

const api = createApi({ baseUrl: serverUrl(Constants.expoConfig), fetch: (...request) => fetch(...request) })

// The one place where the real services are chosen.
const session = createSession({
  ai: api.ai,
  api,
  appState,
  billingFor: keyPrefix => createBilling({ keyValue: AsyncStorage, keyPrefix, clock }),
  clock,
  files,
  install,
  keyValue: AsyncStorage,
  loadReader,
  network,
  newId,
  notifier: createNotifier(),
  otherWindows,
  platformSignIn,
  system,
  token,
})
const started = session.start()

export default function App() {
  const [areFontsLoaded, fontError] = useFonts(fontFiles)
  const canDraw = areFontsLoaded || Boolean(fontError)

  useEffect(() => {
    if (canDraw) started.then(SplashScreen.hide)
  }, [canDraw])

  if (!canDraw) return null
  return (
    <>
      <StatusBar style='light' />
      <Root session={session} />
    </>
  )
}
