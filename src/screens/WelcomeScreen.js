import { useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Text, useTheme } from 'react-native-paper'
import Button from '../components/Button'
import Field from '../components/Field'
import FormScroll from '../components/FormScroll'
import Heading from '../components/Heading'
import Hint from '../components/Hint'
import IconButton from '../components/IconButton'
import Page from '../components/Page'
import TintedCard from '../components/TintedCard'
import { credentialProblems, PASSWORD_LENGTH } from '../domain/credentials'
import { space } from '../theme/tokens'

export default function WelcomeScreen({ session, expiredUser }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const passwordInput = useRef(null)
  const [email, setEmail] = useState(expiredUser?.email ?? '')
  const [password, setPassword] = useState('')
  const [isPasswordShown, setIsPasswordShown] = useState(false)
  const [problems, setProblems] = useState({})
  const [busyWith, setBusyWith] = useState(null)
  const [provider, setProvider] = useState(null)

  useEffect(() => {
    session.platformProvider().then(setProvider)
  }, [session])

  async function attempt(how, signIn) {
    if (busyWith) return
    setProblems({})
    setBusyWith(how)
    await signIn().catch(error => setProblems({ form: error.kind ?? 'unknown' }))
    setBusyWith(null)
  }

  function submit(how) {
    const found = credentialProblems({ email, password }, how === 'signup')
    if (found.email || found.password) setProblems(found)
    else attempt(how, () => session.signIn(how, { email: email.trim(), password }))
  }

  const wording = problem => problem && t(`error.${problem}`, PASSWORD_LENGTH)
  const buttonFor = how => ({ loading: busyWith === how, onPress: () => submit(how) })

  return (
    <Page title={t('appName')}>
      <FormScroll>
        <Heading variant='headlineSmall' style={styles.tagline}>
          {t('welcome.tagline')}
        </Heading>
        {expiredUser && (
          <TintedCard>
            <Text variant='bodyMedium'>{t('welcome.expired')}</Text>
          </TintedCard>
        )}
        <Field
          label={t('welcome.email')}
          value={email}
          error={wording(problems.email)}
          onChangeText={setEmail}
          onSubmitEditing={() => passwordInput.current.focus()}
          inputMode='email'
          autoComplete='email'
          autoCapitalize='none'
          autoCorrect={false}
          returnKeyType='next'
          ground='page'
        />
        <Field
          ref={passwordInput}
          label={t('welcome.password')}
          value={password}
          error={wording(problems.password)}
          onChangeText={setPassword}
          onSubmitEditing={() => submit('login')}
          secureTextEntry={!isPasswordShown}
          autoComplete='current-password'
          autoCapitalize='none'
          autoCorrect={false}
          ground='page'
          trailing={
            <IconButton
              icon={isPasswordShown ? 'eye-off-outline' : 'eye-outline'}
              label={t(isPasswordShown ? 'welcome.hidePassword' : 'welcome.showPassword')}
              color={colors.onSurfaceVariant}
              onPress={() => setIsPasswordShown(!isPasswordShown)}
            />
          }
        />
        <Hint isError>{wording(problems.form)}</Hint>
        <Button mode='contained' {...buttonFor('login')}>
          {t('welcome.signIn')}
        </Button>
        <Button mode='outlined' {...buttonFor('signup')}>
          {t('welcome.signUp')}
        </Button>
        {provider && (
          <Button
            mode='outlined'
            icon={provider}
            textColor={colors.onSurface}
            loading={busyWith === 'platform'}
            onPress={() => attempt('platform', session.signInWithPlatform)}
          >
            {t(`welcome.platform.${provider}`)}
          </Button>
        )}
      </FormScroll>
    </Page>
  )
}

const styles = StyleSheet.create({ tagline: { marginTop: space.xl, marginBottom: space.s } })
