import { useState } from 'react'
import { Keyboard } from 'react-native'
import { isSameDue } from '../domain/commitment/due'

const PROBLEMS = ['missing', 'past', 'tooFar']

/**
 * Saves with a due, and remembers why a due was refused. `save(due)` answers as the thunks do. A refusal becomes the
 * `problem` that DuePicker shows, `{ kind }`, until the due changes. `problemOnArrival` is shown before any attempt.
 */
export function useDueProblem(due, save, problemOnArrival) {
  const [refusal, setRefusal] = useState(problemOnArrival ? { due, kind: problemOnArrival } : null)
  const [attempt, setAttempt] = useState(0)

  function submit(chosen) {
    const outcome = save(chosen)
    const isRefused = PROBLEMS.includes(outcome)
    // On a small phone the keyboard would hide the problem.
    if (isRefused) Keyboard.dismiss()
    setRefusal(isRefused ? { due: chosen, kind: outcome } : null)
    setAttempt(attempt + 1)
  }

  const isAboutThisDue = refusal?.due && due ? isSameDue(refusal.due, due) : !refusal?.due && !due
  return { problem: isAboutThisDue ? refusal : null, attempt, submit }
}
