import { useEffect, useRef, useState } from 'react'

/** Sends one request at a time. Its answer is dropped if `drop` was called, or the screen closed, before it came. */
export function useLatestRequest() {
  const awaited = useRef(null)
  const [isWaiting, setIsWaiting] = useState(false)

  useEffect(
    () => () => {
      awaited.current = null
    },
    [],
  )

  function drop() {
    awaited.current = null
    setIsWaiting(false)
  }

  async function send(start, onAnswer) {
    if (awaited.current) return
    const request = start()
    awaited.current = request
    setIsWaiting(true)
    const answer = await request
    if (awaited.current !== request) return
    drop()
    onAnswer(answer)
  }

  return { isWaiting, send, drop }
}
