import { useState } from 'react'
import { Keyboard } from 'react-native'

/**
 * Saving with a due time. `save(due)` answers as the thunks do; a missing or past time becomes the
 * problem that DuePicker shows, until the time changes.
 */
export function useDueProblem(due, save) {
  const [refusal, setRefusal] = useState(null)

  function submit(chosen) {
    const outcome = save(chosen)
    // On a small phone the keyboard would hide the problem.
    if (outcome === 'missing' || outcome === 'past') Keyboard.dismiss()
    setRefusal({ due: chosen, outcome })
  }

  return { problem: refusal?.due === due ? refusal.outcome : null, submit }
}
