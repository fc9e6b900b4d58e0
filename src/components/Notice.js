import { Platform, StyleSheet } from 'react-native'
import { Banner, List, useTheme } from 'react-native-paper'
import { iconSize, space, TOUCH_TARGET } from '../theme/tokens'
import Icon from './Icon'
import { useAnnouncement } from './useAnnouncement'

/** A strip under the app bar. A warning is read out when it appears, and can have an `action`. */
export default function Notice({ icon, text, isWarning, action, onAction }) {
  const { colors, fonts } = useTheme()
  // Android reads out Paper's live region, which iOS does not have.
  useAnnouncement(isWarning && Platform.OS === 'ios' && text)
  const color = isWarning ? colors.caution : colors.onSurfaceVariant
  const drawIcon = style => <Icon name={icon} size={iconSize.medium} color={color} style={style} />

  if (!isWarning) {
    return (
      <List.Item
        title={text}
        titleNumberOfLines={0}
        titleStyle={[fonts.bodyMedium, { color }]}
        left={({ style }) => drawIcon(style)}
        style={[styles.strip, { backgroundColor: colors.surface }]}
      />
    )
  }
  return (
    <Banner
      visible
      elevation={0}
      icon={() => drawIcon()}
      actions={onAction ? [{ label: action, onPress: onAction, contentStyle: styles.action }] : []}
      theme={{ colors: { onSurface: color, primary: color } }}
      style={{ backgroundColor: colors.cautionContainer }}
    >
      {text}
    </Banner>
  )
}

const styles = StyleSheet.create({
  strip: { paddingVertical: space.xs },
  action: { minHeight: TOUCH_TARGET },
})
