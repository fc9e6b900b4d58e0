import { ADA, DRILL, launchPhone, OTHER_PASSWORD, restoreRelease1 } from '../testing/accountPhone'
import { NOW } from '../testing/builders'
import { createKeyValue } from '../testing/fakeKeyValue'
import { openAccountRows } from './accountRows'
import phones from './fixtures/accountKeys1.json'

// Each phone's rows were written by release 1.0.0. They are never edited.

beforeEach(() => jest.useFakeTimers({ now: NOW }))
afterEach(() => jest.clearAllTimers())

const launch = name => launchPhone(restoreRelease1(phones[name]))

const NOT_SIGNED_IN = ['signedOut', 'lockedOut', 'tookOverThenSignedOut']

test.each(['signedIn', 'tookOver', 'shared'])('%s opens at launch', async name => {
  expect((await launch(name)).titles()).toEqual(DRILL)
})

test.each(NOT_SIGNED_IN)('%s opens for its owner, whose password protects it from then on', async name => {
  const phone = await launch(name)
  expect(phone.state().status).toBe('signedOut')
  await phone.logIn()
  expect(phone.titles()).toEqual(DRILL)
  await phone.signOut()
  phone.server.loseDatabase()
  await phone.signUp(OTHER_PASSWORD)
  expect(phone.titles()).toEqual([])
})

test.each(NOT_SIGNED_IN)('%s opens under a new user id, by the e-mail alone', async name => {
  const phone = await launch(name)
  phone.server.loseDatabase()
  await phone.signUp(OTHER_PASSWORD)
  await phone.restart()
  expect(phone.titles()).toEqual(DRILL)
})

test.each([...NOT_SIGNED_IN, 'signedIn', 'tookOver', 'shared'])(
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
    const phone = await launchPhone(device => {
      restoreRelease1(phones.platformLockedOut)(device)
      if (!isLast) device.keyValue.rows.delete('session')
    })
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
  expect(phone.details().isShared).toBe(true)
  await phone.deleteAccount()
  await phone[second]()
  expect([phone.titles(), phone.details().isShared]).toEqual([DRILL, false])
  await phone.deleteAccount()
  expect(phone.keys()).toEqual([])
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

test.each(NOT_SIGNED_IN)('%s survives a kill at any write of its takeover', async name => {
  for (let writes = 0, gotThrough = false; !gotThrough; writes++) {
    const phone = await launch(name)
    phone.server.loseDatabase()
    gotThrough = await phone.killedAfter(writes, phone.signUp)
    if (!phone.account()) await phone.logIn()
    expect(phone.titles()).toEqual(DRILL)
  }
})

describe.each(Object.keys(phones))('converting the keys of %s', name => {
  const oldKeyValue = () => createKeyValue(Object.entries(phones[name].rows))

  async function convert(keyValue) {
    const rows = openAccountRows(keyValue)
    await rows.convertOldKeys()
    return { signIn: await rows.readSignIn(), datasets: await rows.readDatasets() }
  }

  test('leaves no key or field of release 1.0.0, and nothing to do at the next launch', async () => {
    const keyValue = oldKeyValue()
    const converted = await convert(keyValue)
    expect([...keyValue.rows].join()).not.toMatch(/home:|"home"|lockedOut:|signedOut:/)
    keyValue.onWrite = jest.fn()
    expect(await convert(keyValue)).toEqual(converted)
    expect(keyValue.onWrite).not.toHaveBeenCalled()
  })

  test('ends the same after a kill at any write', async () => {
    const uninterrupted = oldKeyValue()
    await convert(uninterrupted)
    for (let writes = 0, gotThrough = false; !gotThrough; writes++) {
      const keyValue = Object.assign(oldKeyValue(), { writesLeft: writes })
      await convert(keyValue)
      gotThrough = keyValue.writesLeft > 0
      await convert(Object.assign(keyValue, { writesLeft: Infinity }))
      expect(keyValue.rows).toEqual(uninterrupted.rows)
    }
  })

  test('gives the same owners however little room there is, at that launch and the next', async () => {
    const expected = await convert(oldKeyValue())
    for (let freeBytes = 0; freeBytes < 400; freeBytes += 10) {
      const keyValue = oldKeyValue()
      keyValue.capacity = keyValue.usedBytes() + freeBytes
      expect([await convert(keyValue), await convert(keyValue)]).toEqual([expected, expected])
    }
  })
})

const launchWithStorageFull = name =>
  launchPhone(device => {
    restoreRelease1(phones[name])(device)
    device.keyValue.capacity = device.keyValue.usedBytes()
  })

test.each(['signedIn', 'tookOver', 'shared'])('%s opens with storage full', async name => {
  expect((await launchWithStorageFull(name)).titles()).toEqual(DRILL)
})

test('an account whose keys had no room to be converted can be deleted, and leaves nothing', async () => {
  const phone = await launchWithStorageFull('signedIn')
  await phone.deleteAccount()
  expect(phone.keys()).toEqual([])
})

test('keys that the launch could not read are converted at the next sign-in', async () => {
  const phone = await launchPhone(device => {
    restoreRelease1(phones.tookOverThenSignedOut)(device)
    device.keyValue.failReads = true
  })
  await phone.signOut()
  phone.keyValue.failReads = false
  await phone.logIn()
  expect(phone.titles()).toEqual(DRILL)
})

describe.each(['signedIn', 'tookOver', 'shared'])('signing out of %s, which has no password proof', name => {
  test('makes one from the password, after which no other password opens the data', async () => {
    const phone = await launch(name)
    expect(phone.details().lacksPasswordProof).toBe(true)
    await phone.actions().signOutWithPassword(ADA.password)
    phone.server.loseDatabase()
    await phone.signUp(OTHER_PASSWORD)
    expect([phone.titles(), phone.details().lacksPasswordProof]).toEqual([[], false])
    await phone.actions().openHiddenData(ADA.password)
    expect(phone.titles()).toEqual(DRILL)
  })

  test('refuses a mistyped password, and stays signed in', async () => {
    const phone = await launch(name)
    await expect(phone.actions().signOutWithPassword('a lnog password')).rejects.toMatchObject({
      kind: 'wrong_password',
    })
    await phone.restart()
    expect([phone.titles(), phone.details().lacksPasswordProof]).toEqual([DRILL, true])
  })
})

test('signing out with the password leaves no token alive on the server', async () => {
  const phone = await launch('signedIn')
  await phone.actions().signOutWithPassword(ADA.password)
  await jest.advanceTimersByTimeAsync(0)
  expect(phone.server.tokens.size).toBe(0)
})
