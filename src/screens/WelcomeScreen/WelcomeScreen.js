import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useTheme } from 'react-native-paper'
import Button from '../../components/Button'
import FormScroll from '../../components/FormScroll'
import Heading from '../../components/Heading'
import Page from '../../components/Page'
import { space } from '../../theme/tokens'
import CredentialFields from './CredentialFields'
import ExpiredCard from './ExpiredCard'
import ForgotPassword from './ForgotPassword'
import Refusal from './Refusal'
import { useSignInForm } from './useSignInForm'

const PLATFORM_LABELS = { apple: 'welcome.platform.apple', google: 'welcome.platform.google' }

/** `expired` is set if the last user did not sign out. */
export default function WelcomeScreen({ session, expired }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { email, password, refusal, busyWith, submit } = useSignInForm(session, expired?.email ?? '')
  const [provider, setProvider] = useState(null)

  useEffect(() => {
    session.platformProvider().then(setProvider)
  }, [session])

  const buttonFor = how => ({ loading: busyWith === how, onPress: () => submit(how) })

  return (
    <Page title={t('appName')}>
      <FormScroll>
        {expired ? (
          <ExpiredCard {...expired} />
        ) : (
          <Heading variant='headlineSmall' style={styles.tagline}>
            {t('welcome.tagline')}
          </Heading>
        )}
        <CredentialFields email={email} password={password} onSubmit={() => submit('login')} />
        {refusal && <Refusal {...refusal} />}
        <Button mode='contained' {...buttonFor('login')}>
          {t('welcome.signIn')}
        </Button>
        <Button mode='outlined' {...buttonFor('signup')}>
          {t('welcome.signUp')}
        </Button>
        {provider && (
          <Button mode='outlined' icon={provider} textColor={colors.onSurface} {...buttonFor('platform')}>
            {t(PLATFORM_LABELS[provider])}
          </Button>
        )}
        <ForgotPassword exportFile={expired?.exportFile} />
      </FormScroll>
    </Page>
  )
}

const styles = StyleSheet.create({ tagline: { marginTop: space.xl, marginBottom: space.s } })
