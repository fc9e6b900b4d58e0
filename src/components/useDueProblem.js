import { useState } from 'react'
import { Keyboard } from 'react-native'

/**
 * Saving with a due time. `save(dueAt)` answers as the thunks do; a missing or past time becomes the
 * problem that DuePicker shows, until the time changes.
 */
export function useDueProblem(dueAt, save) {
  const [refusal, setRefusal] = useState(null)

  function submit(chosen) {
    const outcome = chosen ? save(chosen) : 'missing'
    // On a small phone the keyboard would hide the problem.
    if (outcome === 'missing' || outcome === 'past') Keyboard.dismiss()
    setRefusal({ dueAt: chosen, outcome })
  }

  return { problem: refusal?.dueAt === dueAt ? refusal.outcome : null, submit }
}
