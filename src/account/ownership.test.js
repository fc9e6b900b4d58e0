import { commitmentDeleted, selectAllCommitments } from '../redux/CommitmentsSlice'
import { ADA, GOOGLE, launchPhone } from '../testing/accountPhone'
import { NOW } from '../testing/builders'

const DRILL = ['Return the drill']
const OTHER_PASSWORD = { ...ADA, password: 'another password' }
const BO = { ...ADA, email: 'bo@example.com' }

beforeEach(() => jest.useFakeTimers({ now: NOW }))
afterEach(() => jest.clearAllTimers())

async function withDrill(signIn, leave) {
  const phone = await launchPhone()
  await phone[signIn]()
  await phone.add(DRILL[0])
  if (leave) await phone[leave]()
  return phone
}

/** The drill is hidden behind Ada's first password, and her new account has "Call mum". */
async function withHiddenDrill() {
  const phone = await withDrill('signUp', 'signOut')
  phone.server.loseDatabase()
  await phone.signUp(OTHER_PASSWORD)
  expect(phone.titles()).toEqual([])
  await phone.add('Call mum')
  return phone
}

async function withFirstPasswordAgain() {
  const phone = await withHiddenDrill()
  await phone.signOut()
  phone.server.accounts.get(ADA.email).password = ADA.password
  return phone
}

describe.each(['get401', 'restoreBackup'])('after %s', leave => {
  test("a password account that leaves a platform account's data can be deleted without harm", async () => {
    const phone = await withDrill('useGoogle', leave)
    await phone.signUp()
    await phone.state().answer(false)
    expect(phone.titles()).toEqual([])
    await phone.deleteAccount()
    await phone.useGoogle()
    expect(phone.titles()).toEqual(DRILL)
  })

  test('data that moves has one owner, so deleting the old account leaves it', async () => {
    const phone = await withDrill('useGoogle', leave)
    await phone.signUp()
    await phone.state().answer(true)
    await phone.signOut()
    await phone.useGoogle()
    expect(phone.titles()).toEqual([])
    await phone.deleteAccount()
    await phone.logIn()
    expect(phone.titles()).toEqual(DRILL)
  })

  test('the e-mail is enough, until another account has signed in', async () => {
    const phone = await withDrill('signUp', leave)
    phone.server.loseDatabase()
    await phone.signUp(OTHER_PASSWORD)
    expect(phone.titles()).toEqual(DRILL)
    await phone[leave]()
    await phone.signUp(BO)
    await phone.signOut()
    phone.server.loseDatabase()
    await phone.signUp()
    expect(phone.titles()).toEqual([])
  })
})

test('a question that was never answered is asked again', async () => {
  const phone = await withDrill('useGoogle', 'get401')
  await phone.signUp()
  await phone.restart()
  await phone.logIn()
  expect(phone.state().status).toBe('asking')
})

test('hidden data outlives the account that could not open it, and the old password opens it', async () => {
  const phone = await withHiddenDrill()
  await phone.deleteAccount()
  await phone.signUp({ ...ADA, email: ' ADA@example.com' })
  expect(phone.titles()).toEqual(DRILL)
  expect(phone.stores(ADA.password)).toBe(false)
})

test("hidden data joins the account's own when its password is reset to the old one, past any kill", async () => {
  for (let writes = 0, gotThrough = false; !gotThrough; writes++) {
    const phone = await withFirstPasswordAgain()
    gotThrough = await phone.killedAfter(writes, phone.logIn)
    if (!phone.account()) await phone.logIn()
    expect(phone.titles()).toEqual(['Call mum', ...DRILL])
    expect([...phone.keyValue.rows.keys()].filter(key => key.startsWith('owners:'))).toHaveLength(1)
  }
})

test('hidden data that is damaged keeps its rows after a merge, until the account is deleted', async () => {
  const phone = await withFirstPasswordAgain()
  const { rows } = phone.keyValue
  rows.forEach((text, key) => rows.set(key, text.replaceAll('drill"', 'drill')))
  await phone.logIn()
  expect([phone.titles(), phone.stores('drill')]).toEqual([['Call mum'], true])
  await phone.deleteAccount()
  expect([...rows.keys()]).toEqual([])
})

test('a damaged row of owners costs the signed-in account nothing', async () => {
  const phone = await withDrill('signUp', 'get401')
  phone.server.loseDatabase()
  await phone.signUp()
  await phone.restart(() => phone.keyValue.rows.set(`owners:${phone.account().signIn.dataId}`, '[{"id'))
  await phone.signOut()
  await phone.logIn()
  expect(phone.titles()).toEqual(DRILL)
})

test.each([
  ['signUp', 'signOut'],
  ['signUp', 'get401'],
  ['useGoogle', 'get401'],
])('a take-over after %s and %s survives a kill at any write', async (signIn, leave) => {
  for (let writes = 0, gotThrough = false; !gotThrough; writes++) {
    const phone = await withDrill(signIn, leave)
    const agree = async () => phone.state().answer?.(true)
    phone.server.loseDatabase()
    gotThrough = await phone.killedAfter(writes, () => phone.signUp().then(agree))
    if (!phone.account()) await phone.logIn().then(agree)
    expect(phone.titles()).toEqual(DRILL)
    await phone.deleteAccount()
    expect([...phone.keyValue.rows.keys()]).toEqual([])
  }
})

test('a deletion killed at any write leaves all of the data or none, and can be finished', async () => {
  for (let writes = 0, gotThrough = false; !gotThrough; writes++) {
    const phone = await withDrill('signUp')
    gotThrough = await phone.killedAfter(writes, phone.deleteAccount)
    if (phone.account()) {
      expect(phone.titles()).toEqual(DRILL)
      await phone.deleteAccount()
    }
    expect([...phone.keyValue.rows.keys()]).toEqual([])
  }
})

test('a slow deletion does not erase data that has moved meanwhile', async () => {
  const phone = await withDrill('signUp')
  let answer
  phone.server.holdsDeletionFor = new Promise(resolve => (answer = resolve))
  const deleting = phone.deleteAccount()
  await phone.signOut()
  await phone.signUp()
  answer()
  await deleting
  await phone.restart()
  expect(phone.titles()).toEqual(DRILL)
})

test("each e-mail's device key is sent with its sign-ins, after a sign-out too", async () => {
  const phone = await withDrill('signUp', 'signOut')
  await phone.signUp(BO)
  await phone.signOut()
  await phone.logIn({ ...ADA, email: 'Ada@example.com' })
  const { deviceKey } = JSON.parse(phone.server.requests.at(-1).body)
  expect(deviceKey).toBe(phone.server.accounts.get(ADA.email).deviceKey)
})

test.each([
  ['with an e-mail', () => {}],
  ['with none', user => (user.email = null)],
])('a platform account %s finds its data after a sign-out and a lost server', async (_, change) => {
  const phone = await withDrill('useGoogle')
  change(phone.server.accounts.get('google:ada').user)
  await phone.signOut()
  await phone.useGoogle()
  await phone.signOut()
  phone.server.loseDatabase()
  await phone.useGoogle()
  expect(phone.titles()).toEqual(DRILL)
})

test.each(['signOut', 'get401'])(
  'another person at a provider, with the same e-mail, does not get the data after %s and another sign-in',
  async leave => {
    const phone = await withDrill('useGoogle', leave)
    await phone.signUp(BO)
    await phone.signOut()
    await phone.useGoogle({ ...GOOGLE, provider: 'apple' })
    expect(phone.titles()).toEqual([])
  },
)

test.each([
  ['is cut', ({ rows }, key) => rows.set(key, '[{"id')],
  ['is gone', ({ rows }, key) => rows.delete(key)],
  ['cannot be read', ({ unreadable }, key) => unreadable.add(key)],
])('data that moved stays with its new owner when its row of owners %s', async (_, damage) => {
  const phone = await withDrill('useGoogle', 'get401')
  await phone.signUp()
  await phone.state().answer(true)
  const { dataId } = phone.account().signIn
  await phone.signOut()
  damage(phone.keyValue, `owners:${dataId}`)
  await phone.useGoogle()
  expect(phone.titles()).toEqual([])
  await phone.deleteAccount()
  await phone.logIn()
  expect(phone.titles()).toEqual(DRILL)
})

test.each(['signOut', 'deleteAccount'])('a 401 that arrives during %s does not undo it', async leave => {
  for (let turns = 0; turns < 150; turns += 5) {
    const phone = await withDrill('signUp')
    const { expire } = phone.account().membership
    const leaving = phone[leave]()
    for (let turn = 0; turn < turns; turn++) await null
    await Promise.all([leaving, expire()])
    expect([phone.state(), phone.keyValue.rows.get('session')]).toEqual([{ status: 'signedOut' }, undefined])
  }
})

describe('hidden data that joins an account', () => {
  const hiddenPage = ({ keyValue }, title) => [...keyValue.rows].find(([, text]) => text.includes(title))[0]

  async function deleteDrill(phone) {
    const { store, storage } = phone.account()
    const { id } = selectAllCommitments(store.getState()).find(one => one.title === DRILL[0])
    store.dispatch(commitmentDeleted(id))
    await storage.flush()
  }

  test('brings its damaged text and its loss along, and leaves no second copy', async () => {
    const phone = await withFirstPasswordAgain()
    const { rows } = phone.keyValue
    const page = hiddenPage(phone, 'drill')
    rows.set(page, `${rows.get(page).trimEnd()}\n{"title":"Half a promi`)
    await phone.logIn()
    expect(phone.account().store.getState().storage.loss.isUncounted).toBe(true)
    await deleteDrill(phone)
    expect(phone.stores('drill')).toBe(false)
    await phone.account().storage.exportFile()
    expect(phone.files.copy.text).toMatch('Half a promi')
  })

  test('joins once, also while one of its pages cannot be read', async () => {
    const phone = await withFirstPasswordAgain()
    const { rows, unreadable } = phone.keyValue
    const first = hiddenPage(phone, 'drill')
    const second = first.replace(/1$/, '2')
    const { events, ...record } = JSON.parse(rows.get(first))
    const other = { ...record, id: 'other', title: 'Water', rawText: 'Water' }
    rows.set(
      second,
      JSON.stringify({
        ...other,
        events: [{ ...events[0], id: 'first', changes: { dueAt: events[0].changes.dueAt } }],
      }),
    )
    unreadable.add(second)
    await phone.logIn()
    await deleteDrill(phone)
    await phone.restart()
    expect(phone.titles()).toEqual(['Call mum'])
    await phone.restart(() => unreadable.clear())
    expect([phone.titles(), phone.stores('drill')]).toEqual([['Call mum', 'Water'], false])
  })
})
