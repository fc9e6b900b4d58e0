import { StyleSheet, View } from 'react-native'
import { Text, TouchableRipple, useTheme } from 'react-native-paper'
import { iconSize, radius, space, TOUCH_TARGET } from '../theme/tokens'
import Icon from './Icon'

/** One of a few options side by side, with `caption` as a second line. */
export default function Choice({ label, caption, isChosen, style, role = 'button', ...props }) {
  const { colors } = useTheme()
  const color = isChosen ? colors.onSecondaryContainer : colors.onSurface
  const look = isChosen
    ? { backgroundColor: colors.secondaryContainer, borderColor: colors.primary }
    : { borderColor: colors.outline }
  return (
    <TouchableRipple
      role={role}
      aria-checked={role === 'radio' ? isChosen : undefined}
      borderless
      style={[styles.choice, look, style]}
      {...props}
    >
      <View style={styles.content}>
        <View style={styles.line}>
          {isChosen && role === 'radio' && <Icon name='check' size={iconSize.small} color={color} />}
          <Text variant='labelLarge' style={[styles.label, { color }]}>
            {label}
          </Text>
        </View>
        {caption && (
          <Text variant='bodySmall' style={{ color: isChosen ? color : colors.onSurfaceVariant }}>
            {caption}
          </Text>
        )}
      </View>
    </TouchableRipple>
  )
}

const styles = StyleSheet.create({
  choice: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.chip,
  },
  content: { alignItems: 'center', padding: space.s },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  label: { flexShrink: 1, textAlign: 'center' },
})
