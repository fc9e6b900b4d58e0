import { screen, within } from '@testing-library/react-native'
import { tap, write } from '../testing/person'
import { openSignedIn } from '../testing/renderApp'

const ridesOnKeyboard = name =>
  expect(within(screen.getByTestId('above-keyboard')).getByRole('button', { name })).toBeOnTheScreen()

test('the button that ends a form is in the part that makes room for the keyboard', async () => {
  const app = await openSignedIn({ aiConsent: true })
  app.ai.parsed = { title: 'Call mum', forWhom: null, dueAt: '2027-01-08T17:00:00Z', confidence: 0.9 }
  await write('call mum friday 5pm')
  ridesOnKeyboard('Interpret')
  await tap('Interpret')
  ridesOnKeyboard('Confirm')
  await tap('Confirm')
  await tap(/^Call mum/)
  await tap('Edit')
  ridesOnKeyboard('Save')
})
