import { screen } from '@testing-library/react-native'
import { commitmentDeleted } from '../../redux/CommitmentsSlice'
import { iso } from '../../testing/builders'
import { control, field, misses, pick, sees, tap, type, wait, write } from '../../testing/person'
import { openSignedIn } from '../../testing/renderApp'

const REPEATS = 'Your words repeat, but no pattern fits them, so this is tracked once'
const FRIDAY = { dueAt: '2027-01-08T09:00:00Z', dueDay: '2027-01-08' }

async function interpret(parsed, settings) {
  const app = await openSignedIn({ aiConsent: true, ...settings })
  app.ai.parsed = { title: 'Send the figures', forWhom: 'Sarah', confidence: 0.9, ...parsed }
  await write('send Sarah the figures')
  await tap('Interpret')
  return app
}

test.each([
  [FRIDAY, 'Fri 8 Jan', 'In 2 days · any time that day', 'That morning, 09:00'],
  [
    { dueAt: '2027-01-06T17:00Z', dueDay: '2027-01-06' },
    'Wed 6 Jan',
    'Today · any time that day',
    'Today, 17:00',
  ],
  [{ dueAt: '2027-01-06T13:00Z' }, 'Wed 6 Jan, 13:00', 'In 3 hours', '30 minutes before'],
  [{ dueAt: '2028-01-07T13:00Z' }, 'Fri 7 Jan 2028, 13:00', 'In 366 days', '30 minutes before'],
])('it leads with the date and how far off it is: %j', async (due, date, distance, lead) => {
  await interpret(due, { defaultLeadMin: 30 })
  sees(date, distance)
  expect(control(`Check in, ${lead}`)).toBeOnTheScreen()
  misses(REPEATS)
  misses('Next week')
})

test('Change opens the picker, and a day takes its own leads', async () => {
  const app = await interpret({ dueAt: '2027-01-08T17:00Z', repeats: true })
  sees(REPEATS)
  await tap('Change')
  await tap('Any time that day', 'checkbox')
  await pick('Due', '2027-01-11T15:00Z')
  sees('In 5 days · any time that day')
  await tap(/^Check in/)
  expect(screen.getAllByRole('radio')).toHaveLength(5)
  await tap('The day before', 'radio')
  sees('The day before, 09:00')
  await tap('Confirm')
  expect(app.latest()).toMatchObject({ dueDay: '2027-01-11', nextCheckinAt: iso('2027-01-10T09:00Z') })
})

test('a date that passes while it is open is asked about, not saved', async () => {
  const app = await interpret({ dueAt: '2027-01-06T10:05Z' })
  await wait(10 * 60_000)
  sees('5 minutes ago')
  await tap('Confirm')
  sees('Due date is in the past — use tomorrow 9:00?')
  expect(app.commitments()).toEqual([])
})

describe('Promise again', () => {
  async function promiseAgain() {
    const app = await openSignedIn()
    await app.has('Water the ferns', '2027-01-07T10:00Z', { forWhom: 'Priya', leadMin: 60 })
    await write('An unrelated draft')
    await tap(/Next week/)
    await tap('Close')
    await tap(/Water the ferns/)
    await tap('Done')
    await tap('Promise again')
    return app
  }

  test("it saves a new one by hand, and leaves Capture's draft alone", async () => {
    const app = await promiseAgain()
    misses('Edit text')
    await type('Title', 'Water the ferns well')
    await tap('Confirm')
    expect(app.commitments()[1]).toMatchObject({
      rawText: 'Water the ferns',
      title: 'Water the ferns well',
      forWhom: 'Priya',
      leadMin: 60,
      source: 'manual',
    })
    expect(JSON.stringify(app.state().captureDraft)).not.toMatch(/ferns|Priya/)
    await tap('Add')
    expect(field('What did you promise?')).toHaveDisplayValue('An unrelated draft')
    sees('Wed 13 Jan, 09:00')
  })

  test('it asks before a change is dropped', async () => {
    const app = await promiseAgain()
    await type('Who for', 'Tom')
    await tap('Back')
    await tap('Discard')
    misses('Is this right?')
    expect(JSON.stringify(app.state().captureDraft)).not.toMatch(/ferns|Tom/)
  })

  test('the free limit applies, and the form is kept', async () => {
    const app = await promiseAgain()
    await app.hasFive()
    await tap('Confirm')
    expect(app.commitments()).toHaveLength(6)
    await tap('Buy')
    await tap('Confirm')
    expect(app.latest().title).toBe('Water the ferns')
    expect(app.commitments()).toHaveLength(7)
  })

  test('if the app is ended there, deleting the commitment still leaves nothing of it', async () => {
    const app = await promiseAgain()
    const rowsWhenEnded = new Map(app.keyValue.rows)
    await app.restart(() => (app.keyValue.rows = rowsWhenEnded))
    await app.dispatch(commitmentDeleted(app.latest().id))
    expect([...app.keyValue.rows.values()].join()).not.toMatch(/ferns|Priya/)
  })
})
