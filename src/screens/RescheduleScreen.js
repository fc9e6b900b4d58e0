import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'
import Button from '../components/Button'
import DuePicker from '../components/DuePicker'
import Hint from '../components/Hint'
import Sheet from '../components/Sheet'
import { useDueProblem } from '../components/useDueProblem'
import { toMs } from '../domain/time'
import { dotted } from '../i18n/phrases'
import { act } from '../redux/commitmentThunks'
import { selectDraft } from '../redux/DraftSlice'
import { selectFormat, selectQuietSettings } from '../redux/selectors'
import { useLeave } from './shared/useLeave'
import { useOnlyWhileOpen } from './shared/useOnlyWhileOpen'
import { withCommitment } from './shared/withCommitment'

function RescheduleScreen({ commitment, navigation }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { pending } = useSelector(selectDraft)
  const quietSettings = useSelector(selectQuietSettings)
  const format = useSelector(selectFormat)
  const leave = useLeave()
  const { id, title, leadMin } = commitment
  const [dueAt, setDueAt] = useState(toMs(commitment.dueAt) > format.now ? commitment.dueAt : null)
  useOnlyWhileOpen(commitment)

  const { problem, submit } = useDueProblem(dueAt, chosen => {
    // A second tap lands while the sheet fades, and would move the date again.
    if (!navigation.isFocused()) return 'unchanged'
    const reply = pending?.id === id ? pending.action.reply : undefined
    const outcome = dispatch(act(id, { type: 'reschedule', dueAt: chosen, reply }))
    if (outcome !== 'past') leave()
    return outcome
  })

  const footer = (
    <Button mode='contained' onPress={() => submit(dueAt)}>
      {t('common.save')}
    </Button>
  )

  return (
    <Sheet title={t('answer.reschedule')} onClose={leave} footer={footer}>
      <Hint numberOfLines={3}>{dotted(t('due.at', { when: format.when(commitment.dueAt) }), title)}</Hint>
      <DuePicker
        value={dueAt}
        movedFrom={commitment.dueAt}
        problem={problem}
        quiet={quietSettings && { settings: quietSettings, leadMin }}
        format={format}
        onChange={setDueAt}
        onQuickOption={submit}
        onUseTomorrow={submit}
      />
    </Sheet>
  )
}

export default withCommitment(RescheduleScreen)
