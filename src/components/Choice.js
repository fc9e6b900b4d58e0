import { StyleSheet, View } from 'react-native'
import { Text, TouchableRipple, useTheme } from 'react-native-paper'
import { iconSize, radius, space, TOUCH_TARGET } from '../theme/tokens'
import Icon from './Icon'

/** An option's ground and the colours of its two lines. `isSuggested` marks one that is offered and not yet taken. */
function lookOf(colors, { isChosen, isRadio, isSuggested }) {
  if (isChosen && !isRadio) return { ground: colors.primary, line: colors.primary, ink: colors.onPrimary }
  if (!isChosen && !isSuggested)
    return { line: colors.outline, ink: colors.onSurface, soft: colors.onSurfaceVariant }
  return { ground: colors.secondaryContainer, line: colors.primary, ink: colors.onSecondaryContainer }
}

/**
 * One of a few options, with `caption` as a second line. With an `icon` it is the suggestion, and fills a row.
 * Paper's chips and segmented buttons hold one line, and do not tell a browser which is chosen.
 */
export default function Choice({ label, caption, icon, isChosen, style, role = 'button', ...props }) {
  const { colors } = useTheme()
  const isRadio = role === 'radio'
  const { ground, line, ink, soft = ink } = lookOf(colors, { isChosen, isRadio, isSuggested: Boolean(icon) })
  const state = isRadio
    ? { 'aria-checked': isChosen }
    : { 'aria-pressed': isChosen, accessibilityState: { selected: isChosen } }
  return (
    <TouchableRipple
      role={role}
      borderless
      style={[styles.choice, { backgroundColor: ground, borderColor: line }, style]}
      {...state}
      {...props}
    >
      <View style={[styles.content, icon && styles.suggestion]}>
        {icon && <Icon name={isChosen ? 'check' : icon} color={ink} />}
        {isRadio && isChosen && <Icon name='check' size={iconSize.small} color={ink} />}
        <View style={styles.words}>
          <Text
            variant={icon ? 'titleMedium' : 'labelLarge'}
            style={[!icon && styles.centred, { color: ink }]}
          >
            {label}
          </Text>
          {caption && (
            <Text variant='bodySmall' style={[!icon && styles.centred, { color: soft }]}>
              {caption}
            </Text>
          )}
        </View>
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
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.s,
  },
  suggestion: { justifyContent: 'flex-start', gap: space.m, paddingHorizontal: space.m },
  words: { flexShrink: 1 },
  centred: { textAlign: 'center' },
})
