import { useCallback, useEffect, useMemo, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet, View } from 'react-native'
import { Divider } from 'react-native-paper'
import Button from '../../../components/Button'
import { renderKeyboardScroll } from '../../../components/FormScroll'
import Heading from '../../../components/Heading'
import { RevealingScroll } from '../../../components/Reveal'
import { isOpen } from '../../../domain/commitment/lifecycle'
import { timelineRows } from '../../../domain/history/timeline'
import { NEW_NOTE } from '../../../redux/WordDraftsSlice'
import { space } from '../../../theme/tokens'
import EaseIn from './EaseIn'
import { DayRow } from './Rail'
import TimelineRow from './TimelineRow'

const ROWS_AT_A_TIME = 100

/** The whole scrolling page: `header`, then the rows. `drafts` are the unsaved notes, by event id. */
export default function Timeline({ commitment, drafts, scheduleContext, format, header, onOpenNote }) {
  const { t } = useTranslation()
  const [unfolded, setUnfolded] = useState([])
  const [limit, setLimit] = useState(ROWS_AT_A_TIME)
  const [idsOnArrival] = useState(() => new Set(commitment.events.map(event => event.id)))
  const rows = useMemo(
    () => timelineRows(commitment, { ...scheduleContext, isUnfolded: key => unfolded.includes(key), limit }),
    [commitment, scheduleContext, unfolded, limit],
  )

  // The outcome, and the question that it may ask, stand at the top.
  const list = useRef(null)
  const isResolved = !isOpen(commitment)
  useEffect(() => {
    if (isResolved) list.current.scrollToOffset({ offset: 0 })
  }, [isResolved])

  const toggleRun = useCallback(
    key => setUnfolded(keys => (keys.includes(key) ? keys.filter(other => other !== key) : [...keys, key])),
    [],
  )

  function renderRow({ item: row, index }) {
    if (row.type === 'day') return <DayRow text={format.heading(row.at)} isFirst={index === 0} />
    const drawn = (
      <TimelineRow
        row={row}
        format={format}
        hasDraft={row.key in drafts}
        onOpenNote={onOpenNote}
        onToggleRun={toggleRun}
      />
    )
    return row.event && !idsOnArrival.has(row.key) ? <EaseIn>{drawn}</EaseIn> : drawn
  }

  const top = (
    <>
      {header}
      <Divider bold />
      <View style={styles.title}>
        <Heading>{t('timeline.title')}</Heading>
        <Button compact icon={NEW_NOTE in drafts ? 'pencil-outline' : 'plus'} onPress={() => onOpenNote()}>
          {t(NEW_NOTE in drafts ? 'timeline.finishNote' : 'timeline.addNote')}
        </Button>
      </View>
    </>
  )

  return (
    <RevealingScroll style={styles.frame}>
      {({ ref, ...scroll }) => (
        <FlatList
          {...scroll}
          ref={drawn => {
            list.current = drawn
            ref(drawn?.getScrollResponder())
          }}
          data={rows}
          renderItem={renderRow}
          ListHeaderComponent={top}
          renderScrollComponent={renderKeyboardScroll}
          keyboardShouldPersistTaps='handled'
          contentContainerStyle={styles.list}
          // Android would detach the reply box, and its focus, when it scrolls out of view.
          removeClippedSubviews={false}
          initialNumToRender={8}
          windowSize={5}
          onEndReached={() => rows.length >= limit && setLimit(limit + ROWS_AT_A_TIME)}
          onEndReachedThreshold={2}
        />
      )}
    </RevealingScroll>
  )
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  list: { paddingBottom: space.l },
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: space.l,
    paddingRight: space.s,
  },
})
