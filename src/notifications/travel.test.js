import { MINUTE } from '../domain/time'
import { moveRepeatsToLocalTime } from '../redux/commitmentThunks'
import { selectZoneOffer } from '../redux/selectors'
import { DAILY, iso, NOW } from '../testing/builders'
import { launchApp } from '../testing/notifyingApp'

const [LONDON, NEW_YORK, LOS_ANGELES, SYDNEY] = [
  'Europe/London',
  'America/New_York',
  'America/Los_Angeles',
  'Australia/Sydney',
]
const MORNINGS = {
  [LONDON]: '2027-01-08T09:00Z',
  [NEW_YORK]: '2027-01-08T14:00Z',
  [SYDNEY]: '2027-01-07T22:00Z',
}
const FRIDAY_ONWARDS = ['Fri 09:00', 'Fri 17:00', 'Sat 09:00', 'Sun 09:00']

beforeEach(() => jest.useFakeTimers({ now: NOW }))
afterEach(() => jest.clearAllTimers())

async function fly(app, time, zone) {
  await app.closeUntil(time)
  app.clock.timezone = zone
  await app.open()
}

/** A commitment for any time on Friday 8 January, saved in a zone. */
async function savedIn(zone, repeat) {
  const app = await launchApp('ios')
  app.clock.timezone = zone
  return { app, id: await app.add('Send the report', MORNINGS[zone], 0, '2027-01-08', repeat) }
}

function nextOnLocalClock(app, count) {
  const options = { timeZone: app.clock.timezone, weekday: 'short', hour: '2-digit', minute: '2-digit' }
  return app.phone
    .pending()
    .slice(0, count)
    .map(({ fireAt }) => new Date(fireAt).toLocaleString('en-GB', options))
}

describe('a day with no time', () => {
  test.each([
    [LONDON, NEW_YORK],
    [LONDON, LOS_ANGELES],
    [NEW_YORK, SYDNEY],
    [SYDNEY, LOS_ANGELES],
  ])('asks that morning and at 17:00 after a flight from %s to %s, and logs nothing', async (from, to) => {
    const { app, id } = await savedIn(from)
    await fly(app, '2027-01-07T10:00Z', to)
    expect(nextOnLocalClock(app, 4)).toEqual(FRIDAY_ONWARDS)
    expect(app.commitment(id).events).toHaveLength(1)
  })

  test('asks at once, and once, where its morning has passed unasked', async () => {
    const { app, id } = await savedIn(NEW_YORK)
    await fly(app, '2027-01-08T02:30Z', SYDNEY)
    expect(nextOnLocalClock(app, 3)).toEqual(['Fri 13:30', 'Fri 17:00', 'Sat 09:00'])
    await app.wait(MINUTE)
    expect([app.commitment(id).state, app.checkins(id).length, app.phone.tray().length]).toEqual([
      'needs_checkin',
      1,
      1,
    ])
  })

  test('does not ask again on the second Friday morning after a flight west', async () => {
    const { app, id } = await savedIn(LONDON)
    await fly(app, '2027-01-08T15:00Z', LOS_ANGELES)
    expect(nextOnLocalClock(app, 3)).toEqual(FRIDAY_ONWARDS.slice(1))
    expect(app.commitment(id).state).toBe('needs_checkin')
  })

  test('after Not yet, asks at the same time of day on the new clock', async () => {
    const { app, id } = await savedIn(LONDON)
    await fly(app, '2027-01-08T09:30Z', LONDON)
    await app.change(id, { type: 'not_yet' })
    await fly(app, '2027-01-08T15:00Z', LOS_ANGELES)
    expect(nextOnLocalClock(app, 3)).toEqual(['Fri 17:00', 'Sat 09:30', 'Sun 09:30'])
  })

  test('takes its later rounds along', async () => {
    const { app } = await savedIn(LONDON, DAILY)
    await fly(app, '2027-01-07T10:00Z', SYDNEY)
    expect(nextOnLocalClock(app, 4)).toEqual(['Fri 09:00', 'Fri 17:00', 'Sat 09:00', 'Sat 17:00'])
    expect(selectZoneOffer(app.state())).toEqual([])
  })
})

test('a timed repeat keeps its instant until the offer to move it is taken, which comes once in each zone', async () => {
  const app = await launchApp('ios')
  await app.add('Take the tablet', '2027-01-07T08:00Z', 0, null, DAILY)
  await fly(app, '2027-01-06T20:00Z', NEW_YORK)
  expect([nextOnLocalClock(app, 1), selectZoneOffer(app.state()).length]).toEqual([['Thu 03:00'], 1])
  await app.dispatch(moveRepeatsToLocalTime())
  expect([nextOnLocalClock(app, 2), selectZoneOffer(app.state())]).toEqual([['Thu 08:00', 'Fri 08:00'], []])
  await fly(app, '2027-01-20T20:00Z', LONDON)
  expect(selectZoneOffer(app.state())).toHaveLength(1)
  await app.choose({ isZoneOfferDismissed: true })
  expect(selectZoneOffer(app.state())).toEqual([])
})

test('a timed deadline stays at its instant', async () => {
  const app = await launchApp('ios')
  await app.add('Call mum', '2027-01-08T09:00Z')
  await fly(app, '2027-01-07T10:00Z', NEW_YORK)
  expect(app.pendingTimes()[0]).toBe(iso('2027-01-08T09:00Z'))
})
