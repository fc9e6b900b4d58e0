import { useIsFocused, useRoute } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { Platform, StyleSheet } from 'react-native'
import { Snackbar, Text, useTheme } from 'react-native-paper'
import { useDispatch, useSelector } from 'react-redux'
import { shorten } from 'commitment-reader/wording'
import { useAnnouncement } from '../../components/useAnnouncement'
import { nextAlert } from '../../domain/schedule/nextAlert'
import i18n from '../../i18n'
import { dotted } from '../../i18n/phrases'
import { undo } from '../../redux/commitmentThunks'
import { selectFormat, selectScheduleContext } from '../../redux/selectors'
import { selectSnackbar } from '../../redux/SnackbarSlice'
import { TOUCH_TARGET } from '../../theme/tokens'

const NAME_LENGTH = 30

const MESSAGES = {
  created: 'snackbar.created',
  done: 'snackbar.done',
  cancelled: 'snackbar.cancelled',
  rescheduled: 'snackbar.rescheduled',
  edited: 'snackbar.edited',
  reopened: 'snackbar.reopened',
  noteSaved: 'snackbar.noteSaved',
  noteRemoved: 'snackbar.noteRemoved',
  copied: 'snackbar.copied',
  shareFailed: 'snackbar.shareFailed',
  openFailed: 'snackbar.openFailed',
  answerNotTaken: 'snackbar.answerNotTaken',
  browserSettings: 'snackbar.browserSettings',
  undone: 'snackbar.undone',
}

function wordsOf({ kind, commitment }, scheduleContext, format) {
  if (kind !== 'not_yet') return i18n.t(MESSAGES[kind], { due: commitment && format.when(commitment) })
  const next = nextAlert(commitment, scheduleContext)
  const key = next.kind === 'reminder' ? 'snackbar.reminding' : 'snackbar.not_yet'
  return i18n.t(key, { next: format.when(next.at) })
}

function Message({ snackbar, isNamed }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const dispatch = useDispatch()
  const scheduleContext = useSelector(selectScheduleContext)
  const format = useSelector(selectFormat)
  const { commitment, before, news } = snackbar
  const text = dotted(
    wordsOf(snackbar, scheduleContext, format),
    isNamed && shorten(commitment.title, NAME_LENGTH),
    news && wordsOf({ kind: news }),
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
  // On one commitment's page, news of another would read as its own, so it shows only for its Undo.
  if (isElsewhere && !isTab && !snackbar.before) return null
  return <Message snackbar={snackbar} isNamed={isElsewhere && snackbar.kind !== 'created'} />
}

const styles = StyleSheet.create({
  inFlow: { position: 'relative', paddingBottom: 0 },
  action: { minHeight: TOUCH_TARGET },
})
