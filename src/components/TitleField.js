import { useTranslation } from 'react-i18next'
import { isBlank, MAX_LENGTH } from '../domain/commitment/text'
import Field from './Field'

/** An empty title is an error only after an `attempt` to save. */
export default function TitleField({ value, attempt, ...props }) {
  const { t } = useTranslation()
  return (
    <Field
      label={t('form.title')}
      value={value}
      limit={MAX_LENGTH.title}
      error={attempt > 0 && isBlank(value) && t('form.titleMissing')}
      attempt={attempt}
      wraps
      {...props}
    />
  )
}
