import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'
import Hint from '../../components/Hint'
import MomentField from '../../components/MomentField'
import { YEAR_LIMIT } from '../../domain/commitment/due'
import { askAtProblem, notYetTime } from '../../domain/commitment/notYet'
import { takeoverTime } from '../../domain/commitment/rounds'
import { toIso, toMs } from '../../domain/time'
import { selectFormat, selectFreeNotYets, selectScheduleContext } from '../../redux/selectors'
import AskLaterOptions from '../shared/AskLaterOptions'
import { withOpenCommitment } from '../shared/withOpenCommitment'
import AnswerSheet from './AnswerSheet'
import { useAnswerSheet } from './useAnswerSheet'

const PROBLEMS = { missing: 'askLater.missing', past: 'askLater.past', tooFar: 'picker.tooFar' }

/** A Not yet at a time that the user chooses. */
function AskLaterSheet({ commitment }) {
  const { t } = useTranslation()
  const format = useSelector(selectFormat)
  const scheduleContext = useSelector(selectScheduleContext)
  const { asked, pending, finish, close } = useAnswerSheet(commitment)
  const [askAt, setAskAt] = useState(pending.askAt ?? null)
  // A time from a reply is only here because it was refused, so its problem shows at once.
  const [showsProblem, setShowsProblem] = useState(Boolean(askAt))
  const freeNotYets = useSelector(state => selectFreeNotYets(state, asked))
  const problem = askAtProblem(asked, askAt, scheduleContext)
  const at = !problem && notYetTime(asked, askAt, scheduleContext)
  const askAgainAt = time => finish({ type: 'not_yet', askAt: time })

  function pick(local) {
    setAskAt(local && toIso(local.toMillis()))
    setShowsProblem(false)
  }

  const problemText = () =>
    problem === 'afterNextRound'
      ? t('askLater.afterNextRound', { when: format.when(takeoverTime(asked, format.zone)) })
      : t(PROBLEMS[problem], { year: YEAR_LIMIT })

  return (
    <AnswerSheet
      title={t('answer.askLater')}
      commitment={asked}
      error={showsProblem && problem && problemText()}
      onSave={() => (problem ? setShowsProblem(true) : askAgainAt(askAt))}
      onClose={close}
    >
      <Hint>{t(freeNotYets === 0 ? 'askLater.noneLeft' : 'askLater.help')}</Hint>
      <AskLaterOptions commitment={asked} onChoose={askAgainAt} />
      <MomentField
        label={t('askLater.label')}
        value={askAt && format.local(askAt)}
        format={format}
        isError={showsProblem && Boolean(problem)}
        onChange={pick}
      />
      <Hint>{at > toMs(askAt) && t('askLater.held', { when: format.when(at) })}</Hint>
    </AnswerSheet>
  )
}

export default withOpenCommitment(AskLaterSheet)
