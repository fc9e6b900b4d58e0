import { useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'
import { isTooLong } from '../../components/Field'
import { useDueProblem } from '../../components/useDueProblem'
import { dueProblem } from '../../domain/commitment/due'
import { isBlank, MAX_LENGTH } from '../../domain/commitment/text'
import { captureDrafted, fieldsToSave, wordsChosen, wordsTyped } from '../../redux/CaptureDraftSlice'
import { selectSettings } from '../../redux/SettingsSlice'
import { canSaveWords } from '../shared/formFields'
import { useCapture } from '../shared/useCapture'
import { usePhoneReading } from './usePhoneReading'

// Words with no time and no lead would only offer themselves as the title. A time that has passed is not offered
// either, but once chosen it stays, so that Save can ask about it.
function isOffered(reading, usesWords, { now, zone }) {
  if (!reading?.dueAt) return reading?.leadMin != null
  return usesWords || Boolean(reading.repeat) || !dueProblem(reading, now, zone)
}

/** Capture's fields and what the user can do to them. `option` is the reading that is on offer, or null. */
export function useCaptureForm(draft, format, isManual) {
  const dispatch = useDispatch()
  const settings = useSelector(selectSettings)
  const capture = useCapture({ isDraft: true })
  const { reading, readNow } = usePhoneReading(draft, format, isManual)
  const [attempt, setAttempt] = useState(0)
  const [isTextMissing, setIsTextMissing] = useState(false)
  const { text, usesWords } = draft
  const change = changes => dispatch(captureDrafted(changes))
  const optionIn = found => (isOffered(found, usesWords, format) ? found : null)
  const fieldsWith = found => fieldsToSave(draft, usesWords ? optionIn(found) : null, settings)
  const fields = fieldsWith(reading)

  function type(typed) {
    setIsTextMissing(false)
    dispatch(wordsTyped({ text: typed, now: format.now }))
  }

  function checkText() {
    setAttempt(attempt + 1)
    setIsTextMissing(isBlank(text))
    return !isBlank(text) && !isTooLong(text, MAX_LENGTH.words)
  }

  function saveWith(chosenDue) {
    const { title, forWhom, leadMin, repeat } = fieldsWith(readNow())
    if (!checkText() || !canSaveWords({ title, forWhom })) return null
    return capture({
      rawText: text,
      title: title ?? text,
      forWhom,
      leadMin,
      repeat,
      ...chosenDue,
      source: 'manual',
    })
  }

  const problemOnArrival = fields.due && !fields.repeat && dueProblem(fields.due, format.now, format.zone)
  const { problem, submit } = useDueProblem(fields.due, saveWith, problemOnArrival)

  return {
    fields,
    option: optionIn(reading),
    hasUnfitWords: Boolean(reading?.repeats && !reading.repeat),
    problem,
    attempt,
    isTextMissing,
    change,
    type,
    checkText,
    chooseOption: () => dispatch(wordsChosen(reading)),
    save: () => submit(fieldsWith(readNow()).due),
    saveFor(due) {
      change({ due })
      submit(due)
    },
  }
}
