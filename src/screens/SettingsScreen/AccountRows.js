import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'
import ConfirmDialog from '../../components/ConfirmDialog'
import Hint from '../../components/Hint'
import SettingRow from '../../components/SettingRow'
import { deleteAccount, eraseLocalData, expireSession, getUser, signOut } from '../../redux/accountThunks'
import { useOverlayState } from '../shared/useOverlayState'

const QUESTIONS = {
  signOut: { confirm: 'signOut', decline: 'stay', onConfirm: signOut },
  delete: { confirm: 'deleteAccount', decline: 'keepAccount', onConfirm: deleteAccount },
  erase: { confirm: 'erase', decline: 'signInAgain', onConfirm: eraseLocalData, onDecline: expireSession },
}

export default function AccountRows() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const [asking, setAsking] = useOverlayState()
  const [failure, setFailure] = useState(null)
  const [isDeleting, setIsDeleting] = useState(false)
  const question = QUESTIONS[asking]

  async function run(thunk) {
    setAsking(null)
    setFailure(null)
    setIsDeleting(thunk === deleteAccount)
    try {
      if (thunk) await dispatch(thunk())
    } catch (error) {
      if (error.kind === 'unauthorized') setAsking('erase')
      else setFailure({ isSignOut: asking === 'signOut', message: t(`error.${error.kind ?? 'unknown'}`) })
    }
    setIsDeleting(false)
  }

  const problem = failure && <Hint isError>{failure.message}</Hint>

  return (
    <>
      <SettingRow
        icon='logout'
        title={t('settings.signOut')}
        help={dispatch(getUser()).email}
        onPress={() => setAsking('signOut')}
      >
        {failure?.isSignOut && problem}
      </SettingRow>
      <SettingRow
        icon='delete-outline'
        title={t('settings.deleteAccount')}
        help={t(isDeleting ? 'settings.deleting' : 'settings.deleteHelp')}
        isDestructive
        onPress={() => isDeleting || setAsking('delete')}
      >
        {!failure?.isSignOut && problem}
      </SettingRow>
      {question && (
        <ConfirmDialog
          title={t(`settings.${asking}Title`)}
          body={t(`settings.${asking}Body`)}
          confirm={t(`settings.${question.confirm}`)}
          decline={t(`settings.${question.decline}`)}
          onConfirm={() => run(question.onConfirm)}
          onDecline={() => run(question.onDecline)}
        />
      )}
    </>
  )
}
