import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { TouchableRipple } from 'react-native-paper'
import Button from '../../../components/Button'
import { takesNote } from '../../../domain/commitment/notes'
import { space, TOUCH_TARGET } from '../../../theme/tokens'
import { describeNote } from './describeEvent'
import { describeHeading, describeRow, sentenceOf } from './describeRow'
import Rail, { HeadingRow } from './Rail'
import RowNote from './RowNote'
import RowWords from './RowWords'

/** A badge and its words, which a screen reader hears as one sentence with `spokenEnd`. `onPress` makes it a button. */
function Row({ words, isSmall, line = 'solid', spokenEnd, ...button }) {
  const label = [sentenceOf(words), words.link, spokenEnd].filter(Boolean).join(', ')
  const content = (
    <View style={styles.content}>
      <Rail look={words.look} isSmall={isSmall} line={line} />
      <RowWords {...words} isSmall={isSmall} />
    </View>
  )
  return button.onPress ? (
    <TouchableRipple role='button' aria-label={label} style={styles.row} {...button}>
      {content}
    </TouchableRipple>
  ) : (
    <View accessible role='group' aria-label={label} style={styles.row}>
      {content}
    </View>
  )
}

// A screen reader may reach an entry without the day's heading above it.
const spokenDayOf = (row, format) => !row.isInRound && format.day(row.at)

const noteOpenerOf = (event, actions) => (takesNote(event) ? () => actions.openNote(event.id) : undefined)

function EventRow({ row, format, hasDraft, actions }) {
  const { t } = useTranslation()
  const { note, ...words } = describeRow(row, format)
  if (hasDraft) words.link = t('timeline.finishNote')
  const line = row.event.kind === 'created' ? null : 'solid'
  const openNote = noteOpenerOf(row.event, actions)
  const isTitleOnly = !words.detail && !words.link && words.changes.length === 0
  return (
    <>
      <Row
        words={words}
        isSmall={row.isInRun || row.isInRound}
        line={line}
        spokenEnd={spokenDayOf(row, format)}
        accessibilityHint={t(note ? 'timeline.editHint' : 'timeline.addHint')}
        onPress={openNote}
      />
      {note && <RowNote text={note} line={line} isUnderTitle={isTitleOnly} onPress={openNote} />}
    </>
  )
}

const RunRow = ({ row, format, actions }) => (
  <Row
    words={describeRow(row, format)}
    isSmall={row.isInRound}
    spokenEnd={spokenDayOf(row, format)}
    aria-expanded={row.isUnfolded}
    onPress={() => actions.toggle(row.key)}
  />
)

const NextRow = ({ row, format, actions }) => (
  <Row
    words={{ ...describeRow(row, format), isLinkOnOwnLine: true }}
    line='dashed'
    onPress={actions.askLater}
  />
)

// A round that lacks an answer offers one at once. An answer that it has can be changed once the line is open.
function RoundRow({ row, format, actions }) {
  const { t } = useTranslation()
  const { round, canUnfold, isUnfolded, canAnswer } = row
  const words = describeRow(row, format)
  if (canUnfold) words.chevron = isUnfolded ? 'chevron-up' : 'chevron-down'
  const isAnswered = round?.status === 'done' || round?.status === 'skipped'
  const hasButton = canAnswer && (!isAnswered || isUnfolded || !canUnfold)
  return (
    <View style={styles.withButton}>
      <View style={styles.beforeButton}>
        <Row
          words={words}
          isSmall={row.isInStretch}
          spokenEnd={canUnfold && t(isUnfolded ? 'timeline.hide' : 'timeline.show')}
          aria-expanded={isUnfolded}
          onPress={canUnfold ? () => actions.toggle(row.key) : undefined}
        />
      </View>
      {hasButton && (
        <Button
          compact
          accessibilityLabel={t(isAnswered ? 'rounds.changeFor' : 'rounds.answerFor', { date: words.title })}
          onPress={() => actions.openRound(round.id)}
          style={styles.button}
        >
          {t(isAnswered ? 'rounds.change' : 'rounds.answer')}
        </Button>
      )}
    </View>
  )
}

const ROWS = {
  event: EventRow,
  run: RunRow,
  next: NextRow,
  round: RoundRow,
  heading: ({ row, format, isFirst }) => <HeadingRow text={describeHeading(row, format)} isFirst={isFirst} />,
  note: ({ row: { event }, actions }) => (
    <RowNote text={describeNote(event)} line='solid' onPress={noteOpenerOf(event, actions)} />
  ),
}

/** Draws one of `timelineRows`. `actions` are `{ openNote, openRound, askLater, toggle }`. */
export default memo(function TimelineRow(props) {
  const RowOfType = ROWS[props.row.type]
  return <RowOfType {...props} />
})

const styles = StyleSheet.create({
  row: { flexGrow: 1 },
  content: { flexGrow: 1, flexDirection: 'row', minHeight: TOUCH_TARGET, paddingRight: space.l },
  withButton: { flexDirection: 'row' },
  beforeButton: { flex: 1 },
  button: { alignSelf: 'flex-start', minWidth: TOUCH_TARGET, marginRight: space.s },
})
