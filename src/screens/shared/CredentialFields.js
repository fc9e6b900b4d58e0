import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useTheme } from 'react-native-paper'
import Field from '../../components/Field'
import IconButton from '../../components/IconButton'
import { PASSWORD_LENGTH } from '../../domain/credentials'

const PROBLEMS = {
  email: 'error.email',
  passwordMissing: 'error.passwordMissing',
  passwordLength: 'error.passwordLength',
}

/** `problem` is one that domain/credentials.js names. */
function CredentialField({ problem, ...input }) {
  const { t } = useTranslation()
  return (
    <Field
      error={problem && t(PROBLEMS[problem], PASSWORD_LENGTH)}
      autoCapitalize='none'
      autoCorrect={false}
      importantForAutofill='yes'
      ground='page'
      {...input}
    />
  )
}

/** It is marked as a user name, which is what password managers pair with a password. */
export function EmailField(input) {
  const { t } = useTranslation()
  return (
    <CredentialField
      label={t('welcome.email')}
      autoComplete='username'
      inputMode='email'
      returnKeyType='next'
      {...input}
    />
  )
}

export function PasswordField(input) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const [isShown, setIsShown] = useState(false)
  return (
    <CredentialField
      autoComplete='current-password'
      secureTextEntry={!isShown}
      returnKeyType='go'
      trailing={
        <IconButton
          icon={isShown ? 'eye-off-outline' : 'eye-outline'}
          label={t(isShown ? 'welcome.hidePassword' : 'welcome.showPassword')}
          color={colors.onSurfaceVariant}
          onPress={() => setIsShown(!isShown)}
        />
      }
      {...input}
    />
  )
}
