import { iso } from '../../testing/builders'
import { field, misses, reply, sees, tap, type } from '../../testing/person'
import { openSignedIn } from '../../testing/renderApp'

const REPLY = 'Reply in your own words'

async function openCheckIn(replied) {
  const app = await openSignedIn({ aiConsent: true })
  await app.has('Send the proposal')
  await app.skipTo('2027-01-07T10:05Z')
  app.ai.replied = replied
  await tap(/^Send the proposal/)
  return app
}

test('an unclear or failed reply says so and keeps the text', async () => {
  const app = await openCheckIn({ action: 'unknown', dueAt: null })
  await reply('hmm')
  sees(/Couldn't tell what you meant/)
  app.ai.error = 'offline'
  await tap('Send')
  sees("Couldn't read that — set details yourself")
  await tap('Back')
  await tap(/Send the proposal/)
  expect(field(REPLY)).toHaveDisplayValue('hmm')
})

test('a reading goes when its words change, and one without a time opens the picker', async () => {
  const app = await openCheckIn({ action: 'reschedule', dueAt: null })
  await reply('move it')
  await type(REPLY, 'move it please')
  misses('Apply')
  await tap('Send')
  await tap('Apply')
  await tap(/Next week/)
  expect(app.latest().dueAt).toBe(iso('2027-01-14T10:00Z'))
  expect(app.latest().events.at(-1)).toMatchObject({ via: 'ai_reply', note: 'move it please' })
})

test('a reading that changes nothing says so, and one whose time has passed is withdrawn', async () => {
  const app = await openSignedIn({ aiConsent: true })
  await app.has('Send the proposal')
  await tap(/Send the proposal/)
  app.ai.replied = { action: 'reschedule', dueAt: '2027-01-07T10:00:00Z' }
  await reply('tomorrow at 10')
  await tap('Apply')
  sees('It is already due then.')
  app.ai.replied = { action: 'reschedule', dueAt: '2027-01-06T10:20:00Z' }
  await reply('give me 20 mins')
  sees('Apply')
  await app.skipTo('2027-01-06T12:00Z')
  misses('Apply')
})
