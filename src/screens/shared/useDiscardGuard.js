import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import ConfirmDialog from '../../components/ConfirmDialog'
import { useLeave } from './useLeave'

/** Asks before a screen with unsaved changes is left. Draw `question`; call `leaveSaved` after saving. */
export function useDiscardGuard(hasChanges) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const leave = useLeave()
  const isSaved = useRef(false)
  const [leaving, setLeaving] = useState(null)

  usePreventRemove(hasChanges, ({ data: { action } }) =>
    isSaved.current ? navigation.dispatch(action) : setLeaving(action),
  )

  function leaveSaved() {
    isSaved.current = true
    leave()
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
  return { question, leaveSaved }
}
