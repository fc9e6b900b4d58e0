import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text, TouchableRipple, useTheme } from 'react-native-paper'
import Hint from '../../components/Hint'
import { takesNote } from '../../domain/notes'
import { radius, space, TOUCH_TARGET } from '../../theme/tokens'
import Change from './Change'
import { describeRow, sentenceOf } from './describeRow'
import Link from './Link'
import Rail from './Rail'

function Words({ words: { look, title, time, changes, detail, link, note } }) {
  const { colors } = useTheme()
  const isRun = look === 'run'
  return (
    <View style={styles.words}>
      <View style={styles.headline}>
        {look === 'checkin_sent' ? (
          <Hint style={styles.title}>{title}</Hint>
        ) : (
          <Text variant='titleMedium' style={styles.title}>
            {title}
          </Text>
        )}
        <Hint>{time}</Hint>
      </View>
      {changes.map((change, index) => (
        <Change key={index} {...change} />
      ))}
      {isRun ? (
        <Hint>
          {`${detail} · `}
          <Link>{link}</Link>
        </Hint>
      ) : (
        <Hint>{detail}</Hint>
      )}
      {link && !isRun && <Link>{link}</Link>}
      {note && (
        <View style={[styles.note, { backgroundColor: colors.surfaceVariant }]}>
          <Text variant='bodyMedium'>{note}</Text>
        </View>
      )}
    </View>
  )
}

/** What comes next, an event, or a folded run of check-ins. A screen reader hears it as one sentence. */
export default memo(function EntryRow({ row, format, isLast, onOpenNote, onToggleRun }) {
  const { t } = useTranslation()
  const words = describeRow(row, format)
  // It names its day, since a screen reader may come to it without the heading.
  const sentence = [sentenceOf(words), words.link, row.type !== 'next' && format.day(row.at)]
    .filter(Boolean)
    .join(', ')
  const content = (
    <View style={styles.row}>
      <Rail look={words.look} line={isLast ? null : row.type === 'next' ? 'dashed' : 'solid'} />
      <Words words={words} />
    </View>
  )

  const control =
    row.type === 'run'
      ? { 'aria-expanded': row.isUnfolded, onPress: () => onToggleRun(row.key) }
      : row.event &&
        takesNote(row.event) && {
          accessibilityHint: t('timeline.noteHint'),
          onPress: () => onOpenNote(row.key),
        }

  return control ? (
    <TouchableRipple role='button' aria-label={sentence} style={styles.target} {...control}>
      {content}
    </TouchableRipple>
  ) : (
    <View accessible role='group' aria-label={sentence}>
      {content}
    </View>
  )
})

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET },
  row: { flexDirection: 'row', paddingRight: space.l },
  words: { flex: 1, paddingTop: space.xs, paddingBottom: space.l, gap: space.xxs },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: space.xl,
    columnGap: space.s,
  },
  title: { flexShrink: 1 },
  note: {
    marginTop: space.xs,
    borderRadius: radius.chip,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
  },
})
