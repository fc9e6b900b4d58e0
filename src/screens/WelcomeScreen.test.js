import { enter, field, misses, sees, tap } from '../testing/person'
import { openApp } from '../testing/renderApp'

test('each error shows inline, and what was typed stays', async () => {
  const app = await openApp()
  await enter('Create account', 'ada', 'short')
  sees('Enter an e-mail address, like name@example.com', 'Use 8 to 256 characters')
  expect(app.server.requests).toEqual([])
  await enter('Sign in')
  sees('Wrong password')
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
