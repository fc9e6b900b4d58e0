import { advance } from '../domain/commitment/lifecycle'
import { HOUR, MINUTE } from '../domain/time'
import { undo } from '../redux/commitmentThunks'
import { importCommitments } from '../redux/importThunks'
import { contextAt, iso, NOW } from '../testing/builders'
import { launchApp } from '../testing/notifyingApp'

// The timeline holds no check-in that never came.

beforeEach(() => jest.useFakeTimers({ now: NOW }))
afterEach(() => jest.clearAllTimers())

const DUE = '2027-01-07T10:00Z'
const IN_APP_ONLY = { at: iso(DUE), changes: { fireAt: { to: null } } }

async function ignoredForWeeks(platform, meanwhile) {
  const app = await launchApp(platform, { onboarded: true })
  const id = await app.add('Call mum', DUE)
  await app.close()
  meanwhile(app)
  jest.setSystemTime(new Date('2027-02-20T00:00Z'))
  await app.open()
  return { app, id }
}

function restoreOnNewPhone(app) {
  app.phone.reset()
  app.phone.permission = 'granted'
  app.install.name = 'install-2'
}

test.each([
  ['permission revoked', 'ios', app => (app.phone.permission = 'denied')],
  ['permission revoked', 'android', app => (app.phone.permission = 'denied')],
  [
    'the channel switched off',
    'android',
    app => app.phone.channels.forEach(channel => (channel.importance = 2)),
  ],
  ['a force-stop', 'android', app => app.phone.loseAlarms()],
  ['a restored backup', 'ios', restoreOnNewPhone],
  ['a restored backup', 'android', restoreOnNewPhone],
])('after %s on %s, only the check-in in the app is logged', async (name, platform, meanwhile) => {
  const { app, id } = await ignoredForWeeks(platform, meanwhile)
  await app.wait(3 * HOUR)
  expect(app.checkins(id)).toMatchObject([IN_APP_ONLY])
})

test('all eight are logged where they showed, and none says otherwise', async () => {
  const { app, id } = await ignoredForWeeks('android', () => {})
  expect(app.checkins(id).map(event => event.changes?.fireAt)).toEqual(Array(8).fill(undefined))
  expect(app.state().settings.onboarded).toBe(true)
})

test('permission revoked while the app is in the background logs no nudge, even if a timer wakes first', async () => {
  const app = await launchApp('ios')
  const id = await app.add('Call mum', DUE)
  app.phone.permission = 'denied'
  jest.setSystemTime(new Date('2027-01-11T00:00Z'))
  await app.wait(MINUTE)
  expect(app.checkins(id)).toMatchObject([IN_APP_ONLY])
})

test('a late nudge is logged when it comes, and not before', async () => {
  const app = await launchApp('android')
  app.phone.lateBy = 40 * MINUTE
  const id = await app.add('Call mum', DUE)
  jest.setSystemTime(new Date('2027-01-08T10:10Z'))
  await app.foreground()
  expect(app.checkins(id)).toHaveLength(1)
  await app.wait(31 * MINUTE)
  expect(app.checkins(id).map(event => event.at)).toEqual([DUE, '2027-01-08T10:00Z'].map(iso))
})

test('a check-in that quiet hours hold says until when', async () => {
  const app = await launchApp('ios', { quietStart: '10:02', quietEnd: '12:00' })
  const id = await app.add('Call mum', '2027-01-06T10:05Z')
  await app.wait(5 * MINUTE)
  expect(app.checkins(id)).toMatchObject([{ changes: { fireAt: { to: iso('2027-01-06T12:00Z') } } }])
})

describe('the notification of another check-in is not taken for a held one', () => {
  test('after Undo', async () => {
    const app = await launchApp('ios')
    const id = await app.add('Call mum', '2027-01-06T10:05Z')
    await app.wait(5 * MINUTE - 2000)
    await app.change(id, { type: 'not_yet' })
    await app.wait(4000)
    await app.dispatch(undo())
    expect(app.checkins(id)).toMatchObject([{ changes: { fireAt: { to: null } } }])
  })

  test('after an import', async () => {
    const app = await launchApp('ios')
    const id = await app.add('Call mum', '2027-01-20T10:00Z')
    const moved = advance(app.commitment(id), { type: 'reschedule', dueAt: iso(DUE) }, contextAt(NOW))
    jest.setSystemTime(new Date('2027-01-07T12:00Z'))
    await app.dispatch(importCommitments([moved]))
    expect(app.checkins(id)).toMatchObject([IN_APP_ONLY])
  })
})

test.each([
  ['check-in', '2027-01-07T10:30Z', [DUE]],
  ['nudge', '2027-01-08T10:30Z', [DUE, '2027-01-08T10:00Z']],
])('a %s that a force-stop has only just cost comes at launch', async (name, time, logged) => {
  const app = await launchApp('android')
  const id = await app.add('Call mum', DUE)
  await app.closeUntil(Date.parse(time) - HOUR)
  app.phone.loseAlarms()
  jest.setSystemTime(new Date(time))
  await app.open()
  await app.wait(MINUTE)
  expect(app.phone.tray().map(one => one.data.fireAt)).toEqual([iso(logged.at(-1))])
  expect(app.checkins(id).map(event => event.at)).toEqual(logged.map(iso))
})

test('with the clock a month forward and back, nothing needs the user and the check-in comes at its time', async () => {
  const { app, id } = await ignoredForWeeks('ios', () => {})
  await app.closeUntil(NOW)
  await app.open()
  expect([app.commitment(id).state, app.phone.tray(), app.phone.badge]).toEqual(['active', [], 0])
  expect(app.pendingTimes()[0]).toBe(iso(DUE))
  await app.change(id, { type: 'done' })
  expect(app.checkins(id)).toEqual([])
})

test('what was logged while the clock was ahead does not come back with its date', async () => {
  const { app, id } = await ignoredForWeeks('ios', () => {})
  await app.closeUntil(NOW)
  await app.open()
  await app.choose({ notificationsOn: false })
  await app.closeUntil('2027-01-20T00:00Z')
  await app.open()
  expect(app.checkins(id)).toMatchObject([IN_APP_ONLY])
})

test('a check-in that was in the app only while the clock was ahead does not say so when it really shows', async () => {
  const { app, id } = await ignoredForWeeks('android', ({ phone }) => phone.loseAlarms())
  await app.closeUntil('2027-01-07T09:59Z')
  await app.open()
  await app.wait(2 * MINUTE)
  expect([app.phone.tray().length, app.checkins(id).map(event => event.changes.fireAt)]).toEqual([
    1,
    [undefined],
  ])
})

describe('a nudge that comes with the app open is logged before an answer within that minute', () => {
  const kindsOf = ({ events }) => events.map(event => event.kind)
  const LOGGED = ['created', 'checkin_sent', 'checkin_sent']

  async function nudgedSecondsAgo(platform, lateBy, seconds) {
    const app = await launchApp(platform)
    app.phone.lateBy = lateBy
    const id = await app.add('Call mum', '2027-01-06T10:20Z', 15)
    await app.wait(20 * MINUTE + seconds * 1000)
    return { app, id }
  }

  test.each([
    ['at once', 'ios', 0, 0, 'done'],
    ['after it came late', 'android', 20_000, 30, 'not_yet'],
  ])('%s', async (name, platform, lateBy, seconds, type) => {
    const { app, id } = await nudgedSecondsAgo(platform, lateBy, seconds)
    await app.change(id, { type })
    expect(kindsOf(app.commitment(id))).toEqual([...LOGGED, type])
  })

  test('and stays after Undo', async () => {
    const { app, id } = await nudgedSecondsAgo('ios', 0, 5)
    await app.change(id, { type: 'done' })
    await app.dispatch(undo())
    expect(kindsOf(app.commitment(id))).toEqual(LOGGED)
  })
})

test('a Not yet under a clock that was a year ahead silences neither the deadline nor the follow-up', async () => {
  const app = await launchApp('ios')
  const id = await app.add('Call mum', '2027-01-06T17:00Z')
  await app.closeUntil('2028-01-06T10:00Z')
  await app.open()
  await app.change(id, { type: 'not_yet' })
  await app.closeUntil('2027-01-06T11:00Z')
  await app.open()
  expect(app.pendingTimes().slice(0, 2)).toEqual(['2027-01-06T17:00Z', '2027-01-07T11:00Z'].map(iso))
  await app.closeUntil('2027-01-07T11:01Z')
  await app.open()
  expect([app.commitment(id).state, app.phone.tray().length]).toEqual(['needs_checkin', 1])
})
