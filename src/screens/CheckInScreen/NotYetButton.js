import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text, TouchableRipple, useTheme } from 'react-native-paper'
import { useSelector } from 'react-redux'
import Hint from '../../components/Hint'
import { alertAfterNotYet } from '../../domain/schedule/nextAlert'
import { dotted } from '../../i18n/phrases'
import { selectFormat, selectFreeNotYets, selectScheduleContext } from '../../redux/selectors'
import { radius, space } from '../../theme/tokens'

function useConsequence(commitment) {
  const { t } = useTranslation()
  const format = useSelector(selectFormat)
  const scheduleContext = useSelector(selectScheduleContext)
  const left = useSelector(state => selectFreeNotYets(state, commitment))
  if (left === 0) return t('checkIn.noneLeft')

  const { kind, about, at, inAppOnly } = alertAfterNotYet(commitment, scheduleContext)
  const when = format.isToday(at) ? t('checkIn.atTime', { time: format.time(at) }) : format.when(at)
  if (about === 'nextRound') return t('askLater.nextRoundAsks', { when })
  const asks = inAppOnly ? 'checkIn.asksInApp' : 'checkIn.asks'
  return dotted(
    t(kind === 'reminder' ? 'checkIn.reminds' : asks, { when }),
    left && t('checkIn.left', { left }),
  )
}

/** Not yet, with a second line that says what it will do. Paper's button has room for only one line. */
export default function NotYetButton({ commitment, onPress }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const consequence = useConsequence(commitment)
  return (
    <TouchableRipple
      role='button'
      borderless
      onPress={onPress}
      style={[styles.button, { borderColor: colors.outline }]}
    >
      <View>
        <Text variant='labelLarge' style={[styles.text, { color: colors.primary }]}>
          {t('answer.not_yet')}
        </Text>
        <Hint variant='bodySmall' style={styles.text}>
          {consequence}
        </Hint>
      </View>
    </TouchableRipple>
  )
}

const styles = StyleSheet.create({
  button: {
    borderWidth: 1,
    borderRadius: radius.sheet + space.xs,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
  },
  text: { textAlign: 'center' },
})
