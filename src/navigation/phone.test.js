import { fireEvent, screen } from '@testing-library/react-native'
import { AccessibilityInfo, Keyboard } from 'react-native'
import { changeCommitment } from '../redux/commitmentThunks'
import { control, misses, openTab, sees, tap, wait, write } from '../testing/person'
import { openSignedIn } from '../testing/renderApp'

// What goes wrong only on a phone, where there is a keyboard, a screen reader and transitions.

test('a refused save puts the keyboard away and is read out', async () => {
  await openSignedIn()
  await write('Call mum')
  jest.spyOn(Keyboard, 'dismiss')
  await tap('Save')
  expect(Keyboard.dismiss).toHaveBeenCalled()
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Pick when it is due')
})

test('no error flashes while the sheet fades after a save', async () => {
  await openSignedIn()
  await write('Call mum')
  await tap(/Next week/)
  fireEvent.press(control('Save'))
  await wait(1)
  expect(screen.queryByText('Type what you promised', { includeHiddenElements: true })).toBeNull()
})

test('switches carry the label that the native screen readers use', async () => {
  await openSignedIn()
  await openTab('Settings')
  expect(
    screen
      .getAllByLabelText(/./)
      .filter(one => one.props.accessibilityRole === 'switch')
      .map(one => one.props.accessibilityLabel),
  ).toEqual(['Follow-up notifications', 'Lock-screen previews', 'Quiet hours', 'AI processing'])
})

test("news of one commitment shows on another's page only for its Undo, and by name", async () => {
  const app = await openSignedIn()
  await app.has('Call mum')
  await app.has('Send the proposal')
  sees(/^Added/)
  await tap(/Call mum/)
  misses(/^Added/)
  await app.dispatch(changeCommitment(app.latest().id, { type: 'cancel' }))
  sees('Commitment cancelled · Send the proposal', 'Undo')
})
