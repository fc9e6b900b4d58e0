import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'
import { describeLead, describeKeptCheckin } from '../components/describeLead'
import DuePicker from '../components/DuePicker'
import Hint from '../components/Hint'
import { describeRepeat } from '../components/RepeatField/describeRepeat'
import { isSameDue } from '../domain/commitment/due'
import { leadMovesCheckin } from '../domain/commitment/editing'
import { leadFor } from '../domain/commitment/lead'
import { isOpen } from '../domain/commitment/state'
import { repeatOf } from '../domain/commitment/repeat'
import { changeCommitment } from '../redux/commitmentThunks'
import { selectFormat, selectScheduleContext } from '../redux/selectors'
import { space } from '../theme/tokens'
import CommitmentForm from './shared/CommitmentForm'
import { haveChanged } from './shared/formFields'
import { useDiscardGuard } from './shared/useDiscardGuard'
import { useOnlyWhileOpen } from './shared/useOnlyWhileOpen'
import { withCommitment } from './shared/withCommitment'

function describeEditedLead(commitment, due, leadMin, scheduleContext, format) {
  const isDueKept = Boolean(due) && isSameDue(due, commitment)
  const lead = leadFor(due, leadMin)
  const keepsCheckin = isDueKept && !leadMovesCheckin(commitment, lead, scheduleContext.now)
  return keepsCheckin && isOpen(commitment)
    ? describeKeptCheckin(commitment, lead, scheduleContext, format)
    : describeLead(isDueKept ? commitment : due, leadMin, scheduleContext, format)
}

function EditScreen({ commitment, navigation }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const scheduleContext = useSelector(selectScheduleContext)
  const format = useSelector(selectFormat)
  const { id, title, forWhom, dueAt, dueDay, leadMin } = commitment
  const due = useMemo(() => ({ dueAt, dueDay }), [dueAt, dueDay])
  const saved = { title, forWhom: forWhom ?? '', due, leadMin, repeat: repeatOf(commitment) }
  // Only the fields that were touched are held, so that the others follow a round that rolls on meanwhile.
  const [edits, setEdits] = useState({})
  const fields = { ...saved, ...edits }
  const { question, leaveWithoutAsking } = useDiscardGuard(isOpen(commitment) && haveChanged(fields, saved))
  const repeatDescription = describeRepeat(fields, { commitment, format })
  const { firstDue } = repeatDescription
  useOnlyWhileOpen(commitment)

  function save(chosen) {
    const outcome = dispatch(changeCommitment(id, { type: 'edit', ...chosen }))
    if (outcome === 'changed' || outcome === 'unchanged') leaveWithoutAsking(() => navigation.goBack())
    return outcome
  }

  return (
    <CommitmentForm
      heading={t('edit.title')}
      fields={fields}
      format={format}
      leadDescription={describeEditedLead(commitment, firstDue, fields.leadMin, scheduleContext, format)}
      repeatDescription={repeatDescription}
      saveLabel={t('common.save')}
      onChange={changes => setEdits(earlier => ({ ...earlier, ...changes }))}
      onSave={save}
      renderBelow={pickerProps => (
        <>
          <Hint>{saved.repeat && fields.repeat && t('edit.dueOfSeries')}</Hint>
          <DuePicker movedFrom={due} style={styles.due} {...pickerProps} />
        </>
      )}
    >
      {question}
    </CommitmentForm>
  )
}

export default withCommitment(EditScreen)

const styles = StyleSheet.create({ due: { marginTop: space.s, marginBottom: -space.s } })
