import { useState } from 'react'
import { Keyboard } from 'react-native'

/** Lets one field of a form at a time show its options. `propsOf(name)` gives that field `{ isOpen, onToggle }`. */
export function useOpenField() {
  const [openName, setOpenName] = useState(null)
  return function propsOf(name) {
    const isOpen = openName === name
    function onToggle() {
      Keyboard.dismiss()
      setOpenName(isOpen ? null : name)
    }
    return { isOpen, onToggle }
  }
}
