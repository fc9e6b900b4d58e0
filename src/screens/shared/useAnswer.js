import { useNavigation } from '@react-navigation/native'
import { useDispatch } from 'react-redux'
import { changeCommitment } from '../../redux/commitmentThunks'
import { answerDeferred } from '../../redux/PendingAnswerSlice'

/** Applies a button or a reply, by way of the Reschedule picker or the Paywall where it needs one. */
export function useAnswer(id) {
  const dispatch = useDispatch()
  const navigation = useNavigation()
  return action => {
    const outcome = dispatch(changeCommitment(id, action))
    if (outcome === 'changed' || outcome === 'unchanged') return outcome
    dispatch(answerDeferred({ id, action }))
    if (outcome === 'needsPro') navigation.navigate('Paywall', { reason: action.type })
    else navigation.navigate('Reschedule', { id })
    return outcome
  }
}
