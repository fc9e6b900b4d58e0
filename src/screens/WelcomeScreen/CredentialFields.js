import { useRef, useState } from 'react'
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

/** Password managers fill a pair that is marked as a user name and its password. */
export default function CredentialFields({ email, password, onSubmit }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const passwordInput = useRef(null)
  const [isShown, setIsShown] = useState(false)

  const propsOf = ({ problem, ...input }) => ({
    ...input,
    error: problem && t(PROBLEMS[problem], PASSWORD_LENGTH),
    autoCapitalize: 'none',
    autoCorrect: false,
    importantForAutofill: 'yes',
    ground: 'page',
  })

  return (
    <>
      <Field
        {...propsOf(email)}
        label={t('welcome.email')}
        autoComplete='username'
        inputMode='email'
        returnKeyType='next'
        onSubmitEditing={() => passwordInput.current.focus()}
      />
      <Field
        {...propsOf(password)}
        ref={passwordInput}
        label={t('welcome.password')}
        autoComplete='current-password'
        secureTextEntry={!isShown}
        returnKeyType='go'
        onSubmitEditing={onSubmit}
        trailing={
          <IconButton
            icon={isShown ? 'eye-off-outline' : 'eye-outline'}
            label={t(isShown ? 'welcome.hidePassword' : 'welcome.showPassword')}
            color={colors.onSurfaceVariant}
            onPress={() => setIsShown(!isShown)}
          />
        }
      />
    </>
  )
}
