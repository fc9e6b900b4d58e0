import * as fc from 'fast-check'
import { planNotifications } from '../../domain/schedule/plan'
import { commitmentDeleted } from '../../redux/CommitmentsSlice'
import { notificationsScheduled } from '../../redux/NotificationsSlice'
import { contextAt, NOW } from '../../testing/builders'
import { createKeyValue } from '../../testing/fakeKeyValue'
import {
  launch,
  launchDamaged,
  lossOf,
  PREFIX,
  relaunch,
  storedText,
  withFakeTimers,
  withFields,
  withValueAt,
} from '../../testing/storedApp'
import format1 from './fixtures/format1.json'

withFakeTimers()

const released = { rows: new Map(Object.entries(format1.rows)) }
const { ids, entities } = format1.state.commitments
const DRILL = 'page:10'
const drill = entities[ids.at(-1)]

test('a commitment keeps its times, and its scheduled notification', async () => {
  const app = await launch(createKeyValue(released.rows))
  expect(app.all()).toMatchObject(ids.map(id => ({ ...entities[id], dueDay: null, doneAt: null })))
  expect(app.getState().notifications.scheduled).toEqual([
    {
      commitmentId: drill.id,
      fireAt: drill.dueAt,
      kind: 'checkin',
      round: null,
      localId: `${drill.id}@${drill.dueAt}`,
    },
  ])
})

const at = '2027-01-06T23:00:00.000Z'
const fireAt = '2027-01-07T07:00:00.000Z'
const holding = commitmentId =>
  withFields({
    quietStart: null,
    quietEnd: null,
    carriedOver: { since: '2027-01-06T23:10:00.000Z', asks: [{ commitmentId, at, fireAt, kind: 'first' }] },
  })

test('a notification that was carried over keeps its time, until its commitment is deleted', async () => {
  const app = await launchDamaged(released, 'settings', holding(drill.id))
  expect(app.getState().notifications.timeOverrides).toEqual([{ commitmentId: drill.id, key: at, fireAt }])
  app.dispatch(commitmentDeleted(drill.id))
  await app.flush()
  expect([...app.keyValue.rows].filter(([, text]) => text.includes(drill.id))).toEqual([
    [`${PREFIX}deleted`, `{"v":3,"ids":["${drill.id}"]}`],
  ])
})

test('the id of a commitment that 1.0.0 deleted goes at the first launch', async () => {
  const keyValue = createKeyValue(released.rows)
  keyValue.rows.delete(PREFIX + DRILL)
  const app = await launchDamaged(keyValue, 'settings', holding(drill.id))
  await app.flush()
  expect(storedText(app.keyValue)).not.toContain(drill.id)
  expect(lossOf(app)).toEqual({})
})

test('a due date past the year 9999 is read as the last day of that year', async () => {
  const app = await launchDamaged(released, DRILL, text =>
    text.replaceAll(drill.dueAt, '+010000-01-01T04:00:00.000Z'),
  )
  const dueAt = '9999-12-31T00:00:00.000Z'
  app.put({ ...app.all().at(-1) })
  const { notifications: scheduled } = planNotifications(app.all().slice(-1), contextAt(NOW))
  app.dispatch(notificationsScheduled({ scheduled, isRefused: false }))
  await app.flush()
  const next = await relaunch(app.keyValue)
  expect(next.all().at(-1)).toMatchObject({ id: drill.id, dueAt, nextCheckinAt: dueAt })
  expect([lossOf(next), next.getState().notifications.scheduled]).toEqual([{}, scheduled])
})

test.each([
  [DRILL, { events: null }, { isUncounted: true }],
  [DRILL, { state: 'paused' }, { isUncounted: true }],
  ['settings', { carriedOver: { asks: 7 } }, { reset: 'settings' }],
  ['settings', { quietEnd: '22:00' }, { reset: 'settings' }],
  ['notifications', { scheduled: [null] }, {}],
  ['entitlement', { isPro: 'yes' }, {}],
])('%s with %j is set aside and told of', async (name, fields, loss) => {
  const app = await launchDamaged(released, name, withFields(fields))
  const text = app.keyValue.rows.get(PREFIX + name)
  await app.flush()
  expect(storedText(app.keyValue, 'damaged')).toContain(text)
  expect(app.getState().settings).toMatchObject({ aiConsent: true, defaultLeadMin: 15 })
  expect(lossOf(await relaunch(app.keyValue))).toEqual(loss)
})

test('no damaged value in any row blocks the account or costs another commitment', async () => {
  const row = fc.constantFrom(DRILL, 'settings', 'settings', 'notifications', 'entitlement')
  const junk = fc.oneof(fc.jsonValue({ maxDepth: 1 }), fc.constantFrom(undefined, null, '', '25:00', '+1'))
  const property = fc.asyncProperty(row, fc.nat(), junk, async (name, index, value) => {
    const app = await launchDamaged(released, name, withValueAt(index, value))
    expect(app.getState().commitments.ids).toEqual(expect.arrayContaining(ids.slice(0, -1)))
    expect(await app.flush()).toBe(true)
  })
  await fc.assert(property, { seed: 1, numRuns: 800 })
})
