import { useEffect, useMemo, useState } from 'react'
import { buildIndex } from '../../domain/lists/search'

const COMMITMENTS_PER_PART = 250

/** The search index of these commitments, or null while it is being built. It is built in parts, so typing stays smooth. */
export function useIndex(commitments) {
  const readyIndex = useMemo(() => buildIndex(commitments, COMMITMENTS_PER_PART), [commitments])
  const [built, setBuilt] = useState(null)

  useEffect(() => {
    if (readyIndex) return
    let timer = setTimeout(function buildNextPart() {
      const index = buildIndex(commitments, COMMITMENTS_PER_PART)
      if (index) setBuilt(index)
      else timer = setTimeout(buildNextPart)
    })
    return () => clearTimeout(timer)
  }, [readyIndex, commitments])

  return readyIndex ?? (built?.commitments === commitments ? built : null)
}
