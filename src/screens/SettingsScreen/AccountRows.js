import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useAccount, useStorage } from '../../account/AccountContext'
import SettingRow from '../../components/SettingRow'
import DialogWithExport from '../shared/DialogWithExport'
import { useOverlayState } from '../shared/useOverlayState'

/** Sign out and Delete account. Each failure is a dialog, since these rows end at the screen's edge. */
export default function AccountRows() {
  const { t } = useTranslation()
  const account = useAccount()
  const { exportFile } = useStorage()
  const [dialog, setDialog] = useOverlayState()
  const [isDeleting, setIsDeleting] = useState(false)
  const close = () => setDialog(null)

  const tellOf = title => error =>
    setDialog({
      title,
      body: t(error.kind === 'unsaved' ? 'error.unsaved' : 'error.unknown'),
      decline: t('common.close'),
    })

  const attempt = (step, onFailure) => () => {
    close()
    return step().catch(onFailure)
  }

  const askToSignOut = () =>
    setDialog({
      title: t('account.signOutTitle'),
      body: t(account.mayBeDeleted() ? 'account.signOutBodyUnconfirmed' : 'account.signOutBody'),
      confirm: t('account.signOut'),
      decline: t('account.stay'),
      onConfirm: attempt(account.signOut, tellOf(t('account.notSignedOut'))),
    })

  const askToErase = () =>
    setDialog({
      title: t('account.eraseAnywayTitle'),
      body: t(account.isShared ? 'account.eraseAnywayBodyShared' : 'account.eraseAnywayBody'),
      confirm: t('account.erase'),
      decline: t('account.signInAgain'),
      onConfirm: attempt(account.eraseData, tellOf(t('stopped.notErased'))),
      onDecline: attempt(account.expire, tellOf(t('account.notSignedOut'))),
    })

  const askToRetry = ({ kind }) =>
    setDialog({
      title: t(kind === 'offline' ? 'error.offline' : 'account.unconfirmedTitle'),
      body: t('account.unconfirmedBody'),
      confirm: t('common.retry'),
      decline: t('common.close'),
      onConfirm: deleteAccount,
    })

  async function deleteAccount() {
    setIsDeleting(true)
    close()
    await account
      .deleteAccount()
      .catch(error => (error.kind === 'unauthorized' ? askToErase() : askToRetry(error)))
    setIsDeleting(false)
  }

  const askToDelete = () =>
    setDialog({
      title: t('account.deleteTitle'),
      body: t(account.isShared ? 'account.deleteBodyShared' : 'account.deleteBody'),
      confirm: t('account.deleteAccount'),
      decline: t('account.keepAccount'),
      onConfirm: deleteAccount,
    })

  function deleteHelp() {
    if (isDeleting) return t('account.deleting')
    if (account.mayBeDeleted()) return t('account.deleteHelpUnconfirmed')
    return t(account.isShared ? 'account.deleteHelpShared' : 'account.deleteHelp')
  }

  return (
    <>
      <SettingRow
        icon='logout'
        title={t('account.signOut')}
        help={account.user.email}
        onPress={askToSignOut}
      />
      <SettingRow
        icon='delete-outline'
        title={t('account.deleteAccount')}
        help={deleteHelp()}
        isDestructive
        onPress={() => isDeleting || askToDelete()}
      />
      {dialog && <DialogWithExport exportFile={exportFile} onDecline={close} {...dialog} />}
    </>
  )
}
