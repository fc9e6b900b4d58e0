import { fireEvent } from '@testing-library/react-native'
import { iso } from '../../testing/builders'
import { field, happens, misses, sees, tap, type, wait, write } from '../../testing/person'
import { openSignedIn } from '../../testing/renderApp'

const WORDS = 'What did you promise?'
const OPTION = /From your words/

test('an exact time takes Add, the option and Save, and no text leaves the phone', async () => {
  const app = await openSignedIn()
  expect(app.loadReader).not.toHaveBeenCalled()
  await write('dentist thursday 3pm')
  sees('Tomorrow, Thu 7 Jan, 15:00', 'From your words, read on this phone', 'Pick a date and time')
  await tap(OPTION)
  await tap('Save')
  expect(app.commitments()).toMatchObject([
    { title: 'Dentist', source: 'manual', dueAt: iso('2027-01-07T15:00Z'), dueDay: null },
  ])
  expect(app.ai.requests).toEqual([])
})

test.each([
  ['offline', app => happens(() => app.network.emit(false))],
  ['failed', () => tap('Interpret')],
  ['passed over', () => tap('Pick a time by hand')],
])('it shows when AI is %s, and not before', async (name, fallBack) => {
  const app = await openSignedIn({ aiConsent: true })
  app.ai.error = 'unknown'
  await write('Call mum Sunday 6pm')
  misses(OPTION)
  await fallBack(app)
  sees('Call mum', 'For mum · Sun 10 Jan, 18:00')
})

test('it is absent with no time, in doubt, and for a time that has passed', async () => {
  await openSignedIn()
  await write('Call mum today 10:30')
  sees('For mum · today, Wed 6 Jan, 10:30')
  await wait(31 * 60_000)
  misses(OPTION)
  for (const words of ['Call mum', 'gym 7 Friday', 'Call mum at 25:00', `${'x '.repeat(250)} tomorrow 3pm`]) {
    await type(WORDS, words)
    misses(OPTION)
  }
})

test('4/5 follows the locale, and Save reads words that were corrected a moment ago', async () => {
  const app = await openSignedIn()
  await write('Pay rent 4/5')
  sees('Tue 4 May, any time')
  await tap(OPTION)
  fireEvent.changeText(field(WORDS), 'Pay the rent 5/5')
  await tap('Save')
  expect(app.latest()).toMatchObject({ title: 'Pay the rent', dueDay: '2027-05-05' })
})

test('"tomorrow" in a draft is the day after it was typed, for both readers', async () => {
  const app = await openSignedIn({ aiConsent: true })
  app.ai.error = 'unknown'
  await write('dentist tomorrow 3pm')
  await app.restart(() => jest.setSystemTime(new Date('2027-01-07T08:00Z')))
  await tap('Add')
  await tap('Interpret')
  expect(app.ai.requests[0].now).toMatch(/^2027-01-06T10:00/)
  sees('Today, Thu 7 Jan, 15:00')
})

test('a reader that cannot be loaded leaves the picker working', async () => {
  const app = await openSignedIn()
  app.loadReader.mockRejectedValue(new Error('Offline'))
  await write('dentist thursday 3pm')
  misses(OPTION)
  await tap(/Next week/)
  await tap('Save')
  expect(app.commitments()).toHaveLength(1)
})

test('half-typed words offer no time of their own', async () => {
  await openSignedIn()
  await write('dentist')
  const words = 'dentist thursday 3pm'
  for (let length = 8; length <= words.length; length++) {
    fireEvent.changeText(field(WORDS), words.slice(0, length))
    await wait(100)
    misses(OPTION)
  }
  await wait(100)
  sees('Tomorrow, Thu 7 Jan, 15:00')
})
