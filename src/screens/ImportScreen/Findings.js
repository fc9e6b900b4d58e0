import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text, useTheme } from 'react-native-paper'
import Heading from '../../components/Heading'
import Hint from '../../components/Hint'
import Icon from '../../components/Icon'
import TintedCard from '../../components/TintedCard'
import { useAnnouncement } from '../../components/useAnnouncement'
import { isOpen } from '../../domain/commitment/lifecycle'
import { space } from '../../theme/tokens'

const isTaken = ({ outcome }) => outcome !== 'same'
export const countTaken = plan => plan.filter(isTaken).length

function headingOf(plan, isDone, t) {
  if (isDone) return t('importing.taken', { count: countTaken(plan) })
  if (plan.length === 0) return t('importing.none')
  return t(plan.some(isTaken) ? 'importing.found' : 'importing.allHere', { count: plan.length })
}

function linesOf({ skippedCount, damagedCount }, plan, isDone) {
  const countOf = outcome => plan.filter(one => one.outcome === outcome).length
  const open = plan.filter(one => isTaken(one) && isOpen(one.commitment)).length
  const before = [
    ['plus', 'importing.new', countOf('new')],
    ['update', 'importing.newer', countOf('newer')],
    ['content-copy', 'importing.copy', countOf('copy')],
    ['check', 'importing.same', plan.some(isTaken) ? countOf('same') : 0],
  ]
  const after = [
    ['flag-outline', 'importing.open', open],
    ['check-circle-outline', 'importing.resolved', countTaken(plan) - open],
  ]
  return [
    ...(isDone ? after : before),
    ['alert-outline', 'importing.skipped', skippedCount],
    ['alert-outline', 'importing.damaged', damagedCount],
  ].filter(([, , count]) => count > 0)
}

/** What an import will do with a file, or with `isDone` what it did. */
export default function Findings({ file, plan, isDone }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const heading = headingOf(plan, isDone, t)
  useAnnouncement(heading)
  return (
    <TintedCard style={styles.card}>
      <Heading variant='titleLarge'>{heading}</Heading>
      <Hint>{file.name}</Hint>
      {linesOf(file, plan, isDone).map(([icon, words, count]) => (
        <View key={words} style={styles.line}>
          <Icon name={icon} color={colors.onSurfaceVariant} />
          <Text variant='bodyLarge' style={styles.words}>
            {t(words, { count })}
          </Text>
        </View>
      ))}
    </TintedCard>
  )
}

const styles = StyleSheet.create({
  card: { margin: space.l, gap: space.m },
  line: { flexDirection: 'row', gap: space.m },
  words: { flex: 1 },
})
