import { useCallback, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'
import DuePicker from '../../components/DuePicker'
import Field, { isTooLong, TEXT_BOX_HEIGHT } from '../../components/Field'
import Hint from '../../components/Hint'
import Reveal from '../../components/Reveal'
import Sheet from '../../components/Sheet'
import { useDueProblem } from '../../components/useDueProblem'
import { dueProblem } from '../../domain/commitment/due'
import { isBlank, MAX_LENGTH } from '../../domain/commitment/text'
import { captureClosed, captureDrafted, selectCaptureDraft } from '../../redux/CaptureDraftSlice'
import { selectFormat } from '../../redux/selectors'
import { selectSettings } from '../../redux/SettingsSlice'
import { useCapture } from '../shared/useCapture'
import Actions from './Actions'
import Extras from './Extras'
import { useInterpret } from './useInterpret'
import { useWordsDue } from './useWordsDue'
import WordsOption, { OPTION_ROOM } from './WordsOption'

export default function CaptureScreen({ navigation }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const draft = useSelector(selectCaptureDraft)
  const format = useSelector(selectFormat)
  const { defaultLeadMin } = useSelector(selectSettings)
  const { text, due, forWhom } = draft
  const leadMin = draft.leadMin ?? defaultLeadMin
  const capture = useCapture({ isDraft: true })
  const ai = useInterpret(draft)
  const found = useWordsDue(draft, format, ai.isManual)
  const [attempt, setAttempt] = useState(0)
  const [isTextMissing, setIsTextMissing] = useState(false)
  // These stay the same, so that a typed letter does not draw the picker and the lead again.
  const change = useCallback(changes => dispatch(captureDrafted(changes)), [dispatch])
  const choose = useCallback(chosen => change({ due: chosen }), [change])

  useEffect(
    () => navigation.addListener('beforeRemove', () => dispatch(captureClosed())),
    [navigation, dispatch],
  )

  function checkText() {
    setAttempt(attempt + 1)
    setIsTextMissing(isBlank(text))
    return !isBlank(text) && !isTooLong(text, MAX_LENGTH.words)
  }

  function save(chosen) {
    if (chosen !== due) choose(chosen)
    if (!checkText() || isTooLong(forWhom ?? '', MAX_LENGTH.forWhom)) return null
    return capture({ rawText: text, forWhom, leadMin, ...chosen, source: 'manual' })
  }
  const { problem, submit } = useDueProblem(due, save, due && dueProblem(due, format.now, format.zone))

  function type(next) {
    ai.forget()
    setIsTextMissing(false)
    change({ text: next, typedAt: format.now })
  }

  return (
    <Sheet
      title={t('capture.title')}
      onClose={() => navigation.goBack()}
      footer={<Actions ai={ai} onSave={() => submit(due)} onInterpret={() => checkText() && ai.read()} />}
    >
      <Field
        label={t('capture.words')}
        placeholder={t('capture.example')}
        value={text}
        limit={MAX_LENGTH.words}
        error={isTextMissing && t('capture.missing')}
        attempt={attempt}
        onChangeText={type}
        // The box holds the option's room, so that nothing moves when the option appears.
        minHeight={TEXT_BOX_HEIGHT + (ai.isManual && !found ? OPTION_ROOM : 0)}
        multiline
        // The keyboard would hide the question about a date that has passed.
        autoFocus={!(ai.isManual && problem)}
        ground='raised'
      />
      {ai.hasFailed && (
        <Reveal cue={!ai.isWaiting}>
          <Hint isError>{t('ai.failed')}</Hint>
        </Reveal>
      )}
      {found && <WordsOption found={found} chosen={due} format={format} onChoose={choose} />}
      {ai.isManual && (
        <>
          <DuePicker
            value={due}
            problem={problem}
            format={format}
            onChange={choose}
            onUseTomorrow={problem && submit}
          />
          <Extras forWhom={forWhom} due={due} leadMin={leadMin} attempt={attempt} onChange={change} />
        </>
      )}
    </Sheet>
  )
}
