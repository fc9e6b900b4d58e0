import { useCallback, useMemo, useState } from 'react'
import { FlatList, StyleSheet } from 'react-native'
import { renderKeyboardScroll } from '../../components/FormScroll'
import { timelineRows } from '../../domain/timeline'
import { space } from '../../theme/tokens'
import DayRow from './DayRow'
import EaseIn from './EaseIn'
import EntryRow from './EntryRow'

const ROWS_AT_A_TIME = 100

export default function Timeline({ commitment, watch, format, header, onOpenNote }) {
  const [unfolded, setUnfolded] = useState([])
  const [limit, setLimit] = useState(ROWS_AT_A_TIME)
  const [countOnArrival] = useState(commitment.events.length)
  const rows = useMemo(
    () => timelineRows(commitment, { ...watch, unfolded, limit }),
    [commitment, watch, unfolded, limit],
  )
  const newIds = commitment.events.slice(countOnArrival).map(event => event.id)

  const toggleRun = useCallback(
    key => setUnfolded(keys => (keys.includes(key) ? keys.filter(other => other !== key) : [...keys, key])),
    [],
  )

  function renderRow({ item: row, index }) {
    if (row.type === 'day') return <DayRow text={format.heading(row.at)} isFirst={index === 0} />
    const isLast = row.event?.kind === 'created'
    const entry = (
      <EntryRow row={row} format={format} isLast={isLast} onOpenNote={onOpenNote} onToggleRun={toggleRun} />
    )
    return newIds.includes(row.key) ? <EaseIn>{entry}</EaseIn> : entry
  }

  return (
    <FlatList
      data={rows}
      renderItem={renderRow}
      ListHeaderComponent={header}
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
  )
}

const styles = StyleSheet.create({ list: { paddingBottom: space.l } })
