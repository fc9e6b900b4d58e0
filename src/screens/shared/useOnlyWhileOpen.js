import { useFocusEffect, useNavigation } from '@react-navigation/native'
import { useCallback } from 'react'
import { isOpen } from '../../domain/commitment/state'

/** For a screen that changes an open commitment: a resolved one is shown in read-only Detail instead. */
export function useOnlyWhileOpen(commitment, isExempt = false) {
  const navigation = useNavigation()
  const { id } = commitment
  const mustLeave = !isOpen(commitment) && !isExempt
  useFocusEffect(
    useCallback(() => {
      if (mustLeave) navigation.popTo('Detail', { id })
    }, [mustLeave, navigation, id]),
  )
}
