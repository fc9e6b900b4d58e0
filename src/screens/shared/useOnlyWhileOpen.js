import { useFocusEffect, useNavigation } from '@react-navigation/native'
import { useCallback } from 'react'
import { isOpen } from '../../domain/commitment/state'

export function useLeaveForDetail(id, mustLeave) {
  const navigation = useNavigation()
  useFocusEffect(
    useCallback(() => {
      if (mustLeave) navigation.popTo('Detail', { id })
    }, [mustLeave, navigation, id]),
  )
}

/** For a screen that changes an open commitment: once that is resolved, its read-only Detail is shown instead. */
export const useOnlyWhileOpen = (commitment, isExempt = false) =>
  useLeaveForDetail(commitment.id, !isOpen(commitment) && !isExempt)
