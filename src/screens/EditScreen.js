import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { shallowEqual, useDispatch, useSelector } from 'react-redux'
import CommitmentForm from '../components/CommitmentForm'
import { isOpen } from '../domain/lifecycle'
import { changeCommitment } from '../redux/commitmentThunks'
import { selectFormat, selectWatch } from '../redux/selectors'
import AccountPage from './shared/AccountPage'
import { useDiscardGuard } from './shared/useDiscardGuard'
import { useOnlyWhileOpen } from './shared/useOnlyWhileOpen'
import { withCommitment } from './shared/withCommitment'

function EditScreen({ commitment, navigation }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const watch = useSelector(selectWatch)
  const format = useSelector(selectFormat)
  const { id, title, forWhom, dueAt, dueDay, leadMin } = commitment
  const due = useMemo(() => ({ dueAt, dueDay }), [dueAt, dueDay])
  const saved = { title, forWhom: forWhom ?? '', due, leadMin }
  // Only what was touched, so that a check-in answered meanwhile is not overwritten.
  const [edits, setEdits] = useState({})
  const fields = { ...saved, ...edits }
  const leave = () => navigation.goBack()
  const { question, unasked } = useDiscardGuard(isOpen(commitment) && !shallowEqual(fields, saved))
  useOnlyWhileOpen(commitment)

  function save(chosen) {
    const outcome = dispatch(changeCommitment(id, { type: 'edit', ...chosen, ...chosen.due }))
    if (outcome === 'changed' || outcome === 'unchanged') unasked(leave)
    return outcome
  }

  return (
    <AccountPage title={t('edit.title')} onBack={leave}>
      <CommitmentForm
        fields={fields}
        movedFrom={due}
        watch={watch}
        format={format}
        saveLabel={t('common.save')}
        onChange={next =>
          setEdits(Object.fromEntries(Object.entries(next).filter(([name, value]) => value !== saved[name])))
        }
        onSave={save}
      />
      {question}
    </AccountPage>
  )
}

export default withCommitment(EditScreen)
