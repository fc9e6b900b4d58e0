import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'
import LeadPicker from '../../components/LeadPicker'
import SettingRow from '../../components/SettingRow'
import { FREE_NOT_YET, FREE_OPEN } from '../../domain/commitment/limits'
import { capitalised, leadOf } from '../../i18n/phrases'
import { selectEntitlement, selectHasPro } from '../../redux/EntitlementSlice'
import { selectNotifies } from '../../redux/NotificationsSlice'
import { selectFormat } from '../../redux/selectors'
import { selectSettings } from '../../redux/SettingsSlice'
import { chooseSettings } from '../../redux/settingsThunks'
import AccountPage from '../shared/AccountPage'
import { AiRow, ExactAlarmsRow, PreviewsRow } from '../shared/settingRows'
import PermissionNotice from '../shared/PermissionNotice'
import AccountRows from './AccountRows'
import FileRows from './FileRows'
import QuietHoursRow from './QuietHoursRow'

export default function SettingsScreen({ navigation }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const settings = useSelector(selectSettings)
  const notifies = useSelector(selectNotifies)
  const hasPro = useSelector(selectHasPro)
  const { expiresAt } = useSelector(selectEntitlement)
  const format = useSelector(selectFormat)
  const [isChoosingLead, setIsChoosingLead] = useState(false)
  const choose = changes => dispatch(chooseSettings(changes))

  function chooseLead(defaultLeadMin) {
    choose({ defaultLeadMin })
    setIsChoosingLead(false)
  }

  const proHelp = expiresAt
    ? t('settings.proRenews', { when: format.date(expiresAt) })
    : t('settings.proHelp')

  return (
    <AccountPage title={t('settings.title')} isTab>
      <ScrollView>
        <PermissionNotice />
        <SettingRow
          icon='bell-outline'
          title={t('settings.notifications')}
          help={t(notifies ? 'settings.notificationsHelp' : 'notification.inAppOnly')}
          isOn={settings.notificationsOn}
          onToggle={notificationsOn => choose({ notificationsOn })}
        />
        <ExactAlarmsRow />
        <PreviewsRow />
        <QuietHoursRow settings={settings} format={format} onChoose={choose} />
        <AiRow />
        <SettingRow
          icon='timer-sand'
          title={t('settings.lead')}
          help={t('settings.leadHelp')}
          value={capitalised(leadOf(settings.defaultLeadMin))}
          isExpanded={isChoosingLead}
          onPress={() => setIsChoosingLead(!isChoosingLead)}
        >
          {isChoosingLead && (
            <LeadPicker label={t('settings.lead')} value={settings.defaultLeadMin} onChange={chooseLead} />
          )}
        </SettingRow>
        <SettingRow
          icon='star-outline'
          title={t('settings.subscription')}
          help={hasPro ? proHelp : t('settings.freeHelp', { open: FREE_OPEN, notYet: FREE_NOT_YET })}
          value={t(hasPro ? 'settings.pro' : 'settings.free')}
          onPress={() => navigation.navigate('Paywall')}
        />
        <FileRows />
        <AccountRows />
      </ScrollView>
    </AccountPage>
  )
}
