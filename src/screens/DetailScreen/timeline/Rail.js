import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import Heading from '../../../components/Heading'
import Icon from '../../../components/Icon'
import { iconSize, space } from '../../../theme/tokens'
import Line from '../Line'

const BADGE = 32
const QUIET_BADGE = 22

const BLUE = { fill: 'primaryContainer', ink: 'primary' }
const GREY = { fill: 'surfaceVariant', ink: 'onSurfaceVariant' }
const HOLLOW = { fill: 'page', ink: 'primary', isHollow: true }

const LOOKS = {
  created: { icon: 'flag-outline', ...BLUE },
  checkin_sent: { icon: 'bell-ring-outline', ...BLUE },
  inRun: { icon: 'bell-ring-outline', ...GREY, isQuiet: true },
  note: { icon: 'note-text-outline', ...GREY },
  done: { icon: 'check', fill: 'accent', ink: 'onAccent' },
  not_yet: { icon: 'clock-outline', fill: 'cautionContainer', ink: 'caution' },
  rescheduled: { icon: 'calendar-arrow-right', ...BLUE },
  cancelled: { icon: 'cancel', fill: 'onSurfaceVariant', ink: 'page' },
  edited: { icon: 'pencil-outline', ...GREY },
  reopened: { icon: 'restore', ...BLUE },
  next: { icon: 'bell-outline', ...HOLLOW },
  nextHeld: { icon: 'weather-night', ...HOLLOW },
  nextInApp: { icon: 'bell-off-outline', ...HOLLOW },
}

function Badge({ look: { icon, fill, ink, isQuiet, isHollow } }) {
  const { colors } = useTheme()
  const size = isQuiet ? QUIET_BADGE : BADGE
  const shape = { width: size, height: size, top: (BADGE - size) / 2, backgroundColor: colors[fill] }
  return (
    <View style={[styles.badge, shape, isHollow && [styles.hollow, { borderColor: colors[ink] }]]}>
      <Icon name={icon} size={isQuiet ? iconSize.small - 2 : iconSize.medium} color={colors[ink]} />
    </View>
  )
}

/** A row's piece of the rail, with its badge if it has a `look`. `line` is 'solid', 'dashed' or null. */
export default function Rail({ look, line }) {
  const { colors } = useTheme()
  const isDashed = line === 'dashed'
  return (
    <View style={styles.rail}>
      {line && (
        <Line
          color={isDashed ? colors.outline : colors.outlineVariant}
          dashes={isDashed ? 4 : 0}
          style={[styles.line, isDashed && styles.belowBadge]}
        />
      )}
      {look && <Badge look={LOOKS[look]} />}
    </View>
  )
}

/** A day's heading beside the rail. */
export function DayRow({ text, isFirst }) {
  const { colors } = useTheme()
  return (
    <View style={styles.dayRow}>
      <Rail line={isFirst ? null : 'solid'} />
      <Heading level={3} variant='labelMedium' style={[styles.day, { color: colors.onSurfaceVariant }]}>
        {text}
      </Heading>
    </View>
  )
}

const styles = StyleSheet.create({
  rail: { width: BADGE, alignItems: 'center', marginLeft: space.l, marginRight: space.m },
  dayRow: { flexDirection: 'row' },
  day: { flex: 1, paddingBottom: space.xxs },
  line: { position: 'absolute', top: 0, bottom: 0, width: 2 },
  belowBadge: { top: BADGE + space.xs, bottom: space.xs },
  badge: { borderRadius: BADGE / 2, alignItems: 'center', justifyContent: 'center' },
  hollow: { borderWidth: 1.5, borderStyle: 'dashed' },
})
