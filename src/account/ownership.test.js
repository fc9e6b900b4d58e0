import { ADA, BO, DRILL, GOOGLE, OTHER_PASSWORD, withDrill } from '../testing/accountPhone'
import { NOW } from '../testing/builders'

beforeEach(() => jest.useFakeTimers({ now: NOW }))
afterEach(() => jest.clearAllTimers())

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
  expect(phone.state().status).toBe('askingToMoveData')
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
])('a takeover after %s and %s survives a kill at any write', async (signIn, leave) => {
  for (let writes = 0, gotThrough = false; !gotThrough; writes++) {
    const phone = await withDrill(signIn, leave)
    const agree = async () => phone.state().answer?.(true)
    phone.server.loseDatabase()
    gotThrough = await phone.killedAfter(writes, () => phone.signUp().then(agree))
    if (!phone.account()) await phone.logIn().then(agree)
    expect(phone.titles()).toEqual(DRILL)
    await phone.deleteAccount()
    expect(phone.keys()).toEqual([])
  }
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
