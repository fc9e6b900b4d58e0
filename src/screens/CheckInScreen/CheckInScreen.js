import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import Button from '../../components/Button'
import FormScroll from '../../components/FormScroll'
import { isAnswer } from '../../domain/events'
import { space } from '../../theme/tokens'
import AccountPage from '../shared/AccountPage'
import ReplyBox from '../shared/ReplyBox'
import { useAnswer } from '../shared/useAnswer'
import { useHeld } from '../shared/useHeld'
import { useOnlyWhileOpen } from '../shared/useOnlyWhileOpen'
import { withCommitment } from '../shared/withCommitment'
import NotYetButton from './NotYetButton'
import Question from './Question'

function CheckInScreen({ commitment, navigation }) {
  const { t } = useTranslation()
  const { id, events } = commitment
  const answer = useAnswer(id)

  // It leads back once answered, whether here, in the picker, after the Paywall or on Detail.
  const latestAnswer = events.findLast(isAnswer)?.id
  const [answerOnArrival] = useState(latestAnswer)
  const isAnswered = latestAnswer !== answerOnArrival
  useOnlyWhileOpen(commitment, isAnswered)
  useFocusEffect(
    useCallback(() => {
      if (isAnswered) navigation.goBack()
    }, [isAnswered, navigation]),
  )

  // While it slides away, it stays the question that was answered.
  const asked = useHeld(commitment, isAnswered)

  return (
    <AccountPage title={t('checkIn.title')} onBack={() => navigation.goBack()}>
      <FormScroll style={styles.page}>
        <Question commitment={asked} onDetails={() => navigation.navigate('Detail', { id })} />
        <ReplyBox commitment={asked} ground='page' />
        <Button mode='contained' icon='check' onPress={() => answer({ type: 'done' })}>
          {t('answer.done')}
        </Button>
        <NotYetButton commitment={asked} onPress={() => answer({ type: 'not_yet' })} />
        <Button mode='outlined' onPress={() => answer({ type: 'reschedule' })}>
          {t('answer.reschedule')}
        </Button>
        <Button onPress={() => answer({ type: 'cancel' })}>{t('checkIn.cancel')}</Button>
      </FormScroll>
    </AccountPage>
  )
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, paddingTop: space.xl, paddingBottom: space.s, gap: space.s },
})

export default withCommitment(CheckInScreen)
