import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'
import { describeLead, describeStandingLead } from '../components/describeLead'
import DuePicker from '../components/DuePicker'
import { isSameDue } from '../domain/commitment/due'
import { leadFor } from '../domain/commitment/lead'
import { isOpen } from '../domain/commitment/lifecycle'
import { toMs } from '../domain/time'
import { changeCommitment } from '../redux/commitmentThunks'
import { selectFormat, selectScheduleContext } from '../redux/selectors'
import { space } from '../theme/tokens'
import CommitmentForm, { haveChanged } from './shared/CommitmentForm'
import { useDiscardGuard } from './shared/useDiscardGuard'
import { useOnlyWhileOpen } from './shared/useOnlyWhileOpen'
import { withCommitment } from './shared/withCommitment'

function describeEditedLead(commitment, { due, leadMin }, scheduleContext, format) {
  const isDueKept = Boolean(due) && isSameDue(due, commitment)
  const lead = leadFor(due, leadMin)
  const staysPut = isDueKept && (lead === commitment.leadMin || toMs(commitment.dueAt) <= scheduleContext.now)
  return staysPut && isOpen(commitment)
    ? describeStandingLead(commitment, lead, scheduleContext, format)
    : describeLead(isDueKept ? commitment : due, leadMin, scheduleContext, format)
}

function EditScreen({ commitment, navigation }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const scheduleContext = useSelector(selectScheduleContext)
  const format = useSelector(selectFormat)
  const { id, title, forWhom, dueAt, dueDay, leadMin } = commitment
  const due = useMemo(() => ({ dueAt, dueDay }), [dueAt, dueDay])
  const saved = { title, forWhom: forWhom ?? '', due, leadMin }
  // Only what was touched, so that a check-in answered meanwhile is not overwritten.
  const [edits, setEdits] = useState({})
  const fields = { ...saved, ...edits }
  const { question, unasked } = useDiscardGuard(isOpen(commitment) && haveChanged(fields, saved))
  useOnlyWhileOpen(commitment)

  function save(chosen) {
    const outcome = dispatch(changeCommitment(id, { type: 'edit', ...chosen }))
    if (outcome === 'changed' || outcome === 'unchanged') unasked(() => navigation.goBack())
    return outcome
  }

  return (
    <CommitmentForm
      heading={t('edit.title')}
      fields={fields}
      lead={describeEditedLead(commitment, fields, scheduleContext, format)}
      saveLabel={t('common.save')}
      onChange={changes => setEdits(earlier => ({ ...earlier, ...changes }))}
      onSave={save}
      renderBelow={picker => <DuePicker movedFrom={due} format={format} style={styles.due} {...picker} />}
    >
      {question}
    </CommitmentForm>
  )
}

export default withCommitment(EditScreen)

const styles = StyleSheet.create({ due: { marginTop: space.s, marginBottom: -space.s } })
