import { screen } from '@testing-library/react-native'
import { chooseSettings } from '../../redux/settingsThunks'
import { iso } from '../../testing/builders'
import { openDetail } from '../../testing/openDetail'
import { control, field, misses, reply, sees, tap, type } from '../../testing/person'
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
  sees("Couldn't read that. Send it again, or use the buttons.")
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

const openWithAi = () => openDetail(undefined, {}, { aiConsent: true })

test.each([
  ['understood', ai => (ai.replied = { action: 'not_yet', dueAt: null })],
  ['unclear', ai => (ai.replied = { action: 'unknown', dueAt: null })],
  ['failed', ai => (ai.error = 'offline')],
])('a reply that is %s can be kept as a note, which changes nothing else', async (name, prepare) => {
  const app = await openWithAi()
  prepare(app.ai)
  await reply('emailed accounts')
  await tap('Keep as a note')
  expect(app.latest()).toMatchObject({ state: 'active', snoozeCount: 0 })
  expect(app.latest().events.at(-1)).toMatchObject({ kind: 'note', note: 'emailed accounts' })
  expect(field(REPLY)).toHaveDisplayValue('')
  misses('Apply')
})

test.each([['Done'], ['Not yet'], ['Cancel it'], ['Reschedule', /Next week/], ['Send', 'Apply']])(
  'words in the box go with %s, and Undo puts them back',
  async (...buttons) => {
    const app = await openWithAi()
    app.ai.replied = { action: 'done', dueAt: null }
    await type(REPLY, 'rang them')
    for (const button of buttons) await tap(button)
    expect(app.latest().events.at(-1).note).toBe('rang them')
    expect(screen.queryByDisplayValue('rang them')).toBeNull()
    await tap('Undo')
    expect(field(REPLY)).toHaveDisplayValue('rang them')
  },
)

test('words too long for a note stay in view once it is resolved, until they are kept', async () => {
  const app = await openWithAi()
  await type(REPLY, 'x'.repeat(501))
  await tap('Done')
  sees('Too long: 501 of 500 characters')
  expect(control('Keep as a note')).toBeDisabled()
  await type(REPLY, 'x'.repeat(500))
  await tap('Keep as a note')
  expect(app.kinds()).toEqual(['created', 'done', 'note'])
  expect(screen.queryByLabelText(REPLY)).toBeNull()
})

test('words survive the app being ended and AI being switched off, and are then never sent', async () => {
  const app = await openWithAi()
  await type(REPLY, 'half a thought')
  await app.dispatch(chooseSettings({ aiConsent: false }))
  await app.restart()
  await tap(/^Send the proposal/)
  expect(screen.queryByRole('button', { name: 'Send' })).toBeNull()
  await tap('Keep as a note')
  sees('half a thought')
  expect(app.ai.requests).toEqual([])
})

test.each([
  ['today, 17:00', '2027-01-06T17:00Z', null],
  ['today', '2027-01-06T09:00Z', '2027-01-06'],
  ['Tue 10:00', '2027-01-12T10:00Z', null],
  ['Tue', '2027-01-12T09:00Z', '2027-01-12'],
  ['Wed 13 Jan, 10:00', '2027-01-13T10:00Z', null],
  ['Wed 13 Jan', '2027-01-13T09:00Z', '2027-01-13'],
])('the read-back names the date unless it is within six days: %s', async (words, dueAt, dueDay) => {
  const app = await openWithAi()
  app.ai.replied = { action: 'reschedule', dueAt, dueDay }
  await reply('move it')
  sees(`Understood: reschedule to ${words} — Apply?`)
})
