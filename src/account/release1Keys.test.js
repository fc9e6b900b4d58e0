import { ADA, launchPhone } from '../testing/accountPhone'
import { NOW } from '../testing/builders'
import phones from './fixtures/accountKeys1.json'

// Each phone's rows were written by release 1.0.0. They are never edited.

const DRILL = ['Return the drill']
const OTHER_PASSWORD = { ...ADA, password: 'another password' }

beforeEach(() => jest.useFakeTimers({ now: NOW }))
afterEach(() => jest.clearAllTimers())

function launch(name) {
  const { rows, token, users } = phones[name]
  return launchPhone(device => {
    Object.entries(rows).forEach(([key, text]) => device.keyValue.rows.set(key, text))
    device.savedToken = token
    if (token) device.server.tokens.set(token, ADA.email)
    for (const { how, user } of users) {
      if (how === 'platform') device.server.accounts.set('google:ada', { user })
      else device.server.accounts.set(ADA.email, { password: ADA.password, user })
    }
  })
}

const LEFT = ['signedOut', 'lockedOut', 'tookOverThenSignedOut']

test.each(['signedIn', 'tookOver', 'shared'])('%s opens at launch', async name => {
  expect((await launch(name)).titles()).toEqual(DRILL)
})

test.each(LEFT)('%s opens for its owner, whose password protects it from then on', async name => {
  const phone = await launch(name)
  expect(phone.state().status).toBe('signedOut')
  await phone.logIn()
  expect(phone.titles()).toEqual(DRILL)
  await phone.signOut()
  phone.server.loseDatabase()
  await phone.signUp(OTHER_PASSWORD)
  expect(phone.titles()).toEqual([])
})

test.each(LEFT)('%s opens under a new user id, by the e-mail alone', async name => {
  const phone = await launch(name)
  phone.server.loseDatabase()
  await phone.signUp(OTHER_PASSWORD)
  await phone.restart()
  expect(phone.titles()).toEqual(DRILL)
})

test.each([...LEFT, 'signedIn', 'tookOver', 'shared'])(
  '%s is hidden from another e-mail, outlives its deletion, and still finds its owner under a new id',
  async name => {
    const phone = await launch(name)
    if (phone.account()) await phone.signOut()
    await phone.signUp({ ...ADA, email: 'bo@example.com' })
    expect(phone.titles()).toEqual([])
    await phone.deleteAccount()
    phone.server.loseDatabase()
    await phone.signUp()
    expect(phone.titles()).toEqual(DRILL)
  },
)

test('platformLockedOut opens for a platform account with its e-mail', async () => {
  const phone = await launch('platformLockedOut')
  phone.server.loseDatabase()
  await phone.useGoogle()
  expect(phone.titles()).toEqual(DRILL)
})

test.each([true, false])(
  'platformLockedOut moves to a password account only if asked (last: %s)',
  async isLast => {
    const phone = await launch('platformLockedOut')
    if (!isLast) await phone.restart(() => phone.keyValue.rows.delete('session'))
    await phone.signUp()
    await phone.state().answer(true)
    expect(phone.titles()).toEqual(DRILL)
  },
)

test.each([
  ['logIn', 'useGoogle'],
  ['useGoogle', 'logIn'],
])('shared is erased with the last of its accounts: %s, then %s', async (first, second) => {
  const phone = await launch('shared')
  await phone.signOut()
  await phone[first]()
  expect(phone.account().membership.isShared).toBe(true)
  await phone.deleteAccount()
  await phone[second]()
  expect([phone.titles(), phone.account().membership.isShared]).toEqual([DRILL, false])
  await phone.deleteAccount()
  expect([...phone.keyValue.rows.keys()]).toEqual([])
})

test('shared does not pass to whoever registers the e-mail after its password account is deleted', async () => {
  const phone = await launch('shared')
  await phone.deleteAccount()
  await phone.signUp()
  expect(phone.titles()).toEqual([])
  await phone.deleteAccount()
  await phone.useGoogle()
  expect(phone.titles()).toEqual(DRILL)
})

test.each(LEFT)('%s survives a kill at any write of its take-over', async name => {
  for (let writes = 0, gotThrough = false; !gotThrough; writes++) {
    const phone = await launch(name)
    phone.server.loseDatabase()
    gotThrough = await phone.killedAfter(writes, phone.signUp)
    if (!phone.account()) await phone.logIn()
    expect(phone.titles()).toEqual(DRILL)
  }
})
