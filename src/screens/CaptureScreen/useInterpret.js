import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { Keyboard } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'
import { useReading } from '../../account/AccountContext'
import { wordsInterpreted } from '../../redux/CaptureDraftSlice'
import { selectAiStatus } from '../../redux/selectors'
import { useLatestRequest } from '../shared/useLatestRequest'

/** Interpret, and whether the details are set by hand instead. Once the picker shows, it stays until the sheet closes. */
export function useInterpret({ text, typedAt, due, forWhom, leadMin, reading }) {
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const { interpret } = useReading()
  const aiStatus = useSelector(selectAiStatus)
  const { isWaiting, send, drop } = useLatestRequest()
  const [isManual, setIsManual] = useState(!reading && Boolean(due || forWhom || leadMin !== null))
  const [hasFailed, setHasFailed] = useState(false)
  if (aiStatus !== 'ready' && !isManual) setIsManual(true)

  function show(fields) {
    if (!navigation.isFocused()) return
    Keyboard.dismiss()
    setHasFailed(!fields)
    if (!fields) return setIsManual(true)
    dispatch(wordsInterpreted({ ...fields, rawText: text, source: 'ai' }))
    navigation.navigate('Confirm')
  }

  // The same words go back to their reading, and so to what was corrected in it.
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
