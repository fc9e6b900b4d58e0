import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'
import { useAccount } from '../account/AccountContext'
import Button from '../components/Button'
import DuePicker from '../components/DuePicker'
import Field, { isTooLong } from '../components/Field'
import Hint from '../components/Hint'
import Sheet from '../components/Sheet'
import { useDueProblem } from '../components/useDueProblem'
import { isBlank, MAX_LENGTH } from '../domain/text'
import { captureDrafted, confirmationAsked, selectCaptureDraft } from '../redux/CaptureDraftSlice'
import { selectAiStatus, selectFormat, selectWatch } from '../redux/selectors'
import { useCapture } from './shared/useCapture'
import { useLatestRequest } from './shared/useLatestRequest'

export default function CaptureScreen({ navigation }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { text, due } = useSelector(selectCaptureDraft)
  const { interpret } = useAccount()
  const aiStatus = useSelector(selectAiStatus)
  const watch = useSelector(selectWatch)
  const format = useSelector(selectFormat)
  const leave = () => navigation.goBack()
  const capture = useCapture()
  const { isWaiting, send, drop } = useLatestRequest()
  const [byHand, setByHand] = useState(null) // why: 'chosen' or 'failed'
  const [isTextMissing, setIsTextMissing] = useState(false)
  const isManual = aiStatus !== 'ready' || Boolean(byHand)

  function checkText() {
    setIsTextMissing(isBlank(text))
    return !isBlank(text) && !isTooLong(text, MAX_LENGTH.words)
  }

  const { problem, submit } = useDueProblem(due, chosen =>
    capture({ rawText: text, ...chosen, source: 'manual' }),
  )
  const save = chosen => checkText() && submit(chosen)

  function showReading(interpretation) {
    if (!navigation.isFocused()) return
    Keyboard.dismiss()
    setByHand(interpretation ? null : 'failed')
    dispatch(confirmationAsked(interpretation && { ...interpretation, rawText: text, source: 'ai' }))
    if (interpretation) navigation.navigate('Confirm')
  }
  const read = () => checkText() && send(() => interpret(text.trim()), showReading)

  function type(next) {
    drop()
    setIsTextMissing(false)
    dispatch(captureDrafted({ text: next }))
  }

  function pickByHand() {
    drop()
    Keyboard.dismiss()
    setByHand('chosen')
  }

  const footer = (
    <>
      {isManual && (
        <Button mode='contained' onPress={() => save(due)}>
          {t('common.save')}
        </Button>
      )}
      {aiStatus === 'ready' && (
        <Button mode={isManual ? 'text' : 'contained'} loading={isWaiting} onPress={read}>
          {t(isWaiting ? 'ai.reading' : 'capture.interpret')}
        </Button>
      )}
      {!isManual && <Button onPress={pickByHand}>{t('capture.byHand')}</Button>}
    </>
  )

  return (
    <Sheet title={t('capture.title')} onClose={leave} footer={footer}>
      <Field
        label={t('capture.words')}
        placeholder={t(isManual ? 'capture.manualExample' : 'capture.example')}
        value={text}
        limit={MAX_LENGTH.words}
        error={isTextMissing && t('capture.missing')}
        onChangeText={type}
        multiline
        autoFocus
        ground='raised'
      />
      <Hint isError>{byHand === 'failed' && t('ai.failed')}</Hint>
      <Hint>{aiStatus === 'offline' && t('ai.offline')}</Hint>
      {isManual && (
        <DuePicker
          value={due}
          problem={problem}
          leadMin={watch.settings.defaultLeadMin}
          watch={watch}
          format={format}
          onChange={chosen => dispatch(captureDrafted({ due: chosen }))}
          onUseTomorrow={save}
        />
      )}
    </Sheet>
  )
}
