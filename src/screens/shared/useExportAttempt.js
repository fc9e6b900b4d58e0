import { useState } from 'react'
import { useTranslation } from 'react-i18next'

/** Runs `exportFile` once at a time, and words its failure. Success says nothing: the user may have backed out. */
export function useExportAttempt(exportFile) {
  const { t } = useTranslation()
  const [isBusy, setIsBusy] = useState(false)
  const [failure, setFailure] = useState(null)

  async function start() {
    if (isBusy) return
    setIsBusy(true)
    setFailure(null)
    await exportFile().catch(({ kind }) =>
      setFailure(t(kind === 'diskFull' ? 'error.diskFull' : 'error.unknown')),
    )
    setIsBusy(false)
  }

  return { start, isBusy, failure, dismiss: () => setFailure(null) }
}
