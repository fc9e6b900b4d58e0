import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'
import { ANSWERS } from '../components/answers'
import Button from '../components/Button'
import FormScroll from '../components/FormScroll'
import Heading from '../components/Heading'
import Hint from '../components/Hint'
import StatusChips from '../components/StatusChips'
import { isAnswer } from '../domain/events'
import { dotted, questionFor } from '../i18n/phrases'
import { selectFormat } from '../redux/selectors'
import { space } from '../theme/tokens'
import AccountPage from './shared/AccountPage'
import ReplyBox from './shared/ReplyBox'
import { useAnswer } from './shared/useAnswer'
import { useOnlyWhileOpen } from './shared/useOnlyWhileOpen'
import { withCommitment } from './shared/withCommitment'

function CheckInScreen({ commitment, navigation }) {
  const { t } = useTranslation()
  const format = useSelector(selectFormat)
  const { id, title, forWhom, events } = commitment
  const answer = useAnswer(id)
  const leave = () => navigation.goBack()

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

  return (
    <AccountPage title={t('checkIn.title')} onBack={leave}>
      <FormScroll style={styles.page}>
        <View style={styles.question}>
          <Heading variant='headlineMedium'>{questionFor(title)}</Heading>
          <Hint variant='bodyLarge'>
            {dotted(
              t('due.at', { when: format.when(commitment) }),
              forWhom && t('common.forWhom', { name: forWhom }),
            )}
          </Hint>
          <StatusChips commitment={commitment} format={format} />
        </View>
        <View style={styles.answers}>
          {ANSWERS.map(({ type, icon }) => (
            <Button
              key={type}
              icon={icon}
              mode={type === 'done' ? 'contained' : 'outlined'}
              onPress={() => answer({ type })}
            >
              {t(`answer.${type}`)}
            </Button>
          ))}
        </View>
        <ReplyBox commitment={commitment} ground='page' />
        <Button onPress={() => navigation.navigate('Detail', { id })}>{t('checkIn.details')}</Button>
      </FormScroll>
    </AccountPage>
  )
}

const styles = StyleSheet.create({
  page: { paddingTop: space.xxl, gap: space.xl },
  question: { gap: space.m },
  answers: { gap: space.m },
})

export default withCommitment(CheckInScreen)
