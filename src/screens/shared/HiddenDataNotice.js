import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useAccount } from '../../account/AccountContext'
import Notice from '../../components/Notice'

/**
 * Tells the user that an earlier account with their e-mail has left data on this phone, under another password.
 * Once that is opened, it tells of any commitments in it that wait for the user's choice.
 */
export default function HiddenDataNotice() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { hiddenData, isHiddenDataDismissed, earlierVersions } = useAccount()
  if (earlierVersions.length > 0) {
    return (
      <Notice
        isWarning
        icon='call-split'
        text={t('earlierVersions.notice', { count: earlierVersions.length })}
        action={t('earlierVersions.show')}
        onAction={() => navigation.navigate('EarlierVersions')}
      />
    )
  }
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
