import { StyleSheet, View } from 'react-native'
import { ActivityIndicator, Text, TouchableRipple, useTheme } from 'react-native-paper'
import { iconSize, space, TOUCH_TARGET } from '../theme/tokens'
import Hint from './Hint'
import Icon from './Icon'

const MIN_WIDTH = 64

// The theme's colour roles for each of Material's kinds of button.
const MODES = {
  text: { ink: 'primary' },
  outlined: { ink: 'primary', border: 'outline' },
  contained: { ink: 'onPrimary', fill: 'primary' },
  'contained-tonal': { ink: 'onSecondaryContainer', fill: 'secondaryContainer' },
}

function disabledLook({ fill, border }) {
  return { ink: 'onSurfaceDisabled', fill: fill && 'surfaceDisabled', border: border && 'surfaceDisabled' }
}

/**
 * Material's button, tall enough for a thumb, with an optional `caption` under its label.
 * Paper's own button cuts its label off after one line, which large text on a narrow phone soon fills.
 */
export default function Button({
  mode = 'text',
  icon,
  caption,
  loading,
  disabled,
  compact,
  textColor,
  maxFontSizeMultiplier,
  style,
  children,
  ...props
}) {
  const { colors } = useTheme()
  const { ink, fill, border } = disabled ? disabledLook(MODES[mode]) : MODES[mode]
  const color = (!disabled && textColor) || colors[ink]
  const ground = { backgroundColor: colors[fill], borderColor: colors[border], borderWidth: border ? 1 : 0 }
  const paddingHorizontal = compact ? space.s : mode === 'text' ? space.m : space.xl
  return (
    <TouchableRipple
      role='button'
      borderless
      disabled={disabled}
      style={[styles.button, ground, !compact && styles.wide, style]}
      {...props}
    >
      <View style={[styles.content, { paddingHorizontal }]}>
        {loading ? (
          <ActivityIndicator size={iconSize.medium} color={color} />
        ) : (
          icon && <Icon name={icon} size={iconSize.medium} color={color} />
        )}
        <View style={styles.words}>
          <Text
            variant='labelLarge'
            selectable={false}
            maxFontSizeMultiplier={maxFontSizeMultiplier}
            style={[styles.text, { color }]}
          >
            {children}
          </Text>
          <Hint variant='bodySmall' style={styles.text}>
            {caption}
          </Hint>
        </View>
      </View>
    </TouchableRipple>
  )
}

const styles = StyleSheet.create({
  button: { maxWidth: '100%', justifyContent: 'center', borderRadius: TOUCH_TARGET / 2 },
  wide: { minWidth: MIN_WIDTH },
  content: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    paddingVertical: space.s,
  },
  words: { flexShrink: 1 },
  text: { textAlign: 'center' },
})
