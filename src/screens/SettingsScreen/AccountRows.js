import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useAccount, useAccountActions, useStorage } from '../../account/AccountContext'
import SettingRow from '../../components/SettingRow'
import DialogWithExport from '../shared/DialogWithExport'
import { useOverlayState } from '../shared/useOverlayState'

/** Hidden data, Sign out and Delete account. Failures are dialogs, since text below these last rows could be off screen. */
export default function AccountRows() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { user, isShared, mayBeDeleted, lacksPasswordProof, hiddenData } = useAccount()
  const actions = useAccountActions()
  const { exportFile } = useStorage()
  const [dialog, setDialog] = useOverlayState()
  const [isDeleting, setIsDeleting] = useState(false)
  const closeDialog = () => setDialog(null)

  /** Makes the handler of a dialog's button. If `action` fails, a dialog with that title says so. */
  const handlerFor = (action, failureTitle) => () => {
    closeDialog()
    return action().catch(({ kind }) =>
      setDialog({
        title: failureTitle,
        body: t(kind === 'unsaved' ? 'error.unsaved' : 'error.unknown'),
        decline: t('common.close'),
      }),
    )
  }

  const withHiddenDataWarning = body => (hiddenData ? `${body}\n\n${t('account.hiddenDataStays')}` : body)

  function askForPassword() {
    closeDialog()
    navigation.navigate('SignOut')
  }

  const askToSignOut = () =>
    setDialog({
      title: t('account.signOutTitle'),
      body: t(mayBeDeleted ? 'account.signOutBodyUnconfirmed' : 'account.signOutBody'),
      confirm: t('account.signOut'),
      decline: t('account.stay'),
      onConfirm: lacksPasswordProof ? askForPassword : handlerFor(actions.signOut, t('account.notSignedOut')),
    })

  const askToEraseAnyway = () =>
    setDialog({
      title: t('account.eraseAnywayTitle'),
      body: withHiddenDataWarning(t(isShared ? 'account.eraseAnywayBodyShared' : 'account.eraseAnywayBody')),
      confirm: t('account.erase'),
      decline: t('account.signInAgain'),
      onConfirm: handlerFor(actions.eraseData, t('stopped.notErased')),
      onDecline: handlerFor(actions.expireSignIn, t('account.notSignedOut')),
    })

  const askToRetryDeletion = ({ kind }) =>
    setDialog({
      title: t(kind === 'notSent' || kind === 'offline' ? 'error.offline' : 'account.unconfirmedTitle'),
      body: t(kind === 'notSent' ? 'account.notSentBody' : 'account.unconfirmedBody'),
      confirm: t('common.retry'),
      decline: t('common.close'),
      onConfirm: deleteAccount,
    })

  async function deleteAccount() {
    setIsDeleting(true)
    closeDialog()
    await actions
      .deleteAccount()
      .catch(error => (error.kind === 'unauthorized' ? askToEraseAnyway() : askToRetryDeletion(error)))
    setIsDeleting(false)
  }

  const askToDelete = () =>
    setDialog({
      title: t('account.deleteTitle'),
      body: withHiddenDataWarning(t(isShared ? 'account.deleteBodyShared' : 'account.deleteBody')),
      confirm: t('account.deleteAccount'),
      decline: t('account.keepAccount'),
      onConfirm: deleteAccount,
    })

  function deleteHelp() {
    if (isDeleting) return t('account.deleting')
    if (mayBeDeleted) return t('account.deleteHelpUnconfirmed')
    return t(isShared ? 'account.deleteHelpShared' : 'account.deleteHelp')
  }

  return (
    <>
      {hiddenData && (
        <SettingRow
          icon='lock-outline'
          title={t('hiddenData.title')}
          help={t('hiddenData.rowHelp')}
          onPress={() => navigation.navigate('HiddenData')}
        />
      )}
      <SettingRow icon='logout' title={t('account.signOut')} help={user.email} onPress={askToSignOut} />
      <SettingRow
        icon='delete-outline'
        title={t('account.deleteAccount')}
        help={deleteHelp()}
        isDestructive
        onPress={() => isDeleting || askToDelete()}
      />
      {dialog && <DialogWithExport exportFile={exportFile} onDecline={closeDialog} {...dialog} />}
    </>
  )
}
