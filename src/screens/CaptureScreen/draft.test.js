import { iso } from '../../testing/builders'
import { field, happens, misses, pick, sees, tap, type, wait, write } from '../../testing/person'
import { openSignedIn } from '../../testing/renderApp'

const WORDS = 'What did you promise?'
const PAST = 'Due date is in the past — use tomorrow 9:00?'
const UNDATED = { title: 'Send the figures', forWhom: null, dueAt: null, confidence: 0.7 }
const DATED = { ...UNDATED, forWhom: 'Sarah', dueAt: '2027-01-08T17:00:00Z' }

async function fillIn() {
  await pick('Due', '2027-01-07T15:00Z')
  await tap('Who for')
  await type('Who for', 'Priya')
  await tap(/^Check in/)
  await tap('1 hour before', 'radio')
}
const FILLED_IN = { forWhom: 'Priya', dueAt: iso('2027-01-07T15:00Z'), leadMin: 60 }

async function interpret(parsed) {
  const app = await openSignedIn({ aiConsent: true })
  app.ai.parsed = parsed
  await write('send the figures')
  await tap('Interpret')
  return app
}

test.each([false, true])(
  'words, time, person and lead outlive the app, unsaved (AI: %s)',
  async aiConsent => {
    const app = await openSignedIn({ aiConsent })
    await write('send the figures')
    if (aiConsent) await tap('Pick a time by hand')
    await fillIn()
    await app.restart()
    await tap('Add')
    expect(app.commitments()).toEqual([])
    expect(field('Who for')).toHaveDisplayValue('Priya')
    sees('Tomorrow, 15:00', 'Check in 1 hour before')
    await tap('Save')
    expect(app.commitments()).toMatchObject([{ title: 'send the figures', ...FILLED_IN }])
    await app.restart()
    await tap('Add')
    expect(field(WORDS)).toHaveDisplayValue('')
    if (aiConsent) await tap('Pick a time by hand')
    sees('Pick a date and time', 'Check in at the due time')
  },
)

test('a restored date that has passed is asked again', async () => {
  const app = await openSignedIn()
  await write('send the figures')
  await tap(/\+1 h/)
  await app.restart(() => jest.setSystemTime(new Date('2027-01-09T08:00Z')))
  await tap('Add')
  sees(PAST)
  await tap('Save')
  expect(app.commitments()).toEqual([])
  await tap('Use tomorrow 9:00')
  expect(app.latest().dueAt).toBe(iso('2027-01-10T09:00Z'))
})

test.each([
  ['none', UNDATED, FILLED_IN],
  ['their own', DATED, { ...FILLED_IN, dueAt: iso(DATED.dueAt) }],
])(
  'what was set by hand goes through Interpret, but for a date where the words have %s',
  async (name, parsed, saved) => {
    const app = await openSignedIn({ aiConsent: true })
    app.ai.parsed = parsed
    await write('send the figures')
    await tap('Pick a time by hand')
    await fillIn()
    await tap('Interpret')
    await tap('Confirm')
    expect(app.latest()).toMatchObject({ source: 'ai', ...saved })
  },
)

test('corrections on Confirm outlive the app, and a date that passed meanwhile is asked again', async () => {
  const app = await interpret(DATED)
  await type('Title', 'Send the final figures')
  await type('Who for', '')
  await tap('Change')
  await tap(/\+1 h/)
  await app.restart(() => jest.setSystemTime(new Date('2027-01-06T14:00Z')))
  await tap('Add')
  await tap('Interpret')
  sees('Wed 6 Jan, 11:00', '3 hours ago', PAST)
  await tap('Use tomorrow 9:00')
  expect(app.commitments()).toMatchObject([{ title: 'Send the final figures', forWhom: null }])
  expect(app.ai.requests).toHaveLength(1)
})

test('a correction holds until the words say something new about its field', async () => {
  const app = await interpret(DATED)
  async function rewrite(words, parsed) {
    app.ai.parsed = parsed
    await tap('Edit text')
    await type(WORDS, words)
    await tap('Interpret')
  }
  await type('Title', 'Send the final figures')
  await type('Who for', 'Sarah Lee')
  await tap('Change')
  await tap(/Next week/)
  await rewrite('send the figures please', DATED)
  sees('In 7 days')
  expect(field('Title')).toHaveDisplayValue('Send the final figures')
  expect(field('Who for')).toHaveDisplayValue('Sarah Lee')
  await rewrite('ring Tom', { ...DATED, title: 'Ring Tom', forWhom: 'Tom', dueAt: '2027-01-09T12:00:00Z' })
  await tap('Confirm')
  expect(app.latest()).toMatchObject({ title: 'Ring Tom', forWhom: 'Tom', dueAt: iso('2027-01-09T12:00Z') })
})

test('the picker stays when the signal returns', async () => {
  const app = await openSignedIn({ aiConsent: true })
  await happens(() => app.network.emit(false))
  await write('send the figures')
  await happens(() => app.network.emit(true))
  misses('AI needs a connection')
  sees('Interpret', 'Pick a date and time', 'Save')
})

test('too long a name, or too far a year, is refused and kept', async () => {
  const app = await openSignedIn()
  await write('send the figures')
  await pick('Due', '2200-01-01T10:00Z')
  await tap('Save')
  sees('Pick a date before the year 2200')
  await tap(/Next week/)
  await tap('Who for')
  await type('Who for', 'x'.repeat(81))
  await tap('Save')
  sees('Too long: 81 of 80 characters')
  expect(app.commitments()).toEqual([])
})

test('deleting the account erases the draft', async () => {
  const app = await interpret(DATED)
  const stored = () => [...app.keyValue.rows.values()].join()
  expect(stored()).toMatch(/Sarah/)
  await happens(app.account().actions.deleteAccount)
  await wait()
  expect(stored()).not.toMatch(/figures|Sarah/)
})

test('erasing the words and closing gives up the time, person and lead too, and nothing less does', async () => {
  await openSignedIn()
  const closeAndReturn = async () => {
    await tap('Close')
    await tap('Add')
  }
  await tap('Add')
  await fillIn()
  await closeAndReturn()
  await type(WORDS, 'send the figures')
  await type(WORDS, '')
  await type(WORDS, 'send the slides')
  await closeAndReturn()
  sees('Tomorrow, 15:00', 'Check in 1 hour before')
  await type(WORDS, '')
  await closeAndReturn()
  sees('Pick a date and time', 'Check in at the due time')
  await tap('Who for')
  expect(field('Who for')).toHaveDisplayValue('')
})
