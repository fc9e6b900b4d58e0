import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import ConfirmDialog from '../components/ConfirmDialog'

/** While no account's data is open, a notification's button cannot be applied, then or later. This dialog says so. */
export default function UntakenAnswer({ onResponse }) {
  const { t } = useTranslation()
  const [isShown, setIsShown] = useState(false)
  useEffect(() => onResponse(({ button }) => button && setIsShown(true)), [onResponse])
  if (!isShown) return null
  return (
    <ConfirmDialog
      title={t('notification.notTaken')}
      body={t('notification.notTakenHelp')}
      decline={t('common.close')}
      onDecline={() => setIsShown(false)}
    />
  )
}
