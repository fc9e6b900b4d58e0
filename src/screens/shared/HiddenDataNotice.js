import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useAccount } from '../../account/AccountContext'
import Notice from '../../components/Notice'

/** Tells the user that an earlier account with their e-mail has left data on this phone, under another password. */
export default function HiddenDataNotice() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { hiddenData, isHiddenDataDismissed } = useAccount()
  if (!hiddenData || isHiddenDataDismissed) return null
  return (
    <Notice
      isWarning
      icon='lock-outline'
      text={t('hiddenData.notice')}
      action={t('hiddenData.show')}
      onAction={() => navigation.navigate('HiddenData')}
    />
  )
}
