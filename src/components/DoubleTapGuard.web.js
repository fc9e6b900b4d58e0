import { useEffect } from 'react'
import { View } from 'react-native'
import { isSecondTap } from './doubleTap'

/** In a browser a press is a click, which a scroll never makes. */
export default function DoubleTapGuard(props) {
  useEffect(() => {
    let lastTap
    function judge(event) {
      // A click made by a key or by script has no place.
      if (event.detail === 0) return
      const tap = { x: event.clientX, y: event.clientY, time: event.timeStamp }
      if (!isSecondTap(tap, lastTap)) return void (lastTap = tap)
      event.preventDefault()
      event.stopPropagation()
    }
    window.addEventListener('click', judge, true)
    return () => window.removeEventListener('click', judge, true)
  }, [])
  return <View {...props} />
}
