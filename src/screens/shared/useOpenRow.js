import { useNavigation } from '@react-navigation/native'
import { useCallback } from 'react'
import { needsYou } from '../../domain/commitment/lifecycle'

/** What a tap on a commitment's row does: Check-in if it needs an answer, and otherwise Detail. */
export function useOpenRow() {
  const navigation = useNavigation()
  return useCallback(
    commitment => navigation.navigate(needsYou(commitment) ? 'CheckIn' : 'Detail', { id: commitment.id }),
    [navigation],
  )
}
