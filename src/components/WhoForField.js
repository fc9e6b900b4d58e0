import { useTranslation } from 'react-i18next'
import { MAX_LENGTH } from '../domain/commitment/text'
import Field from './Field'

export default function WhoForField(props) {
  const { t } = useTranslation()
  return (
    <Field
      label={t('form.forWhom')}
      limit={MAX_LENGTH.forWhom}
      autoCapitalize='none'
      returnKeyType='done'
      {...props}
    />
  )
}
