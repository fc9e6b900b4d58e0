import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'
import CommitmentList from '../../components/CommitmentList/CommitmentList'
import MessageCard from '../../components/MessageCard'
import { FREE_OPEN } from '../../domain/commitment/limits'
import { selectResolvedCommitments } from '../../redux/CommitmentsSlice'
import { selectActiveSections, selectListView } from '../../redux/selectors'
import AccountPage from '../shared/AccountPage'
import HiddenDataNotice from '../shared/HiddenDataNotice'
import ImportOffer from '../shared/ImportOffer'
import PermissionNotice from '../shared/PermissionNotice'
import SearchButton from '../shared/SearchButton'
import StorageNotice from '../shared/StorageNotice'
import { useOpenRow } from '../shared/useOpenRow'
import AddButton, { ADD_CLEARANCE, AddWidthContext } from './AddButton'
import PlanNotice from './PlanNotice'
import RowAnswers from './RowAnswers'
import ZoneOffer from './ZoneOffer'

// The first frame holds a full free plan, even if each row has a heading of its own.
const FIRST_CELLS = 2 * FREE_OPEN

const SECTIONS = {
  needsYou: { heading: 'active.needsYou', Actions: RowAnswers },
  overdue: { heading: 'active.overdue' },
  today: { heading: 'active.today', isToday: true },
  tomorrow: { heading: 'active.tomorrow' },
  nextSevenDays: { heading: 'active.nextSevenDays' },
  later: { heading: 'active.later' },
}

function EmptyState() {
  const { t } = useTranslation()
  const hasResolved = useSelector(state => selectResolvedCommitments(state).length > 0)
  if (hasResolved)
    return (
      <MessageCard icon='check-all' message={t('active.nothingOpen')} help={t('active.nothingOpenHelp')} />
    )
  return (
    <>
      <MessageCard icon='flag-outline' message={t('active.empty')} />
      <ImportOffer />
    </>
  )
}

export default function ActiveScreen() {
  const { t } = useTranslation()
  const view = useSelector(selectListView)
  const open = useOpenRow()
  const [addWidth, setAddWidth] = useState(0)
  const sections = useSelector(selectActiveSections).map(section => {
    const { heading, ...look } = SECTIONS[section.key]
    return { ...section, ...look, title: t(heading, { total: section.data.length }) }
  })

  return (
    <AccountPage
      title={t('active.title')}
      actions={<SearchButton />}
      ground='background'
      isTab
      footer={<AddButton onWidth={setAddWidth} />}
    >
      <AddWidthContext value={addWidth}>
        <CommitmentList
          sections={sections}
          view={view}
          onOpen={open}
          // The notices scroll with the rows. Fixed in place, with large text they would leave the rows no room.
          ListHeaderComponent={
            <>
              <HiddenDataNotice />
              <StorageNotice />
              <PermissionNotice />
              <PlanNotice />
              <ZoneOffer />
            </>
          }
          ListEmptyComponent={EmptyState}
          initialNumToRender={FIRST_CELLS}
          contentContainerStyle={styles.clearOfAdd}
        />
      </AddWidthContext>
    </AccountPage>
  )
}

const styles = StyleSheet.create({ clearOfAdd: { paddingBottom: ADD_CLEARANCE } })
