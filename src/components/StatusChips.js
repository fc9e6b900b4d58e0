import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text, useTheme } from 'react-native-paper'
import { isOpen } from '../domain/lifecycle'
import { standingOf } from '../i18n/phrases'
import { iconSize, radius, space } from '../theme/tokens'
import Icon from './Icon'

const LOOKS = {
  active: { fill: 'primaryContainer', ink: 'onPrimaryContainer' },
  needs_checkin: { fill: 'secondaryContainer', ink: 'onSecondaryContainer', icon: 'bell-ring' },
  done: { fill: 'accentContainer', ink: 'onAccentContainer', icon: 'check' },
  cancelled: { fill: 'surfaceVariant', ink: 'onSurfaceVariant', icon: 'close' },
  overdue: { fill: 'error', ink: 'onError' },
  ahead: { ink: 'onSurfaceVariant' },
}

function Chip({ look: { fill, ink, icon }, children }) {
  const { colors } = useTheme()
  return (
    <View
      style={[styles.chip, { backgroundColor: colors[fill], borderColor: colors[fill ?? 'outlineVariant'] }]}
    >
      {icon && <Icon name={icon} size={iconSize.small} color={colors[ink]} />}
      <Text variant='labelLarge' style={[styles.label, { color: colors[ink] }]}>
        {children}
      </Text>
    </View>
  )
}

/** The state in words and, while open, how far off or overdue the commitment is. */
export default function StatusChips({ commitment, format }) {
  const { t } = useTranslation()
  const standing = isOpen(commitment) && standingOf(commitment, format)
  return (
    <View style={styles.row}>
      <Chip look={LOOKS[commitment.state]}>{t(`state.${commitment.state}`)}</Chip>
      {standing && <Chip look={standing.isOverdue ? LOOKS.overdue : LOOKS.ahead}>{standing.text}</Chip>}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: space.xs,
    borderRadius: radius.chip,
    borderWidth: 1,
    paddingHorizontal: space.s,
    paddingVertical: space.xs,
  },
  label: { flexShrink: 1 },
})
