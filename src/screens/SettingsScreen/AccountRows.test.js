import { commitmentsImported } from '../../redux/CommitmentsSlice'
import { launchPhone } from '../../testing/accountPhone'
import { confirm, enter, field, happens, misses, openTab, sees, tap, write } from '../../testing/person'
import { openSignedIn } from '../../testing/renderApp'
import { done, someCommitments } from '../../testing/storedApp'

async function openSettings(settings) {
  const app = await openSignedIn(settings)
  await app.has('Send the proposal', '2027-01-06T23:30Z')
  await openTab('Settings')
  return app
}

async function choose(action) {
  await tap(new RegExp(`^${action}`))
  await confirm(action)
}

async function getA401(app) {
  app.server.loseDatabase()
  app.ai.error = 'unauthorized'
  await openTab('Active')
  await write('Call mum')
  await tap('Interpret')
}

test('signing out works offline and stops check-ins; only the same account finds the data again', async () => {
  const app = await openSettings()
  app.server.isReachable = false
  await tap(/^Sign out/)
  sees(/Check-ins will stop/)
  await confirm('Sign out')
  expect([app.phone.pending(), app.savedToken]).toEqual([[], null])
  app.server.isReachable = true
  await enter('Create account', 'bo@example.com')
  await tap('Continue')
  expect([app.commitments(), app.phone.pending()]).toEqual([[], []])
  await openTab('Settings')
  await choose('Sign out')
  await app.skipTo('2027-01-09T12:00Z')
  await enter('Sign in')
  sees('Send the proposal')
  expect(app.kinds()).toEqual(['created', 'checkin_sent'])
  expect(app.phone.pending()).toHaveLength(8)
})

test.each(['Create account', 'Sign in'])(
  'data outlives an account lost while signed out, by "%s"',
  async button => {
    const app = await openSettings()
    await choose('Sign out')
    app.server.loseDatabase()
    if (button === 'Sign in')
      app.server.accounts.set('ada@example.com', {
        password: 'a long password',
        user: { id: 'new', email: 'ada@example.com' },
      })
    await enter(button)
    sees('Send the proposal')
  },
)

test('a slow deletion erases the account that asked, and not whoever has signed in since', async () => {
  const app = await openSettings()
  let answer
  app.server.holdsDeletionFor = new Promise(resolve => (answer = resolve))
  await choose('Delete account')
  sees('Deleting…')
  await choose('Sign out')
  await enter('Create account', 'bo@example.com')
  await tap('Continue')
  await app.has('Call mum')
  await happens(answer)
  await app.restart()
  sees('Call mum')
  expect([...app.keyValue.rows].join()).not.toMatch(/proposal|ada@/)
})

test('signing out is refused while a change is unsaved', async () => {
  const app = await openSettings()
  app.keyValue.failWrites = true
  await app.has('Not saved yet')
  await choose('Sign out')
  sees(/aren't saved yet/)
  expect(app.commitments()).toHaveLength(2)
})

test('a 401 keeps data and notifications, and the same e-mail takes them along under a new id', async () => {
  const app = await openSettings({ aiConsent: true })
  const { userId } = app.latest()
  await getA401(app)
  await app.restart()
  sees(/Your commitments are still on this phone/)
  expect(field('E-mail')).toHaveDisplayValue('ada@example.com')
  expect(app.phone.pending()).toHaveLength(8)
  await enter('Create account')
  await app.restart()
  sees('Send the proposal')
  expect(app.latest().userId).not.toBe(userId)
  await openTab('Settings')
  await choose('Delete account')
  expect([...app.keyValue.rows.keys()]).toEqual([])
})

test('what was being typed at a 401 is there after signing in again', async () => {
  await getA401(await openSettings({ aiConsent: true }))
  await enter('Create account')
  await tap('Add')
  expect(field('What did you promise?')).toHaveDisplayValue('Call mum')
})

test('after a 401 another account sees neither the data nor its notifications', async () => {
  const app = await openSettings({ aiConsent: true })
  await getA401(app)
  await enter('Create account', 'bo@example.com')
  expect([app.commitments(), app.phone.pending()]).toEqual([[], []])
})

test('a restored backup, which has no token, asks for a sign-in and loses nothing', async () => {
  const app = await openSettings()
  await app.restart(() => (app.savedToken = null))
  await enter('Sign in')
  sees('Send the proposal')
})

test('deleting the account erases every key, but only once the server has confirmed', async () => {
  const app = await openSettings()
  await tap(/^Subscription/)
  await tap('Buy')
  app.server.isReachable = false
  await choose('Delete account')
  sees('No connection')
  expect(app.commitments()).toHaveLength(1)
  app.server.isReachable = true
  await tap('Try again')
  sees('Create account')
  expect([[...app.keyValue.rows], app.phone.pending(), app.savedToken, app.server.accounts.size]).toEqual([
    [],
    [],
    null,
    0,
  ])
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
  misses('Something went wrong. Try again.')
  expect([...app.keyValue.rows.values()].join().includes('Send the proposal')).toBe(keepsData)
})

test('a deletion whose answer was lost claims nothing, and the next try finishes it', async () => {
  const app = await openSettings()
  app.server.losesAnswers = true
  await choose('Delete account')
  sees(/nothing on this phone was erased. The account may already be gone/)
  app.server.losesAnswers = false
  await tap('Try again')
  sees('Create account')
  expect([...app.keyValue.rows.keys()]).toEqual([])
})

test('data that could not be erased is said to be there, until a later try erases it', async () => {
  const app = await openSettings()
  app.keyValue.failWrites = true
  await choose('Delete account')
  sees("Couldn't finish erasing your data")
  app.keyValue.failWrites = false
  await tap('Try again')
  sees('Create account')
  expect([...app.keyValue.rows.keys()]).toEqual([])
})

test.each(['Sign out', 'Delete account'])(
  '"%s" offers Export first, and takes the copy along',
  async action => {
    const app = await openSettings()
    await tap(new RegExp(`^${action}`))
    app.files.isDiskFull = true
    await confirm('Export')
    sees(/no room for the file/)
    await confirm('Back')
    app.files.isDiskFull = false
    await confirm('Export')
    expect(app.files.copy.text).toMatch('Send the proposal')
    await confirm(action)
    sees('Create account')
    expect(app.files.copy).toBeNull()
  },
)

test('after a deletion whose answer was lost, Settings says so until it is finished, and Sign out warns', async () => {
  const app = await openSettings()
  app.server.losesAnswers = true
  await choose('Delete account')
  await confirm('Close')
  app.server.losesAnswers = false
  await app.restart()
  await openTab('Settings')
  sees(/^Not confirmed/)
  await tap(/^Sign out/)
  sees(/account may already be gone/)
  await confirm('Stay signed in')
  await choose('Delete account')
  expect([...app.keyValue.rows.keys()]).toEqual([])
})

test.each(['signUp', 'useGoogle'])(
  'whoever signs out of a deleted account (%s) finds the data by making it again, and can erase it',
  async signIn => {
    const phone = await launchPhone()
    await phone[signIn]()
    await phone.add('Return the drill')
    phone.server.losesAnswers = true
    await phone.deleteAccount().catch(() => {})
    phone.server.losesAnswers = false
    await phone.signOut()
    await phone[signIn]()
    expect([phone.titles(), phone.account().membership.mayBeDeleted()]).toEqual([['Return the drill'], false])
    await phone.deleteAccount()
    expect([...phone.keyValue.rows.keys()]).toEqual([])
  },
)

test.each([
  ['Settings', () => tap(/^Export/)],
  ['Delete account', () => tap(/^Delete account/).then(() => confirm('Export'))],
  ['Welcome', app => happens(app.account().membership.expire).then(() => tap('Export'))],
])('an export from %s says how many commitments it could not read', async (_, exportFrom) => {
  const app = await openSettings()
  await happens(() => app.account().store.dispatch(commitmentsImported(someCommitments(16).map(done))))
  await app.restart(() =>
    app.keyValue.unreadable.add([...app.keyValue.rows.keys()].find(key => key.endsWith(':page:2'))),
  )
  await openTab('Settings')
  await exportFrom(app)
  expect(JSON.parse(app.files.copy.text).commitments).toHaveLength(16)
  sees(/1 commitment can't be read just now, and is not in the file/)
})
