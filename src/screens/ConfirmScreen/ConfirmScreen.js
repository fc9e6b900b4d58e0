import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useDispatch, useSelector, useStore } from 'react-redux'
import Button from '../../components/Button'
import { describeLead } from '../../components/describeLead'
import Hint from '../../components/Hint'
import { dueProblem } from '../../domain/commitment/due'
import { confirmationLeft, readingCorrected, selectToConfirm } from '../../redux/CaptureDraftSlice'
import { selectFormat, selectScheduleContext } from '../../redux/selectors'
import { font } from '../../theme/tokens'
import CommitmentForm, { haveChanged } from '../shared/CommitmentForm'
import { useCapture } from '../shared/useCapture'
import { useDiscardGuard } from '../shared/useDiscardGuard'
import DueCard from './DueCard'

function Confirmation({ rawText, source, repeats, isDraft, fields: offered, navigation }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const scheduleContext = useSelector(selectScheduleContext)
  const format = useSelector(selectFormat)
  const capture = useCapture({ isDraft })
  const [fields, setFields] = useState(offered)
  // A draft keeps its corrections, so leaving it loses nothing.
  const { question, unasked } = useDiscardGuard(!isDraft && haveChanged(fields, offered))

  useEffect(() => () => void dispatch(confirmationLeft()), [dispatch])

  function change(changes) {
    setFields(earlier => ({ ...earlier, ...changes }))
    if (isDraft) dispatch(readingCorrected(changes))
  }

  return (
    <CommitmentForm
      heading={t('confirm.title')}
      fields={fields}
      lead={describeLead(fields.due, fields.leadMin, scheduleContext, format)}
      knownProblem={dueProblem(offered.due, format.now, format.zone)}
      saveLabel={t('confirm.confirm')}
      onChange={change}
      onSave={chosen => unasked(() => capture({ ...chosen, rawText, source }))}
      renderAbove={picker => (
        <>
          <Hint numberOfLines={3} style={styles.words}>
            {t('confirm.words', { text: rawText.trim() })}
          </Hint>
          <DueCard repeats={repeats} format={format} {...picker} />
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
  // Kept as it was on arrival, since saving empties the draft while this screen slides away.
  const [toConfirm] = useState(() => selectToConfirm(store.getState()))

  // A link can come when there is nothing to confirm.
  useEffect(() => {
    if (!toConfirm) navigation.goBack()
  }, [toConfirm, navigation])

  return toConfirm && <Confirmation {...toConfirm} navigation={navigation} />
}

const styles = StyleSheet.create({ words: { fontFamily: font.italic } })
