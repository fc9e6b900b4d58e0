import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'
import Choice from '../../components/Choice'
import Hint from '../../components/Hint'
import MomentField from '../../components/MomentField'
import { YEAR_LIMIT } from '../../domain/commitment/due'
import { advance } from '../../domain/commitment/lifecycle'
import { isOpen } from '../../domain/commitment/state'
import { selectFormat, selectScheduleContext } from '../../redux/selectors'
import { withOpenSeries } from '../shared/withOpenCommitment'
import AnswerSheet from './AnswerSheet'
import { useAnswerSheet } from './useAnswerSheet'

/** Returns a function that says what would be due next after a Skip, which with `until` is a pause. */
function useSkipPreview(commitment) {
  const { t } = useTranslation()
  const format = useSelector(selectFormat)
  const scheduleContext = useSelector(selectScheduleContext)
  return until => {
    const action = { type: 'skip', round: commitment.round, until }
    const skipped = advance(commitment, action, { ...scheduleContext, newId: () => 'preview' })
    return isOpen(skipped) ? t('otherRounds.next', { when: format.when(skipped) }) : t('skip.ends')
  }
}

function untilProblem(until, { round }) {
  if (!until || until <= round) return 'skip.tooEarly'
  return until >= `${YEAR_LIMIT}` ? 'picker.tooFar' : null
}

/** What Skip opens: skip this round, or every round until a date. */
export const SkipSheet = withOpenSeries(function SkipSheet({ commitment }) {
  const { t } = useTranslation()
  const format = useSelector(selectFormat)
  const { asked, finish, close } = useAnswerSheet(commitment)
  const preview = useSkipPreview(asked)
  const [isPausing, setIsPausing] = useState(false)
  const [until, setUntil] = useState(null)
  const [showsProblem, setShowsProblem] = useState(false)
  const problem = untilProblem(until, asked)
  const error =
    showsProblem && problem && t(problem, { year: YEAR_LIMIT, day: format.day({ dueDay: asked.round }) })

  function pick(local) {
    setUntil(local && local.toISODate())
    setShowsProblem(false)
  }

  const pause = () => (problem ? setShowsProblem(true) : finish({ type: 'skip', until }))

  return (
    <AnswerSheet
      title={t('answer.skip')}
      commitment={asked}
      error={error}
      onSave={isPausing && pause}
      onClose={close}
    >
      <Choice label={t('skip.thisTime')} caption={preview()} onPress={() => finish({ type: 'skip' })} />
      <Choice
        label={t('skip.until')}
        caption={t('skip.untilHelp')}
        isChosen={isPausing}
        onPress={() => setIsPausing(!isPausing)}
      />
      {isPausing && (
        <>
          <MomentField
            label={t('skip.untilLabel')}
            mode='date'
            value={until && format.local({ dueDay: until })}
            format={format}
            isError={Boolean(error)}
            onChange={pick}
          />
          <Hint>{!problem && preview(until)}</Hint>
        </>
      )}
    </AnswerSheet>
  )
})

/** What Cancel opens on a repeating commitment, where it could mean this round or all of them. */
export const SkipOrStopSheet = withOpenSeries(function SkipOrStopSheet({ commitment }) {
  const { t } = useTranslation()
  const { asked, finish, close } = useAnswerSheet(commitment)
  const preview = useSkipPreview(asked)
  return (
    <AnswerSheet title={t('skip.orStop')} commitment={asked} onClose={close}>
      <Choice label={t('skip.skipThisTime')} caption={preview()} onPress={() => finish({ type: 'skip' })} />
      <Choice
        label={t('skip.stop')}
        caption={t('skip.stopHelp')}
        onPress={() => finish({ type: 'cancel' })}
      />
    </AnswerSheet>
  )
})
