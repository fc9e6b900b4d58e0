import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'
import Notice from '../../components/Notice'
import { selectPermission } from '../../redux/NotificationsSlice'
import { selectSettings } from '../../redux/SettingsSlice'
import { askPermission, openSystemSettings } from '../../redux/systemThunks'

/** Says so when the phone will not show check-ins, and leads to the prompt or to the system's settings. */
export default function PermissionNotice() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const permission = useSelector(selectPermission)
  const { notificationsOn } = useSelector(selectSettings)
  if (permission === 'granted' || !notificationsOn) return null
  const way =
    permission === 'denied'
      ? { action: t('active.openSettings'), onAction: () => dispatch(openSystemSettings()) }
      : { action: t('onboarding.allow'), onAction: () => dispatch(askPermission()) }
  return <Notice isWarning icon='bell-off-outline' text={t('active.inAppOnly')} {...way} />
}
