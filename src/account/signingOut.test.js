import { unlockPro } from '../redux/EntitlementSlice'
import { ADA, BO, DRILL, withDrill } from '../testing/accountPhone'
import { NOW } from '../testing/builders'

beforeEach(() => jest.useFakeTimers({ now: NOW }))
afterEach(() => jest.clearAllTimers())

const titlesAndNotifications = phone => [phone.titles(), phone.phone.pending().length > 0]

async function withNotifications() {
  const phone = await withDrill('signUp')
  await phone.restart(() => (phone.phone.permission = 'granted'))
  expect(titlesAndNotifications(phone)).toEqual([DRILL, true])
  return phone
}

test('signing out works offline and stops check-ins, and only the same account finds the data again', async () => {
  const phone = await withNotifications()
  phone.server.isReachable = false
  await phone.signOut()
  expect([phone.phone.pending(), phone.savedToken]).toEqual([[], null])
  phone.server.isReachable = true
  await phone.signUp(BO)
  expect(titlesAndNotifications(phone)).toEqual([[], false])
  await phone.signOut()
  await phone.logIn()
  expect(titlesAndNotifications(phone)).toEqual([DRILL, true])
})

test.each(['signUp', 'logIn'])('data outlives an account lost while signed out, by %s', async signIn => {
  const phone = await withDrill('signUp', 'signOut')
  phone.server.loseDatabase()
  if (signIn === 'logIn')
    phone.server.accounts.set(ADA.email, { ...ADA, user: { id: 'new', email: ADA.email } })
  await phone[signIn]()
  expect(phone.titles()).toEqual(DRILL)
})

test('a 401 keeps data and notifications, and the same e-mail takes them along under a new id', async () => {
  const phone = await withNotifications()
  await jest.advanceTimersByTimeAsync(1000)
  const pending = phone.phone.pending()
  await phone.get401()
  await phone.restart(phone.server.loseDatabase)
  expect([phone.state().expired.email, phone.phone.pending()]).toEqual([ADA.email, pending])
  await phone.signUp()
  await phone.restart()
  const [commitment] = Object.values(phone.account().store.getState().commitments.entities)
  expect(commitment).toMatchObject({ title: DRILL[0], userId: phone.details().user.id })
})

test('after a 401 another account gets neither the data nor its notifications', async () => {
  const phone = await withNotifications()
  await phone.get401()
  await phone.signUp(BO)
  expect(titlesAndNotifications(phone)).toEqual([[], false])
})

test('after a restored backup, which has no token, a sign-in finds the data', async () => {
  const phone = await withDrill('signUp', 'restoreBackup')
  expect(phone.state().status).toBe('signedOut')
  await phone.logIn()
  expect(phone.titles()).toEqual(DRILL)
})

test.each(['signOut', 'deleteAccount'])('a 401 that arrives during %s does not undo it', async leave => {
  for (let turns = 0; turns < 150; turns += 5) {
    const phone = await withDrill('signUp')
    const { expireSignIn } = phone.actions()
    const leaving = phone[leave]()
    for (let turn = 0; turn < turns; turn++) await null
    await Promise.all([leaving, expireSignIn()])
    expect([phone.state(), phone.keyValue.rows.get('session')]).toEqual([{ status: 'signedOut' }, undefined])
  }
})

test('deleting the account erases every key, notification and token', async () => {
  const phone = await withNotifications()
  await phone.account().store.dispatch(unlockPro('buy'))
  await phone.deleteAccount()
  expect([phone.keys(), phone.phone.pending(), phone.savedToken, phone.server.accounts.size]).toEqual([
    [],
    [],
    null,
    0,
  ])
})

test.each([
  ['useGoogle', ['ada@example.com']],
  ['signUp', []],
])("after %s, deleting has the provider's library forget %j", async (signIn, emails) => {
  const phone = await withDrill(signIn, 'deleteAccount')
  expect(phone.platformSignIn.forget.mock.calls.map(([user]) => user.email)).toEqual(emails)
})

test('a deletion that cannot reach the server is not sent, and casts no doubt on the account', async () => {
  const phone = await withDrill('signUp')
  phone.server.isReachable = false
  await expect(phone.deleteAccount()).rejects.toMatchObject({ kind: 'notSent' })
  expect(phone.server.requests.filter(({ url }) => url.endsWith('/account'))).toEqual([])
  expect(phone.details().mayBeDeleted).toBe(false)
  await phone.restart()
  expect([phone.titles(), phone.details().mayBeDeleted]).toEqual([DRILL, false])
})

async function withAnswerToDeletionLost(signIn) {
  const phone = await withDrill(signIn)
  phone.server.losesAnswers = true
  await phone.deleteAccount().catch(() => {})
  phone.server.losesAnswers = false
  return phone
}

test('a deletion whose answer was lost stays in doubt, also after an offline try, until a try finishes it', async () => {
  const phone = await withAnswerToDeletionLost('signUp')
  await phone.restart(() => (phone.server.isReachable = false))
  await expect(phone.deleteAccount()).rejects.toMatchObject({ kind: 'offline' })
  expect([phone.titles(), phone.details().mayBeDeleted]).toEqual([DRILL, true])
  phone.server.isReachable = true
  await phone.deleteAccount()
  expect(phone.keys()).toEqual([])
})

test.each(['signUp', 'useGoogle'])(
  'whoever signs out of a deleted account (%s) finds the data by making it again, and can erase it',
  async signIn => {
    const phone = await withAnswerToDeletionLost(signIn)
    await phone.signOut()
    await phone[signIn]()
    expect([phone.titles(), phone.details().mayBeDeleted]).toEqual([DRILL, false])
    await phone.deleteAccount()
    expect(phone.keys()).toEqual([])
  },
)

test('a deletion killed at any write leaves all of the data or none, and can be finished', async () => {
  for (let writes = 0, gotThrough = false; !gotThrough; writes++) {
    const phone = await withDrill('signUp')
    gotThrough = await phone.killedAfter(writes, phone.deleteAccount)
    if (phone.account()) {
      expect(phone.titles()).toEqual(DRILL)
      await phone.deleteAccount()
    }
    expect(phone.keys()).toEqual([])
  }
})

describe('a deletion whose answer is slow, while the user signs out', () => {
  async function signOutWhileDeleting() {
    const phone = await withDrill('signUp')
    let answer
    phone.server.holdsDeletionFor = new Promise(resolve => (answer = resolve))
    const deleting = phone.deleteAccount()
    await phone.signOut()
    await jest.advanceTimersByTimeAsync(0)
    async function finish() {
      answer()
      await deleting
      await phone.restart()
    }
    return { phone, finish }
  }

  test('erases the account that asked, and not whoever has signed in since', async () => {
    const { phone, finish } = await signOutWhileDeleting()
    await phone.signUp(BO)
    await phone.add('Call mum')
    await finish()
    expect([phone.titles(), phone.stores('drill'), phone.stores('ada@')]).toEqual([
      ['Call mum'],
      false,
      false,
    ])
  })

  test('does not erase data that a new account has taken over meanwhile', async () => {
    const { phone, finish } = await signOutWhileDeleting()
    await phone.signUp()
    await finish()
    expect(phone.titles()).toEqual(DRILL)
  })
})
