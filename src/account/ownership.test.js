import { ADA, launchPhone } from '../testing/accountPhone'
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
