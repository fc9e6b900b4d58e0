import { useNavigation } from '@react-navigation/native'
import { useDispatch } from 'react-redux'
import { capture } from '../../redux/commitmentThunks'

/** Saves a new commitment and returns to Active, or opens the Paywall with the draft kept. */
export function useCapture() {
  const dispatch = useDispatch()
  const navigation = useNavigation()
  return fields => {
    // A second tap lands while the screen slides away.
    if (!navigation.isFocused()) return 'unchanged'
    const outcome = dispatch(capture(fields))
    if (outcome === 'changed') navigation.popTo('Tabs', { screen: 'Active' })
    if (outcome === 'needsPro') navigation.navigate('Paywall', { reason: 'save' })
    return outcome
  }
}
