import { useEffect, useMemo, useState } from 'react'
import { indexOf } from '../../domain/lists/search'

const AT_A_TIME = 250

/** The search index of these commitments, or null while it is built, a part at a time so that typing goes on. */
export function useIndex(commitments) {
  const atOnce = useMemo(() => indexOf(commitments, AT_A_TIME), [commitments])
  const [built, setBuilt] = useState(null)

  useEffect(() => {
    if (atOnce) return
    let timer = setTimeout(function goOn() {
      const index = indexOf(commitments, AT_A_TIME)
      if (index) setBuilt(index)
      else timer = setTimeout(goOn)
    })
    return () => clearTimeout(timer)
  }, [atOnce, commitments])

  return atOnce ?? (built?.commitments === commitments ? built : null)
}
