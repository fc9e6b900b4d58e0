import { Platform } from 'react-native'
import { control, enter, happens, misses, openTab, sees, tap } from '../../testing/person'
import { openApp } from '../../testing/renderApp'

const IN_APP_ONLY = 'Check-ins only appear inside the app'

test('Onboarding comes once, with private defaults, and the app then opens offline', async () => {
  const app = await openApp()
  await enter('Create account', ' ada@example.com ')
  expect(app.state().settings).toMatchObject({ aiConsent: false, lockPreview: 'hidden' })
  sees(
    'AI processing',
    /^Notifications only say “Commitment check-in”. Previews bring the title and the buttons/,
  )
  expect(control('Previews off · chosen, Commitment check-in', 'img')).toBeOnTheScreen()
  expect(control('Previews on, Did you call mum?, Done, Not yet', 'img')).toBeOnTheScreen()
  sees(/kept on this phone and in the phone's own backup/)
  sees(/commitments and replies is sent to this app's server, which may pass it to an AI service/)
  await tap('Continue')
  expect(app.phone.permission).toBe('granted')
  app.server.isReachable = false
  await app.restart()
  sees('0 of 5 free commitments used')
  expect([...app.keyValue.rows.values()]).not.toContain(app.savedToken)
})

test('declining notifications leads on, and the banner clears on return from the system settings', async () => {
  const app = await openApp(({ phone }) => (phone.answer = 'denied'))
  await enter('Create account')
  await tap('Allow notifications')
  await tap('Continue')
  sees(IN_APP_ONLY)
  await tap('Open settings')
  expect(app.system.openSettings).toHaveBeenCalled()
  app.phone.permission = 'granted'
  await happens(() => app.appState.emit(true))
  misses(IN_APP_ONLY)
})

test('only Android leads to its exact-alarm setting, from Onboarding and from Settings', async () => {
  const app = await openApp()
  await enter('Create account')
  if (Platform.OS !== 'android') return misses('On-time check-ins')
  await tap(/On-time check-ins/)
  await tap('Continue')
  await openTab('Settings')
  await tap(/On-time check-ins/)
  expect(app.system.openExactAlarmSettings).toHaveBeenCalledTimes(2)
})
