import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import Heading from '../../../components/Heading'
import { space } from '../../../theme/tokens'
import Badge, { BADGE_SIZE } from '../Badge'
import Line from '../Line'

/** A row's piece of the timeline's vertical line, with a badge if it has a `look`. `line` is solid, dashed or null. */
export default function Rail({ look, isSmall, line }) {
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
      {look && <Badge look={look} isSmall={isSmall} />}
    </View>
  )
}

/** A heading within the timeline, such as a day's. */
export function HeadingRow({ text, isFirst }) {
  const { colors } = useTheme()
  return (
    <View style={styles.headingRow}>
      <Rail line={isFirst ? null : 'solid'} />
      <Heading level={3} variant='labelMedium' style={[styles.heading, { color: colors.onSurfaceVariant }]}>
        {text}
      </Heading>
    </View>
  )
}

const styles = StyleSheet.create({
  rail: { width: BADGE_SIZE, alignItems: 'center', marginLeft: space.l, marginRight: space.m },
  headingRow: { flexDirection: 'row' },
  heading: { flex: 1, paddingBottom: space.xxs },
  line: { position: 'absolute', top: 0, bottom: 0, width: 2 },
  belowBadge: { top: BADGE_SIZE + space.xs, bottom: space.xs },
})
