import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text, TouchableRipple, useTheme } from 'react-native-paper'
import { useSelector } from 'react-redux'
import Hint from '../../components/Hint'
import { freeNotYetsLeft } from '../../domain/commitment/limits'
import { alertAfterNotYet } from '../../domain/schedule/nextAlert'
import { dotted } from '../../i18n/phrases'
import { selectHasPro } from '../../redux/EntitlementSlice'
import { selectFormat, selectScheduleContext } from '../../redux/selectors'
import { radius, space } from '../../theme/tokens'

function useConsequence(commitment) {
  const { t } = useTranslation()
  const format = useSelector(selectFormat)
  const scheduleContext = useSelector(selectScheduleContext)
  const left = useSelector(selectHasPro) ? null : freeNotYetsLeft(commitment)
  if (left === 0) return t('checkIn.noneLeft')

  const { kind, at, inAppOnly } = alertAfterNotYet(commitment, scheduleContext)
  const when = format.isToday(at) ? t('checkIn.atTime', { time: format.time(at) }) : format.when(at)
  const asks = inAppOnly ? 'checkIn.asksInApp' : 'checkIn.asks'
  return dotted(
    t(kind === 'reminder' ? 'checkIn.reminds' : asks, { when }),
    left && t('checkIn.left', { left }),
  )
}

/** An outlined button with a second line, which Paper's has no room for: what the answer will do. */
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
