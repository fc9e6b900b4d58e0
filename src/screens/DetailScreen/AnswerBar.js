import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text, TouchableRipple, useTheme } from 'react-native-paper'
import Icon from '../../components/Icon'
import { radius, space } from '../../theme/tokens'

const ANSWERS = [
  { type: 'done', label: 'answer.done', icon: 'check' },
  { type: 'not_yet', label: 'answer.not_yet', icon: 'clock-outline' },
  { type: 'reschedule', label: 'answer.reschedule', icon: 'calendar-arrow-right' },
]
const CANCEL = { type: 'cancel', label: 'answer.cancel', icon: 'cancel' }
const SKIP = { type: 'skip', label: 'answer.skip', icon: 'debug-step-over' }

export default function AnswerBar({ isRepeating, onAnswer }) {
  const { t } = useTranslation()
  const { colors } = useTheme()

  return (
    <View style={[styles.bar, { borderColor: colors.outlineVariant }]}>
      {[...ANSWERS, isRepeating ? SKIP : CANCEL].map(({ type, label, icon }) => {
        const isMain = type === 'done'
        const color = isMain ? colors.onPrimary : colors.primary
        return (
          <TouchableRipple
            key={type}
            role='button'
            borderless
            onPress={() => onAnswer({ type })}
            style={[styles.button, isMain && { backgroundColor: colors.primary }]}
          >
            <View style={styles.content}>
              <Icon name={icon} color={color} />
              <Text variant='labelLarge' style={{ color }}>
                {t(label)}
              </Text>
            </View>
          </TouchableRipple>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.xs, padding: space.s, borderTopWidth: 1 },
  button: { flexGrow: 1, minWidth: '22%', borderRadius: radius.card },
  content: { alignItems: 'center', paddingVertical: space.xs, paddingHorizontal: space.s, gap: space.xxs },
})
