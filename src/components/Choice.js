import { StyleSheet, View } from 'react-native'
import { Text, TouchableRipple, useTheme } from 'react-native-paper'
import { iconSize, radius, space, TOUCH_TARGET } from '../theme/tokens'
import Icon from './Icon'

function colorsOf(colors, isChosen, isRadio) {
  if (!isChosen)
    return { border: colors.outline, text: colors.onSurface, captionText: colors.onSurfaceVariant }
  return isRadio
    ? { background: colors.secondaryContainer, border: colors.primary, text: colors.onSecondaryContainer }
    : { background: colors.primary, border: colors.primary, text: colors.onPrimary }
}

/**
 * One of a few options, with `caption` as a second line.
 * Paper's chips and segmented buttons hold one line, and do not tell a browser which is chosen.
 */
export default function Choice({ label, caption, isChosen, style, role = 'button', ...props }) {
  const isRadio = role === 'radio'
  const { background, border, text, captionText = text } = colorsOf(useTheme().colors, isChosen, isRadio)
  const state = isRadio
    ? { 'aria-checked': isChosen }
    : { 'aria-pressed': isChosen, accessibilityState: { selected: isChosen } }
  return (
    <TouchableRipple
      role={role}
      borderless
      style={[styles.choice, { backgroundColor: background, borderColor: border }, style]}
      {...state}
      {...props}
    >
      <View style={styles.content}>
        {isRadio && isChosen && <Icon name='check' size={iconSize.small} color={text} />}
        <View style={styles.words}>
          <Text variant='labelLarge' style={[styles.centred, { color: text }]}>
            {label}
          </Text>
          {caption && (
            <Text variant='bodySmall' style={[styles.centred, { color: captionText }]}>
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
    minWidth: TOUCH_TARGET,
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
  words: { flexShrink: 1 },
  centred: { textAlign: 'center' },
})
