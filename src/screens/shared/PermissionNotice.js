import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'
import { useAccount } from '../../account/AccountContext'
import Notice from '../../components/Notice'
import { selectPermission } from '../../redux/NotificationsSlice'
import { selectSettings } from '../../redux/SettingsSlice'
import { useSystem } from './useSystem'

/** Says so when the phone will not show check-ins, and leads to the prompt or to the system's settings. */
export default function PermissionNotice() {
  const { t } = useTranslation()
  const { askPermission } = useAccount()
  const handOver = useSystem()
  const permission = useSelector(selectPermission)
  const { notificationsOn } = useSelector(selectSettings)
  if (permission === 'granted' || !notificationsOn) return null
  const way =
    permission === 'denied'
      ? { action: t('active.openSettings'), onAction: () => handOver('openSettings') }
      : { action: t('onboarding.allow'), onAction: askPermission }
  return <Notice isWarning icon='bell-off-outline' text={t('active.inAppOnly')} {...way} />
}
