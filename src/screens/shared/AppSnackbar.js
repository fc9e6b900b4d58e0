import { useIsFocused, useRoute } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Snackbar } from 'react-native-paper'
import { useDispatch, useSelector } from 'react-redux'
import { undo } from '../../redux/commitmentThunks'
import { selectFormat } from '../../redux/selectors'
import { selectSnackbar } from '../../redux/SnackbarSlice'
import { TOUCH_TARGET } from '../../theme/tokens'

/** The one snackbar, drawn by whichever screen is in front. It takes room of its own, so it covers nothing. */
export default function AppSnackbar({ isTab }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const snackbar = useSelector(selectSnackbar)
  const format = useSelector(selectFormat)
  const isFocused = useIsFocused()
  const { params } = useRoute()
  if (!snackbar || !isFocused) return null

  const { kind, commitment, before } = snackbar
  // On the page of one commitment, news of another would read as its own.
  if (commitment && !isTab && commitment.id !== params?.id) return null
  const times = commitment?.nextCheckinAt && {
    due: format.when(commitment.dueAt),
    next: format.when(commitment.nextCheckinAt),
  }
  const action = before && {
    label: t('snackbar.undo'),
    onPress: () => dispatch(undo()),
    contentStyle: styles.action,
  }
  return (
    // The store decides when it goes.
    <Snackbar visible duration={Infinity} onDismiss={() => {}} action={action} wrapperStyle={styles.inFlow}>
      {t(`snackbar.${kind}`, { ...times })}
    </Snackbar>
  )
}

const styles = StyleSheet.create({
  inFlow: { position: 'relative', paddingBottom: 0 },
  action: { minHeight: TOUCH_TARGET },
})
