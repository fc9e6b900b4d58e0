import { enter, happens, misses, openTab, sees, tap } from '../testing/person'
import { openSignedIn } from '../testing/renderApp'

async function beAsked() {
  const app = await openSignedIn({ lockPreview: 'full' })
  await app.has('Send the proposal')
  await app.skipTo('2027-01-07T10:05Z')
  return { app, press: title => app.phone.press(app.phone.tray()[0].identifier, title) }
}

test('Done on the notification starts the app, which shows the answer with Undo', async () => {
  const { app, press } = await beAsked()
  await app.restart(() => press('Done'))
  sees('Send the proposal', /from the notification/i)
  expect(app.latest().state).toBe('done')
  await tap('Undo')
  await app.restart()
  expect(app.kinds()).toEqual(['created', 'checkin_sent'])
})

test('Undo is in view although a sheet was open', async () => {
  const { app, press } = await beAsked()
  await tap('Add')
  await happens(() => press('Not yet'))
  sees('Undo')
  expect(app.latest().snoozeCount).toBe(1)
})

test('an answer that cannot be saved is said not to be taken', async () => {
  const { app, press } = await beAsked()
  app.keyValue.failWrites = true
  await happens(() => press('Done'))
  sees("Your answer was not taken, because it couldn't be saved", 'Needs you')
})

test('with data that cannot be opened the answer is said not to be taken, and never counts later', async () => {
  const { app, press } = await beAsked()
  await app.restart(() => {
    app.keyValue.failReads = true
    press('Done')
  })
  sees('Your answer was not taken')
  await tap('Close')
  app.keyValue.failReads = false
  await tap('Try again')
  expect(app.latest().state).toBe('needs_checkin')
})

test('Active says that the phone refuses to schedule, until it works', async () => {
  const app = await openSignedIn()
  app.phone.fail('schedule')
  await app.has('Send the proposal')
  await tap('Try again')
  sees(/The phone refused to schedule/)
  app.phone.beforeCall = null
  await tap('Try again')
  misses(/The phone refused to schedule/)
})

test('a restored phone goes through Onboarding again, keeps its settings, and gets its check-ins back', async () => {
  const { app } = await beAsked()
  await app.restart(() => {
    app.phone.reset()
    app.install.name = 'install-2'
    app.savedToken = null
  })
  await enter('Sign in')
  sees('Before you start')
  await tap('Continue')
  expect(app.phone.pending()[0]).toMatchObject({ body: 'Did you send the proposal?' })
  await app.restart()
  await openTab('Settings')
  misses('Before you start')
})
