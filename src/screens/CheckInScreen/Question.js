import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { useSelector } from 'react-redux'
import Button from '../../components/Button'
import { unansweredRoundInWords } from '../../components/CommitmentList/describeRow'
import Heading from '../../components/Heading'
import Hint from '../../components/Hint'
import StatusChips from '../../components/StatusChips'
import TintedCard from '../../components/TintedCard'
import { eventsOfRound } from '../../domain/commitment/events'
import { isRepeating } from '../../domain/commitment/state'
import { dotted, questionFor } from '../../i18n/phrases'
import { presentRepeatInWords } from '../../i18n/repeatPhrases'
import { selectFormat } from '../../redux/selectors'
import { radius, space } from '../../theme/tokens'

const LONG_QUESTION = 60

/**
 * The question, with what helps to answer it: when it is due, who it is for, and the latest note.
 * `presentRound` is given when the question is about a round that has passed.
 */
export default function Question({ commitment, presentRound, onDetails }) {
  const { t } = useTranslation()
  const format = useSelector(selectFormat)
  const { title, forWhom, dueDay } = commitment
  const question = questionFor(title)
  const noted = eventsOfRound(commitment).findLast(({ note }) => note)
  return (
    <View style={styles.question}>
      <Heading
        maxFontSizeMultiplier={1.5}
        variant={question.length > LONG_QUESTION ? 'titleLarge' : 'headlineMedium'}
      >
        {question}
      </Heading>
      <Hint variant='bodyLarge'>
        {dotted(
          // A whole day is named by its date, or the line would say the same as the chip.
          t('due.at', { when: dueDay ? format.exact(commitment) : format.when(commitment) }),
          forWhom && t('common.forWhom', { name: forWhom }),
        )}
      </Hint>
      {isRepeating(commitment) && (
        <Hint>
          {presentRound
            ? t('checkIn.roundPassed', { when: format.when(presentRound) })
            : dotted(presentRepeatInWords(commitment, format), unansweredRoundInWords(commitment, format))}
        </Hint>
      )}
      {!presentRound && <StatusChips hidesState commitment={commitment} format={format} />}
      {noted && (
        <TintedCard tint='surfaceVariant' style={styles.note}>
          <Hint variant='bodySmall'>
            {t(noted.via === 'ai_reply' ? 'checkIn.reply' : 'checkIn.note', { day: format.day(noted.at) })}
          </Hint>
          <Text variant='bodyMedium' numberOfLines={3}>
            {noted.note}
          </Text>
        </TintedCard>
      )}
      <Button onPress={onDetails} style={styles.details}>
        {t('checkIn.details')}
      </Button>
    </View>
  )
}

const styles = StyleSheet.create({
  question: { flexGrow: 1, gap: space.s },
  note: {
    marginTop: space.xs,
    borderRadius: radius.chip,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    gap: space.xxs,
  },
  // The negative margin lines the button's label up with the text above.
  details: { alignSelf: 'flex-start', marginLeft: -space.m, marginVertical: -space.xs },
})
