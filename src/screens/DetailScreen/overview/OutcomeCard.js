import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import Heading from '../../../components/Heading'
import Hint from '../../../components/Hint'
import IconButton from '../../../components/IconButton'
import TintedCard from '../../../components/TintedCard'
import { space } from '../../../theme/tokens'
import { describeResolved } from './describeOutcome'
import DoneTimeQuestion from './DoneTimeQuestion'

/** How a commitment ended. Where the tap does not tell when it was done, the card asks, and takes a correction. */
export default function OutcomeCard({ commitment, summary, format, onSetDoneTime }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const [isCorrecting, setIsCorrecting] = useState(false)
  const isDone = commitment.state === 'done'
  const color = isDone ? colors.onAccentContainer : colors.onSurface
  const { headline, lines, outcome } = describeResolved(commitment, summary, format)
  const isAsking = outcome?.canSetDoneTime && (isCorrecting || !outcome.doneAt)

  function answer(doneAt) {
    onSetDoneTime(doneAt)
    setIsCorrecting(false)
  }

  return (
    <TintedCard tint={isDone ? 'accentContainer' : 'surfaceVariant'}>
      <View style={styles.top}>
        <View style={styles.words}>
          <Heading style={{ color }}>{headline}</Heading>
          {lines.map(line => (
            <Hint key={line} style={{ color }}>
              {line}
            </Hint>
          ))}
        </View>
        {outcome?.doneAt && (
          <View style={styles.correct}>
            <IconButton
              icon={isCorrecting ? 'close' : 'pencil-outline'}
              label={t(isCorrecting ? 'outcome.keepTime' : 'outcome.correct')}
              color={color}
              onPress={() => setIsCorrecting(!isCorrecting)}
            />
          </View>
        )}
      </View>
      {isAsking && (
        <DoneTimeQuestion
          commitment={commitment}
          outcome={outcome}
          color={color}
          format={format}
          onAnswer={answer}
        />
      )}
    </TintedCard>
  )
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 },
  correct: { marginVertical: -space.xs, marginRight: -space.s },
})
