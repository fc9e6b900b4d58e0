import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import Button from '../../../components/Button'
import Hint from '../../../components/Hint'
import MomentField from '../../../components/MomentField'
import { ON_TIME } from '../../../domain/commitment/state'
import { toIso } from '../../../domain/time'
import { space } from '../../../theme/tokens'
import { describeDoneTimeProblem } from './describeOutcome'

const OutlinedButton = ({ color, ...props }) => <Button mode='outlined' textColor={color} {...props} />

function DoneTimePicker({ commitment, outcome, color, format, onSave, onClose }) {
  const { t } = useTranslation()
  const [time, setTime] = useState(format.local(outcome.at))
  const doneAt = time && toIso(time.toMillis())
  const problem = doneAt && describeDoneTimeProblem(doneAt, commitment, outcome, format)
  return (
    <>
      <MomentField
        label={t('outcome.doneAt')}
        value={time}
        format={format}
        isError={Boolean(problem)}
        onChange={setTime}
      />
      <Hint isError>{problem}</Hint>
      <View style={styles.buttons}>
        <OutlinedButton color={color} disabled={!doneAt || Boolean(problem)} onPress={() => onSave(doneAt)}>
          {t('common.save')}
        </OutlinedButton>
        <Button textColor={color} onPress={onClose}>
          {t('common.close')}
        </Button>
      </View>
    </>
  )
}

/** Asks "When did you do it?" about an `outcome`. `onAnswer` gets ON_TIME, or the time that the user picked. */
export default function DoneTimeQuestion({ onAnswer, ...props }) {
  const { t } = useTranslation()
  const [isPicking, setIsPicking] = useState(false)
  const { color } = props
  return (
    <>
      <Text variant='titleSmall' style={color && { color }}>
        {t('outcome.question')}
      </Text>
      {isPicking ? (
        <DoneTimePicker {...props} onSave={onAnswer} onClose={() => setIsPicking(false)} />
      ) : (
        <View style={styles.buttons}>
          <OutlinedButton color={color} onPress={() => onAnswer(ON_TIME)}>
            {t('outcome.sayOnTime')}
          </OutlinedButton>
          <OutlinedButton color={color} onPress={() => setIsPicking(true)}>
            {t('outcome.pickTime')}
          </OutlinedButton>
        </View>
      )}
    </>
  )
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s } })
