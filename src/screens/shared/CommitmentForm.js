import { useNavigation } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'
import AboveKeyboard, { ShrinkingScroll } from '../../components/AboveKeyboard'
import Button from '../../components/Button'
import LeadField from '../../components/LeadField'
import RepeatField from '../../components/RepeatField'
import TitleField from '../../components/TitleField'
import { useDueProblem } from '../../components/useDueProblem'
import { useOpenField } from '../../components/useOpenField'
import WhoForField from '../../components/WhoForField'
import { space } from '../../theme/tokens'
import AccountPage from './AccountPage'
import { canSaveWords } from './formFields'

/**
 * The page of Confirm and Edit: title, who for, due, lead and repeat, over buttons that stay above the keyboard.
 * `onChange` gets the fields that changed. The screen draws the due itself, in `renderAbove` or `renderBelow` the
 * title, from DuePicker's props.
 */
export default function CommitmentForm(props) {
  const { heading, fields, format, leadDescription, repeatDescription, problemOnArrival } = props
  const { saveLabel, otherButton, renderAbove, renderBelow, onChange, onSave, children } = props
  const navigation = useNavigation()
  const openingOf = useOpenField()
  const { title, forWhom, due, leadMin, repeat } = fields
  const set = name => value => onChange({ [name]: value })

  function save(chosen) {
    if (chosen !== due) onChange({ due: chosen })
    return canSaveWords(fields) ? onSave({ title, forWhom, leadMin, repeat, ...chosen }) : null
  }
  const { problem, attempt, submit } = useDueProblem(due, save, problemOnArrival)
  const pickerProps = { value: due, problem, format, onChange: set('due'), onUseTomorrow: submit }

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
          {renderAbove?.(pickerProps)}
          <TitleField value={title} attempt={attempt} onChangeText={set('title')} ground='page' />
          <WhoForField value={forWhom} attempt={attempt} onChangeText={set('forWhom')} ground='page' />
          {renderBelow?.(pickerProps)}
          <LeadField
            due={due}
            value={leadMin}
            description={leadDescription}
            onChange={set('leadMin')}
            {...openingOf('lead')}
          />
          <RepeatField
            due={due}
            value={repeat}
            description={repeatDescription}
            format={format}
            attempt={attempt}
            onChange={set('repeat')}
            {...openingOf('repeat')}
          />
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
