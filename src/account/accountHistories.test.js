import * as fc from 'fast-check'
import { commitmentCaptured } from '../redux/CommitmentsSlice'
import { launchPhone } from '../testing/accountPhone'
import { aCommitment, NOW } from '../testing/builders'

/*
Random lives of one phone, beside a model that knows only the rules in docs/accounts.md. After each step the
open account shows exactly its own commitments, and the phone stores exactly those that no owner has erased.
*/

beforeEach(() => jest.useFakeTimers({ now: NOW }))
afterEach(() => jest.clearAllTimers())

const steps = fc.array(
  fc.record({
    name: fc.constantFrom('ada', 'ada', 'ada', 'bo'),
    password: fc.constantFrom('first password', 'first password', 'second password', null),
    agrees: fc.boolean(),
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
  const holders = new Map()
  let last = null

  function inherits(heir, former, { isNew, agrees }) {
    if (heir.name !== former.name) return false
    if (heir.password && former.password) return former === last || heir.password === former.password
    if (!heir.password && !former.password) return true
    return former === last && isNew && (!heir.password || agrees)
  }

  return {
    stored: () => [...holders.values()].flatMap(holder => holder.titles),
    enter(id, { name, password, agrees }) {
      const heir = { name, password, titles: holders.get(id)?.titles ?? [] }
      const isNew = !holders.delete(id)
      for (const [formerId, former] of holders) {
        if (!inherits(heir, former, { isNew, agrees })) continue
        heir.titles.push(...former.titles)
        holders.delete(formerId)
      }
      holders.set(id, heir)
      return (last = heir)
    },
    leave(id, how) {
      if (how === 'get401' || how === 'restoreBackup') return
      if (how !== 'signOut') holders.delete(id)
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

async function leave(phone, how) {
  if (how !== 'eraseAtWelcome') return phone[how]()
  await phone.get401()
  await phone.state().expired.eraseData()
}

async function live(history) {
  const phone = await launchPhone()
  const model = createModel()
  const everyTitle = []
  for (const step of history) {
    await enter(phone, step)
    const { id } = phone.account().user
    const { titles } = model.enter(id, step)
    expect(phone.titles()).toEqual([...titles].sort())

    const title = `Promise ${everyTitle.length} made`
    // Not by `phone.add`, which stops at the free limit.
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
  fc.assert(fc.asyncProperty(steps, live), { seed: 20270106, numRuns: 200 }))
