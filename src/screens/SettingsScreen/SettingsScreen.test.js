import { iso } from '../../testing/builders'
import { openTab, pick, sees, setSwitch, tap } from '../../testing/person'
import { openSignedIn } from '../../testing/renderApp'

async function openSettings(settings) {
  const app = await openSignedIn(settings)
  await app.has('Send the proposal', '2027-01-06T23:30Z')
  await openTab('Settings')
  return app
}

test('settings apply at once to what exists, the default lead excepted, and survive a restart', async () => {
  const app = await openSettings()
  await setSwitch('Lock-screen previews', true)
  await setSwitch('Quiet hours', true)
  await pick('End', '2027-01-12T08:15Z')
  await tap(/Default check-in lead time/)
  await tap('1 hour before', 'radio')
  await setSwitch('AI processing', true)
  expect(app.phone.pending()[0]).toMatchObject({
    body: 'Did you send the proposal?',
    fireAt: Date.parse('2027-01-07T08:15Z'),
  })
  expect(app.latest().nextCheckinAt).toBe(iso('2027-01-06T23:30Z'))
  await pick('End', '2027-01-12T22:00Z')
  sees('Start and end must differ')
  await setSwitch('Follow-up notifications', false)
  await app.restart()
  expect(app.phone.pending()).toEqual([])
  expect(app.state().settings).toMatchObject({
    notificationsOn: false,
    lockPreview: 'full',
    quietEnd: '08:15',
    defaultLeadMin: 60,
    aiConsent: true,
  })
})

test("switching quiet hours on again brings back the user's times, also after a restart", async () => {
  const app = await openSettings({ quietStart: '21:15', quietEnd: '06:45' })
  await setSwitch('Quiet hours', false)
  expect(app.pendingTimes()[0]).toBe(iso('2027-01-06T23:30Z'))
  await app.restart()
  await openTab('Settings')
  await setSwitch('Quiet hours', true)
  sees('21:15', '06:45')
  expect(app.pendingTimes()[0]).toBe(iso('2027-01-07T06:45Z'))
})
