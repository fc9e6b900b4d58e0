import { useRoute } from '@react-navigation/native'
import { useMemo, useState } from 'react'
import { useSelector } from 'react-redux'
import { isRoundId } from '../../domain/commitment/patterns'
import { atRound } from '../../domain/commitment/rounds'
import { selectSettings } from '../../redux/SettingsSlice'

const DATE = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/

const isPastRound = (commitment, date) =>
  DATE.test(date) && date < commitment.round && isRoundId(commitment, date)

/**
 * The commitment as of the round that a screen asks about: the one in its route, or else the one that was present when
 * it opened. The screen keeps that round when the clock moves on, so that an old screen never answers the next one.
 */
export function useAskedRound(commitment) {
  const zone = useSelector(state => selectSettings(state).timezone)
  const { params } = useRoute()
  const [round] = useState(() => (isPastRound(commitment, params.round) ? params.round : commitment.round))
  return useMemo(() => {
    const hasPassed = isPastRound(commitment, round)
    return { asked: hasPassed ? atRound(commitment, round, zone) : commitment, hasPassed }
  }, [commitment, round, zone])
}
