import { useState } from 'react'
import { isOpen, isRepeating } from '../../domain/commitment/state'
import { useLeaveForDetail } from './useOnlyWhileOpen'
import { withCommitment } from './withCommitment'

// A link can name any commitment. One that the screen cannot ask about is shown in Detail, and the screen never drawn.
const withSuitableCommitment = isSuitable => Screen =>
  withCommitment(function ScreenWithSuitableCommitment(props) {
    const [wasSuitable] = useState(() => isSuitable(props.commitment))
    useLeaveForDetail(props.commitment.id, !wasSuitable)
    return wasSuitable ? <Screen {...props} /> : null
  })

/** `withCommitment` for a screen that answers an open commitment. */
export const withOpenCommitment = withSuitableCommitment(isOpen)

/** `withCommitment` for a screen that answers a round of a repeating commitment. */
export const withOpenSeries = withSuitableCommitment(
  commitment => isOpen(commitment) && isRepeating(commitment),
)
