import { roundOf } from '../domain/commitment/rounds'
import { undo } from '../redux/commitmentThunks'
import { FRIDAYS, iso, NOW } from '../testing/builders'
import { launchApp } from '../testing/notifyingApp'

beforeEach(() => jest.useFakeTimers({ now: NOW }))
afterEach(() => jest.clearAllTimers())

async function weeklyReportUntil(time, options) {
  const app = await launchApp('ios', { lockPreview: 'full', ...options })
  const id = await app.add('Send the report', '2027-01-08T16:00Z', 0, null, FRIDAYS)
  await app.closeUntil(time)
  const statusOf = round => roundOf(app.commitment(id), round, 'Europe/London').status
  return { app, id, statusOf }
}

test('later rounds notify with the app never opened, each naming its date, and are logged when it is', async () => {
  const { app, id } = await weeklyReportUntil('2027-01-22T16:01Z')
  expect([...new Set(app.trayBodies())]).toEqual(
    ['8', '15', '22'].map(day => `Did you send the report? (Fri ${day} Jan)`),
  )
  await app.open()
  expect(app.trayBodies()).toEqual(['Did you send the report? (Fri 22 Jan)'])
  expect(
    app
      .checkins(id)
      .map(({ at, round }) => `${at.slice(8, 10)}/${round.slice(8)}`)
      .join(' '),
  ).toBe('08/08 09/08 10/08 11/08 15/15 16/15 17/15 18/15 22/22')
})

test.each([
  ['Done', 'done'],
  ['Not yet', 'noAnswer'],
])("%s on last week's notification leaves this week's round asking", async (button, status) => {
  const { app, id, statusOf } = await weeklyReportUntil('2027-01-15T16:01Z')
  app.phone.press(app.phone.tray()[0].identifier, button)
  await app.open()
  await app.wait(1)
  expect(statusOf('2027-01-08')).toBe(status)
  expect(app.commitment(id)).toMatchObject({ round: '2027-01-15', state: 'needs_checkin' })
})

test('Undo brings the round back, with its notifications', async () => {
  const { app, id } = await weeklyReportUntil('2027-01-08T16:01Z')
  await app.open()
  const [before, pending] = [app.commitment(id), app.pendingTimes()]
  await app.change(id, { type: 'done', round: before.round })
  expect(app.pendingTimes()[0]).toBe(iso('2027-01-15T16:00Z'))
  await app.dispatch(undo())
  expect([app.commitment(id), app.pendingTimes()]).toEqual([before, pending])
})

test('a free user has three Not yets in every round', async () => {
  const { app, id } = await weeklyReportUntil('2027-01-08T16:01Z', { isPro: false })
  await app.open()
  const notYet = () => app.change(id, { type: 'not_yet', round: app.commitment(id).round })
  for (let count = 0; count < 3; count++) await notYet()
  expect(await notYet()).toBe('needsPro')
  expect(app.phone.pending().find(one => one.data.round === '2027-01-15').buttons).toEqual([
    'Done',
    'Not yet',
  ])
  await app.closeUntil('2027-01-15T16:01Z')
  await app.open()
  expect(await notYet()).toBe('changed')
})
