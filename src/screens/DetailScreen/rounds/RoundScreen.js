import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { useSelector } from 'react-redux'
import Button from '../../../components/Button'
import Hint from '../../../components/Hint'
import Sheet from '../../../components/Sheet'
import { choicesForRound } from '../../../domain/history/roundActions'
import { selectFormat, selectScheduleContext } from '../../../redux/selectors'
import { space } from '../../../theme/tokens'
import { useAnswer } from '../../shared/useAnswer'
import { withCommitment } from '../../shared/withCommitment'
import Badge from '../Badge'
import DoneTimeQuestion from '../overview/DoneTimeQuestion'
import { dateOfRound, describeRound } from './describeRound'

const CHOICES = {
  done: { label: 'rounds.markDone', icon: 'check' },
  skip: { label: 'rounds.markSkipped', icon: 'debug-step-over' },
  reopen: { label: 'rounds.reopen', icon: 'restore' },
  endPause: { label: 'rounds.endPause', icon: 'play' },
}

/** A sheet about one round, where it is answered, corrected or reopened. */
function RoundScreen({ commitment, navigation, route }) {
  const { t } = useTranslation()
  const { id } = commitment
  const format = useSelector(selectFormat)
  const scheduleContext = useSelector(selectScheduleContext)
  const answer = useAnswer(id)
  const leave = () => navigation.goBack()
  // The sheet keeps what it showed on arrival, since an answer changes the round while the sheet fades.
  const [offer] = useState(() => choicesForRound(commitment, route.params.round, scheduleContext))

  // A link can name a date that is no round.
  useEffect(() => {
    if (!offer) navigation.popTo('Detail', { id })
  }, [offer, navigation, id])
  if (!offer) return null

  const { round, choices } = offer
  const { look, title, detail } = describeRound(round, format)
  const isInPause = Boolean(round.answer?.lastRound)

  function choose(action) {
    if (!navigation.isFocused()) return
    leave()
    answer(action)
  }

  const footer = choices.map(({ name, action }) => (
    <Button
      key={name}
      mode={name === 'endPause' || (name === 'done' && !round.answer) ? 'contained' : 'outlined'}
      icon={CHOICES[name].icon}
      onPress={() => choose(action)}
    >
      {t(CHOICES[name].label, { date: format.exactDay(dateOfRound(action.round)) })}
    </Button>
  ))

  return (
    <Sheet title={title} onClose={leave} footer={footer}>
      <View style={styles.status}>
        <Badge look={look} />
        <View style={styles.words}>
          <Text variant='bodyLarge'>{detail}</Text>
          <Hint>{isInPause && t('rounds.inPause')}</Hint>
        </View>
      </View>
      {round.outcome?.canSetDoneTime && (
        <DoneTimeQuestion
          commitment={commitment}
          outcome={round.outcome}
          format={format}
          onAnswer={doneAt => choose({ type: 'set_done_time', round: round.id, doneAt })}
        />
      )}
    </Sheet>
  )
}

export default withCommitment(RoundScreen)

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  words: { flex: 1 },
})
