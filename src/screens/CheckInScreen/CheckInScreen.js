import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'
import Button from '../../components/Button'
import FormScroll from '../../components/FormScroll'
import { isAnswer } from '../../domain/commitment/events'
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

  // In the footer, they do not move under the thumb when the snackbar of the answer before goes away.
  const answers = (
    <ScrollView
      keyboardShouldPersistTaps='handled'
      alwaysBounceVertical={false}
      style={styles.footer}
      contentContainerStyle={styles.answers}
    >
      <Button mode='contained' icon='check' onPress={() => answer({ type: 'done' })}>
        {t('answer.done')}
      </Button>
      <NotYetButton commitment={asked} onPress={() => answer({ type: 'not_yet' })} />
      <Button mode='outlined' onPress={() => answer({ type: 'reschedule' })}>
        {t('answer.reschedule')}
      </Button>
      <Button onPress={() => answer({ type: 'cancel' })}>{t('checkIn.cancel')}</Button>
    </ScrollView>
  )

  return (
    <AccountPage title={t('checkIn.title')} onBack={() => navigation.goBack()} footer={answers}>
      <FormScroll style={styles.page}>
        <Question commitment={asked} onDetails={() => navigation.navigate('Detail', { id })} />
        <ReplyBox commitment={asked} ground='page' />
      </FormScroll>
    </AccountPage>
  )
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, paddingTop: space.xl, paddingBottom: 0, gap: space.s },
  // With large text they scroll, and leave the question its room.
  footer: { flexGrow: 0, maxHeight: '50%' },
  answers: { paddingHorizontal: space.l, paddingVertical: space.s, gap: space.s },
})

export default withCommitment(CheckInScreen)
