import { iso, NOW } from '../testing/builders'
import { launchApp } from '../testing/notifyingApp'

const NIGHT = { quietStart: '22:00', quietEnd: '07:00' }
const OFF = { quietStart: null, quietEnd: null }

beforeEach(() => jest.useFakeTimers({ now: NOW }))
afterEach(() => jest.clearAllTimers())

/** An app with one unanswered commitment that was due at 23:00 on 6 January. */
async function ignoredUntil(time, settings, leadMin) {
  const app = await launchApp('ios', settings)
  await app.add('Take the bins out', '2027-01-06T23:00Z', leadMin)
  await app.closeUntil(time)
  await app.open()
  return app
}

const expectNext = (app, ...times) =>
  expect(app.pendingTimes().slice(0, times.length)).toEqual(times.map(iso))

test.each([
  ['check-in', '2027-01-06T23:10Z', 0, '2027-01-07T07:00Z'],
  ['ask at the due time', '2027-01-06T23:10Z', 180, '2027-01-07T07:00Z'],
  ['repeat', '2027-01-09T23:10Z', 0, '2027-01-10T07:00Z'],
])('a held %s still comes after quiet hours are lifted', async (name, time, leadMin, fireAt) => {
  const app = await ignoredUntil(time, NIGHT, leadMin)
  await app.choose(OFF)
  await app.close()
  await app.open()
  expectNext(app, fireAt)
})

test('shorter quiet hours bring it forward, and it comes only once', async () => {
  const app = await ignoredUntil('2027-01-06T23:10Z', NIGHT)
  await app.choose({ quietEnd: '06:00' })
  expectNext(app, '2027-01-07T06:00Z', '2027-01-08T06:00Z')
  await app.closeUntil('2027-01-07T06:10Z')
  await app.open()
  await app.choose(NIGHT)
  expectNext(app, '2027-01-08T07:00Z')
})

test('a value that the picker passed through does not stick', async () => {
  const app = await ignoredUntil('2027-01-06T23:10Z', NIGHT)
  await app.choose({ quietEnd: '19:00' })
  expectNext(app, '2027-01-07T19:00Z')
  await app.choose(OFF)
  expectNext(app, '2027-01-07T07:00Z')
})

test('what was delivered is not held and sent again by new quiet hours or a new zone', async () => {
  const app = await ignoredUntil('2027-01-06T23:10Z', OFF)
  await app.choose(NIGHT)
  expectNext(app, '2027-01-08T07:00Z')

  await app.closeUntil(NOW)
  const traveller = await ignoredUntil('2027-01-06T23:10Z', { quietStart: '04:00', quietEnd: '06:00' })
  traveller.clock.timezone = 'Asia/Kolkata'
  await traveller.foreground()
  expectNext(traveller, '2027-01-08T00:30Z')
})

test('a clock that was ahead when quiet hours changed costs no check-in', async () => {
  const app = await ignoredUntil('2027-02-01T12:00Z', OFF)
  await app.choose(NIGHT)
  await app.closeUntil('2027-01-06T12:00Z')
  await app.open()
  expectNext(app, '2027-01-07T07:00Z')
})
