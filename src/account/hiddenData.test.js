import { advance } from '../domain/commitment/lifecycle'
import { commitmentDeleted, selectAllCommitments } from '../redux/CommitmentsSlice'
import { withoutOwner } from '../storage/formats/commitment'
import { ADA, BO, DRILL, OTHER_PASSWORD, withDrill } from '../testing/accountPhone'
import { contextAt, NOW } from '../testing/builders'

beforeEach(() => jest.useFakeTimers({ now: NOW }))
afterEach(() => jest.clearAllTimers())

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

const BOTH = ['Call mum', ...DRILL]

test('hidden data is announced to a password account with its e-mail, and to no other account', async () => {
  const phone = await withHiddenDrill()
  expect(phone.details().hiddenData).toEqual({ isShared: false })
  for (const signIn of [() => phone.signUp(BO), phone.useGoogle]) {
    await phone.signOut()
    await signIn()
    expect(phone.details().hiddenData).toBeNull()
  }
})

test('the old password opens it, and from then on the new password protects it', async () => {
  const phone = await withHiddenDrill()
  await phone.actions().openHiddenData(ADA.password)
  expect([phone.titles(), phone.details().hiddenData]).toEqual([BOTH, null])
  await phone.signOut()
  phone.server.loseDatabase()
  await phone.signUp()
  expect(phone.titles()).toEqual([])
  await phone.actions().openHiddenData(OTHER_PASSWORD.password)
  await phone.deleteAccount()
  expect(phone.keys()).toEqual([])
})

test.each([
  ['another password', OTHER_PASSWORD.password, true, 'wrong_password'],
  ['no connection', ADA.password, false, 'offline'],
])('with %s it stays hidden and whole', async (_, password, isReachable, kind) => {
  const phone = await withHiddenDrill()
  const rows = new Map(phone.keyValue.rows)
  phone.server.isReachable = isReachable
  await expect(phone.actions().openHiddenData(password)).rejects.toMatchObject({ kind })
  expect([phone.titles(), phone.keyValue.rows]).toEqual([['Call mum'], rows])
})

test('each password opens only the data that it hid', async () => {
  const phone = await withHiddenDrill()
  await phone.signOut()
  phone.server.loseDatabase()
  await phone.signUp({ ...ADA, password: 'a third password' })
  await phone.actions().openHiddenData(ADA.password)
  expect([phone.titles(), phone.details().hiddenData]).toEqual([DRILL, { isShared: false }])
})

test('opening it survives a kill at any write', async () => {
  for (let writes = 0, gotThrough = false; !gotThrough; writes++) {
    const phone = await withHiddenDrill()
    const open = () => phone.actions().openHiddenData(ADA.password)
    gotThrough = await phone.killedAfter(writes, open)
    if (phone.details().hiddenData) await open()
    expect(phone.titles()).toEqual(BOTH)
  }
})

test('signing out at any moment of opening it loses nothing', async () => {
  for (let turns = 0; turns < 300; turns += 10) {
    const phone = await withHiddenDrill()
    const opening = phone.actions().openHiddenData(ADA.password)
    for (let turn = 0; turn < turns; turn++) await null
    await Promise.allSettled([opening, phone.signOut()])
    await phone.logIn(OTHER_PASSWORD)
    if (phone.details().hiddenData) await phone.actions().openHiddenData(ADA.password)
    expect(phone.titles()).toEqual(BOTH)
  }
})

test('without room for its commitments the user is told, and a later launch brings them', async () => {
  const phone = await withHiddenDrill()
  phone.keyValue.capacity = phone.keyValue.usedBytes() + 50
  await phone.add(`A promise long enough to fill the page ${'.'.repeat(400)}`)
  await expect(phone.actions().openHiddenData(ADA.password)).rejects.toMatchObject({ kind: 'notMerged' })
  await phone.restart(() => (phone.keyValue.capacity = Infinity))
  expect(phone.titles()).toEqual(expect.arrayContaining(BOTH))
})

test("erasing it keeps the account's own data, and Delete account then leaves nothing", async () => {
  const phone = await withHiddenDrill()
  await phone.actions().eraseHiddenData()
  expect([phone.titles(), phone.details().hiddenData, phone.stores('drill')]).toEqual([
    ['Call mum'],
    null,
    false,
  ])
  await phone.deleteAccount()
  expect(phone.keys()).toEqual([])
})

test('a dismissed notice stays away after a restart, and comes back with the next sign-in', async () => {
  const phone = await withHiddenDrill()
  await phone.actions().dismissHiddenData()
  await phone.restart()
  expect(phone.details().isHiddenDataDismissed).toBe(true)
  await phone.signOut()
  await phone.logIn(OTHER_PASSWORD)
  expect(phone.details().isHiddenDataDismissed).toBe(false)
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
    expect(phone.keys().filter(key => key.startsWith('owners:'))).toHaveLength(1)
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

  /** The hidden drill and the account's own copy of it, each after its actions. */
  async function withTwoDrills(hiddenActions, ownActions) {
    const phone = await withHiddenDrill()
    await phone.restart(() => {
      const { rows } = phone.keyValue
      const [hidden, own] = ['drill', 'Call mum'].map(title => hiddenPage(phone, title))
      const { v, ...drill } = JSON.parse(rows.get(hidden))
      const versions = new Map()
      const after = (version, action) => {
        if (!versions.has(action)) versions.set(action, advance(version, action, contextAt(NOW)))
        return versions.get(action)
      }
      const lineAfter = actions => JSON.stringify({ v, ...withoutOwner(actions.reduce(after, drill)) })
      rows.set(hidden, lineAfter(hiddenActions))
      rows.set(own, `${rows.get(own).trimEnd()}\n${lineAfter(ownActions)}`)
    })
    return phone
  }

  const DONE = { type: 'done', note: 'Left it in the porch' }
  const drillOn = phone =>
    selectAllCommitments(phone.account().store.getState()).find(({ title }) => title === DRILL[0])

  function choose(phone, takesEarlier) {
    const { earlierVersions } = phone.details()
    const chosenIds = new Set(takesEarlier ? earlierVersions.map(({ id }) => id) : [])
    return phone.actions().chooseEarlierVersions(earlierVersions, chosenIds)
  }

  test.each([
    ['a conflict', [DONE], [{ type: 'not_yet' }], 'active', { own: 'active', earlier: 'done' }],
    ['a deletion', [DONE], [], undefined, { own: undefined, earlier: 'done' }],
    ['a Reopen', [DONE, { type: 'reopen' }], [DONE], 'done', { own: 'active', earlier: 'active' }],
  ])('leaves %s to the user, however long they take', async (kind, hidden, own, meanwhile, results) => {
    for (const [choice, state] of Object.entries(results)) {
      const phone = await withTwoDrills(hidden, own)
      if (kind === 'a deletion') await deleteDrill(phone)
      await phone.actions().openHiddenData(ADA.password)
      await phone.signOut()
      await phone.logIn(OTHER_PASSWORD)
      expect([drillOn(phone)?.state, phone.details().earlierVersions.length]).toEqual([meanwhile, 1])

      await choose(phone, choice === 'earlier')
      await phone.restart()
      expect([drillOn(phone)?.state, phone.details().earlierVersions]).toEqual([state, []])
      expect(phone.stores(DONE.note)).toBe(Boolean(state))
      expect(phone.keys().filter(key => key.startsWith('owners:'))).toHaveLength(1)
    }
  })

  test('keeps both versions past a kill at any write, until the choice is saved', async () => {
    for (let writes = 0, gotThrough = false; !gotThrough; writes++) {
      const phone = await withTwoDrills([DONE], [{ type: 'not_yet' }])
      const open = () => phone.actions().openHiddenData(ADA.password)
      gotThrough = await phone.killedAfter(writes, () => open().then(() => choose(phone, true)))
      if (phone.details().hiddenData) await open()
      await choose(phone, true)
      expect([phone.titles(), drillOn(phone).state]).toEqual([BOTH, 'done'])
    }
  })

  test('is erased with the account while a choice is still open', async () => {
    const phone = await withTwoDrills([DONE], [{ type: 'not_yet' }])
    await phone.actions().openHiddenData(ADA.password)
    await phone.deleteAccount()
    expect(phone.keys()).toEqual([])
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
