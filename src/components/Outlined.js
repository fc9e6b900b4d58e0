import { StyleSheet, View } from 'react-native'
import { Text, useTheme } from 'react-native-paper'
import { radius, space } from '../theme/tokens'
import Icon from './Icon'

// These sizes match Paper's text field, so that both kinds of field line up in a form.
const HEIGHT = 50
const LABEL_ROOM = 6

/**
 * Draws a text field's outline and label around another kind of control. The label sits in a gap of the outline, so it
 * needs no background. The control must give a screen reader its label itself.
 */
export default function Outlined({ label, isError, isActive, children }) {
  const { colors } = useTheme()
  const accent = (isError && colors.error) || (isActive && colors.primary)
  const width = accent ? 2 : 1
  const under = { borderColor: accent || colors.outline, borderBottomWidth: width }
  const around = { ...under, borderTopWidth: width }
  return (
    <View style={styles.field}>
      {children}
      <View aria-hidden style={styles.outline}>
        <View style={[styles.start, around, { borderLeftWidth: width }]} />
        <View style={[styles.gap, under]}>
          <Text
            variant='bodySmall'
            numberOfLines={1}
            maxFontSizeMultiplier={1.5}
            style={[styles.label, { color: accent || colors.onSurfaceVariant }]}
          >
            {label}
          </Text>
        </View>
        <View style={[styles.end, around, { borderRightWidth: width }]} />
      </View>
    </View>
  )
}

/** What such a field shows: its value, or a prompt, and an icon. */
export function FieldValue({ text, isPrompt, icon, style, ...props }) {
  const { colors } = useTheme()
  const color = isPrompt ? colors.onSurfaceVariant : colors.onSurface
  return (
    <View style={[styles.value, style]} {...props}>
      <Text variant='bodyLarge' style={[styles.text, { color }]}>
        {text}
      </Text>
      <Icon name={icon} color={colors.onSurfaceVariant} />
    </View>
  )
}

const styles = StyleSheet.create({
  field: { marginTop: LABEL_ROOM },
  outline: { ...StyleSheet.absoluteFill, flexDirection: 'row', pointerEvents: 'none' },
  start: {
    width: space.m,
    borderTopLeftRadius: radius.chip,
    borderBottomLeftRadius: radius.chip,
  },
  gap: { flexShrink: 1 },
  label: { paddingHorizontal: space.xs, transform: [{ translateY: '-50%' }] },
  end: {
    flexGrow: 1,
    minWidth: space.m,
    borderTopRightRadius: radius.chip,
    borderBottomRightRadius: radius.chip,
  },
  value: {
    minHeight: HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
  },
  text: { flex: 1 },
})
