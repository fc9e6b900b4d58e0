import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { MAX_FILE_MB } from '../../domain/importing/planImport'
import { isAnyMissing } from '../../redux/StorageSlice'

/** Returns null where there is nothing to say: the user backed out, or the platform does not tell whether they did. */
function describeExport({ delivery, unreadable, isTooLarge }, t) {
  if (delivery === 'cancelled') return null
  const tooLarge = isTooLarge ? t('exporting.tooLargeBody', { megabytes: MAX_FILE_MB }) : ''
  if (isAnyMissing(unreadable)) {
    const lacks = unreadable.isUncounted
      ? t('exporting.lacksUncounted')
      : t('exporting.lacks', { count: unreadable.count })
    return { title: t('exporting.incomplete'), body: `${lacks} ${tooLarge}`.trim(), isProblem: true }
  }
  if (isTooLarge) return { title: t('exporting.tooLarge'), body: tooLarge, isProblem: true }
  return delivery === 'saved' ? { title: t('exporting.saved'), body: t('exporting.savedBody') } : null
}

const describeFailure = ({ kind }, t) => ({
  title: t('exporting.failed'),
  body: t(kind === 'diskFull' ? 'error.diskFull' : 'error.unknown'),
  isProblem: true,
})

/** Runs one `exportFile` at a time. `outcome` is what to tell the user afterwards: `{ title, body, isProblem }` or null. */
export function useExportAttempt(exportFile) {
  const { t } = useTranslation()
  const [isBusy, setIsBusy] = useState(false)
  const [outcome, setOutcome] = useState(null)

  async function start() {
    if (isBusy) return
    setIsBusy(true)
    setOutcome(null)
    try {
      setOutcome(describeExport(await exportFile(), t))
    } catch (error) {
      setOutcome(describeFailure(error, t))
    }
    setIsBusy(false)
  }

  return { start, isBusy, outcome, dismiss: () => setOutcome(null) }
}
