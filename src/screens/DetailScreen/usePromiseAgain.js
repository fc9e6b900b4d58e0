import { useFocusEffect, useNavigation } from '@react-navigation/native'
import { useCallback, useRef } from 'react'
import { useDispatch } from 'react-redux'
import { offerAgain } from '../../redux/commitmentThunks'

/** Opens Confirm on a copy of the commitment. At the free limit the Paywall opens first, and a purchase continues. */
export function usePromiseAgain(id) {
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const isAtPaywall = useRef(false)

  useFocusEffect(
    useCallback(() => {
      if (isAtPaywall.current && dispatch(offerAgain(id))) navigation.navigate('Confirm')
      isAtPaywall.current = false
    }, [dispatch, navigation, id]),
  )

  return () => {
    if (dispatch(offerAgain(id))) return navigation.navigate('Confirm')
    isAtPaywall.current = true
    navigation.navigate('Paywall', { reason: 'save' })
  }
}
