import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'
import { useNotifications } from '../../account/AccountContext'
import Button from '../../components/Button'
import Hint from '../../components/Hint'
import SettingRow from '../../components/SettingRow'
import { selectPermission } from '../../redux/NotificationsSlice'
import { chooseSettings } from '../../redux/settingsThunks'
import { space } from '../../theme/tokens'
import AccountPage from '../shared/AccountPage'
import { AiRow, ExactAlarmsRow, PreviewsRow } from '../shared/settingRows'
import SampleNotifications from './SampleNotifications'

export default function OnboardingScreen() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { askPermission } = useNotifications()
  const permission = useSelector(selectPermission)
  // Android reports "denied" before it has asked at all.
  const [hasAsked, setHasAsked] = useState(false)
  const isUnasked = permission !== 'granted' && !hasAsked
  const ask = () => askPermission().then(() => setHasAsked(true))

  function finish() {
    // Nobody should miss check-ins for having skipped a button. The way on does not wait for the answer.
    if (isUnasked) ask()
    dispatch(chooseSettings({ onboarded: true }))
  }

  const footer = (
    <Button mode='contained' onPress={finish} style={styles.inset}>
      {t('onboarding.continue')}
    </Button>
  )

  return (
    <AccountPage title={t('onboarding.title')} footer={footer}>
      <ScrollView>
        <SettingRow
          icon='bell-outline'
          title={t('onboarding.notifications')}
          help={t(
            hasAsked && permission !== 'granted' ? 'notification.inAppOnly' : 'onboarding.notificationsHelp',
          )}
          value={permission === 'granted' && t('onboarding.granted')}
        >
          {isUnasked && (
            <Button mode='contained-tonal' onPress={ask}>
              {t('onboarding.allow')}
            </Button>
          )}
        </SettingRow>
        <ExactAlarmsRow />
        <PreviewsRow>
          <SampleNotifications />
        </PreviewsRow>
        <AiRow />
        <SettingRow
          icon='cellphone'
          title={t('onboarding.onThisPhone')}
          help={t('onboarding.onThisPhoneHelp')}
        />
        <Hint style={styles.inset}>{t('onboarding.intro')}</Hint>
      </ScrollView>
    </AccountPage>
  )
}

const styles = StyleSheet.create({ inset: { margin: space.l } })
