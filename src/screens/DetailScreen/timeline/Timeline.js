import { useDeferredValue, useEffect, useMemo, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet, View } from 'react-native'
import { Divider } from 'react-native-paper'
import Button from '../../../components/Button'
import { renderKeyboardScroll } from '../../../components/FormScroll'
import Heading from '../../../components/Heading'
import { RevealingScroll } from '../../../components/Reveal'
import { isOpen } from '../../../domain/commitment/state'
import { timelineRows } from '../../../domain/history/timeline'
import { NEW_NOTE } from '../../../redux/WordDraftsSlice'
import { space } from '../../../theme/tokens'
import EaseIn from './EaseIn'
import TimelineRow from './TimelineRow'

// Earlier rounds cost date arithmetic, so the first frame has only the top rows and the others follow straight after.
const ROWS_IN_FIRST_FRAME = 5
const ROWS_AT_A_TIME = 20

/**
 * The whole scrolling page: `header`, then the rows. `drafts` are the unsaved notes, by event id, and `actions` are
 * `{ openNote, openRound, askLater }`.
 */
export default function Timeline({ commitment, drafts, scheduleContext, format, header, actions }) {
  const { t } = useTranslation()
  const [unfoldedKeys, setUnfoldedKeys] = useState([])
  const [wantedRows, setWantedRows] = useState(ROWS_AT_A_TIME)
  const limit = useDeferredValue(wantedRows, ROWS_IN_FIRST_FRAME)
  const [idsOnArrival] = useState(() => new Set(commitment.events.map(event => event.id)))
  const rows = useMemo(
    () =>
      timelineRows(commitment, { ...scheduleContext, isUnfolded: key => unfoldedKeys.includes(key), limit }),
    [commitment, scheduleContext, unfoldedKeys, limit],
  )

  // Resolving scrolls to the top, where the outcome card may ask when it was done.
  const list = useRef(null)
  const isResolved = !isOpen(commitment)
  useEffect(() => {
    if (isResolved) list.current.scrollToOffset({ offset: 0 })
  }, [isResolved])

  const rowActions = useMemo(() => {
    const toggle = key =>
      setUnfoldedKeys(keys => (keys.includes(key) ? keys.filter(other => other !== key) : [...keys, key]))
    return { ...actions, toggle }
  }, [actions])

  function renderRow({ item: row, index }) {
    const drawn = (
      <TimelineRow
        row={row}
        format={format}
        isFirst={index === 0}
        hasDraft={row.key in drafts}
        actions={rowActions}
      />
    )
    const isNew = row.type === 'event' && !idsOnArrival.has(row.key)
    return isNew ? <EaseIn>{drawn}</EaseIn> : drawn
  }

  const top = (
    <>
      {header}
      <Divider bold />
      <View style={styles.title}>
        <Heading>{t('timeline.title')}</Heading>
        <Button
          compact
          icon={NEW_NOTE in drafts ? 'pencil-outline' : 'plus'}
          onPress={() => actions.openNote()}
        >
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
          onEndReached={() => rows.length >= limit && setWantedRows(limit + ROWS_AT_A_TIME)}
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
