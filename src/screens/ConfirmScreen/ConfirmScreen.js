import { useEffect, useReducer, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useDispatch, useSelector, useStore } from 'react-redux'
import Button from '../../components/Button'
import { describeLead } from '../../components/describeLead'
import Hint from '../../components/Hint'
import { describeRepeat } from '../../components/RepeatField/describeRepeat'
import WordsOption from '../shared/WordsOption'
import { dueProblem } from '../../domain/commitment/due'
import draftReducer, {
  captureDrafted,
  confirmationLeft,
  fieldsDifferingFrom,
  fieldsToSave,
  selectToConfirm,
  wordsChosen,
} from '../../redux/CaptureDraftSlice'
import { selectFormat, selectScheduleContext } from '../../redux/selectors'
import { font } from '../../theme/tokens'
import CommitmentForm from '../shared/CommitmentForm'
import { haveChanged } from '../shared/formFields'
import { useCapture } from '../shared/useCapture'
import { useDiscardGuard } from '../shared/useDiscardGuard'
import DueCard from './DueCard'

function Confirmation({ reading, draft: draftOnArrival, isDraft, navigation }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const scheduleContext = useSelector(selectScheduleContext)
  const format = useSelector(selectFormat)
  const capture = useCapture({ isDraft })
  // The screen has its own copy, since saving empties the stored draft while this screen slides away.
  const [draft, dispatchToCopy] = useReducer(draftReducer, draftOnArrival)
  const fields = fieldsToSave(draft, reading, scheduleContext.settings)
  const fieldsOnArrival = fieldsToSave(draftOnArrival, reading, scheduleContext.settings)
  // A draft keeps its corrections, so leaving it loses nothing.
  const { question, leaveWithoutAsking } = useDiscardGuard(!isDraft && haveChanged(fields, fieldsOnArrival))
  const { rawText, source, repeats, repeat } = reading
  const repeatDescription = describeRepeat(fields, { hasUnfitWords: repeats && !repeat, format })
  const { firstDue } = repeatDescription

  useEffect(() => () => void dispatch(confirmationLeft()), [dispatch])

  function apply(action) {
    dispatchToCopy(action)
    if (isDraft) dispatch(action)
  }

  return (
    <CommitmentForm
      heading={t('confirm.title')}
      fields={fields}
      format={format}
      leadDescription={describeLead(firstDue, fields.leadMin, scheduleContext, format)}
      repeatDescription={repeatDescription}
      problemOnArrival={firstDue && dueProblem(firstDue, format.now, format.zone)}
      saveLabel={t('confirm.confirm')}
      onChange={changes => apply(captureDrafted(changes))}
      onSave={chosen => leaveWithoutAsking(() => capture({ ...chosen, rawText, source }))}
      renderAbove={pickerProps => (
        <>
          <Hint numberOfLines={3} style={styles.words}>
            {t('confirm.words', { text: rawText.trim() })}
          </Hint>
          {/* What was set by hand earlier wins over the words, so their own reading is one tap away. */}
          {fieldsDifferingFrom(reading, fieldsOnArrival).length > 0 && (
            <WordsOption
              reading={reading}
              isChosen
              fields={fields}
              caption={t('capture.fromWords')}
              format={format}
              onChoose={() => apply(wordsChosen(reading))}
            />
          )}
          <DueCard due={firstDue} pickerProps={pickerProps} />
        </>
      )}
      otherButton={
        isDraft && <Button onPress={() => navigation.popTo('Capture')}>{t('confirm.editText')}</Button>
      }
    >
      {question}
    </CommitmentForm>
  )
}

export default function ConfirmScreen({ navigation }) {
  const store = useStore()
  const [toConfirm] = useState(() => selectToConfirm(store.getState()))

  // A link can open this screen when there is nothing to confirm.
  useEffect(() => {
    if (!toConfirm) navigation.goBack()
  }, [toConfirm, navigation])

  return toConfirm && <Confirmation {...toConfirm} navigation={navigation} />
}

const styles = StyleSheet.create({ words: { fontFamily: font.italic } })
