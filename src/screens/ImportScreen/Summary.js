import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text, useTheme } from 'react-native-paper'
import Heading from '../../components/Heading'
import Hint from '../../components/Hint'
import Icon from '../../components/Icon'
import TintedCard from '../../components/TintedCard'
import { useAnnouncement } from '../../components/useAnnouncement'
import { isOpen } from '../../domain/commitment/state'
import { space } from '../../theme/tokens'

// Each of `lines` is an icon, the key of its words, and a count. A line whose count is 0 is left out.
function Summary({ heading, file, lines, children }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  useAnnouncement(heading)
  const allLines = [
    ...lines,
    ['alert-outline', 'importing.skipped', file.skippedCount],
    ['alert-outline', 'importing.damaged', file.damagedCount],
  ]
  return (
    <TintedCard style={styles.card}>
      <Heading variant='titleMedium'>{heading}</Heading>
      <Hint>{file.name}</Hint>
      {allLines
        .filter(([, , count]) => count > 0)
        .map(([icon, words, count]) => (
          <View key={words} style={styles.line}>
            <Icon name={icon} color={colors.onSurfaceVariant} />
            <Text variant='bodyLarge' style={styles.words}>
              {t(words, { count })}
            </Text>
          </View>
        ))}
      {children}
    </TintedCard>
  )
}

/** What an import will do with a file, in numbers. */
export function PlanSummary({ file, plan }) {
  const { t } = useTranslation()
  const countOf = outcome => plan.filter(item => item.outcome === outcome).length
  const isAllHere = countOf('same') === plan.length
  const found = t(isAllHere ? 'importing.allHere' : 'importing.found', { count: plan.length })
  const lines = [
    ['plus', 'importing.new', countOf('new')],
    ['update', 'importing.updated', countOf('updated')],
    ['flag-outline', 'importing.reopened', countOf('reopened')],
    ['call-split', 'importing.conflict', countOf('conflict')],
    ['delete-outline', 'importing.deleted', countOf('deleted')],
    ['check', 'importing.same', isAllHere ? 0 : countOf('same')],
  ]
  return <Summary heading={plan.length > 0 ? found : t('importing.none')} file={file} lines={lines} />
}

/** What an import did, in numbers. */
export function ImportedSummary({ file }) {
  const { t } = useTranslation()
  const count = file.imported.length
  const openCount = file.imported.filter(isOpen).length
  const lines = [
    ['flag-outline', 'importing.open', openCount],
    ['check-circle-outline', 'importing.resolved', count - openCount],
  ]
  return (
    <Summary heading={t('importing.taken', { count })} file={file} lines={lines}>
      <Hint>{t('importing.staysBehind')}</Hint>
    </Summary>
  )
}

const styles = StyleSheet.create({
  card: { margin: space.l, gap: space.m },
  line: { flexDirection: 'row', gap: space.m },
  words: { flex: 1 },
})
