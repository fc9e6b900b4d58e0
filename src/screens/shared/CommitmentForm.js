import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { isSameDue } from '../../domain/commitment/due'
import { leadFor } from '../../domain/commitment/lead'
import { isBlank, MAX_LENGTH } from '../../domain/commitment/text'
import { space } from '../../theme/tokens'
import AboveKeyboard, { ShrinkingScroll } from '../../components/AboveKeyboard'
import Button from '../../components/Button'
import Field, { isTooLong } from '../../components/Field'
import LeadField from '../../components/LeadField'
import { useDueProblem } from '../../components/useDueProblem'
import WhoForField from '../../components/WhoForField'
import AccountPage from './AccountPage'

/** Whether two sets of the form's fields differ in anything that the user can see. */
export const haveChanged = (fields, first) =>
  fields.title.trim() !== first.title.trim() ||
  fields.forWhom.trim() !== first.forWhom.trim() ||
  leadFor(fields.due, fields.leadMin) !== leadFor(first.due, first.leadMin) ||
  (fields.due && first.due ? !isSameDue(fields.due, first.due) : fields.due !== first.due)

/**
 * The page of Confirm and Edit: title, who for, due and lead, over buttons that stay above the keyboard.
 * `onChange` gets the fields that changed.
 * The screen draws the due, above the words or below them, given `{ value, problem, onChange, onUseTomorrow }`.
 */
export default function CommitmentForm(props) {
  const { heading, fields, lead, knownProblem, saveLabel, onChange, onSave } = props
  const { renderAbove, renderBelow, otherButton, children } = props
  const navigation = useNavigation()
  const { t } = useTranslation()
  const { title, forWhom, due, leadMin } = fields
  const set = name => value => onChange({ [name]: value })

  function save(chosen) {
    if (chosen !== due) onChange({ due: chosen })
    const areWordsRefused =
      isBlank(title) || isTooLong(title, MAX_LENGTH.title) || isTooLong(forWhom, MAX_LENGTH.forWhom)
    return areWordsRefused ? null : onSave({ title, forWhom, leadMin, ...chosen })
  }
  const { problem, attempt, submit } = useDueProblem(due, save, knownProblem)
  const picker = { value: due, problem, onChange: set('due'), onUseTomorrow: submit }

  const footer = (
    <View style={styles.buttons}>
      <Button mode='contained' onPress={() => submit(due)}>
        {saveLabel}
      </Button>
      {otherButton}
    </View>
  )

  return (
    <AboveKeyboard>
      <AccountPage title={heading} onBack={() => navigation.goBack()} footer={footer}>
        <ShrinkingScroll style={styles.form}>
          {renderAbove?.(picker)}
          <Field
            label={t('form.title')}
            value={title}
            limit={MAX_LENGTH.title}
            error={attempt > 0 && isBlank(title) && t('form.titleMissing')}
            attempt={attempt}
            onChangeText={set('title')}
            wraps
            ground='page'
          />
          <WhoForField value={forWhom} attempt={attempt} onChangeText={set('forWhom')} ground='page' />
          {renderBelow?.(picker)}
          <LeadField due={due} value={leadMin} description={lead} onChange={set('leadMin')} />
        </ShrinkingScroll>
        {children}
      </AccountPage>
    </AboveKeyboard>
  )
}

const styles = StyleSheet.create({
  form: { padding: space.l, gap: space.m },
  buttons: { padding: space.l, paddingTop: space.s, gap: space.xs },
})
