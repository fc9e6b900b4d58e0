import { useNavigation } from '@react-navigation/native'
import { useSelector } from 'react-redux'
import { selectPendingAnswer } from '../../redux/PendingAnswerSlice'
import { useApplyAnswer } from '../shared/useAnswer'
import { useAskedRound } from '../shared/useAskedRound'
import { useHeld } from '../shared/useHeld'
import { useOnlyWhileOpen } from '../shared/useOnlyWhileOpen'

/**
 * What every sheet that completes an answer needs:
 *   asked     the commitment as of the round that the sheet is about
 *   pending   the button's or the reply's action that opened the sheet
 *   finish    applies the completed action, with the reply's words, and closes the sheet unless it was refused
 */
export function useAnswerSheet(commitment) {
  const navigation = useNavigation()
  const pendingAnswer = useSelector(selectPendingAnswer)
  const applyAnswer = useApplyAnswer(commitment.id)
  const pending = pendingAnswer?.id === commitment.id ? pendingAnswer.action : {}
  // While the sheet closes, it keeps showing what was asked.
  const asked = useHeld(useAskedRound(commitment).asked, !navigation.isFocused())
  const close = () => navigation.goBack()
  useOnlyWhileOpen(commitment)

  function finish(action) {
    const { via, note, doneAt } = pending
    const outcome = applyAnswer({ via, note, doneAt, round: asked.round, ...action })
    if (outcome === 'needsPro') navigation.replace('Paywall', { reason: action.type })
    if (outcome === 'changed' || outcome === 'roundPassed') close()
    return outcome
  }

  return { asked, pending, finish, close }
}
