import { useNavigation } from '@react-navigation/native'
import { useDispatch, useSelector, useStore } from 'react-redux'
import { roundsThatDoneMayMean } from '../../domain/commitment/roundChoices'
import { selectCommitment } from '../../redux/CommitmentsSlice'
import { changeCommitment } from '../../redux/commitmentThunks'
import { answerDeferred } from '../../redux/PendingAnswerSlice'
import { selectFormat } from '../../redux/selectors'
import { announced } from '../../redux/SnackbarSlice'

const ANSWERS_TO_A_ROUND = ['done', 'skip', 'cancel', 'not_yet', 'ask_later', 'reschedule']

// These answers can change only the present round. Each has a sheet in which the user picks a time.
const TIME_SHEETS = { ask_later: 'AskLater', not_yet: 'AskLater', reschedule: 'Reschedule' }

/** The sheet that has to ask something before this answer can be applied, or null. */
function sheetBefore({ type, round, isCorrection }, commitment, { now, zone }) {
  if (type === 'ask_later') return 'AskLater'
  if (type === 'cancel' && round) return 'SkipOrStop'
  if (!round || round !== commitment.round || isCorrection) return null
  if (type === 'skip') return 'Skip'
  return type === 'done' && roundsThatDoneMayMean(commitment, now, zone) ? 'WhichRound' : null
}

/** Applies an answer as it stands. One that needs Pro is kept for the Paywall, and one that came too late says so. */
export function useApplyAnswer(id) {
  const dispatch = useDispatch()
  const store = useStore()
  return action => {
    const outcome = dispatch(changeCommitment(id, action))
    if (outcome === 'needsPro') dispatch(answerDeferred({ id, action }))
    const hasRoundPassed = action.round && action.round < selectCommitment(store.getState(), id)?.round
    if (outcome !== 'unchanged' || !hasRoundPassed || !TIME_SHEETS[action.type]) return outcome
    dispatch(announced('roundPassed'))
    return 'roundPassed'
  }
}

/**
 * Returns `answer(action)` for a button or a reply, which opens a sheet or the Paywall where the answer needs one.
 * It takes what `changeCommitment` does, and the type 'ask_later'. An answer that names no round is given the one that
 * the screen last drew, so that it never answers a round that the user has not seen.
 */
export function useAnswer(id) {
  const dispatch = useDispatch()
  const store = useStore()
  const navigation = useNavigation()
  const applyAnswer = useApplyAnswer(id)
  const drawnRound = useSelector(state => selectCommitment(state, id)?.round)

  function askFirst(sheet, action) {
    dispatch(answerDeferred({ id, action }))
    navigation.navigate(sheet, { id, round: action.round ?? undefined })
    return 'asking'
  }

  return given => {
    const action = ANSWERS_TO_A_ROUND.includes(given.type) ? { round: drawnRound, ...given } : given
    const state = store.getState()
    const sheet = sheetBefore(action, selectCommitment(state, id), selectFormat(state))
    if (sheet) return askFirst(sheet, action)
    const outcome = applyAnswer(action)
    if (outcome === 'needsPro') navigation.navigate('Paywall', { reason: action.type })
    const isTimeRefused = ['missing', 'past', 'tooFar', 'afterNextRound'].includes(outcome)
    return isTimeRefused ? askFirst(TIME_SHEETS[action.type], action) : outcome
  }
}
