import { screen } from '@testing-library/react-native'
import { commitmentDeleted } from '../../redux/CommitmentsSlice'
import { changeCommitment } from '../../redux/commitmentThunks'
import { add, doubleTap, happens, misses, openTab, sees, tap } from '../../testing/person'
import { openSignedIn } from '../../testing/renderApp'

const QUESTION = 'Did you send the proposal?'
const REPLY = 'Reply in your own words'

async function beAsked(settings) {
  const app = await openSignedIn(settings)
  await app.has('Send the proposal')
  await app.skipTo('2027-01-07T10:05Z')
  return app
}

async function openCheckIn(replied) {
  const app = await beAsked({ aiConsent: true })
  app.ai.replied = replied
  await tap(/Send the proposal/)
  return app
}

test('a notification opens Check-in, which leads back to where the user was', async () => {
  const app = await beAsked()
  await openTab('Settings')
  await happens(() => app.phone.tap(app.phone.tray()[0].identifier))
  sees(QUESTION, 'Overdue by 5 minutes')
  await doubleTap('Not yet')
  sees('Quiet hours', 'Asking again tomorrow, 10:05 · Send the proposal')
  expect(app.latest().snoozeCount).toBe(1)
})

test('a tap that starts the app opens Check-in once, and not at the next launch', async () => {
  const app = await beAsked()
  await app.restart(() => app.phone.tap(app.phone.tray()[0].identifier))
  sees(QUESTION)
  await app.restart()
  misses(QUESTION)
})

test.each([
  ['resolved', id => changeCommitment(id, { type: 'done' }), 'Reopen'],
  ['deleted', commitmentDeleted, '0 of 5 free commitments used'],
])('an old notification of a %s commitment asks nothing', async (name, change, shown) => {
  const app = await beAsked()
  await openTab('Settings')
  app.phone.fail('dismiss')
  await app.dispatch(change(app.latest().id))
  await happens(() => app.phone.tap(app.phone.tray()[0].identifier))
  sees(shown)
  misses(QUESTION)
})

test('a quick option applies at once, and an answer given on Detail also ends the check-in', async () => {
  const app = await openCheckIn()
  await tap('Reschedule')
  await tap(/Tomorrow 9:00/)
  sees('1 of 5 free commitments used', 'Rescheduled. Due tomorrow, 09:00 · Send the proposal')
  await app.skipTo('2027-01-08T09:00Z')
  await tap(/Send the proposal/)
  await tap('Details')
  await tap('Done')
  await tap('Back')
  sees('0 of 5 free commitments used')
})

test("another commitment's menu and dialog do not stay over a check-in", async () => {
  const app = await beAsked()
  await app.has('Keep me', '2027-01-09T10:00Z')
  await tap(/Keep me/)
  await tap('More options')
  await happens(() => app.phone.tap(app.phone.tray()[0].identifier))
  sees(QUESTION)
  misses('Delete')
})

test("without consent no request carries the user's text", async () => {
  const app = await openSignedIn()
  await add('Secret surprise', '2027-01-07T10:00Z')
  await app.skipTo('2027-01-07T10:05Z')
  await tap(/Secret surprise/)
  expect(screen.queryByLabelText(REPLY)).toBeNull()
  await app.account().reading.interpret('Secret surprise')
  await app.account().reading.readReply(app.latest(), 'Secret reply')
  await tap('Done')
  expect(app.ai.requests).toEqual([])
  expect(app.server.requests.map(request => request.url)).toEqual(['https://server.test/auth/signup'])
})

test('a whole day is named by its date, and "Due today" is said once', async () => {
  const app = await openSignedIn()
  await app.has('Sign the form', '2027-01-07T09:00Z', { dueDay: '2027-01-07' })
  await app.skipTo('2027-01-07T10:05Z')
  await tap(/Sign the form/)
  sees('Due Thu 7 Jan')
  expect(screen.getAllByText('Due today')).toHaveLength(1)
})
