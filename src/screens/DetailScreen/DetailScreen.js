import { useCallback, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'
import ConfirmDialog from '../../components/ConfirmDialog'
import { summarise } from '../../domain/history'
import { isOpen } from '../../domain/lifecycle'
import { commitmentDeleted } from '../../redux/CommitmentsSlice'
import { selectHasPro } from '../../redux/EntitlementSlice'
import { selectFormat, selectWatch } from '../../redux/selectors'
import { shareText } from '../../redux/systemThunks'
import AccountPage from '../shared/AccountPage'
import { useAnswer } from '../shared/useAnswer'
import { useLeave } from '../shared/useLeave'
import { useOverlayState } from '../shared/useOverlayState'
import { withCommitment } from '../shared/withCommitment'
import AnswerBar from './AnswerBar'
import { asPlainText } from './asPlainText'
import DetailActions from './DetailActions'
import Overview from './Overview'
import Timeline from './Timeline'

function DetailScreen({ commitment, navigation }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const format = useSelector(selectFormat)
  const watch = useSelector(selectWatch)
  const hasPro = useSelector(selectHasPro)
  const { id } = commitment
  const answer = useAnswer(id)
  const leave = useLeave()
  const summary = useMemo(() => summarise(commitment), [commitment])
  const [isDeleting, setIsDeleting] = useOverlayState()
  const openNote = useCallback(eventId => navigation.navigate('Note', { id, eventId }), [navigation, id])

  function remove() {
    // Back to the list, past a Check-in that would have nothing left to ask about.
    navigation.popToTop()
    dispatch(commitmentDeleted(id))
  }

  const actions = (
    <DetailActions
      onEdit={isOpen(commitment) && (() => navigation.navigate('Edit', { id }))}
      onShare={() => dispatch(shareText(asPlainText(commitment, watch, format)))}
      onDelete={() => setIsDeleting(true)}
    />
  )

  return (
    <AccountPage
      title={t('detail.title')}
      onBack={leave}
      actions={actions}
      footer={isOpen(commitment) && <AnswerBar onAnswer={answer} />}
    >
      <Timeline
        commitment={commitment}
        watch={watch}
        format={format}
        onOpenNote={openNote}
        header={
          <Overview
            commitment={commitment}
            summary={summary}
            hasPro={hasPro}
            format={format}
            onAnswer={answer}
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
