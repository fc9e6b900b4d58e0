import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import ConfirmDialog from '../../components/ConfirmDialog'
import { useOverlayState } from './useOverlayState'

/** Asks before a screen with unsaved changes is left. The screen draws `question`. */
export function useDiscardGuard(hasChanges) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isSaved = useRef(false)
  const [leaving, setLeaving] = useOverlayState()

  usePreventRemove(hasChanges, ({ data: { action } }) =>
    isSaved.current ? navigation.dispatch(action) : setLeaving(action),
  )

  function leaveWithoutAsking(leave) {
    isSaved.current = true
    const outcome = leave()
    isSaved.current = false
    return outcome
  }

  const question = leaving && (
    <ConfirmDialog
      title={t('edit.discardTitle')}
      body={t('edit.discardBody')}
      confirm={t('edit.discard')}
      decline={t('edit.keep')}
      onConfirm={() => {
        setLeaving(null)
        navigation.dispatch(leaving)
      }}
      onDecline={() => setLeaving(null)}
    />
  )
  return { question, leaveWithoutAsking }
}
