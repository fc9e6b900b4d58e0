import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'
import Button from '../../components/Button'
import { describeLead } from '../../components/describeLead'
import DuePicker from '../../components/DuePicker'
import Hint from '../../components/Hint'
import Reveal from '../../components/Reveal'
import TintedCard from '../../components/TintedCard'
import { useDueProblem } from '../../components/useDueProblem'
import { dueOf, isAhead, isSameDue } from '../../domain/commitment/due'
import { reachesNextRound } from '../../domain/commitment/quickOptions'
import { takeoverTime } from '../../domain/commitment/rounds'
import { isRepeating } from '../../domain/commitment/state'
import { selectFormat, selectScheduleContext } from '../../redux/selectors'
import { space } from '../../theme/tokens'
import { withOpenCommitment } from '../shared/withOpenCommitment'
import AnswerSheet from './AnswerSheet'
import { useAnswerSheet } from './useAnswerSheet'

/** Explains that a round cannot move past the next one's check-in, and offers the two things that can be done instead. */
function SkipOrEdit({ commitment, format, navigation }) {
  const { t } = useTranslation()
  const { id, round } = commitment
  const when = format.when(takeoverTime(commitment, format.zone))
  return (
    <TintedCard tint='cautionContainer'>
      <Hint role='alert'>{t('reschedule.afterNextRound', { when })}</Hint>
      <View style={styles.buttons}>
        <Button mode='outlined' onPress={() => navigation.replace('Skip', { id, round })}>
          {t('answer.skip')}
        </Button>
        <Button mode='outlined' onPress={() => navigation.replace('Edit', { id })}>
          {t('edit.title')}
        </Button>
      </View>
    </TintedCard>
  )
}

function RescheduleSheet({ commitment, navigation }) {
  const { t } = useTranslation()
  const scheduleContext = useSelector(selectScheduleContext)
  const format = useSelector(selectFormat)
  const { asked, pending, finish, close } = useAnswerSheet(commitment)
  // The picker starts at the time that a reply asked for, or else at the present deadline, if that is still ahead.
  const start = pending.dueAt ? pending : asked
  const [due, setDue] = useState(isAhead(start, format.now, format.zone) ? dueOf(start) : null)
  const [unchangedDue, setUnchangedDue] = useState(null)

  const { problem, submit } = useDueProblem(due, chosen => {
    const outcome = finish({ type: 'reschedule', ...chosen })
    setUnchangedDue(outcome === 'unchanged' ? chosen : null)
    return outcome
  })

  const isMoved = due && !isSameDue(due, asked)
  const isTooLate = isMoved && reachesNextRound(asked, due, format.zone)
  const { note } = isMoved && !isTooLate ? describeLead(due, asked.leadMin, scheduleContext, format) : {}

  return (
    <AnswerSheet
      title={t('answer.reschedule')}
      commitment={asked}
      error={unchangedDue && due && isSameDue(due, unchangedDue) && t('reschedule.unchanged')}
      onSave={() => submit(due)}
      onClose={close}
    >
      <Hint>{isRepeating(asked) && t('reschedule.thisRoundOnly')}</Hint>
      <DuePicker
        value={due}
        movedFrom={asked}
        problem={problem}
        format={format}
        onChange={setDue}
        onQuickOption={submit}
        onUseTomorrow={tomorrow => {
          setDue(tomorrow)
          submit(tomorrow)
        }}
      />
      <Reveal cue={isTooLate || note}>
        {isTooLate ? (
          <SkipOrEdit commitment={asked} format={format} navigation={navigation} />
        ) : (
          <Hint>{note}</Hint>
        )}
      </Reveal>
    </AnswerSheet>
  )
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s } })

export default withOpenCommitment(RescheduleSheet)
