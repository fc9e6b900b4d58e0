import { useIsFocused, useRoute } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { Platform, StyleSheet } from 'react-native'
import { Snackbar } from 'react-native-paper'
import { useDispatch, useSelector } from 'react-redux'
import { useAnnouncement } from '../../components/useAnnouncement'
import { shorten } from 'commitment-reader/wording'
import { dotted } from '../../i18n/phrases'
import { undo } from '../../redux/commitmentThunks'
import { selectFormat } from '../../redux/selectors'
import { selectSnackbar } from '../../redux/SnackbarSlice'
import { TOUCH_TARGET } from '../../theme/tokens'

const NAME_LENGTH = 30

function Message({ snackbar: { kind, commitment, before }, isOnOtherPage }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const format = useSelector(selectFormat)
  const times = commitment?.nextCheckinAt && {
    due: format.when(commitment),
    next: format.when(commitment.nextCheckinAt),
  }
  const text = dotted(
    t(`snackbar.${kind}`, { ...times }),
    isOnOtherPage && shorten(commitment.title, NAME_LENGTH),
  )
  // Android reads out Paper's live region, which iOS does not have.
  useAnnouncement(Platform.OS === 'ios' && text)

  const action = before && {
    label: t('snackbar.undo'),
    onPress: () => dispatch(undo()),
    contentStyle: styles.action,
  }
  return (
    // The store decides when it goes.
    <Snackbar visible duration={Infinity} onDismiss={() => {}} action={action} wrapperStyle={styles.inFlow}>
      {text}
    </Snackbar>
  )
}

/** The one snackbar, drawn by whichever screen is in front. It takes room of its own, so it covers nothing. */
export default function AppSnackbar({ isTab }) {
  const snackbar = useSelector(selectSnackbar)
  const isFocused = useIsFocused()
  const { params } = useRoute()
  if (!snackbar || !isFocused) return null
  // On one commitment's page, news of another would read as its own: it shows only for its Undo, and by name.
  const isOnOtherPage = !isTab && snackbar.commitment && snackbar.commitment.id !== params?.id
  return isOnOtherPage && !snackbar.before ? null : (
    <Message snackbar={snackbar} isOnOtherPage={isOnOtherPage} />
  )
}

const styles = StyleSheet.create({
  inFlow: { position: 'relative', paddingBottom: 0 },
  action: { minHeight: TOUCH_TARGET },
})
