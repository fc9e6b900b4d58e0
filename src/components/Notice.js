import { StyleSheet, View } from 'react-native'
import { Text, useTheme } from 'react-native-paper'
import { iconSize, space } from '../theme/tokens'
import Button from './Button'
import Icon from './Icon'
import { useAnnouncement } from './useAnnouncement'

/** A strip under the app bar. */
export default function Notice({ icon, text, isWarning, action, onAction }) {
  const { colors } = useTheme()
  useAnnouncement(isWarning && text)
  const color = isWarning ? colors.caution : colors.onSurfaceVariant
  return (
    <View style={[styles.strip, { backgroundColor: isWarning ? colors.cautionContainer : colors.surface }]}>
      <View style={styles.message}>
        <Icon name={icon} size={iconSize.medium} color={color} />
        <Text variant='bodyMedium' role={isWarning ? 'alert' : undefined} style={[styles.text, { color }]}>
          {text}
        </Text>
      </View>
      {onAction && (
        <Button textColor={color} onPress={onAction} labelStyle={styles.link}>
          {action}
        </Button>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: space.l,
  },
  message: {
    flexGrow: 1,
    flexBasis: 200,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingVertical: space.m,
  },
  text: { flex: 1 },
  link: { textDecorationLine: 'underline' },
})
