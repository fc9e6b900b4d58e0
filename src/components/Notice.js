import { Platform, StyleSheet, View } from 'react-native'
import { Banner, useTheme } from 'react-native-paper'
import { iconSize, space, TOUCH_TARGET } from '../theme/tokens'
import Hint from './Hint'
import Icon from './Icon'
import { useAnnouncement } from './useAnnouncement'

/** A strip under the app bar. A warning is read out when it appears, and can have an `action`. */
export default function Notice({ icon, text, isWarning, action, onAction }) {
  const { colors } = useTheme()
  // Android reads out Paper's live region, which iOS does not have.
  useAnnouncement(isWarning && Platform.OS === 'ios' && text)
  const color = isWarning ? colors.caution : colors.onSurfaceVariant
  const drawIcon = () => <Icon name={icon} size={iconSize.medium} color={color} />

  if (!isWarning) {
    return (
      <View style={[styles.strip, { backgroundColor: colors.surface }]}>
        {drawIcon()}
        <Hint style={styles.words}>{text}</Hint>
      </View>
    )
  }
  return (
    <Banner
      visible
      elevation={0}
      icon={drawIcon}
      actions={onAction ? [{ label: action, onPress: onAction, contentStyle: styles.action }] : []}
      theme={{ colors: { onSurface: color, primary: color } }}
      style={{ backgroundColor: colors.cautionContainer }}
    >
      {text}
    </Banner>
  )
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
  },
  words: { flex: 1 },
  action: { minHeight: TOUCH_TARGET },
})
