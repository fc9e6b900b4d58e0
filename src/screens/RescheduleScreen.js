import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'
import Button from '../components/Button'
import { describeLead } from '../components/describeLead'
import DuePicker from '../components/DuePicker'
import Hint from '../components/Hint'
import Reveal from '../components/Reveal'
import Sheet from '../components/Sheet'
import { useDueProblem } from '../components/useDueProblem'
import { dueOf, isAhead, isSameDue } from '../domain/commitment/due'
import { dotted } from '../i18n/phrases'
import { changeCommitment } from '../redux/commitmentThunks'
import { selectPendingAnswer } from '../redux/PendingAnswerSlice'
import { selectFormat, selectScheduleContext } from '../redux/selectors'
import { useOnlyWhileOpen } from './shared/useOnlyWhileOpen'
import { withCommitment } from './shared/withCommitment'

function RescheduleScreen({ commitment, navigation }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const pending = useSelector(selectPendingAnswer)
  const scheduleContext = useSelector(selectScheduleContext)
  const format = useSelector(selectFormat)
  const leave = () => navigation.goBack()
  const { id, title, leadMin } = commitment
  const [due, setDue] = useState(isAhead(commitment, format.now, format.zone) ? dueOf(commitment) : null)
  const [unchangedDue, setUnchangedDue] = useState(null)
  useOnlyWhileOpen(commitment)

  const { problem, submit } = useDueProblem(due, chosen => {
    const { via, note } = pending?.id === id ? pending.action : {}
    const outcome = dispatch(changeCommitment(id, { type: 'reschedule', ...chosen, via, note }))
    if (outcome === 'changed') leave()
    if (outcome === 'unchanged') setUnchangedDue(chosen)
    return outcome
  })

  const { note } =
    due && !isSameDue(due, commitment) ? describeLead(due, leadMin, scheduleContext, format) : {}

  const footer = (
    <>
      <Hint isError>{due && due === unchangedDue && t('reschedule.unchanged')}</Hint>
      <Button mode='contained' onPress={() => submit(due)}>
        {t('common.save')}
      </Button>
    </>
  )

  return (
    <Sheet title={t('answer.reschedule')} onClose={leave} footer={footer}>
      <Hint numberOfLines={3}>{dotted(t('due.at', { when: format.when(commitment) }), title)}</Hint>
      <DuePicker
        value={due}
        movedFrom={commitment}
        problem={problem}
        format={format}
        onChange={setDue}
        onQuickOption={submit}
        onUseTomorrow={submit}
      />
      <Reveal cue={note}>
        <Hint>{note}</Hint>
      </Reveal>
    </Sheet>
  )
}

export default withCommitment(RescheduleScreen)
