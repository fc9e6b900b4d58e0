import { useDeferredValue, useEffect, useMemo, useState } from 'react'
import { useAccount } from '../../account/AccountContext'
import { isTooLong } from '../../components/Field'
import { dueProblem } from '../../domain/due'
import { isBlank, MAX_LENGTH } from '../../domain/text'

/**
 * The due that the draft's words name, read on the phone: `{ due, repeats }`, or null.
 * "Tomorrow" counts from when it was typed, so the option does not drift while the draft waits.
 */
export function useWordsDue(draft, { now, zone }, isWanted) {
  const { loadPhoneReader } = useAccount()
  const [read, setRead] = useState(null)
  // Each letter is drawn first, and read after.
  const { text, typedAt } = useDeferredValue(draft)
  const writtenAt = Math.min(typedAt ?? now, now)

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
