import { useState } from 'react'

/** Returns `value`. While `isHeld` is true, it keeps returning the value from before that. */
export function useHeld(value, isHeld) {
  const [last, setLast] = useState(value)
  if (!isHeld && value !== last) setLast(value)
  return isHeld ? last : value
}
