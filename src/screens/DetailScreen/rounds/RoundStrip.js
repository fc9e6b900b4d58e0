import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { Text, TouchableRipple, useTheme } from 'react-native-paper'
import Heading from '../../../components/Heading'
import Hint from '../../../components/Hint'
import { isOpen } from '../../../domain/commitment/state'
import { recordOf, stripOf } from '../../../domain/history/record'
import { recordInWords } from '../../../i18n/recordPhrases'
import { radius, space, TOUCH_TARGET } from '../../../theme/tokens'
import Badge, { BADGE_SIZE } from '../Badge'
import { sentenceOf } from '../timeline/describeRow'
import { dateOfRound, describeLine } from './describeRound'

const MOST_CELLS = 7
const DOT_SIZE = 10

// A cell has room for a date without its year. A yearly round is told apart by the year alone.
function useCellLabel(commitment, format) {
  const { t } = useTranslation()
  const pattern = t(commitment.patterns.at(-1).unit === 'year' ? 'rounds.yearPattern' : 'pattern.date')
  return (id, due = dateOfRound(id)) => {
    const date = dateOfRound(id)
    // "Today" is read as the deadline, which is untrue of a round that was moved to another day.
    return format.isToday(date) && format.isToday(due)
      ? format.heading(date)
      : format.local(date).toFormat(pattern)
  }
}

function RoundCell({ line, label, isPresent, format, onOpenRound }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const words = describeLine(line, format)
  // Voice control finds a button by its visible label, so the spoken name has to contain that too.
  const sentence = sentenceOf(words)
  return (
    <TouchableRipple
      role='button'
      aria-label={sentence.includes(label) ? sentence : `${label}, ${sentence}`}
      accessibilityHint={t('rounds.openHint')}
      borderless
      onPress={() => onOpenRound(line.round?.id ?? line.stretch.oldestId)}
      style={[styles.cell, isPresent && { backgroundColor: colors.primaryContainer }]}
    >
      <View style={styles.cellContent}>
        <Badge look={words.look} />
        <Text variant='labelSmall' style={{ color: isPresent ? colors.primary : colors.onSurfaceVariant }}>
          {label}
        </Text>
      </View>
    </TouchableRipple>
  )
}

function ComingCell({ id, label, format }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  return (
    <View
      accessible
      role='img'
      aria-label={t('rounds.coming', { date: format.exactDay(dateOfRound(id)) })}
      style={[styles.cell, styles.cellContent]}
    >
      <View style={[styles.dot, { borderColor: colors.outline }]} />
      <Hint variant='labelSmall'>{label}</Hint>
    </View>
  )
}

/** A repeating commitment's record over its latest rounds. While there are few, the coming dates fill the strip. */
export default function RoundStrip({ commitment, format, onOpenRound }) {
  const { t } = useTranslation()
  const { width, fontScale } = useWindowDimensions()
  const length = Math.min(
    MOST_CELLS,
    Math.floor((width - 2 * space.s) / (TOUCH_TARGET * Math.max(1, fontScale))),
  )
  const { zone } = format
  const record = useMemo(() => recordOf(commitment, zone), [commitment, zone])
  const { lines, comingIds } = useMemo(() => stripOf(commitment, zone, length), [commitment, zone, length])
  const labelOf = useCellLabel(commitment, format)

  return (
    <View style={styles.strip}>
      <View style={styles.title}>
        {/* A series that is over has its record on the outcome card. */}
        <Heading variant='titleSmall'>
          {(isOpen(commitment) && recordInWords(record)) || t('rounds.title')}
        </Heading>
        <Hint>{record.skipped > 0 && t('rounds.skipped', { count: record.skipped })}</Hint>
      </View>
      <View style={styles.cells}>
        {lines.map(line => (
          <RoundCell
            key={line.key}
            line={line}
            label={line.stretch ? t('rounds.pause') : labelOf(line.round.id, line.round)}
            isPresent={isOpen(commitment) && line.round?.id === commitment.round}
            format={format}
            onOpenRound={onOpenRound}
          />
        ))}
        {comingIds.map(id => (
          <ComingCell key={id} id={id} label={labelOf(id)} format={format} />
        ))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  strip: { marginTop: space.s, gap: space.xs },
  title: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.s },
  cells: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -space.s },
  cell: { flexGrow: 1, minWidth: TOUCH_TARGET, maxWidth: '34%', borderRadius: radius.card },
  cellContent: {
    alignItems: 'center',
    gap: space.xxs,
    paddingVertical: space.xs,
    paddingHorizontal: space.xxs,
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    margin: (BADGE_SIZE - DOT_SIZE) / 2,
    borderRadius: DOT_SIZE / 2,
    borderWidth: 1.5,
  },
})
