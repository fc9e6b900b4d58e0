import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text, TouchableRipple, useTheme } from 'react-native-paper'
import Icon from '../../../components/Icon'
import { takesNote } from '../../../domain/commitment/notes'
import { iconSize, radius, space, TOUCH_TARGET } from '../../../theme/tokens'
import { describeRow, sentenceOf } from './describeRow'
import LinkedText from '../LinkedText'
import Rail from './Rail'
import RowWords from './RowWords'

// It lies outside its row's button, and is no control itself, so that a screen reader reaches the links in it.
function Note({ text, line, isUnderTitle, onPress }) {
  const { colors } = useTheme()
  const look = [styles.note, isUnderTitle && styles.underTitle, { backgroundColor: colors.surfaceVariant }]
  const content = (
    <View style={styles.noteContent}>
      <Text variant='bodyMedium' style={styles.noteText}>
        <LinkedText text={text} />
      </Text>
      {onPress && (
        <Icon name='pencil-outline' size={iconSize.small} color={colors.primary} style={styles.pencil} />
      )}
    </View>
  )
  return (
    <View style={styles.row}>
      <Rail line={line} />
      {onPress ? (
        <TouchableRipple accessible={false} tabIndex={-1} borderless onPress={onPress} style={look}>
          {content}
        </TouchableRipple>
      ) : (
        <View style={look}>{content}</View>
      )}
    </View>
  )
}

/** What comes next, an event, or a folded run of check-ins. A screen reader hears one sentence, then the note. */
export default memo(function TimelineRow({ row, format, hasDraft, onOpenNote, onToggleRun }) {
  const { t } = useTranslation()
  const { note, ...described } = describeRow(row, format)
  const words = hasDraft ? { ...described, link: t('timeline.finishNote') } : described
  // It names its day, since a screen reader may come to it without the heading.
  const sentence = [sentenceOf(words), words.link, row.type !== 'next' && format.day(row.at)]
    .filter(Boolean)
    .join(', ')
  const line = row.event?.kind === 'created' ? null : row.type === 'next' ? 'dashed' : 'solid'
  const content = (
    <View style={[styles.row, !row.isInRun && styles.tall]}>
      <Rail look={words.look} line={line} />
      <RowWords {...words} />
    </View>
  )

  const openNote = row.event && takesNote(row.event) ? () => onOpenNote(row.key) : null
  const control =
    row.type === 'run'
      ? { 'aria-expanded': row.isUnfolded, onPress: () => onToggleRun(row.key) }
      : openNote && {
          accessibilityHint: t(note ? 'timeline.editHint' : 'timeline.addHint'),
          onPress: openNote,
        }
  const isTitleOnly = !words.detail && !words.link && words.changes.length === 0

  return (
    <>
      {control ? (
        <TouchableRipple role='button' aria-label={sentence} {...control}>
          {content}
        </TouchableRipple>
      ) : (
        <View accessible role='group' aria-label={sentence}>
          {content}
        </View>
      )}
      {note && <Note text={note} line={line} isUnderTitle={isTitleOnly} onPress={openNote} />}
    </>
  )
})

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingRight: space.l },
  tall: { minHeight: TOUCH_TARGET },
  note: { flex: 1, marginTop: -space.xxs, marginBottom: space.m, borderRadius: radius.chip },
  underTitle: { marginTop: -space.m },
  noteContent: { flexDirection: 'row', gap: space.s, paddingHorizontal: space.m, paddingVertical: space.s },
  noteText: { flex: 1, minWidth: 0 },
  pencil: { marginTop: space.xxs },
})
