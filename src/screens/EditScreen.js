import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { shallowEqual, useDispatch, useSelector } from 'react-redux'
import CommitmentForm from '../components/CommitmentForm'
import { isOpen } from '../domain/lifecycle'
import { act } from '../redux/commitmentThunks'
import { selectFormat, selectQuietSettings } from '../redux/selectors'
import AccountPage from './shared/AccountPage'
import { useDiscardGuard } from './shared/useDiscardGuard'
import { useLeave } from './shared/useLeave'
import { useOnlyWhileOpen } from './shared/useOnlyWhileOpen'
import { withCommitment } from './shared/withCommitment'

function EditScreen({ commitment }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const quietSettings = useSelector(selectQuietSettings)
  const format = useSelector(selectFormat)
  const { id, title, forWhom, dueAt, leadMin } = commitment
  const saved = { title, forWhom: forWhom ?? '', dueAt, leadMin }
  // Only what was touched, so that a check-in answered meanwhile is not overwritten.
  const [edits, setEdits] = useState({})
  const fields = { ...saved, ...edits }
  const leave = useLeave()
  const { question, unasked } = useDiscardGuard(isOpen(commitment) && !shallowEqual(fields, saved))
  useOnlyWhileOpen(commitment)

  function save(chosen) {
    const outcome = dispatch(act(id, { type: 'edit', ...chosen }))
    if (outcome !== 'past') unasked(leave)
    return outcome
  }

  return (
    <AccountPage title={t('edit.title')} onBack={leave}>
      <CommitmentForm
        fields={fields}
        movedFrom={dueAt}
        quietSettings={quietSettings}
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
