import { StyleSheet, View } from 'react-native'
import { Text, useTheme } from 'react-native-paper'
import { radius, space } from '../theme/tokens'
import Icon from './Icon'

// The measures of Paper's text field, so that fields of both kinds stand evenly.
const HEIGHT = 50
const LABEL_ROOM = 6

/**
 * The outline and label of a text field, around a control that is none. The label stands in a gap of the line, so it
 * needs no ground of its own. The control says its label to a screen reader itself.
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
