import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useState } from 'react'

/**
 * State for a menu or a dialog, which goes back to null when its screen is no longer in front.
 * They are drawn above every screen, and over another one they would seem to be about that one.
 */
export function useOverlayState() {
  const [value, setValue] = useState(null)
  useFocusEffect(useCallback(() => () => setValue(null), []))
  return [value, setValue]
}
