import * as fc from 'fast-check'
import { commitmentCaptured } from '../redux/CommitmentsSlice'
import { launchPhone } from '../testing/accountPhone'
import { aCommitment, NOW } from '../testing/builders'

/*
Random histories of one phone, compared with a model that knows only the rules in docs/accounts.md. After each step the
open account shows exactly its own commitments, and the phone stores exactly those that no owner has erased.
*/

beforeEach(() => jest.useFakeTimers({ now: NOW }))
afterEach(() => jest.clearAllTimers())

const steps = fc.array(
  fc.record({
    name: fc.constantFrom('ada', 'ada', 'ada', 'bo'),
    password: fc.constantFrom('first password', 'first password', 'second password', null),
    agrees: fc.boolean(),
    withHiddenData: fc.constantFrom('leaves', 'leaves', 'opens', 'erases'),
    leave: fc.constantFrom(
      'signOut',
      'signOut',
      'get401',
      'restoreBackup',
      'deleteAccount',
      'eraseAtWelcome',
    ),
    losesDatabase: fc.boolean(),
  }),
  { minLength: 2, maxLength: 10, size: 'max' },
)

function createModel() {
  const accounts = new Map()
  let last = null

  function takesOver(newAccount, former, { isNew, agrees }) {
    if (newAccount.name !== former.name) return false
    if (newAccount.password && former.password)
      return former === last || newAccount.password === former.password
    if (!newAccount.password && !former.password) return true
    return former === last && isNew && (!newAccount.password || agrees)
  }

  return {
    stored: () => [...accounts.values()].flatMap(account => account.titles),
    enter(id, { name, password, agrees }) {
      const newAccount = { name, password, titles: accounts.get(id)?.titles ?? [] }
      const isNew = !accounts.delete(id)
      for (const [formerId, former] of accounts) {
        if (!takesOver(newAccount, former, { isNew, agrees })) continue
        newAccount.titles.push(...former.titles)
        accounts.delete(formerId)
      }
      accounts.set(id, newAccount)
      return (last = newAccount)
    },
    /** The earlier accounts whose data is hidden from the one that is signed in. */
    hidden: () =>
      [...accounts].filter(
        ([, other]) => other !== last && other.name === last.name && other.password && last.password,
      ),
    remove: id => accounts.delete(id),
    leave(id, how) {
      if (how === 'get401' || how === 'restoreBackup') return
      if (how !== 'signOut') accounts.delete(id)
      last = null
    },
  }
}

/** Signs in or up. Where the account has another password, the operator resets it first. */
async function enter(phone, { name, password, agrees }) {
  const email = `${name}@example.com`
  const known = phone.server.accounts.get(email)
  if (password && known) known.password = password
  if (!password) await phone.useGoogle({ provider: 'google', identityToken: name, nonce: 'n' })
  else await phone[known ? 'logIn' : 'signUp']({ email, password })
  await phone.state().answer?.(agrees)
}

async function handleHiddenData(phone, model, titles, how) {
  const hidden = model.hidden()
  expect(Boolean(phone.details().hiddenData)).toBe(hidden.length > 0)
  if (how === 'leaves') return
  if (how === 'erases') await phone.actions().eraseHiddenData()
  for (const [id, former] of hidden) {
    if (how === 'opens') {
      await phone.actions().openHiddenData(former.password)
      titles.push(...former.titles)
    }
    model.remove(id)
  }
}

async function leave(phone, how) {
  if (how !== 'eraseAtWelcome') return phone[how]()
  await phone.get401()
  await phone.state().expired.eraseData()
}

async function checkHistory(history) {
  const phone = await launchPhone()
  const model = createModel()
  const everyTitle = []
  for (const step of history) {
    await enter(phone, step)
    const { id } = phone.account().user
    const { titles } = model.enter(id, step)
    await handleHiddenData(phone, model, titles, step.withHiddenData)
    expect(phone.titles()).toEqual([...titles].sort())

    const title = `Promise ${everyTitle.length} made`
    // `phone.add` would stop at the free limit.
    phone.account().store.dispatch(commitmentCaptured(aCommitment({ rawText: title })))
    await phone.account().storage.flush()
    titles.push(title)
    everyTitle.push(title)

    await leave(phone, step.leave)
    model.leave(id, step.leave)
    if (step.losesDatabase) phone.server.loseDatabase()
    expect(everyTitle.filter(phone.stores)).toEqual(model.stored().sort())
  }
}

test("no data is erased by another's deletion, opened by a stranger, or lost to its owner", () =>
  fc.assert(fc.asyncProperty(steps, checkHistory), { seed: 20270106, numRuns: 200 }))
