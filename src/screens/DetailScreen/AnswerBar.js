import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text, TouchableRipple, useTheme } from 'react-native-paper'
import { ANSWERS } from '../../components/answers'
import Icon from '../../components/Icon'
import { DOUBLE_TAP_MS } from '../../domain/lifecycle'
import { radius, space } from '../../theme/tokens'

export default function AnswerBar({ isShown, onAnswer }) {
  const { t } = useTranslation()
  const { colors } = useTheme()

  // It stays a moment after an outcome, or Undo would drop under the second half of a double tap.
  const [wasShown, setWasShown] = useState(isShown)
  useEffect(() => {
    const timer = setTimeout(() => setWasShown(isShown), isShown ? 0 : DOUBLE_TAP_MS)
    return () => clearTimeout(timer)
  }, [isShown])
  if (!isShown && !wasShown) return null

  return (
    <View
      aria-hidden={!isShown}
      style={[styles.bar, { borderColor: colors.outlineVariant }, !isShown && styles.leaving]}
    >
      {ANSWERS.map(({ type, icon }) => {
        const isMain = type === 'done'
        const color = isMain ? colors.onPrimary : colors.primary
        return (
          <TouchableRipple
            key={type}
            role='button'
            borderless
            disabled={!isShown}
            onPress={() => onAnswer({ type })}
            style={[styles.button, isMain && { backgroundColor: colors.primary }]}
          >
            <View style={styles.content}>
              <Icon name={icon} color={color} />
              <Text variant='labelLarge' style={{ color }}>
                {t(`answer.${type}`)}
              </Text>
            </View>
          </TouchableRipple>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', padding: space.s, borderTopWidth: 1 },
  leaving: { opacity: 0.4 },
  button: { flexGrow: 1, minWidth: '22%', borderRadius: radius.card },
  content: { alignItems: 'center', paddingVertical: space.xs, paddingHorizontal: space.s, gap: space.xxs },
})
