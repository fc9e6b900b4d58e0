import { screen } from '@testing-library/react-native'
import { chooseSettings } from '../redux/settingsThunks'
import { openTab, tap } from '../testing/person'
import { openSignedIn } from '../testing/renderApp'

const calledDisabled = () =>
  screen.root
    .findAll(({ type, props }) => typeof type === 'string' && Boolean(props.accessibilityState?.disabled))
    .map(node => node.findAllByType('Text').map(text => text.props.children))

test('a screen reader calls no chip, notice or row of words disabled', async () => {
  const app = await openSignedIn()
  await app.has('Send the proposal')
  await app.skipTo('2027-01-07T10:05Z')
  await tap(/Send the proposal/)
  expect(calledDisabled()).toEqual([])
  await tap('Back')
  await openTab('Settings')
  expect(calledDisabled()).toEqual([])
  await app.dispatch(chooseSettings({ onboarded: false }))
  expect(calledDisabled()).toEqual([])
})
