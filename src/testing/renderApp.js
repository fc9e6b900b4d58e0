import { act, render, screen } from '@testing-library/react-native'
import Root from '../navigation/Root'
import { capture } from '../redux/commitmentThunks'
import { createSession } from '../account/session'
import { chooseSettings } from '../redux/settingsThunks'
import { iso, NOW } from './builders'
import { createDevice } from './createDevice'
import { happens, wait } from './person'

beforeEach(() => jest.useFakeTimers({ now: NOW }))
afterEach(() => {
  jest.clearAllTimers()
  jest.restoreAllMocks()
})

/** The real screens, store and navigation on a fake phone in London, at 10:00 on Wednesday 6 January 2027. */
export async function openApp(prepare) {
  const device = createDevice()
  prepare?.(device)
  const account = () => app.session.getState().account

  async function launch() {
    app.session = createSession(device.services())
    render(<Root session={app.session} />)
    await happens(app.session.start)
  }

  const app = Object.assign(device, {
    account,
    state: () => account().store.getState(),
    dispatch: action => happens(() => account().store.dispatch(action)),
    commitments: () => Object.values(app.state().commitments.entities),
    latest: () => app.commitments().at(-1),
    kinds: () => app.latest().events.map(event => event.kind),
    pendingTimes: () => device.phone.pending().map(one => new Date(one.fireAt).toISOString()),

    /** Adds a commitment without going through Capture. */
    has: (rawText, dueAt = '2027-01-07T10:00Z', fields) =>
      app.dispatch(capture({ rawText, dueAt: iso(dueAt), source: 'manual', ...fields })),

    async hasFive() {
      for (const number of [1, 2, 3, 4, 5]) await app.has(`Promise ${number}`)
    },

    /** Puts the app in the background until an ISO time. */
    async skipTo(time) {
      await happens(() => device.appState.emit(false))
      jest.setSystemTime(new Date(time))
      await happens(() => device.appState.emit(true))
    },

    async restart(meanwhile) {
      screen.unmount()
      await act(async () => account()?.close())
      await meanwhile?.()
      await launch()
    },
  })
  await launch()
  return app
}

/** A fresh account that is past Onboarding, with notifications allowed. */
export async function openSignedIn(settings) {
  const app = await openApp(({ phone }) => (phone.permission = 'granted'))
  await happens(() => app.session.signIn('signup', { email: 'ada@example.com', password: 'a long password' }))
  await app.dispatch(chooseSettings({ onboarded: true, ...settings }))
  await wait()
  return app
}
