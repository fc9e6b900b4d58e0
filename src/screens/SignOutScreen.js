import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Text, useTheme } from 'react-native-paper'
import { useAccountActions } from '../account/AccountContext'
import Button from '../components/Button'
import FormScroll from '../components/FormScroll'
import Heading from '../components/Heading'
import Hint from '../components/Hint'
import AccountPage from './shared/AccountPage'
import PasswordForm from './shared/PasswordForm'
import Refusal, { refusalFrom } from './shared/Refusal'

/**
 * The last step of Sign out for a user who signed in under release 1.0.0, which kept no hash of the password.
 * Only the server can make one, so a user who is offline or has forgotten the password can go without it.
 */
export default function SignOutScreen({ navigation }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { signOut, signOutWithPassword } = useAccountActions()
  const [refusal, setRefusal] = useState(null)

  return (
    <AccountPage title={t('account.signOut')} onBack={() => navigation.goBack()}>
      <FormScroll>
        <Heading variant='headlineSmall'>{t('account.passwordHeading')}</Heading>
        <Text variant='bodyLarge'>{t('account.passwordBody')}</Text>
        <PasswordForm
          label={t('welcome.password')}
          submitLabel={t('account.signOut')}
          onSubmit={signOutWithPassword}
        />
        <Hint>{t('account.withoutPasswordHelp')}</Hint>
        <Button
          textColor={colors.error}
          onPress={() => signOut().catch(error => setRefusal(refusalFrom(error)))}
        >
          {t('account.withoutPassword')}
        </Button>
        {refusal && <Refusal {...refusal} />}
      </FormScroll>
    </AccountPage>
  )
}
