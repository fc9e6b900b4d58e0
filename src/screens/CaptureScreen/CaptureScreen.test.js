import { fireEvent, screen } from '@testing-library/react-native'
import { iso } from '../../testing/builders'
import {
  add,
  doubleTap,
  field,
  happens,
  misses,
  pick,
  sees,
  tap,
  type,
  wait,
  write,
} from '../../testing/person'
import { openSignedIn } from '../../testing/renderApp'

const WORDS = 'What did you promise?'
const FALLBACK = "Couldn't read that — set details yourself"
const PARSE = { title: 'Call mum', forWhom: null, dueAt: '2027-01-10T18:00:00Z', confidence: 0.9 }

async function writeWithAi(standIn) {
  const app = await openSignedIn({ aiConsent: true })
  Object.assign(app.ai, standIn)
  await write('Call mum')
  return app
}

test('neither text without a time, a time without text, nor text past the limit is saved', async () => {
  const app = await openSignedIn()
  await write('Call mum')
  await tap('Save')
  sees('Pick when it is due')
  await tap(/Tomorrow 9:00/)
  await type(WORDS, '  ')
  await tap('Save')
  sees('Type what you promised')
  await type(WORDS, 'x'.repeat(501))
  await tap('Save')
  sees('Too long: 501 of 500 characters')
  expect(app.commitments()).toEqual([])
})

test('a past time gets the question, whose answer saves it for tomorrow 9:00', async () => {
  const app = await openSignedIn()
  await add('Call mum', '2027-01-06T09:00Z')
  sees('Due date is in the past — use tomorrow 9:00?')
  await tap('Use tomorrow 9:00')
  expect(app.latest().dueAt).toBe(iso('2027-01-07T09:00Z'))
})

test('a stray tap loses nothing, and a double tap on Save makes one commitment with the default lead', async () => {
  const app = await openSignedIn({ defaultLeadMin: 30 })
  await write('Call mum')
  await tap(/Next week/)
  await happens(() => fireEvent.press(screen.getByTestId('scrim', { includeHiddenElements: true })))
  misses('New commitment')
  await tap('Add')
  await doubleTap('Save')
  expect(app.commitments()).toMatchObject([{ title: 'Call mum', nextCheckinAt: iso('2027-01-13T08:30Z') }])
  await tap('Add')
  expect(field(WORDS)).toHaveDisplayValue('')
})

test('low confidence falls back to manual entry, and nothing is retried', async () => {
  const app = await writeWithAi({ parsed: { ...PARSE, confidence: 0.49 } })
  await tap('Interpret')
  await wait(30_000)
  sees(FALLBACK)
  expect(app.ai.requests).toEqual([
    {
      text: 'Call mum',
      timezone: 'Europe/London',
      locale: 'en-GB',
      now: expect.stringMatching(/^2027-01-06T10:00/),
    },
  ])
})

test('with no date the picker is required, and Edit text leads back to the words', async () => {
  const app = await writeWithAi({ parsed: { ...PARSE, dueAt: null } })
  await tap('Interpret')
  await tap('Confirm')
  sees('Pick when it is due')
  await tap('Edit text')
  expect(field(WORDS)).toHaveDisplayValue('Call mum')
  await tap('Interpret')
  await pick('Due', '2027-01-08T12:00Z')
  await tap(/^Check in/)
  await tap('1 hour before', 'radio')
  await tap('Edit text')
  await tap('Interpret')
  await doubleTap('Confirm')
  expect(app.commitments()).toMatchObject([{ source: 'ai', nextCheckinAt: iso('2027-01-08T11:00Z') }])
})

test.each([
  ['changed text', () => type(WORDS, 'Call dad')],
  ['a closed sheet', () => tap('Close')],
  ['someone now picking by hand', () => tap('Pick a time by hand')],
])('a late answer to %s is dropped', async (name, moveOn) => {
  await writeWithAi({ parsed: PARSE, delayMs: 5000 })
  await tap('Interpret')
  sees('Reading…')
  await moveOn()
  await wait(5000)
  misses('Is this right?')
  misses(FALLBACK)
})

test('offline it says that AI needs a connection, and saves by hand', async () => {
  const app = await writeWithAi({})
  await happens(() => app.network.emit(false))
  sees('AI needs a connection')
  misses('Interpret')
  await tap(/\+1 h/)
  await tap('Save')
  expect(app.latest().source).toBe('manual')
})
