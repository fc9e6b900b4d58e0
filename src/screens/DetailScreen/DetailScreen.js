import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'
import ConfirmDialog from '../../components/ConfirmDialog'
import { isOpen, isRepeating } from '../../domain/commitment/state'
import { commitmentDeleted } from '../../redux/CommitmentsSlice'
import { selectHasPro } from '../../redux/EntitlementSlice'
import { selectFormat, selectScheduleContext } from '../../redux/selectors'
import { selectNoteDrafts } from '../../redux/WordDraftsSlice'
import AccountPage from '../shared/AccountPage'
import { useAnswer } from '../shared/useAnswer'
import { useOverlayState } from '../shared/useOverlayState'
import { useSystem } from '../shared/useSystem'
import { withCommitment } from '../shared/withCommitment'
import AnswerBar from './AnswerBar'
import { asPlainText } from './asPlainText'
import DetailActions from './DetailActions'
import Overview from './overview/Overview'
import Timeline from './timeline/Timeline'

function DetailScreen({ commitment, navigation }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const format = useSelector(selectFormat)
  const scheduleContext = useSelector(selectScheduleContext)
  const hasPro = useSelector(selectHasPro)
  const { id } = commitment
  const drafts = useSelector(state => selectNoteDrafts(state, id))
  const callSystem = useSystem()
  const answer = useAnswer(id)
  const leave = () => navigation.goBack()
  const [isDeleting, setIsDeleting] = useOverlayState()
  const timelineActions = useMemo(
    () => ({
      openNote: eventId => navigation.navigate('Note', { id, eventId }),
      openRound: round => navigation.navigate('Round', { id, round }),
      askLater: () => answer({ type: 'ask_later' }),
    }),
    [navigation, id, answer],
  )

  function remove() {
    // Check-in may lie under this screen, and would have nothing left to ask about, so go back to the list.
    navigation.popToTop()
    dispatch(commitmentDeleted(id))
  }

  const actions = (
    <DetailActions
      onEdit={isOpen(commitment) && (() => navigation.navigate('Edit', { id }))}
      onShare={() => callSystem('share', asPlainText(commitment, scheduleContext, format))}
      onStop={isOpen(commitment) && isRepeating(commitment) && (() => answer({ type: 'cancel' }))}
      onDelete={() => setIsDeleting(true)}
    />
  )

  return (
    <AccountPage
      title={t('detail.title')}
      onBack={leave}
      actions={actions}
      footer={isOpen(commitment) && <AnswerBar isRepeating={isRepeating(commitment)} onAnswer={answer} />}
    >
      <Timeline
        commitment={commitment}
        drafts={drafts}
        scheduleContext={scheduleContext}
        format={format}
        actions={timelineActions}
        header={
          <Overview
            commitment={commitment}
            hasPro={hasPro}
            scheduleContext={scheduleContext}
            format={format}
            onAnswer={answer}
            onOpenRound={timelineActions.openRound}
            onOpenPerson={() => navigation.navigate('Search', { forWhomOf: id })}
          />
        }
      />
      {isDeleting && (
        <ConfirmDialog
          title={t('detail.deleteTitle')}
          body={t('detail.deleteBody', { title: commitment.title })}
          confirm={t('detail.delete')}
          decline={t('detail.keep')}
          onConfirm={remove}
          onDecline={() => setIsDeleting(false)}
        />
      )}
    </AccountPage>
  )
}

export default withCommitment(DetailScreen)
