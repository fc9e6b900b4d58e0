import { HOUR, MINUTE } from '../domain/time'
import { iso, NOW } from '../testing/builders'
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

test('permission revoked while the app is in the background logs no repeat, even if a timer wakes first', async () => {
  const app = await launchApp('ios')
  const id = await app.add('Call mum', DUE)
  app.phone.permission = 'denied'
  jest.setSystemTime(new Date('2027-01-11T00:00Z'))
  await app.wait(MINUTE)
  expect(app.checkins(id)).toMatchObject([IN_APP_ONLY])
})

test('a late repeat is logged when it comes, and not before', async () => {
  const app = await launchApp('android')
  app.phone.lateBy = 40 * MINUTE
  const id = await app.add('Call mum', DUE)
  await app.closeUntil('2027-01-08T10:10Z')
  await app.open()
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

test('with the clock a month forward and back, nothing needs the user and the check-in comes at its time', async () => {
  const { app, id } = await ignoredForWeeks('ios', () => {})
  await app.closeUntil(NOW)
  await app.open()
  expect([app.commitment(id).state, app.phone.tray(), app.phone.badge]).toEqual(['active', [], 0])
  expect(app.pendingTimes()[0]).toBe(iso(DUE))
  await app.change(id, { type: 'done' })
  expect(app.checkins(id)).toEqual([])
})
