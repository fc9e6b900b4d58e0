import { useRef } from 'react'
import { View } from 'react-native'
import { isSamePlace, isSecondTap } from './doubleTap'

// The time comes from the touch itself, because a busy JavaScript thread would delay a reading of the clock.
const touchOf = ({ nativeEvent: { pageX, pageY, timestamp } }) => ({ x: pageX, y: pageY, time: timestamp })

/**
 * Ignores the second tap of a double tap, which would land on whatever the first tap moved under the finger.
 * It sees every touch below it in React's tree, including those in dialogs.
 */
export default function DoubleTapGuard(props) {
  const started = useRef(null)
  const lastTap = useRef(null)

  // This returns false so that the guard never becomes the responder, which on iOS would stop scrolling.
  function begin(event) {
    const isIgnored = isSecondTap(touchOf(event), lastTap.current)
    started.current = isIgnored ? null : touchOf(event)
    if (isIgnored) event.stopPropagation()
    return false
  }

  function end(event) {
    if (started.current && isSamePlace(started.current, touchOf(event))) lastTap.current = touchOf(event)
  }

  return <View {...props} onStartShouldSetResponderCapture={begin} onTouchEnd={end} />
}
