import { useIsFocused } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'
import MessageCard from '../../components/MessageCard'
import { selectCommitment } from '../../redux/CommitmentsSlice'
import AccountPage from './AccountPage'

/** Hands a screen the commitment that its route names, or says plainly that there is none. */
export const withCommitment = Screen =>
  function ScreenWithCommitment({ navigation, route }) {
    const { t } = useTranslation()
    const commitment = useSelector(state => selectCommitment(state, route.params.id))
    const isFocused = useIsFocused()
    if (commitment) return <Screen commitment={commitment} navigation={navigation} route={route} />
    // After Delete the screen is still visible while it slides away, and should not say that something is missing.
    if (!isFocused) return <AccountPage title={t('detail.title')} />
    const goHome = () => navigation.popTo('Tabs', { screen: 'Active' })
    return (
      <AccountPage title={t('detail.title')} onBack={goHome}>
        <MessageCard
          icon='help-circle-outline'
          message={t('trouble.missing')}
          help={t('trouble.missingHelp')}
          action={t('trouble.backToActive')}
          onAction={goHome}
        />
      </AccountPage>
    )
  }
