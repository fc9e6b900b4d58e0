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

/** Title, who for, due time and lead, for Confirm and Edit. */
export default function CommitmentForm(props) {
  const { fields, movedFrom, watch, format, saveLabel, onChange, onSave, header, children } = props
  const { t } = useTranslation()
  const { title, forWhom, due, leadMin } = fields
  const [hasTried, setHasTried] = useState(false)
  const titleInput = useRef(null)
  const whomInput = useRef(null)
  const set = name => value => onChange({ ...fields, [name]: value })

  const { problem, submit } = useDueProblem(due, chosen => {
    setHasTried(true)
    onChange({ ...fields, due: chosen })
    // Focusing brings the field and its error into view.
    if (isBlank(title) || isTooLong(title, MAX_LENGTH.title)) return titleInput.current.focus()
    if (isTooLong(forWhom, MAX_LENGTH.forWhom)) return whomInput.current.focus()
    return onSave({ ...fields, due: chosen })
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
        value={due}
        movedFrom={movedFrom}
        problem={due ? problem : 'missing'}
        leadMin={leadMin}
        watch={watch}
        format={format}
        onChange={set('due')}
        onUseTomorrow={submit}
      />
      <Heading variant='titleSmall'>{t('lead.label')}</Heading>
      <LeadPicker label={t('lead.label')} value={leadMin} onChange={set('leadMin')} />
      <Button mode='contained' onPress={() => submit(due)}>
        {saveLabel}
      </Button>
      {children}
    </FormScroll>
  )
}
