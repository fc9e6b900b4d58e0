import * as fc from 'fast-check'
import { catchUp } from '../../domain/schedule/checkins'
import { advance } from '../../domain/commitment/lifecycle'
import { isOpen } from '../../domain/commitment/state'
import { planNotifications } from '../../domain/schedule/plan'
import { DAY } from '../../domain/time'
import { timelineRows } from '../../domain/history/timeline'
import { aCommitment, contextAt, NOW } from '../../testing/builders'
import { createKeyValue } from '../../testing/fakeKeyValue'
import {
  done,
  launch,
  launchDamaged,
  launchWith,
  lossOf,
  PREFIX,
  relaunch,
  secondLine,
  someCommitments,
  storedText,
  withFields,
  withValueAt,
  withNotes,
  withFakeTimers,
} from '../../testing/storedApp'
import { settingsChosen } from '../../redux/SettingsSlice'
import { NO_LOSS } from '../../redux/StorageSlice'

withFakeTimers()

const withEvent = fields => line =>
  withFields({ events: [{ ...JSON.parse(line).events[0], ...fields }] })(line)

describe('a damaged commitment', () => {
  const all = someCommitments(3)

  test.each([
    ['cut short', line => line.slice(0, 200)],
    ['not an object', () => 'null'],
    ['a second copy of another', withFields({ id: all[0].id })],
    ['an id that every object has', withFields({ id: '__proto__' })],
    ['an impossible version', withFields({ v: 99 })],
    ['an unknown state', withFields({ state: 'paused' })],
    ['open without a check-in', withFields({ nextCheckinAt: null })],
    ['resolved without a time', withFields({ state: 'done' })],
    ['a creation without a due time', withEvent({ changes: {} })],
    ['no events', withFields({ events: [] })],
    ['an event of unknown kind', withEvent({ kind: 'moved' })],
    ['an event whose note is no text', withEvent({ note: {} })],
    ['a change to a time that is none', withEvent({ changes: { dueAt: { from: null, to: 'soon' } } })],
  ])('is set aside once and costs no other: %s', async (_, damage) => {
    const app = await launchDamaged((await launchWith(all)).keyValue, 'page:1', secondLine(damage))
    const line = storedText(app.keyValue, 'page').split('\n')[1]
    expect([app.all(), lossOf(app)]).toEqual([[all[0], all[2]], { lost: 1 }])
    await app.flush()
    expect(storedText(app.keyValue, 'damaged')).toBe(line)
    const next = await relaunch(app.keyValue)
    await next.flush()
    expect([next.all(), lossOf(next)]).toEqual([[all[0], all[2]], { lost: 1 }])
    expect(storedText(next.keyValue, 'damaged')).toBe(line)
  })

  test.each([0, 1, 2])('is not lost if writes stop after %i', async writesLeft => {
    const app = await launchDamaged(
      (await launchWith(all)).keyValue,
      'page:1',
      secondLine(line => line.slice(1)),
    )
    app.keyValue.writesLeft = writesLeft
    await app.flush()
    expect(storedText(app.keyValue)).toContain(all[1].title)
  })

  test('keeps its parts aside too', async () => {
    const { keyValue } = await launchWith([all[0], withNotes(all[1], 50, 'n'.repeat(500))])
    const app = await launchDamaged(
      keyValue,
      'page:1',
      secondLine(() => '["par'),
    )
    await app.flush()
    expect(app.all()).toEqual([all[0]])
    expect(storedText(app.keyValue, 'damaged')).toContain(storedText(keyValue, 'part'))
  })

  test('whatever is let through can be planned, drawn and answered', async () => {
    const later = contextAt(NOW + 2 * DAY)
    const victim = advance(catchUp(all[1], {}, later), { type: 'not_yet' }, later)
    const { keyValue } = await launchWith([all[0], victim, all[2]])
    const junk = fc.oneof(
      fc.jsonValue({ maxDepth: 1 }),
      fc.constantFrom(undefined, null, '', -1, 'done', 'checkin_sent'),
    )

    const property = fc.asyncProperty(fc.nat(), junk, async (index, value) => {
      const app = await launchDamaged(keyValue, 'page:1', secondLine(withValueAt(index, value)))
      expect(app.all().length + (lossOf(app).lost ?? 0)).toBe(3)
      planNotifications(app.all().filter(isOpen), later)
      for (const one of app.all())
        timelineRows(advance(catchUp(one, {}, later), { type: 'not_yet' }, later), later)
    })
    await fc.assert(property, { seed: 1, numRuns: 600 })
  })
})

test.each([
  ['page:2', 16],
  ['part:1', 31],
])('unreadable %s is left in place and comes back', async (name, shown) => {
  const all = someCommitments(32)
  all[20] = withNotes(all[20], 50, 'n'.repeat(500))
  const keyValue = createKeyValue((await launchWith(all)).keyValue.rows)
  keyValue.unreadable.add(PREFIX + name)
  const app = await launch(keyValue)
  expect([app.all().length, lossOf(app)]).toEqual([shown, { unreadable: 32 - shown }])

  const changed = done(app.all().at(-1))
  const added = aCommitment()
  app.put(changed)
  app.put(added)
  await app.flush()
  const next = await relaunch(keyValue)
  expect(lossOf(next)).toEqual({})
  expect(next.all()).toEqual([...all.map(one => (one.id === changed.id ? changed : one)), added])
})

describe('other damaged rows', () => {
  const chosen = {
    aiConsent: true,
    lockPreview: 'full',
    quietStart: '22:00',
    quietEnd: '07:00',
    defaultLeadMin: 30,
  }
  const noQuiet = { ...chosen, quietStart: null, quietEnd: null }

  async function launchWithDamaged(name, damage) {
    const first = await launchWith(someCommitments(2))
    first.dispatch(settingsChosen(chosen))
    await first.flush()
    const app = await launchDamaged(first.keyValue, name, damage)
    const text = app.keyValue.rows.get(PREFIX + name)
    await app.flush()
    expect(app.all()).toEqual(first.all())
    expect(storedText(app.keyValue, 'damaged')).toBe(text)
    expect(app.keyValue.rows.get(PREFIX + name)).not.toBe(text)
    return app
  }

  test.each([
    ['cut short', text => text.slice(0, -5), { aiConsent: false, lockPreview: 'hidden', onboarded: false }],
    ['consent that is no flag', withFields({ aiConsent: 'false' }), { ...chosen, aiConsent: false }],
    ['endless quiet hours', withFields({ quietEnd: '22:00' }), noQuiet],
    ['a zone that is none', withFields({ timezone: 'Nowhere' }), { ...chosen, timezone: 'UTC' }],
    ['a time that is none', withFields({ quietEnd: '25:00' }), noQuiet],
  ])('settings fall back to the private defaults: %s', async (_, damage, expected) => {
    const app = await launchWithDamaged('settings', damage)
    expect(app.getState().settings).toMatchObject(expected)
    expect(lossOf(app)).toEqual({ reset: 'settings' })
  })

  test.each([
    ['version', () => 'one'],
    ['entitlement', withFields({ isPro: 'yes' })],
    ['notifications', withFields({ scheduled: [null] })],
  ])('%s is rebuilt without a warning', async (name, damage) => {
    const state = (await launchWithDamaged(name, damage)).getState()
    expect(state).toMatchObject({
      settings: chosen,
      entitlement: { isPro: false },
      notifications: { scheduled: [] },
      storage: { loss: NO_LOSS },
    })
  })
})
