import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import Icon from '../../components/Icon'
import { iconSize } from '../../theme/tokens'

export const BADGE_SIZE = 32
const SMALL_SIZE = 22

const BLUE = { fill: 'primaryContainer', ink: 'primary' }
const GREY = { fill: 'surfaceVariant', ink: 'onSurfaceVariant' }
const AHEAD = { fill: 'page', ink: 'primary', border: 'dashed' }

// Every look has an icon of its own, so that no state is told by colour alone.
const LOOKS = {
  created: { icon: 'flag-outline', ...BLUE },
  checkin_sent: { icon: 'bell-ring-outline', ...BLUE },
  note: { icon: 'note-text-outline', ...GREY },
  done: { icon: 'check', fill: 'accent', ink: 'onAccent' },
  not_yet: { icon: 'clock-outline', fill: 'cautionContainer', ink: 'caution' },
  rescheduled: { icon: 'calendar-arrow-right', ...BLUE },
  cancelled: { icon: 'cancel', fill: 'onSurfaceVariant', ink: 'page' },
  stopped: { icon: 'stop', fill: 'onSurfaceVariant', ink: 'page' },
  skipped: { icon: 'debug-step-over', ...GREY },
  paused: { icon: 'pause', ...GREY },
  edited: { icon: 'pencil-outline', ...GREY },
  reopened: { icon: 'restore', ...BLUE },
  noAnswer: { icon: 'help', fill: 'page', ink: 'onSurfaceVariant', border: 'dashed' },
  open: { icon: 'bell-outline', fill: 'page', ink: 'primary', border: 'solid' },
  needsYou: { icon: 'bell-ring', fill: 'primary', ink: 'onPrimary' },
  next: { icon: 'bell-outline', ...AHEAD },
  nextHeld: { icon: 'weather-night', ...AHEAD },
  nextInApp: { icon: 'bell-off-outline', ...AHEAD },
}

/** The round symbol of a timeline entry or of a round. A small one belongs to the larger one above it. */
export default function Badge({ look, isSmall }) {
  const { colors } = useTheme()
  const { icon, fill, ink, border } = LOOKS[look]
  const size = isSmall ? SMALL_SIZE : BADGE_SIZE
  const shape = { width: size, height: size, top: (BADGE_SIZE - size) / 2, backgroundColor: colors[fill] }
  const outline = border && { borderWidth: 1.5, borderStyle: border, borderColor: colors[ink] }
  return (
    <View style={[styles.badge, shape, outline]}>
      <Icon name={icon} size={isSmall ? iconSize.small - 2 : iconSize.medium} color={colors[ink]} />
    </View>
  )
}

const styles = StyleSheet.create({
  badge: { borderRadius: BADGE_SIZE / 2, alignItems: 'center', justifyContent: 'center' },
})
