import { confirm, enter, field, happens, misses, openTab, sees, tap, write } from '../../testing/person'
import { openSignedIn } from '../../testing/renderApp'

// These test what the rows and dialogs say and call. The rules behind them are tested in src/account/.

async function openSettings() {
  const app = await openSignedIn()
  await app.has('Send the proposal')
  await openTab('Settings')
  return app
}

async function choose(action) {
  await tap(new RegExp(`^${action}`))
  await confirm(action)
}

test('Sign out warns that check-ins stop, and is refused while a change is unsaved', async () => {
  const app = await openSettings()
  app.keyValue.failWrites = true
  await app.has('Not saved yet')
  await tap(/^Sign out/)
  sees(/Check-ins will stop/)
  await confirm('Sign out')
  sees(/aren't saved yet/)
  await confirm('Close')
  app.keyValue.failWrites = false
  await choose('Sign out')
  sees('Create account')
})

test('a 401 leads to Welcome, and what was being typed is there after signing in again', async () => {
  const app = await openSignedIn({ aiConsent: true })
  app.ai.error = 'unauthorized'
  await write('Call mum')
  await tap('Interpret')
  expect(field('E-mail')).toHaveDisplayValue('ada@example.com')
  await enter('Sign in')
  await tap('Add')
  expect(field('What did you promise?')).toHaveDisplayValue('Call mum')
})

test('each failure of Delete account says what is known, until a try erases everything', async () => {
  const app = await openSettings()
  app.server.isReachable = false
  await choose('Delete account')
  sees('No connection', /so nothing was deleted/)
  misses(/may already be gone/)

  Object.assign(app.server, { isReachable: true, losesAnswers: true })
  await tap('Try again')
  sees(/nothing on this phone was erased. The account may already be gone/)
  await confirm('Close')
  sees(/^Not confirmed/)
  await tap(/^Sign out/)
  sees(/^Your account may already be gone/)
  await confirm('Stay signed in')

  app.server.losesAnswers = false
  app.keyValue.failWrites = true
  await choose('Delete account')
  sees("Couldn't finish erasing your data")
  app.keyValue.failWrites = false
  await tap('Try again')
  sees('Create account')
  expect([...app.keyValue.rows.keys()]).toEqual([])
})

test.each([
  ['Erase data', false],
  ['Sign in again', true],
])('a 401 while deleting offers "%s"', async (button, keepsData) => {
  const app = await openSettings()
  app.server.loseDatabase()
  await choose('Delete account')
  await tap(button)
  sees('Create account')
  expect([...app.keyValue.rows.values()].join().includes('Send the proposal')).toBe(keepsData)
})

test("Delete account offers Export first, shows its progress, and removes the app's copy of the file", async () => {
  const app = await openSettings()
  await tap(/^Delete account/)
  app.files.isDiskFull = true
  await confirm('Export')
  sees(/no room for the file/)
  await confirm('Back')
  app.files.isDiskFull = false
  await confirm('Export')
  expect(app.files.copy.text).toMatch('Send the proposal')
  let answer
  app.server.holdsDeletionFor = new Promise(resolve => (answer = resolve))
  await confirm('Delete account')
  sees('Deleting…')
  await happens(answer)
  expect(app.files.copy).toBeNull()
})
