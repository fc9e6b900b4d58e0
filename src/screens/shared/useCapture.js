import { useNavigation } from '@react-navigation/native'
import { useDispatch } from 'react-redux'
import { captureDraftSaved } from '../../redux/CaptureDraftSlice'
import { capture } from '../../redux/commitmentThunks'

/**
 * Saves a new commitment and returns to Active, or opens the Paywall with everything kept.
 * Capture's draft is emptied only if it is what was saved.
 */
export function useCapture({ isDraft }) {
  const dispatch = useDispatch()
  const navigation = useNavigation()
  return fields => {
    const outcome = dispatch(capture(fields))
    if (outcome === 'changed') {
      if (isDraft) dispatch(captureDraftSaved())
      navigation.popTo('Tabs', { screen: 'Active' })
    }
    if (outcome === 'needsPro') navigation.navigate('Paywall', { reason: 'save' })
    return outcome
  }
}
