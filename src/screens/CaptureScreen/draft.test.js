import { iso } from '../../testing/builders'
import { happens, misses, pick, sees, tap, type, wait, write } from '../../testing/person'
import { openSignedIn } from '../../testing/renderApp'

const PAST = 'Due date is in the past — use tomorrow 9:00?'
const DATED = { title: 'Send the figures', forWhom: 'Sarah', dueAt: '2027-01-08T17:00:00Z', confidence: 0.7 }

async function interpret(parsed) {
  const app = await openSignedIn({ aiConsent: true })
  app.ai.parsed = parsed
  await write('send the figures')
  await tap('Interpret')
  return app
}

test('words, time, person, lead and an unfinished repeat outlive the app, unsaved', async () => {
  const app = await openSignedIn({ aiConsent: true })
  await write('send the figures')
  await tap('Pick a time by hand')
  await pick('Due', '2027-01-07T15:00Z')
  await tap('Who for')
  await type('Who for', 'Priya')
  await tap(/^Check in/)
  await tap('1 hour before', 'radio')
  await tap(/^Repeats/)
  await tap('Weekly', 'radio')
  await tap('Thursday', 'checkbox')
  await app.restart()
  await tap('Add')
  await tap('Save')
  sees('Pick at least one day of the week')
  expect(app.commitments()).toEqual([])
  await tap(/^Repeats/)
  await tap('Thursday', 'checkbox')
  await tap('Save')
  expect(app.latest().patterns).toMatchObject([{ unit: 'week', weekdays: [4], time: '15:00' }])
  expect(app.commitments()).toMatchObject([
    { title: 'send the figures', forWhom: 'Priya', dueAt: iso('2027-01-07T15:00Z'), leadMin: 60 },
  ])
  expect(app.state().captureDraft).toMatchObject({ text: '', due: null })
})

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
