import { useEffect, useMemo, useState } from 'react'
import { useReading } from '../../account/AccountContext'
import { isTooLong } from '../../components/Field'
import { dueProblem } from '../../domain/commitment/due'
import { isBlank, MAX_LENGTH } from '../../domain/commitment/text'

// Reading at each letter would slow the typing, and flash the times of half-typed words.
const PAUSE_MS = 200

/**
 * The due that the draft's words name, read on the phone when the typing pauses: `{ due, repeats }`, or null.
 * "Tomorrow" counts from when it was typed, so the option does not drift while the draft waits.
 */
export function useWordsDue(draft, { now, zone }, isWanted) {
  const { loadPhoneReader } = useReading()
  const [read, setRead] = useState(null)
  const [{ text, typedAt }, setAtPause] = useState(draft)
  const writtenAt = Math.min(typedAt ?? now, now)

  useEffect(() => {
    const pause = setTimeout(() => setAtPause(draft), PAUSE_MS)
    return () => clearTimeout(pause)
  }, [draft])

  useEffect(() => {
    if (isWanted) loadPhoneReader().then(loaded => setRead(() => loaded))
  }, [isWanted, loadPhoneReader])

  const canRead = isWanted && read && !isBlank(text) && !isTooLong(text, MAX_LENGTH.words)
  const found = useMemo(
    () => (canRead ? read(text, writtenAt, zone) : null),
    [canRead, read, text, writtenAt, zone],
  )
  return dueProblem(found?.due, now, zone) ? null : found
}
