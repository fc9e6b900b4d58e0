import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useState } from 'react'

/**
 * State for a menu or a dialog, which goes back to null when its screen is no longer in front.
 * Menus and dialogs are drawn above every screen, so one left open would seem to belong to the next screen.
 */
export function useOverlayState() {
  const [value, setValue] = useState(null)
  useFocusEffect(useCallback(() => () => setValue(null), []))
  return [value, setValue]
}
