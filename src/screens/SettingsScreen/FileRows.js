import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useStorage } from '../../account/AccountContext'
import ConfirmDialog from '../../components/ConfirmDialog'
import SettingRow from '../../components/SettingRow'
import { useExportAttempt } from '../shared/useExportAttempt'

/** The Export and Import rows of Settings. */
export default function FileRows() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { start, isBusy, outcome, dismiss } = useExportAttempt(useStorage().exportFile)
  return (
    <>
      <SettingRow
        icon='export-variant'
        title={t('exporting.title')}
        help={t(isBusy ? 'exporting.busy' : 'exporting.help')}
        onPress={start}
      />
      <SettingRow
        icon='import'
        title={t('importing.title')}
        help={t('importing.help')}
        onPress={() => navigation.navigate('Import')}
      />
      {outcome && <ConfirmDialog {...outcome} decline={t('common.close')} onDecline={dismiss} />}
    </>
  )
}
