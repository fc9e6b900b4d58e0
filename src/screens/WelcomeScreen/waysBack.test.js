import { GOOGLE } from '../../testing/accountPhone'
import { confirm, enter, field, happens, misses, sees, tap } from '../../testing/person'
import { openApp, openSignedIn } from '../../testing/renderApp'

const PAUSED = 'Check-ins are paused'

const LEAVE = {
  'a 401': app => happens(app.account().actions.expireSignIn),
  'a restored backup': app =>
    app.restart(async () => {
      app.savedToken = null
      await app.services().notifier.clear()
    }),
  'a sign-out': app => happens(app.account().actions.signOut),
}

async function after(event) {
  const app = await openSignedIn()
  await app.has('Send the proposal')
  await LEAVE[event](app)
  return app
}

test('check-ins are said to be paused after a restored backup, and not after a 401, when they go on', async () => {
  const app = await after('a 401')
  sees('You were signed out')
  misses(PAUSED)
  await LEAVE['a restored backup'](app)
  sees(PAUSED)
})

test.each(['a 401', 'a restored backup'])(
  'after %s, "Forgot password?" offers Export, offline',
  async event => {
    const app = await after(event)
    app.server.isReachable = false
    await tap('Forgot password?')
    sees(/runs this app's server can reset it/)
    await confirm('Export')
    expect(app.files.copy.text).toMatch('Send the proposal')
    await app.restart()
    expect(app.files.copy).toBeNull()
  },
)

test('a phone too full to write to still offers Export, and says why it fails', async () => {
  const app = await openSignedIn()
  await app.restart(() => {
    app.savedToken = null
    app.keyValue.failWrites = app.files.isDiskFull = true
  })
  await tap('Export')
  sees(/no room for the file/)
})

test('after a sign-out nothing of theirs is offered', async () => {
  await after('a sign-out')
  await tap('Forgot password?')
  sees(/runs this app's server can reset it/)
  misses(/export|erase/i)
  expect(field('E-mail')).toHaveDisplayValue('')
})

test("after a 401 the phone's data can be erased, which asks first", async () => {
  const app = await after('a 401')
  await tap('Erase data')
  await tap('Keep data')
  expect([...app.keyValue.rows].join()).toMatch('Send the proposal')
  await tap('Erase data')
  await confirm('Erase data')
  expect([[...app.keyValue.rows], app.phone.pending()]).toEqual([[], []])
  misses(/still on this phone/)
  expect(field('E-mail')).toHaveDisplayValue('')
})

test.each([
  ['Move them', 1],
  ['Leave them', 0],
])('a password account asks before it takes the data of a platform account: "%s"', async (answer, count) => {
  const app = await openApp()
  await happens(() => app.session.signIn('platform', GOOGLE))
  await app.has('Send the proposal')
  await LEAVE['a 401'](app)
  sees(/sign in with Apple or Google, as before/)
  await enter('Create account')
  sees('Move your commitments to this account?')
  await tap(answer)
  expect(app.commitments()).toHaveLength(count)
})
