import { useFocusEffect, useNavigation } from '@react-navigation/native'
import { useCallback, useRef } from 'react'
import { useDispatch } from 'react-redux'
import { useReading } from '../../account/AccountContext'
import { offerAgain } from '../../redux/commitmentThunks'

/** Opens Confirm on a copy of the commitment. At the free limit the Paywall opens first, and a purchase continues. */
export function usePromiseAgain(id) {
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const { loadPhoneReader } = useReading()
  const isAtPaywall = useRef(false)

  const openConfirm = useCallback(
    async onBlocked => {
      const read = await loadPhoneReader()
      if (!navigation.isFocused()) return
      if (dispatch(offerAgain(id, read))) navigation.navigate('Confirm')
      else onBlocked?.()
    },
    [dispatch, navigation, loadPhoneReader, id],
  )

  useFocusEffect(
    useCallback(() => {
      if (isAtPaywall.current) openConfirm()
      isAtPaywall.current = false
    }, [openConfirm]),
  )

  return () =>
    openConfirm(() => {
      isAtPaywall.current = true
      navigation.navigate('Paywall', { reason: 'save' })
    })
}
