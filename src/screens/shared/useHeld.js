import { useState } from 'react'

/** `value`, or while `isHeld` the one that it had before. */
export function useHeld(value, isHeld) {
  const [last, setLast] = useState(value)
  if (!isHeld && value !== last) setLast(value)
  return isHeld ? last : value
}
