import { useNavigationState } from '@react-navigation/native'
import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'
import ChoiceGroup from '../components/ChoiceGroup'
import CommitmentList from '../components/CommitmentList/CommitmentList'
import MessageCard from '../components/MessageCard'
import { selectListView, selectResolvedList } from '../redux/selectors'
import { space } from '../theme/tokens'
import AccountPage from './shared/AccountPage'
import SearchButton from './shared/SearchButton'
import { useHeld } from './shared/useHeld'
import { useOpenRow } from './shared/useOpenRow'

const FILTERS = {
  all: { label: 'resolved.all', none: 'resolved.empty' },
  done: { label: 'state.done', none: 'resolved.none.done' },
  cancelled: { label: 'state.cancelled', none: 'resolved.none.cancelled' },
}

const NONE = []

// The list is not updated while another tab is in front, so that an answer given there does not sort it again.
function useResolvedList(route) {
  const isShown = useNavigationState(({ routes, index }) => routes[index].key === route.key)
  return useHeld(
    useSelector(state => (isShown ? selectResolvedList(state) : NONE)),
    !isShown,
  )
}

export default function ResolvedScreen({ route }) {
  const { t } = useTranslation()
  const resolved = useResolvedList(route)
  const view = useSelector(selectListView)
  const [filter, setFilter] = useState('all')
  const shown = useMemo(
    () => resolved.filter(({ state }) => filter === 'all' || state === filter),
    [resolved, filter],
  )
  const open = useOpenRow()
  const hasAny = resolved.length > 0

  return (
    <AccountPage title={t('resolved.title')} actions={<SearchButton />} ground='background' isTab>
      {hasAny && (
        <ChoiceGroup
          label={t('resolved.filter')}
          options={Object.entries(FILTERS).map(([value, { label }]) => ({ value, label: t(label) }))}
          value={filter}
          onChange={setFilter}
          style={styles.filter}
        />
      )}
      <CommitmentList
        key={filter}
        sections={shown.length > 0 ? [{ key: filter, data: shown }] : []}
        view={view}
        onOpen={open}
        ListEmptyComponent={
          <MessageCard icon='check-all' message={t(hasAny ? FILTERS[filter].none : 'resolved.empty')} />
        }
      />
    </AccountPage>
  )
}

const styles = StyleSheet.create({ filter: { padding: space.m, paddingBottom: space.s } })
