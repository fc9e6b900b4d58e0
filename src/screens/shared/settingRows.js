import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'
import { useOperatingSystem } from '../../account/AccountContext'
import Hint from '../../components/Hint'
import SettingRow from '../../components/SettingRow'
import { selectIsOnline } from '../../redux/NetworkSlice'
import { selectSettings } from '../../redux/SettingsSlice'
import { chooseSettings } from '../../redux/settingsThunks'
import { useSystem } from './useSystem'

// The settings that Onboarding asks for too.

export function AiRow() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { aiConsent } = useSelector(selectSettings)
  const isOnline = useSelector(selectIsOnline)
  return (
    <SettingRow
      icon='creation-outline'
      title={t('settings.ai')}
      help={t('settings.aiHelp')}
      isOn={aiConsent}
      onToggle={isOn => dispatch(chooseSettings({ aiConsent: isOn }))}
    >
      {!isOnline && <Hint isError>{t('ai.offline')}</Hint>}
    </SettingRow>
  )
}

export function PreviewsRow({ children }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { lockPreview } = useSelector(selectSettings)
  return (
    <SettingRow
      icon='cellphone-lock'
      title={t('settings.previews')}
      help={t(lockPreview === 'full' ? 'settings.previewsHelp.full' : 'settings.previewsHelp.hidden')}
      isOn={lockPreview === 'full'}
      onToggle={isOn => dispatch(chooseSettings({ lockPreview: isOn ? 'full' : 'hidden' }))}
    >
      {children}
    </SettingRow>
  )
}

export function ExactAlarmsRow() {
  const { t } = useTranslation()
  const handOver = useSystem()
  if (!useOperatingSystem().openExactAlarmSettings) return null
  return (
    <SettingRow
      icon='alarm'
      title={t('settings.exactAlarms')}
      help={t('settings.exactAlarmsHelp')}
      onPress={() => handOver('openExactAlarmSettings')}
    />
  )
}
