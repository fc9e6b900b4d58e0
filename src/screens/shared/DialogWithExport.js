import { useTranslation } from 'react-i18next'
import ConfirmDialog from '../../components/ConfirmDialog'
import { useExportAttempt } from './useExportAttempt'

/** A ConfirmDialog that also offers Export, if given `exportFile`. The question comes back after the export. */
export default function DialogWithExport({ exportFile, ...question }) {
  const { t } = useTranslation()
  const { start, isBusy, outcome, dismiss } = useExportAttempt(exportFile)
  if (outcome) {
    return <ConfirmDialog {...outcome} decline={t('common.back')} onDecline={dismiss} />
  }
  return (
    <ConfirmDialog
      {...question}
      // Confirming may erase the data, so it does nothing while an export is reading it.
      onConfirm={() => isBusy || question.onConfirm()}
      other={exportFile && { label: t(isBusy ? 'exporting.busy' : 'exporting.title'), onPress: start }}
    />
  )
}
