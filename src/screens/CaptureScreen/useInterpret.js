import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { Keyboard } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'
import { useReading } from '../../account/AccountContext'
import { wordsInterpreted } from '../../redux/CaptureDraftSlice'
import { selectAiStatus } from '../../redux/selectors'
import { useLatestRequest } from '../shared/useLatestRequest'

/** Interpret, and whether the details are set by hand instead. Once the picker shows, it stays until the sheet closes. */
export function useInterpret({ text, typedAt, reading, usesWords, ...draft }) {
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const { interpret } = useReading()
  const aiStatus = useSelector(selectAiStatus)
  const { isWaiting, send, drop } = useLatestRequest()
  const hasDetails =
    Boolean(usesWords || draft.due || draft.forWhom || draft.repeat) || draft.leadMin !== null
  const [isManual, setIsManual] = useState(!reading && hasDetails)
  const [hasFailed, setHasFailed] = useState(false)
  if (aiStatus !== 'ready' && !isManual) setIsManual(true)

  function show(found) {
    if (!navigation.isFocused()) return
    Keyboard.dismiss()
    setHasFailed(!found)
    if (!found) return setIsManual(true)
    dispatch(wordsInterpreted({ ...found, rawText: text, source: 'ai' }))
    navigation.navigate('Confirm')
  }

  // Words that were already read need no second request.
  const read = () =>
    reading?.rawText === text ? show(reading) : send(() => interpret(text.trim(), typedAt), show)

  function forget() {
    drop()
    setHasFailed(false)
  }

  function pickByHand() {
    drop()
    Keyboard.dismiss()
    setIsManual(true)
  }

  return { aiStatus, isManual, isWaiting, hasFailed, read, forget, pickByHand }
}
