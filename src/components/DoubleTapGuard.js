import { useRef } from 'react'
import { View } from 'react-native'
import { isSamePlace, isSecondTap } from './doubleTap'

// The touch's own time, which a busy JavaScript thread does not delay.
const touchOf = ({ nativeEvent: { pageX, pageY, timestamp } }) => ({ x: pageX, y: pageY, time: timestamp })

/**
 * The app's one guard against double taps, whose second half would land on whatever the first brought under the
 * finger. It sees every touch below it in React's tree, those in dialogs included.
 */
export default function DoubleTapGuard(props) {
  const started = useRef(null)
  const lastTap = useRef(null)

  // No view becomes the responder. If this one did, iOS would stop the touch from scrolling.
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
