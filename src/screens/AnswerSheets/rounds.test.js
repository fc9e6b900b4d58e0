import { Linking } from 'react-native'
import { roundOf } from '../../domain/commitment/rounds'
import { changeCommitment } from '../../redux/commitmentThunks'
import { DAILY, iso } from '../../testing/builders'
import { happens, misses, pick, reply, sees, tap } from '../../testing/person'
import { openSignedIn } from '../../testing/renderApp'

const statuses = (app, ...days) =>
  days.map(day => roundOf(app.latest(), `2027-01-${day}`, 'Europe/London').status)

async function withDailyTablet(time, settings) {
  const app = await openSignedIn(settings)
  await app.has('Take the tablet', '2027-01-07T08:00Z', { repeat: DAILY })
  await app.skipTo(time)
  return app
}

test("a Check-in left open overnight still answers yesterday's round", async () => {
  const app = await withDailyTablet('2027-01-07T08:05Z')
  await tap(/Take the tablet/)
  await app.skipTo('2027-01-08T08:05Z')
  sees('Due Thu 7 Jan, 08:00', 'This is an earlier one. The present one is due today, 08:00.')
  misses('Not yet')
  await tap('Done')
  expect(statuses(app, '07', '08')).toEqual(['done', 'open'])
  sees('Needs you · 1')
})

test("a sheet left open overnight does not move today's round, and says so", async () => {
  const app = await withDailyTablet('2027-01-07T08:05Z')
  await tap(/Take the tablet/)
  await tap('Reschedule')
  await app.skipTo('2027-01-08T08:05Z')
  await pick('Due', '2027-01-08T12:00Z')
  await tap('Save')
  sees('The next one has begun, so nothing changed')
  expect(app.latest().dueAt).toBe(iso('2027-01-08T08:00Z'))
})

test("a tap on yesterday's notification asks about yesterday's round", async () => {
  const app = await withDailyTablet('2027-01-07T08:05Z')
  const [{ identifier }] = app.phone.tray()
  app.phone.fail('dismiss')
  await app.skipTo('2027-01-08T08:05Z')
  await happens(() => app.phone.tap(identifier))
  await tap('Skip')
  expect(statuses(app, '07', '08')).toEqual(['skipped', 'open'])
})

test('a reply keeps its words and its time through the question of which round it means', async () => {
  const app = await withDailyTablet('2027-01-08T07:00Z', { aiConsent: true })
  app.ai.replied = { action: 'done', doneAt: '2027-01-08T06:30:00Z' }
  await tap(/Take the tablet/)
  await reply('took it at 6:30')
  await tap('Apply')
  await tap(/^Done for today, 08:00/)
  expect(roundOf(app.latest(), '2027-01-08', 'Europe/London')).toMatchObject({
    doneAt: iso('2027-01-08T06:30Z'),
    answer: { via: 'ai_reply', note: 'took it at 6:30' },
  })
  misses('Check-in')
})

test('a picked time that needs Pro is applied after the purchase', async () => {
  const app = await withDailyTablet('2027-01-07T08:05Z')
  for (let count = 0; count < 3; count++)
    await app.dispatch(changeCommitment(app.latest().id, { type: 'not_yet', round: '2027-01-07' }))
  await app.skipTo('2027-01-07T10:00Z')
  await tap(/Take the tablet/)
  await tap(/^Pick/)
  sees('No free “Not yet” is left, so this needs Pro.')
  await pick('Ask me', '2027-01-07T15:00Z')
  await tap('Save')
  sees(/the free plan gives each round/)
  await tap('Buy')
  expect(app.latest()).toMatchObject({ snoozeCount: 4, nextCheckinAt: iso('2027-01-07T15:00Z') })
})

test.each([
  ['Move to local time', '2027-01-07T13:00Z'],
  ['Keep as is', '2027-01-07T08:00Z'],
])('after a change of zone, Active offers once: %s', async (choice, dueAt) => {
  const app = await withDailyTablet('2027-01-06T12:00Z')
  app.clock.timezone = 'America/New_York'
  await app.skipTo('2027-01-06T20:00Z')
  sees(/“Take the tablet” keeps to the clock where you set it, so here it is due at 03:00/)
  await tap(choice)
  await app.restart()
  misses(/Your time zone has changed/)
  expect(app.latest().dueAt).toBe(iso(dueAt))
})

const follow = (app, page) => {
  const link = `commitments://commitment/${app.latest().id}/${page}`
  return app.restart(() => jest.spyOn(Linking, 'getInitialURL').mockResolvedValueOnce(link))
}

test('a link to a question that cannot be asked shows Detail', async () => {
  const app = await openSignedIn()
  await app.has('Send the proposal')
  await follow(app, 'skip')
  sees('Timeline')
  misses('This time')
  await app.dispatch(changeCommitment(app.latest().id, { type: 'done' }))
  await follow(app, 'check-in')
  sees('Timeline')
})

test('a link that names no round asks about the present one, and keeps it overnight', async () => {
  const app = await withDailyTablet('2027-01-07T08:05Z')
  await follow(app, 'check-in?round=2027-01-05')
  await app.skipTo('2027-01-08T08:05Z')
  await tap('Done')
  expect(statuses(app, '07', '08')).toEqual(['done', 'open'])
})
