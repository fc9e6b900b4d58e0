import { MINUTE } from '../domain/time'
import { selectHasPro } from '../redux/EntitlementSlice'
import { iso, NOW } from '../testing/builders'
import { launchApp } from '../testing/notifyingApp'

beforeEach(() => jest.useFakeTimers({ now: NOW }))
afterEach(() => jest.clearAllTimers())

test('Pro that is renewed while the app is in front goes on', async () => {
  const app = await launchApp('ios')
  app.proExpiresAt = iso('2027-01-06T10:05Z')
  await app.foreground()
  app.proExpiresAt = iso('2028-01-06T10:05Z')
  await app.wait(6 * MINUTE)
  expect(selectHasPro(app.state())).toBe(true)
})
