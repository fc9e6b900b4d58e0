import { useNavigation } from '@react-navigation/native'
import { useCallback } from 'react'
import { needsYou } from '../../domain/commitment/state'

/** What a tap on a commitment's row does: Check-in if it needs an answer, and otherwise Detail. */
export function useOpenRow() {
  const navigation = useNavigation()
  return useCallback(
    commitment => {
      const { id, round } = commitment
      if (needsYou(commitment)) navigation.navigate('CheckIn', { id, round: round ?? undefined })
      else navigation.navigate('Detail', { id })
    },
    [navigation],
  )
}
