import { useIsFocused, useRoute } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { Platform, StyleSheet } from 'react-native'
import { Snackbar, Text, useTheme } from 'react-native-paper'
import { useDispatch, useSelector } from 'react-redux'
import { shorten } from 'commitment-reader/wording'
import { useAnnouncement } from '../../components/useAnnouncement'
import { dotted } from '../../i18n/phrases'
import { undo } from '../../redux/commitmentThunks'
import { selectFormat, selectScheduleContext } from '../../redux/selectors'
import { selectSnackbar } from '../../redux/SnackbarSlice'
import { TOUCH_TARGET } from '../../theme/tokens'
import { snackbarText } from './snackbarText'

const NAME_LENGTH = 30

function Message({ snackbar, isNamed }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const dispatch = useDispatch()
  const scheduleContext = useSelector(selectScheduleContext)
  const format = useSelector(selectFormat)
  const { commitment, before, news } = snackbar
  const text = dotted(
    snackbarText(snackbar, scheduleContext, format),
    isNamed && shorten(commitment.title, NAME_LENGTH),
    news && snackbarText({ kind: news }),
  )
  // Android reads out Paper's live region, which iOS does not have.
  useAnnouncement(Platform.OS === 'ios' && text)

  const action = before && {
    label: t('snackbar.undo'),
    onPress: () => dispatch(undo()),
    contentStyle: styles.action,
  }
  return (
    // The store's timer dismisses it, so Paper's is switched off.
    <Snackbar visible duration={Infinity} onDismiss={() => {}} action={action} wrapperStyle={styles.inFlow}>
      {/* Paper's own text would let one long word push Undo off the screen. */}
      <Text variant='bodyMedium' style={{ color: colors.inverseOnSurface }}>
        {text}
      </Text>
    </Snackbar>
  )
}

/** The one snackbar, drawn by whichever screen is in front. It takes room of its own, so it covers nothing. */
export default function AppSnackbar({ isTab }) {
  const snackbar = useSelector(selectSnackbar)
  const isFocused = useIsFocused()
  const { params } = useRoute()
  if (!snackbar || !isFocused) return null
  const isElsewhere = Boolean(snackbar.commitment) && snackbar.commitment.id !== params?.id
  // On one commitment's page a message about another would mislead, so it shows only if it offers Undo.
  if (isElsewhere && !isTab && !snackbar.before) return null
  return <Message snackbar={snackbar} isNamed={isElsewhere && snackbar.kind !== 'created'} />
}

const styles = StyleSheet.create({
  inFlow: { position: 'relative', paddingBottom: 0 },
  action: { minHeight: TOUCH_TARGET },
})
