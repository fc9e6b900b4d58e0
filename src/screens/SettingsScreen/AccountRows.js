import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useAccount } from '../../account/AccountContext'
import ConfirmDialog from '../../components/ConfirmDialog'
import Hint from '../../components/Hint'
import SettingRow from '../../components/SettingRow'
import { useOverlayState } from '../shared/useOverlayState'

const QUESTIONS = {
  signOut: { confirm: 'signOut', decline: 'stay', onConfirm: 'signOut' },
  delete: { confirm: 'deleteAccount', decline: 'keepAccount', onConfirm: 'deleteAccount' },
  erase: { confirm: 'erase', decline: 'signInAgain', onConfirm: 'eraseData', onDecline: 'expire' },
}

export default function AccountRows() {
  const { t } = useTranslation()
  const account = useAccount()
  const [asking, setAsking] = useOverlayState()
  const [failure, setFailure] = useState(null)
  const [isDeleting, setIsDeleting] = useState(false)
  const question = QUESTIONS[asking]

  async function run(step) {
    setAsking(null)
    setFailure(null)
    setIsDeleting(step === 'deleteAccount')
    try {
      if (step) await account[step]()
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
        title={t('account.signOut')}
        help={account.user.email}
        onPress={() => setAsking('signOut')}
      >
        {failure?.isSignOut && problem}
      </SettingRow>
      <SettingRow
        icon='delete-outline'
        title={t('account.deleteAccount')}
        help={t(isDeleting ? 'account.deleting' : 'account.deleteHelp')}
        isDestructive
        onPress={() => isDeleting || setAsking('delete')}
      >
        {!failure?.isSignOut && problem}
      </SettingRow>
      {question && (
        <ConfirmDialog
          title={t(`account.${asking}Title`)}
          body={t(`account.${asking}Body`)}
          confirm={t(`account.${question.confirm}`)}
          decline={t(`account.${question.decline}`)}
          onConfirm={() => run(question.onConfirm)}
          onDecline={() => run(question.onDecline)}
        />
      )}
    </>
  )
}
