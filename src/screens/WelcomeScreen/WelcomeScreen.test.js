import { MINUTE } from '../../domain/time'
import { enter, field, misses, sees, tap, type, wait } from '../../testing/person'
import { openApp } from '../../testing/renderApp'

const BAD_EMAIL = 'Enter an e-mail address, like name@example.com'

test('each error shows inline, and what was typed stays', async () => {
  const app = await openApp()
  await enter('Create account', 'ada', 'short')
  sees(BAD_EMAIL, 'Use 8 to 256 characters')
  expect(app.server.requests).toEqual([])
  await enter('Sign in')
  sees('Wrong password', /tap “Forgot password\?”. If the account is gone, create it again/)
  app.server.accounts.set('ada@example.com', {})
  await tap('Create account')
  sees(/already has an account/)
  app.server.isReachable = false
  await tap('Sign in')
  sees('No connection')
  expect(field('E-mail')).toHaveDisplayValue('ada@example.com')
  misses(/Sign in with/)
})

test("the platform's account signs in where it is available, and backing out of it is no error", async () => {
  const signIn = jest
    .fn()
    .mockResolvedValueOnce(null)
    .mockResolvedValue({ provider: 'apple', identityToken: 'ada', nonce: 'n' })
  const app = await openApp(({ platformSignIn }) =>
    Object.assign(platformSignIn, { available: async () => 'apple', signIn }),
  )
  await tap('Sign in with Apple')
  expect(app.server.requests).toEqual([])
  misses(/went wrong/)
  await tap('Sign in with Apple')
  sees('Before you start')
})

test('an error goes once it is mended, and none comes while typing', async () => {
  await openApp()
  await enter('Create account', 'ada', 'short')
  await type('E-mail', 'ada@example')
  sees(BAD_EMAIL)
  await type('E-mail', 'ada@example.com')
  await type('E-mail', 'ada@')
  misses(BAD_EMAIL)
  await type('Password', 'long enough')
  misses('Use 8 to 256 characters')
  await enter('Sign in')
  await type('Password', 'another try')
  misses('Wrong password')
})

test('an address with a slip makes no account, but an older account that has one signs in', async () => {
  const app = await openApp()
  await enter('Create account', 'i@example.com,')
  sees(BAD_EMAIL)
  expect(app.server.requests).toEqual([])
  await tap('Sign in')
  sees(BAD_EMAIL)
  misses('Wrong password')
  const user = { id: 'older', email: 'i@example.com,' }
  app.server.accounts.set(user.email, { password: 'a long password', user })
  await tap('Sign in')
  sees('Before you start')
})

test('a lock-out gives its wait, which counts down and ends', async () => {
  await openApp(({ server }) => (server.locksFor = 14 * 60 + 20))
  await enter('Sign in')
  await type('Password', 'another try')
  sees('Too many tries. Try again in 15 minutes.')
  await wait(MINUTE / 3)
  sees('Too many tries. Try again in 14 minutes.')
  await wait(13 * MINUTE)
  sees('Too many tries. Try again in 1 minute.')
  await wait(MINUTE)
  misses(/Too many tries/)
})

test('the fields are marked for password managers', async () => {
  await openApp()
  expect(field('E-mail').props).toMatchObject({ autoComplete: 'username' })
  expect(field('Password').props).toMatchObject({ autoComplete: 'current-password', secureTextEntry: true })
})
