import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { FAB, useTheme } from 'react-native-paper'
import { useSelector } from 'react-redux'
import CommitmentList from '../../components/CommitmentList/CommitmentList'
import MessageCard from '../../components/MessageCard'
import { FREE_OPEN } from '../../domain/commitment/limits'
import { selectCanAdd } from '../../redux/commitmentThunks'
import { selectActiveSections, selectListView } from '../../redux/selectors'
import { space } from '../../theme/tokens'
import AccountPage from '../shared/AccountPage'
import ImportOffer from '../shared/ImportOffer'
import PermissionNotice from '../shared/PermissionNotice'
import SearchButton from '../shared/SearchButton'
import StorageNotice from '../shared/StorageNotice'
import { useOpenRow } from '../shared/useOpenRow'
import PlanNotice from './PlanNotice'
import RowAnswers from './RowAnswers'

const ADD_HEIGHT = 56
// The free plan's rows, and a heading and a foot for each section.
const FIRST_CELLS = FREE_OPEN + 2 * 4

const SECTIONS = {
  needsYou: { heading: 'active.needsYou', Actions: RowAnswers },
  overdue: { heading: 'active.overdue' },
  today: { heading: 'active.today', isToday: true },
  later: { heading: 'active.later' },
}

export default function ActiveScreen({ navigation }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const view = useSelector(selectListView)
  const canAdd = useSelector(selectCanAdd)
  const open = useOpenRow()
  const sections = useSelector(selectActiveSections).map(section => {
    const { heading, ...look } = SECTIONS[section.key]
    return { ...section, ...look, title: t(heading, { total: section.data.length }) }
  })

  const add = () =>
    canAdd ? navigation.navigate('Capture') : navigation.navigate('Paywall', { reason: 'add' })

  return (
    <AccountPage title={t('active.title')} actions={<SearchButton />} ground='background' isTab>
      <CommitmentList
        sections={sections}
        view={view}
        onOpen={open}
        // They scroll with the rows, which large text would otherwise leave no room for.
        ListHeaderComponent={
          <>
            <StorageNotice />
            <PermissionNotice />
            <PlanNotice />
          </>
        }
        ListEmptyComponent={
          <>
            <MessageCard icon='flag-outline' message={t('active.empty')} />
            <ImportOffer />
          </>
        }
        initialNumToRender={FIRST_CELLS}
        contentContainerStyle={styles.clearOfAdd}
      />
      <FAB
        icon='plus'
        label={t('active.add')}
        onPress={add}
        color={colors.onPrimary}
        style={[styles.add, { backgroundColor: colors.primary }]}
      />
    </AccountPage>
  )
}

const styles = StyleSheet.create({
  add: { position: 'absolute', right: space.l, bottom: space.l },
  clearOfAdd: { paddingBottom: ADD_HEIGHT + 2 * space.l },
})
