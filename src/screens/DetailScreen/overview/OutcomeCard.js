import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text, useTheme } from 'react-native-paper'
import Button from '../../../components/Button'
import Heading from '../../../components/Heading'
import Hint from '../../../components/Hint'
import IconButton from '../../../components/IconButton'
import MomentField from '../../../components/MomentField'
import TintedCard from '../../../components/TintedCard'
import { ON_TIME } from '../../../domain/commitment/lifecycle'
import { toIso, toMs } from '../../../domain/time'
import { space } from '../../../theme/tokens'
import { describeOutcome } from './describeCommitment'

const Pill = ({ color, ...props }) => <Button mode='outlined' textColor={color} {...props} />

function DeedPicker({ commitment: { doneAt, resolvedAt }, color, format, onSave, onClose }) {
  const { t } = useTranslation()
  const [time, setTime] = useState(format.local(doneAt && doneAt !== ON_TIME ? doneAt : resolvedAt))
  const isTooLate = time?.toMillis() > toMs(resolvedAt)
  return (
    <>
      <MomentField
        label={t('outcome.doneAt')}
        value={time}
        format={format}
        isError={isTooLate}
        onChange={setTime}
      />
      <Hint isError>{isTooLate && t('outcome.tooLate', { when: format.moment(resolvedAt) })}</Hint>
      <View style={styles.buttons}>
        <Pill color={color} disabled={!time || isTooLate} onPress={() => onSave(toIso(time.toMillis()))}>
          {t('common.save')}
        </Pill>
        <Button textColor={color} onPress={onClose}>
          {t('common.close')}
        </Button>
      </View>
    </>
  )
}

/** How it ended. Where the tap does not tell when it was done, the card asks, and the answer can be corrected. */
export default function OutcomeCard({ commitment, summary, format, onDate }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  // null, 'asking' or 'picking'
  const [step, setStep] = useState(null)
  const isDone = commitment.state === 'done'
  const color = isDone ? colors.onAccentContainer : colors.onSurface
  const { headline, figures, isDatable } = describeOutcome(commitment, summary, format)
  const isAsking = isDatable && (step !== null || !commitment.doneAt)

  function date(doneAt) {
    onDate(doneAt)
    setStep(null)
  }

  return (
    <TintedCard tint={isDone ? 'accentContainer' : 'surfaceVariant'}>
      <View style={styles.top}>
        <View style={styles.words}>
          <Heading style={{ color }}>{headline}</Heading>
          <Hint style={{ color }}>{figures}</Hint>
        </View>
        {commitment.doneAt && step !== 'picking' && (
          <View style={styles.correct}>
            <IconButton
              icon={isAsking ? 'close' : 'pencil-outline'}
              label={t(isAsking ? 'common.close' : 'outcome.correct')}
              color={color}
              onPress={() => setStep(isAsking ? null : 'asking')}
            />
          </View>
        )}
      </View>
      {isAsking && (
        <Text variant='titleSmall' style={{ color }}>
          {t('outcome.question')}
        </Text>
      )}
      {isAsking && step === 'picking' && (
        <DeedPicker
          commitment={commitment}
          color={color}
          format={format}
          onSave={date}
          onClose={() => setStep(null)}
        />
      )}
      {isAsking && step !== 'picking' && (
        <View style={styles.buttons}>
          <Pill color={color} onPress={() => date(ON_TIME)}>
            {t('outcome.sayOnTime')}
          </Pill>
          <Pill color={color} onPress={() => setStep('picking')}>
            {t('outcome.pickTime')}
          </Pill>
        </View>
      )}
    </TintedCard>
  )
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 },
  correct: { marginVertical: -space.xs, marginRight: -space.s },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
})
