import { memo, useEffect, useMemo, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, StyleSheet } from 'react-native'
import { ActivityIndicator } from 'react-native-paper'
import { useSelector } from 'react-redux'
import CommitmentList from '../../components/CommitmentList/CommitmentList'
import { renderKeyboardScroll } from '../../components/FormScroll'
import MessageCard from '../../components/MessageCard'
import { isOpen } from '../../domain/commitment/state'
import { promisedTo, reasonFor, search, termsOf } from '../../domain/lists/search'
import { selectActiveList, selectListView, selectResolvedList } from '../../redux/selectors'
import { space } from '../../theme/tokens'
import { useOpenRow } from '../shared/useOpenRow'
import { useIndex } from './useIndex'

const REASONS = { note: 'search.note', words: 'search.words' }

// To keep typing smooth, a keystroke draws only the visible rows. Keyed by position, they are updated in place.
const SCREENS_DRAWN = { atTop: 1, scrolled: 5 }
const byPosition = (item, position) => `${position}`

/** What `query` finds, or with a `person` the commitments made to them. It is null while the index is being built. */
function useSearch(query, person) {
  const open = useSelector(selectActiveList)
  const resolved = useSelector(selectResolvedList)
  const all = useMemo(() => open.concat(resolved), [open, resolved])
  const index = useIndex(all)
  return useMemo(() => {
    if (person) return { found: promisedTo(all, person) }
    if (termsOf(query).length === 0) return { found: [] }
    return index && search(index, query)
  }, [all, index, query, person])
}

function Results({ query, person }) {
  const { t } = useTranslation()
  const view = useSelector(selectListView)
  const openRow = useOpenRow()
  const result = useSearch(query, person)
  const [isScrolled, setIsScrolled] = useState(false)
  const list = useRef(null)
  const scrollOffset = useRef(0)
  useEffect(() => {
    // Scrolling forces a layout, so a list that is at its top already is left alone.
    if (scrollOffset.current > 0) list.current.scrollToOffset({ offset: 0, animated: false })
  }, [query])

  function onScroll({ nativeEvent }) {
    scrollOffset.current = nativeEvent.contentOffset.y
    setIsScrolled(scrollOffset.current > 0)
  }

  const sections = useMemo(() => {
    const found = result?.found ?? []
    const firstResolved = found.findLastIndex(isOpen) + 1
    return [
      { key: 'search.open', data: found.slice(0, firstResolved) },
      { key: 'search.resolved', data: found.slice(firstResolved) },
    ]
      .filter(({ data }) => data.length > 0)
      .map(section => ({ ...section, title: t(section.key, { total: section.data.length }) }))
  }, [result, t])

  function lineOf(commitment) {
    const reason = !person && reasonFor(commitment, result)
    return reason ? t(REASONS[reason.source], { text: reason.text }) : null
  }

  function emptyState() {
    if (termsOf(query).length === 0) return <MessageCard icon='magnify' message={t('search.prompt')} />
    if (!result) return <ActivityIndicator aria-label={t('search.busy')} style={styles.busy} />
    return <MessageCard icon='magnify-close' message={t('search.none')} help={t('search.noneHelp')} />
  }

  return (
    <CommitmentList
      ref={list}
      sections={sections}
      view={view}
      lineOf={lineOf}
      onOpen={openRow}
      ListEmptyComponent={emptyState()}
      keyExtractor={byPosition}
      windowSize={isScrolled ? SCREENS_DRAWN.scrolled : SCREENS_DRAWN.atTop}
      onScroll={onScroll}
      onScrollBeginDrag={Keyboard.dismiss}
      renderScrollComponent={renderKeyboardScroll}
      keyboardShouldPersistTaps='handled'
    />
  )
}

const styles = StyleSheet.create({ busy: { margin: space.xxl } })

export default memo(Results)
