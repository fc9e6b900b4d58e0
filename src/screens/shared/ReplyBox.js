import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ActivityIndicator, Text, useTheme } from 'react-native-paper'
import { useDispatch, useSelector } from 'react-redux'
import { useAccount } from '../../account/AccountContext'
import Button from '../../components/Button'
import Field, { isTooLong } from '../../components/Field'
import Hint from '../../components/Hint'
import IconButton from '../../components/IconButton'
import { useAnnouncement } from '../../components/useAnnouncement'
import { isBlank, MAX_LENGTH } from '../../domain/text'
import { toMs } from '../../domain/time'
import { selectNow } from '../../redux/ClockSlice'
import { selectAiStatus, selectFormat } from '../../redux/selectors'
import { replyTyped, selectReplyDraft } from '../../redux/WordDraftsSlice'
import { space, TOUCH_TARGET } from '../../theme/tokens'
import { useAnswer } from './useAnswer'
import { useLatestRequest } from './useLatestRequest'

const PROBLEMS = { failed: 'ai.failed', unclear: 'reply.unclear', unchanged: 'reply.unchanged' }

function Understood({ action, onApply }) {
  const { t } = useTranslation()
  const format = useSelector(selectFormat)
  const meaning =
    action.type === 'reschedule' && action.dueAt
      ? t('reply.meaning.rescheduleTo', { when: format.soon(action) })
      : t(`reply.meaning.${action.type}`)
  const question = t('reply.understood', { meaning })
  useAnnouncement(question)
  return (
    <View style={styles.box}>
      <Text variant='bodyLarge' role='status'>
        {question}
      </Text>
      <Button mode='contained-tonal' onPress={onApply}>
        {t('reply.apply')}
      </Button>
    </View>
  )
}

/** A reply in the user's own words, read back before anything changes. Absent without consent. */
export default function ReplyBox({ commitment, ground }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const dispatch = useDispatch()
  const { readReply } = useAccount()
  const status = useSelector(selectAiStatus)
  const answer = useAnswer(commitment.id)
  const { isWaiting, send, drop } = useLatestRequest()
  const text = useSelector(state => selectReplyDraft(state, commitment.id))
  const now = useSelector(selectNow)
  // A reading holds only for the words and the due time that it was made of, and while its own time is ahead.
  const [latest, setLatest] = useState(null)
  const holds =
    latest?.text === text && latest.dueAt === commitment.dueAt && !(toMs(latest.reading.dueAt) <= now)
  const reading = holds ? latest.reading : null
  const setReading = next => setLatest({ text, dueAt: commitment.dueAt, reading: next })
  if (status === 'off') return null

  const canSend = status === 'ready' && !isBlank(text) && !isTooLong(text, MAX_LENGTH.note)
  const read = () => canSend && send(() => readReply(commitment, text.trim()), setReading)

  function type(next) {
    drop()
    dispatch(replyTyped({ id: commitment.id, text: next }))
  }

  const trailing = isWaiting ? (
    <ActivityIndicator aria-label={t('ai.reading')} style={styles.progress} />
  ) : (
    <IconButton
      icon='send'
      label={t('reply.send')}
      color={canSend ? colors.primary : colors.outline}
      disabled={!canSend}
      onPress={read}
    />
  )

  return (
    <View style={styles.box}>
      <Field
        label={t('reply.label')}
        value={text}
        limit={MAX_LENGTH.note}
        error={PROBLEMS[reading] && t(PROBLEMS[reading])}
        onChangeText={type}
        onSubmitEditing={read}
        returnKeyType='send'
        trailing={trailing}
        ground={ground}
      />
      <Hint>{status === 'offline' && t('ai.offline')}</Hint>
      {reading?.type && (
        <Understood
          action={reading}
          onApply={() => answer(reading) === 'unchanged' && reading.dueAt && setReading('unchanged')}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  box: { gap: space.s },
  progress: { width: TOUCH_TARGET, height: TOUCH_TARGET },
})
