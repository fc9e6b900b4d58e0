import { useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useTheme } from 'react-native-paper'
import Button from '../../components/Button'
import FormScroll from '../../components/FormScroll'
import Heading from '../../components/Heading'
import Hint from '../../components/Hint'
import Page from '../../components/Page'
import { space } from '../../theme/tokens'
import { EmailField, PasswordField } from '../shared/CredentialFields'
import Refusal from '../shared/Refusal'
import DialogWithExport from '../shared/DialogWithExport'
import ExpiredCard from './ExpiredCard'
import { useSignInForm } from './useSignInForm'

const PLATFORM_LABELS = { apple: 'welcome.platform.apple', google: 'welcome.platform.google' }

/** `exportFile` is given only where the last user did not sign out. */
function ForgotPassword({ exportFile }) {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <Button onPress={() => setIsOpen(true)}>{t('welcome.forgot')}</Button>
      {isOpen && (
        <DialogWithExport
          title={t('welcome.forgot')}
          body={t(exportFile ? 'welcome.forgotHelpWithExport' : 'welcome.forgotHelp')}
          decline={t('common.close')}
          onDecline={() => setIsOpen(false)}
          exportFile={exportFile}
        />
      )}
    </>
  )
}

/** Sign in or create an account. `expired` is set if the last user did not sign out. */
export default function WelcomeScreen({ session, expired }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { email, password, refusal, busyWith, submit } = useSignInForm(session, expired?.email ?? '')
  const [provider, setProvider] = useState(null)
  const passwordInput = useRef(null)

  useEffect(() => {
    session.findPlatformProvider().then(setProvider)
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
        <EmailField {...email} onSubmitEditing={() => passwordInput.current.focus()} />
        <PasswordField
          {...password}
          ref={passwordInput}
          label={t('welcome.password')}
          onSubmitEditing={() => submit('login')}
        />
        {refusal && <Refusal {...refusal} />}
        {refusal?.kind === 'wrong_password' && <Hint>{t('welcome.waysBack')}</Hint>}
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
