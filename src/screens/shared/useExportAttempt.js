import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { isAny } from '../../redux/StorageSlice'

/**
 * Runs `exportFile` once at a time, and words a failure or a file that is not whole as `problem`, `{ title, body }`.
 * Success says nothing: the user may have backed out.
 */
export function useExportAttempt(exportFile) {
  const { t } = useTranslation()
  const [isBusy, setIsBusy] = useState(false)
  const [problem, setProblem] = useState(null)

  const failed = ({ kind }) => ({
    title: t('exporting.failed'),
    body: t(kind === 'diskFull' ? 'error.diskFull' : 'error.unknown'),
  })

  const lacking = ({ count, isUncounted }) => ({
    title: t('exporting.incomplete'),
    body: isUncounted ? t('exporting.lacksUncounted') : t('exporting.lacks', { count }),
  })

  async function start() {
    if (isBusy) return
    setIsBusy(true)
    setProblem(null)
    setProblem(await exportFile().then(unread => (isAny(unread) ? lacking(unread) : null), failed))
    setIsBusy(false)
  }

  return { start, isBusy, problem, dismiss: () => setProblem(null) }
}
