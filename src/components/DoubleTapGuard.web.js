import { useEffect } from 'react'
import { View } from 'react-native'
import { isSecondTap } from './doubleTap'

/** The browser's guard against double taps. It only has to watch clicks, because scrolling never makes one. */
export default function DoubleTapGuard(props) {
  useEffect(() => {
    let lastTap
    function ignoreSecondTap(event) {
      // A click made by a key or by script has no position, and is never part of a double tap.
      if (event.detail === 0) return
      const tap = { x: event.clientX, y: event.clientY, time: event.timeStamp }
      if (!isSecondTap(tap, lastTap)) return void (lastTap = tap)
      event.preventDefault()
      event.stopPropagation()
    }
    window.addEventListener('click', ignoreSecondTap, true)
    return () => window.removeEventListener('click', ignoreSecondTap, true)
  }, [])
  return <View {...props} />
}
