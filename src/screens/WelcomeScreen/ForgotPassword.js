import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '../../components/Button'
import DialogWithExport from '../shared/DialogWithExport'

/** `exportFile` is given only where the last user did not sign out. */
export default function ForgotPassword({ exportFile }) {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <Button onPress={() => setIsOpen(true)}>{t('welcome.forgot')}</Button>
      {isOpen && (
        <DialogWithExport
          title={t('welcome.forgot')}
          body={t(exportFile ? 'welcome.forgotHelpWithExport' : 'welcome.forgotHelp')}
          decline={t('common.close')}
          onDecline={() => setIsOpen(false)}
          exportFile={exportFile}
        />
      )}
    </>
  )
}
