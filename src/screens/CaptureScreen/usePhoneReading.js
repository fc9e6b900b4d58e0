import { useEffect, useMemo, useState } from 'react'
import { useReading } from '../../account/AccountContext'
import { isTooLong } from '../../components/Field'
import { isBlank, MAX_LENGTH } from '../../domain/commitment/text'

// Reading at each letter would slow the typing, and flash the times of half-typed words.
const PAUSE_MS = 200

function readWords(read, text, writtenAt, zone) {
  const isReadable = read && !isBlank(text) && !isTooLong(text, MAX_LENGTH.words)
  return isReadable ? read(text, writtenAt, zone) : null
}

/**
 * Reads the draft's words on the phone. `reading` is from the last pause in the typing, or null.
 * `readNow()` does not wait for a pause, so that Save never takes the time of words that were just corrected.
 */
export function usePhoneReading(draft, { now, zone }, isWanted) {
  const { loadPhoneReader } = useReading()
  const [read, setRead] = useState(null)
  const [draftAtPause, setDraftAtPause] = useState(draft)
  const writtenAtOf = ({ typedAt }) => Math.min(typedAt ?? now, now)
  const { text } = draftAtPause
  const writtenAt = writtenAtOf(draftAtPause)

  useEffect(() => {
    const pause = setTimeout(() => setDraftAtPause(draft), PAUSE_MS)
    return () => clearTimeout(pause)
  }, [draft])

  useEffect(() => {
    if (isWanted) loadPhoneReader().then(loaded => setRead(() => loaded))
  }, [isWanted, loadPhoneReader])

  const reading = useMemo(() => readWords(read, text, writtenAt, zone), [read, text, writtenAt, zone])
  return { reading, readNow: () => readWords(read, draft.text, writtenAtOf(draft), zone) }
}
