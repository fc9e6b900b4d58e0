import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'
import { useNotifications } from '../../account/AccountContext'
import Notice from '../../components/Notice'
import { selectNotifications, selectPermission } from '../../redux/NotificationsSlice'
import { selectSettings } from '../../redux/SettingsSlice'
import { useSystem } from './useSystem'

/** Warns that the phone will not show notifications, with a button that may fix it. */
export default function PermissionNotice() {
  const { t } = useTranslation()
  const { askPermission, refresh } = useNotifications()
  const callSystem = useSystem()
  const permission = useSelector(selectPermission)
  const isRefused = useSelector(state => selectNotifications(state).isRefused)
  const { notificationsOn } = useSelector(selectSettings)
  if (!notificationsOn || (permission === 'granted' && !isRefused)) return null

  const [text, action, onAction] = {
    granted: [t('notification.refused'), t('common.retry'), refresh],
    denied: [t('notification.inAppOnly'), t('notification.openSettings'), () => callSystem('openSettings')],
    undetermined: [t('notification.inAppOnly'), t('onboarding.allow'), askPermission],
  }[permission]
  return <Notice isWarning icon='bell-off-outline' text={text} action={action} onAction={onAction} />
}
