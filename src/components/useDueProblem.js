import { useState } from 'react'
import { Keyboard } from 'react-native'

const PROBLEMS = ['missing', 'past', 'tooFar']

/**
 * Saving with a due time. `save(due)` answers as the thunks do; a due that is refused becomes the `problem` that
 * DuePicker shows, `{ kind }`, until the due changes. `known` is what was wrong with it on arrival, if anything.
 */
export function useDueProblem(due, save, known) {
  const [refusal, setRefusal] = useState(known ? { due, kind: known } : null)
  const [attempt, setAttempt] = useState(0)

  function submit(chosen) {
    const outcome = save(chosen)
    const isRefused = PROBLEMS.includes(outcome)
    // On a small phone the keyboard would hide the problem.
    if (isRefused) Keyboard.dismiss()
    setRefusal(isRefused ? { due: chosen, kind: outcome } : null)
    setAttempt(attempt + 1)
  }

  return { problem: refusal?.due === due ? refusal : null, attempt, submit }
}
