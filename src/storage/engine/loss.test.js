import * as fc from 'fast-check'
import { advance } from '../../domain/commitment/lifecycle'
import { commitmentDeleted } from '../../redux/CommitmentsSlice'
import { lossDismissed, selectUndismissedUnreadable } from '../../redux/StorageSlice'
import { aCommitment, contextAt, NOW } from '../../testing/builders'
import { createKeyValue } from '../../testing/fakeKeyValue'
import {
  launch,
  launchDamaged,
  launchWith,
  lossOf,
  PREFIX,
  relaunch,
  someCommitments,
  storedText,
  withFakeTimers,
  withNotes,
} from '../../testing/storedApp'

withFakeTimers()

const all = someCommitments(40).map((one, index) =>
  index === 20 ? withNotes(one, 50, 'n'.repeat(500)) : one,
)
const saved = async () => (await launchWith(all)).keyValue

const gone = () => null
const zeroed = text => '\0'.repeat(text.length)
const firstLines = count => text => text.split('\n').slice(0, count).join('\n')

test.each([
  ['a missing page', 'page:1', gone, 16],
  ['a missing last page', 'page:3', gone, 8],
  ['a page cut at a line end', 'page:1', firstLines(5), 11],
  ['a zeroed page', 'page:2', zeroed, 16],
  ['an empty page', 'page:1', () => '', 16],
  ['two lines run together', 'page:1', text => text.replace('\n', '\0'), 2],
  ['a missing part', 'part:1', gone, 1],
  ['a zeroed part', 'part:1', zeroed, 1],
])('%s is counted, and told of until it is dismissed', async (_, name, damage, lost) => {
  let app = await launchDamaged(await saved(), name, damage)
  for (let launches = 0; launches < 3; launches++) {
    expect([app.all().length, lossOf(app)]).toEqual([40 - lost + launches, { lost }])
    app.put(aCommitment())
    expect(await app.flush()).toBe(true)
    app = await relaunch(app.keyValue)
  }
  app.dispatch(lossDismissed())
  await app.flush()
  expect(lossOf(await relaunch(app.keyValue))).toEqual({})
})

test('wherever a page is cut or zeroed, and whenever the app is then killed, the count is true', async () => {
  const keyValue = await saved()
  const spoil = fc.record({
    page: fc.constantFrom(1, 2, 3),
    from: fc.nat(9000),
    zeros: fc.option(fc.nat(4000)),
  })
  const property = fc.asyncProperty(spoil, fc.nat(6), async ({ page, from, zeros }, writesLeft) => {
    const app = await launchDamaged(keyValue, `page:${page}`, text =>
      zeros === null
        ? text.slice(0, from)
        : text.slice(0, from) + '\0'.repeat(zeros) + text.slice(from + zeros),
    )
    const lost = 40 - app.all().length
    expect(lossOf(app).lost ?? 0).toBe(lost)
    app.keyValue.writesLeft = writesLeft
    app.dispatch(commitmentDeleted(app.all()[0].id))
    app.put(aCommitment())
    await app.flush()
    expect(lossOf(await relaunch(app.keyValue)).lost ?? 0).toBe(lost)
  })
  await fc.assert(property, { seed: 1, numRuns: 150 })
})

test('a second loss is added to one that is not dismissed', async () => {
  const first = await launchDamaged(await saved(), 'page:1', gone)
  await first.flush()
  expect(lossOf(await launchDamaged(first.keyValue, 'page:3', gone))).toEqual({ lost: 24 })
})

test('the parts of a missing page are set aside', async () => {
  const keyValue = await saved()
  const app = await launchDamaged(keyValue, 'page:2', gone)
  await app.flush()
  expect(storedText(app.keyValue, 'damaged')).toBe(storedText(keyValue, 'part'))
})

test.each([gone, zeroed])('without its page counts the app hides nothing, and counts again', async damage => {
  const app = await launchDamaged(await saved(), 'ledger', damage)
  expect([app.all(), lossOf(app)]).toEqual([all, {}])
  expect(lossOf(await launchDamaged(app.keyValue, 'page:1', zeroed))).toEqual({ isUncounted: true })
  await app.flush()
  expect(lossOf(await launchDamaged(app.keyValue, 'page:1', zeroed))).toEqual({ lost: 16 })
})

test.each([
  ['settings', gone, 'settings'],
  ['captureDraft', zeroed, 'draft'],
  ['wordDrafts', zeroed, 'draft'],
])('the loss of %s is told of', async (name, damage, reset) => {
  const app = await launchDamaged(await saved(), name, damage)
  await app.flush()
  expect(lossOf(await relaunch(app.keyValue))).toEqual({ reset })
})

test('a dismissed unreadable page stays dismissed, until it has come back and failed again', async () => {
  const keyValue = createKeyValue((await saved()).rows)
  async function unreadableAtLaunch(names, dismisses) {
    keyValue.unreadable = new Set(names.map(name => PREFIX + name))
    const app = await launch(keyValue)
    const count = selectUndismissedUnreadable(app.getState())?.count
    if (dismisses) app.dispatch(lossDismissed())
    await app.close()
    return count
  }
  expect(await unreadableAtLaunch(['page:1'], true)).toBe(16)
  expect(await unreadableAtLaunch(['page:1'])).toBeUndefined()
  expect(await unreadableAtLaunch(['page:1', 'page:3'])).toBe(24)
  expect(await unreadableAtLaunch([])).toBeUndefined()
  expect(await unreadableAtLaunch(['page:1'])).toBe(16)
})

test('a commitment that was imported and changed while its page was unreadable keeps the change', async () => {
  const keyValue = createKeyValue((await saved()).rows)
  keyValue.unreadable.add(`${PREFIX}page:1`)
  const app = await launch(keyValue)
  const changed = advance(all[0], { ...all[0], type: 'edit', title: 'Changed' }, contextAt(NOW))
  app.put(changed)
  await app.flush()
  const next = await relaunch(keyValue)
  await next.flush()
  expect((await relaunch(next.keyValue)).all()).toEqual([changed, ...all.slice(1)])
})
