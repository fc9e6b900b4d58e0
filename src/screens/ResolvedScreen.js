import { useCallback, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'
import ChoiceGroup from '../components/ChoiceGroup'
import CommitmentList from '../components/CommitmentList'
import MessageCard from '../components/MessageCard'
import { selectFormat, selectResolvedList } from '../redux/selectors'
import { space } from '../theme/tokens'
import AccountPage from './shared/AccountPage'

const FILTERS = { all: 'resolved.all', done: 'state.done', cancelled: 'state.cancelled' }

export default function ResolvedScreen({ navigation }) {
  const { t } = useTranslation()
  const resolved = useSelector(selectResolvedList)
  const format = useSelector(selectFormat)
  const [filter, setFilter] = useState('all')
  const shown = useMemo(
    () => resolved.filter(({ state }) => filter === 'all' || state === filter),
    [resolved, filter],
  )
  const open = useCallback(({ id }) => navigation.navigate('Detail', { id }), [navigation])
  const hasAny = resolved.length > 0

  return (
    <AccountPage title={t('resolved.title')} ground='background' isTab>
      {hasAny && (
        <ChoiceGroup
          label={t('resolved.filter')}
          options={Object.entries(FILTERS).map(([value, key]) => ({ value, label: t(key) }))}
          value={filter}
          onChange={setFilter}
          style={styles.filter}
        />
      )}
      <CommitmentList
        key={filter}
        commitments={shown}
        format={format}
        onOpen={open}
        empty={
          <MessageCard
            icon='check-all'
            message={t(hasAny && filter !== 'all' ? `resolved.none.${filter}` : 'resolved.empty')}
          />
        }
      />
    </AccountPage>
  )
}

const styles = StyleSheet.create({ filter: { padding: space.m, paddingBottom: space.xs } })
