import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import FormScroll from '../../components/FormScroll'
import { isAnswer } from '../../domain/commitment/events'
import { answerTo } from '../../domain/commitment/rounds'
import { space } from '../../theme/tokens'
import AccountPage from '../shared/AccountPage'
import ReplyBox from '../shared/ReplyBox'
import { useAskedRound } from '../shared/useAskedRound'
import { useHeld } from '../shared/useHeld'
import { useOnlyWhileOpen } from '../shared/useOnlyWhileOpen'
import { withOpenCommitment } from '../shared/withOpenCommitment'
import Answers from './Answers'
import Question from './Question'

// An answer to an earlier round than the one asked about leaves the question open.
const latestAnswerId = ({ events }, round) =>
  events.findLast(event => isAnswer(event) && !(round && event.round && event.round < round))?.id

function CheckInScreen({ commitment, navigation }) {
  const { t } = useTranslation()
  const { id } = commitment
  const current = useAskedRound(commitment)
  const { round } = current.asked

  // The screen closes once its question is answered, whether here, in a sheet, after the Paywall or on Detail.
  const [answerOnArrival] = useState(() => latestAnswerId(commitment, round))
  const isAnswered =
    latestAnswerId(commitment, round) !== answerOnArrival ||
    (current.hasPassed && Boolean(answerTo(commitment, round)))
  useOnlyWhileOpen(commitment, isAnswered)
  useFocusEffect(
    useCallback(() => {
      if (isAnswered) navigation.goBack()
    }, [isAnswered, navigation]),
  )

  // While the screen slides away, it keeps showing the question that was answered.
  const { asked, hasPassed } = useHeld(current, isAnswered)

  return (
    <AccountPage
      title={t('checkIn.title')}
      onBack={() => navigation.goBack()}
      // In the footer, the answers do not move under the thumb when an earlier snackbar goes away.
      footer={<Answers commitment={asked} hasPassed={hasPassed} />}
    >
      <FormScroll style={styles.page}>
        <Question
          commitment={asked}
          presentRound={hasPassed && commitment}
          onDetails={() => navigation.navigate('Detail', { id })}
        />
        {!hasPassed && <ReplyBox commitment={asked} ground='page' />}
      </FormScroll>
    </AccountPage>
  )
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, paddingTop: space.xl, paddingBottom: 0, gap: space.s },
})

export default withOpenCommitment(CheckInScreen)
