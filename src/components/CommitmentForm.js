import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { isBlank, MAX_LENGTH } from '../domain/text'
import Button from './Button'
import DuePicker from './DuePicker'
import Field, { isTooLong } from './Field'
import FormScroll from './FormScroll'
import Heading from './Heading'
import LeadPicker from './LeadPicker'
import { useDueProblem } from './useDueProblem'

/** Title, who for, due time and lead, for Confirm and Edit. `quietSettings` is null if nothing is notified. */
export default function CommitmentForm(props) {
  const { fields, movedFrom, quietSettings, format, saveLabel, onChange, onSave, header, children } = props
  const { t } = useTranslation()
  const { title, forWhom, dueAt, leadMin } = fields
  const [hasTried, setHasTried] = useState(false)
  const titleInput = useRef(null)
  const whomInput = useRef(null)
  const set = name => value => onChange({ ...fields, [name]: value })

  const { problem, submit } = useDueProblem(dueAt, chosen => {
    setHasTried(true)
    onChange({ ...fields, dueAt: chosen })
    // Focusing brings the field and its error into view.
    if (isBlank(title) || isTooLong(title, MAX_LENGTH.title)) return titleInput.current.focus()
    if (isTooLong(forWhom, MAX_LENGTH.forWhom)) return whomInput.current.focus()
    return onSave({ ...fields, dueAt: chosen })
  })

  return (
    <FormScroll>
      {header}
      <Field
        ref={titleInput}
        label={t('form.title')}
        value={title}
        limit={MAX_LENGTH.title}
        error={hasTried && isBlank(title) && t('form.titleMissing')}
        onChangeText={set('title')}
        ground='page'
      />
      <Field
        ref={whomInput}
        label={t('form.forWhom')}
        value={forWhom}
        limit={MAX_LENGTH.forWhom}
        onChangeText={set('forWhom')}
        autoCapitalize='none'
        ground='page'
      />
      <DuePicker
        value={dueAt}
        movedFrom={movedFrom}
        problem={dueAt ? problem : 'missing'}
        quiet={quietSettings && { settings: quietSettings, leadMin }}
        format={format}
        onChange={set('dueAt')}
        onUseTomorrow={submit}
      />
      <Heading variant='titleSmall'>{t('lead.label')}</Heading>
      <LeadPicker label={t('lead.label')} value={leadMin} onChange={set('leadMin')} />
      <Button mode='contained' onPress={() => submit(dueAt)}>
        {saveLabel}
      </Button>
      {children}
    </FormScroll>
  )
}
