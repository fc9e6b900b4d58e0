import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, StyleSheet, View } from 'react-native'
import { ActivityIndicator, useTheme } from 'react-native-paper'
import { useDispatch, useSelector } from 'react-redux'
import { useReading } from '../../account/AccountContext'
import Field, { isTooLong } from '../../components/Field'
import Hint from '../../components/Hint'
import IconButton from '../../components/IconButton'
import { isAhead, isSameDue } from '../../domain/commitment/due'
import { isOpen } from '../../domain/commitment/state'
import { isBlank, MAX_LENGTH } from '../../domain/commitment/text'
import { keepReplyAsNote } from '../../redux/commitmentThunks'
import { selectAiStatus, selectFormat } from '../../redux/selectors'
import { replyTyped, selectReplyDraft } from '../../redux/WordDraftsSlice'
import { space, TOUCH_TARGET } from '../../theme/tokens'
import ReplyResult from './ReplyResult'
import { useAnswer } from './useAnswer'
import { useLatestRequest } from './useLatestRequest'

// A reading is withdrawn when the words or the deadline change, or when the time that it names has passed.
function isStillValid({ text, due, reading }, current, { now, zone }) {
  const time = reading.askAt ? { dueAt: reading.askAt } : reading
  return text === current.text && isSameDue(due, current.due) && (!time.dueAt || isAhead(time, now, zone))
}

/**
 * A reply in the user's own words, and how it was read, shown before anything changes. Without consent to AI, or once
 * the commitment is resolved, the box shows only while it still holds text.
 */
export default function ReplyBox({ commitment, ground }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const dispatch = useDispatch()
  const { readReply } = useReading()
  const { id } = commitment
  const aiStatus = useSelector(selectAiStatus)
  const format = useSelector(selectFormat)
  const text = useSelector(state => selectReplyDraft(state, id))
  const answer = useAnswer(id)
  const { isWaiting, send, drop } = useLatestRequest()
  const [latest, setLatest] = useState(null)
  const status = isOpen(commitment) ? aiStatus : 'off'
  if (status === 'off' && isBlank(text)) return null

  const asked = { text, due: commitment }
  const reading = status !== 'off' && latest && isStillValid(latest, asked, format) ? latest.reading : null
  const setReading = next => setLatest({ ...asked, reading: next })
  const isOverlong = isTooLong(text, MAX_LENGTH.note)
  const canSend = status === 'ready' && !isBlank(text) && !isOverlong

  function read() {
    if (!canSend) return
    // The keyboard would hide what comes back.
    Keyboard.dismiss()
    setLatest(null)
    send(() => readReply(commitment, text.trim()), setReading)
  }

  function type(next) {
    drop()
    dispatch(replyTyped({ id, text: next }))
  }

  function keep() {
    drop()
    Keyboard.dismiss()
    dispatch(keepReplyAsNote(id))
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
        wraps
        label={t('reply.label')}
        value={text}
        limit={MAX_LENGTH.note}
        onChangeText={type}
        onSubmitEditing={read}
        returnKeyType={status === 'off' ? 'done' : 'send'}
        trailing={status !== 'off' && trailing}
        ground={ground}
      />
      <Hint>{status === 'offline' && t('ai.offline')}</Hint>
      {!isBlank(text) && (
        <ReplyResult
          commitment={commitment}
          reading={reading}
          isOverlong={isOverlong}
          onApply={() => answer(reading) === 'unchanged' && reading.dueAt && setReading('unchanged')}
          onKeep={keep}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  box: { gap: space.xs },
  progress: { width: TOUCH_TARGET, height: TOUCH_TARGET },
})
