import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text, TouchableRipple, useTheme } from 'react-native-paper'
import { ANSWERS } from '../../components/answers'
import Icon from '../../components/Icon'
import { radius, space } from '../../theme/tokens'

export default function AnswerBar({ onAnswer }) {
  const { t } = useTranslation()
  const { colors } = useTheme()

  return (
    <View style={[styles.bar, { borderColor: colors.outlineVariant }]}>
      {ANSWERS.map(({ type, icon }) => {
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
  bar: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.xs, padding: space.s, borderTopWidth: 1 },
  button: { flexGrow: 1, minWidth: '22%', borderRadius: radius.card },
  content: { alignItems: 'center', paddingVertical: space.xs, paddingHorizontal: space.s, gap: space.xxs },
})
