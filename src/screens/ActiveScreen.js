import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { FAB, useTheme } from 'react-native-paper'
import { useSelector } from 'react-redux'
import CommitmentList from '../components/CommitmentList'
import MessageCard from '../components/MessageCard'
import Notice from '../components/Notice'
import { FREE_OPEN } from '../domain/limits'
import { selectCanAdd } from '../redux/commitmentThunks'
import { selectHasPro } from '../redux/EntitlementSlice'
import { selectActiveList, selectFormat } from '../redux/selectors'
import { selectStorage } from '../redux/StorageSlice'
import { space } from '../theme/tokens'
import AccountPage from './shared/AccountPage'
import PermissionNotice from './shared/PermissionNotice'

export default function ActiveScreen({ navigation }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const commitments = useSelector(selectActiveList)
  const format = useSelector(selectFormat)
  const hasPro = useSelector(selectHasPro)
  const canAdd = useSelector(selectCanAdd)
  const { damagedCount } = useSelector(selectStorage)

  const open = useCallback(
    ({ id, state }) => navigation.navigate(state === 'needs_checkin' ? 'CheckIn' : 'Detail', { id }),
    [navigation],
  )
  const add = () =>
    canAdd ? navigation.navigate('Capture') : navigation.navigate('Paywall', { reason: 'add' })

  return (
    <AccountPage title={t('active.title')} ground='background' isTab>
      {damagedCount > 0 && (
        <Notice isWarning icon='alert-outline' text={t('storage.damaged', { count: damagedCount })} />
      )}
      <PermissionNotice />
      {!hasPro && (
        <Notice
          icon='information-outline'
          text={t('active.used', { used: commitments.length, limit: FREE_OPEN })}
        />
      )}
      <CommitmentList
        commitments={commitments}
        format={format}
        onOpen={open}
        empty={<MessageCard icon='flag-outline' message={t('active.empty')} />}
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

const styles = StyleSheet.create({ add: { position: 'absolute', right: space.l, bottom: space.l } })
