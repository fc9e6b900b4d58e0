import { MINUTE } from '../domain/time'
import { commitmentDeleted } from '../redux/CommitmentsSlice'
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
  ['check-in', '2027-01-06T23:10', 0, '2027-01-07T23:00Z'],
  ['nudge at the due time', '2027-01-06T23:10', 180, '2027-01-07T23:00Z'],
  ['nudge', '2027-01-09T23:10', 0, '2027-01-16T23:00Z'],
])('switching quiet hours off releases a held %s, once', async (name, time, leadMin, following) => {
  const app = await ignoredUntil(`${time}Z`, NIGHT, leadMin)
  await app.choose(OFF)
  await app.close()
  await app.open()
  expectNext(app, `${time}:10Z`, following)
  await app.wait(MINUTE)
  expect(app.phone.tray().map(one => one.data.fireAt)).toEqual([iso(`${time}:10Z`)])
  await app.choose(NIGHT)
  expect(Date.parse(app.pendingTimes()[0])).toBeGreaterThan(Date.parse(following))
})

test('a new end while notifications are off drops no held one', async () => {
  const app = await ignoredUntil('2027-01-06T23:10Z', NIGHT)
  await app.choose({ notificationsOn: false })
  await app.choose({ quietEnd: '08:00' })
  await app.choose({ notificationsOn: true })
  expectNext(app, '2027-01-07T08:00Z')
})

// New York's clocks change on 14 March and London's do not, so the nudge that day is an hour apart in the two.
test.each([
  ['doubles', 'America/New_York', 'Europe/London', ['2027-03-15T15:00Z']],
  ['drops', 'Europe/London', 'America/New_York', ['2027-03-14T14:30:10Z', '2027-03-15T14:00Z']],
])('a new zone in the hour of a nudge never %s it', async (name, from, to, times) => {
  const app = await launchApp('ios')
  app.clock.timezone = from
  const id = await app.add('Call mum', '2027-03-13T15:00Z')
  await app.closeUntil('2027-03-14T14:30Z')
  app.clock.timezone = to
  await app.open()
  expectNext(app, ...times)
  await app.wait(60 * MINUTE)
  expect(app.checkins(id)).toHaveLength(2)
})

test('deleting a commitment leaves its id only in the list of deleted ones', async () => {
  const app = await ignoredUntil('2027-01-06T23:10Z', NIGHT)
  const [id] = app.state().commitments.ids
  await app.choose(OFF)
  await app.dispatch(commitmentDeleted(id))
  await app.close()
  expect([...app.keyValue.rows].filter(([, text]) => text.includes(id)).map(([key]) => key)).toEqual([
    'user-1:deleted',
  ])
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
  await app.choose({ quietEnd: '23:05' })
  await app.choose({ quietEnd: '07:00' })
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
