import { useNavigation } from '@react-navigation/native'
import { useDispatch } from 'react-redux'
import { act } from '../../redux/commitmentThunks'
import { drafted } from '../../redux/DraftSlice'

/** Applies a button or a reply, by way of the Reschedule picker or the Paywall where it needs one. */
export function useAnswer(id) {
  const dispatch = useDispatch()
  const navigation = useNavigation()
  return action => {
    const needsTime = action.type === 'reschedule' && !action.dueAt
    const outcome = needsTime ? 'missing' : dispatch(act(id, action))
    if (outcome === 'changed' || outcome === 'unchanged') return outcome
    dispatch(drafted({ pending: { id, action } }))
    if (outcome === 'needsPro') navigation.navigate('Paywall', { reason: action.type })
    else navigation.navigate('Reschedule', { id })
    return outcome
  }
}
