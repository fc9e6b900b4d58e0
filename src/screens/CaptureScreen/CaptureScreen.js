import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'
import DuePicker from '../../components/DuePicker'
import Field, { TEXT_BOX_HEIGHT } from '../../components/Field'
import Hint from '../../components/Hint'
import Reveal from '../../components/Reveal'
import Sheet from '../../components/Sheet'
import TitleField from '../../components/TitleField'
import WordsOption, { WORDS_OPTION_HEIGHT } from '../shared/WordsOption'
import { MAX_LENGTH } from '../../domain/commitment/text'
import { captureClosed, selectCaptureDraft } from '../../redux/CaptureDraftSlice'
import { selectFormat } from '../../redux/selectors'
import { space } from '../../theme/tokens'
import Actions from './Actions'
import Extras from './Extras'
import { useCaptureForm } from './useCaptureForm'
import { useInterpret } from './useInterpret'

export default function CaptureScreen({ navigation }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const draft = useSelector(selectCaptureDraft)
  const format = useSelector(selectFormat)
  const ai = useInterpret(draft)
  const form = useCaptureForm(draft, format, ai.isManual)
  const { fields, option, problem, attempt, change } = form

  useEffect(
    () => navigation.addListener('beforeRemove', () => dispatch(captureClosed())),
    [navigation, dispatch],
  )

  function type(text) {
    ai.forget()
    form.type(text)
  }

  return (
    <Sheet
      title={t('capture.title')}
      onClose={() => navigation.goBack()}
      footer={<Actions ai={ai} onSave={form.save} onInterpret={() => form.checkText() && ai.read()} />}
    >
      <Field
        label={t('capture.words')}
        placeholder={t('capture.example')}
        value={draft.text}
        limit={MAX_LENGTH.words}
        error={form.isTextMissing && t('capture.missing')}
        attempt={attempt}
        onChangeText={type}
        // Until the option appears, the box takes its height, so that nothing below moves when it does.
        minHeight={TEXT_BOX_HEIGHT + (ai.isManual && !option ? WORDS_OPTION_HEIGHT + space.s : 0)}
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
      {ai.isManual && (
        <>
          {option && (
            <WordsOption
              reading={option}
              isChosen={draft.usesWords}
              fields={fields}
              caption={t('capture.readOnPhone')}
              format={format}
              onChoose={form.chooseOption}
              onUnchoose={() => change({ usesWords: false })}
            />
          )}
          {draft.title !== null && (
            <TitleField
              value={draft.title}
              attempt={attempt}
              onChangeText={title => change({ title })}
              ground='raised'
            />
          )}
          <DuePicker
            value={fields.due}
            problem={problem}
            format={format}
            onChange={due => change({ due })}
            onUseTomorrow={form.saveFor}
          />
          <Extras
            fields={fields}
            isNameTyped={Boolean(draft.forWhom)}
            hasUnfitWords={form.hasUnfitWords}
            attempt={attempt}
            onChange={change}
          />
        </>
      )}
    </Sheet>
  )
}
