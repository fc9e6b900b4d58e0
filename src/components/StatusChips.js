import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Chip, useTheme } from 'react-native-paper'
import { isOpen, needsYou } from '../domain/lifecycle'
import { standingOf } from '../i18n/phrases'
import { radius, space } from '../theme/tokens'

const LOOKS = {
  needs_checkin: { fill: 'secondaryContainer', ink: 'onSecondaryContainer' },
  done: { fill: 'accentContainer', ink: 'onAccentContainer' },
  cancelled: { ink: 'onSurfaceVariant' },
  overdue: { fill: 'error', ink: 'onError' },
  ahead: { ink: 'onSurfaceVariant' },
}

const STATES = { needs_checkin: 'state.needs_checkin', done: 'state.done', cancelled: 'state.cancelled' }

const StatusChip = memo(function StatusChip({ look, text }) {
  const { colors, fonts } = useTheme()
  const { fill, ink } = LOOKS[look]
  return (
    <Chip
      compact
      accessible
      accessibilityRole='text'
      style={[
        styles.chip,
        { backgroundColor: colors[fill] ?? 'transparent', borderColor: colors[fill ?? 'outlineVariant'] },
      ]}
      textStyle={[fonts.labelMedium, styles.label, { color: colors[ink] }]}
    >
      {text}
    </Chip>
  )
})

/** The state, unless it is plainly active, and how far off an open one is. `isSingle` keeps the more pressing. */
export default function StatusChips({ commitment, format, isSingle }) {
  const { t } = useTranslation()
  const state = STATES[commitment.state] && { look: commitment.state, text: t(STATES[commitment.state]) }
  let chips = [state]
  if (isOpen(commitment)) {
    const { text, isOverdue } = standingOf(commitment, format)
    const standing = { look: isOverdue ? 'overdue' : 'ahead', text }
    if (!needsYou(commitment) || (isSingle && isOverdue)) chips = [standing]
    else if (!isSingle) chips = [state, standing]
  }
  return (
    <View style={styles.row}>
      {chips.map((chip, place) => (
        <StatusChip key={place} {...chip} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s, maxWidth: '100%', pointerEvents: 'none' },
  chip: { maxWidth: '100%', borderRadius: radius.chip },
  label: { marginLeft: space.s, marginRight: space.s, marginVertical: space.xs + 1 },
})
