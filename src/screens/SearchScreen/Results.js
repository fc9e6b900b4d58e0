import { memo, useEffect, useMemo, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, StyleSheet } from 'react-native'
import { ActivityIndicator } from 'react-native-paper'
import { useSelector } from 'react-redux'
import CommitmentList from '../../components/CommitmentList/CommitmentList'
import { renderKeyboardScroll } from '../../components/FormScroll'
import MessageCard from '../../components/MessageCard'
import { find, reasonFor, termsOf } from '../../domain/lists/search'
import { selectActiveList, selectListView, selectResolvedList } from '../../redux/selectors'
import { space } from '../../theme/tokens'
import { useOpenRow } from '../shared/useOpenRow'
import { useIndex } from './useIndex'

const REASONS = { note: 'search.note', words: 'search.words' }

// A keystroke draws only the rows in sight, and rewords them rather than making new ones.
const SCREENS_DRAWN = { atTop: 1, scrolled: 5 }
const byPlace = (commitment, place) => `${place}`

function Results({ query }) {
  const { t } = useTranslation()
  const view = useSelector(selectListView)
  const open = useIndex(useSelector(selectActiveList))
  const resolved = useIndex(useSelector(selectResolvedList))
  const openRow = useOpenRow()
  const terms = useMemo(() => termsOf(query), [query])
  const [isScrolled, setIsScrolled] = useState(false)
  const list = useRef(null)
  useEffect(() => {
    list.current.getScrollResponder()?.scrollTo({ y: 0, animated: false })
  }, [query])

  const sections = useMemo(() => {
    if (terms.length === 0 || !open || !resolved) return []
    const section = (key, index) => {
      const data = find(index, terms)
      return data.length === 0 ? [] : [{ key, data, title: t(key, { total: data.length }) }]
    }
    return [...section('search.open', open), ...section('search.resolved', resolved)]
  }, [open, resolved, terms, t])

  function lineOf(commitment) {
    const reason = reasonFor(commitment, terms)
    return reason && t(REASONS[reason.source], { text: reason.text })
  }

  function instead() {
    if (terms.length === 0) return <MessageCard icon='magnify' message={t('search.prompt')} />
    if (!open || !resolved) return <ActivityIndicator aria-label={t('search.busy')} style={styles.busy} />
    return <MessageCard icon='magnify-close' message={t('search.none')} help={t('search.noneHelp')} />
  }

  return (
    <CommitmentList
      ref={list}
      sections={sections}
      view={view}
      lineOf={lineOf}
      onOpen={openRow}
      ListEmptyComponent={instead()}
      keyExtractor={byPlace}
      windowSize={isScrolled ? SCREENS_DRAWN.scrolled : SCREENS_DRAWN.atTop}
      onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
      onScrollBeginDrag={Keyboard.dismiss}
      renderScrollComponent={renderKeyboardScroll}
      keyboardShouldPersistTaps='handled'
    />
  )
}

const styles = StyleSheet.create({ busy: { margin: space.xxl } })

export default memo(Results)
