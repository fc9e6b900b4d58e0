import { NOW } from '../testing/builders'
import { createDevice } from '../testing/createDevice'
import phones from './fixtures/accountKeys1.json'
import { createSession } from './session'

// Each phone's rows were written by release 1.0.0. They are never edited.

const ADA = { email: 'ada@example.com', password: 'a long password' }
const GOOGLE = { provider: 'google', identityToken: 'ada', nonce: 'n' }

beforeEach(() => jest.useFakeTimers({ now: NOW }))
afterEach(() => jest.clearAllTimers())

async function launch(name) {
  const { rows, token, users } = phones[name]
  const device = createDevice()
  Object.entries(rows).forEach(([key, text]) => device.keyValue.rows.set(key, text))
  device.savedToken = token
  device.server.accounts.set(ADA.email, { password: ADA.password, user: users.at(-1).user })
  const session = createSession(device.services())
  await session.start()
  const titles = () =>
    Object.values(session.getState().account.store.getState().commitments.entities).map(one => one.title)
  return { session, server: device.server, titles }
}

test.each(['signedIn', 'tookOver', 'shared'])('%s opens at launch', async name => {
  expect((await launch(name)).titles()).toEqual(['Return the drill'])
})

test.each(['signedOut', 'lockedOut', 'tookOverThenSignedOut'])('%s opens for its owner', async name => {
  const { session, titles } = await launch(name)
  expect(session.getState().status).toBe('signedOut')
  await session.signIn('login', ADA)
  expect(titles()).toEqual(['Return the drill'])
})

test.each(['signedOut', 'lockedOut', 'tookOverThenSignedOut'])('%s opens under a new user id', async name => {
  const { session, server, titles } = await launch(name)
  server.loseDatabase()
  await session.signIn('signup', ADA)
  expect(titles()).toEqual(['Return the drill'])
})

test('platformLockedOut opens for a platform account with its e-mail', async () => {
  const { session, server, titles } = await launch('platformLockedOut')
  server.loseDatabase()
  await session.signIn('platform', GOOGLE)
  expect(titles()).toEqual(['Return the drill'])
})
