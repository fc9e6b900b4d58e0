import { useState } from 'react'

/**
 * Saving with a due time. `save(dueAt)` answers as the thunks do; a missing or past time becomes the
 * problem that DuePicker shows, until the time changes.
 */
export function useDueProblem(dueAt, save) {
  const [refusal, setRefusal] = useState(null)

  function submit(chosen) {
    const outcome = chosen ? save(chosen) : 'missing'
    setRefusal({ dueAt: chosen, outcome })
  }

  return { problem: refusal?.dueAt === dueAt ? refusal.outcome : null, submit }
}
