import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text, useTheme } from 'react-native-paper'
import { isOpen } from '../domain/commitment/state'
import { standingOf } from '../i18n/phrases'
import { describeSeriesEnd } from '../i18n/recordPhrases'
import { radius, space } from '../theme/tokens'

const LOOKS = {
  needs_checkin: { fill: 'secondaryContainer', ink: 'onSecondaryContainer' },
  done: { fill: 'accentContainer', ink: 'onAccentContainer' },
  cancelled: { ink: 'onSurfaceVariant' },
  overdue: { fill: 'error', ink: 'onError' },
  ahead: { ink: 'onSurfaceVariant' },
}

const STATES = { needs_checkin: 'state.needs_checkin', done: 'state.done', cancelled: 'state.cancelled' }

// Paper's chip is a button, which a screen reader calls disabled when it does nothing.
const StatusChip = memo(function StatusChip({ look, text }) {
  const { colors } = useTheme()
  const { fill, ink } = LOOKS[look]
  return (
    <View
      style={[styles.chip, { backgroundColor: colors[fill], borderColor: colors[fill ?? 'outlineVariant'] }]}
    >
      <Text variant='labelMedium' style={{ color: colors[ink] }}>
        {text}
      </Text>
    </View>
  )
})

/**
 * A commitment's state, unless it is plainly active, and how far off an open one is.
 * `hidesState` is for places where the state is plain already, such as under the heading "Needs you".
 */
export default function StatusChips({ commitment, format, hidesState }) {
  const { t } = useTranslation()
  const { state } = commitment
  const standing = isOpen(commitment) && standingOf(commitment, format)
  return (
    <View style={styles.row}>
      {STATES[state] && !hidesState && (
        <StatusChip look={state} text={describeSeriesEnd(commitment) ?? t(STATES[state])} />
      )}
      {standing && <StatusChip look={standing.isOverdue ? 'overdue' : 'ahead'} text={standing.text} />}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s, maxWidth: '100%' },
  chip: {
    maxWidth: '100%',
    borderWidth: 1,
    borderRadius: radius.chip,
    paddingHorizontal: space.s,
    paddingVertical: space.xs,
  },
})
