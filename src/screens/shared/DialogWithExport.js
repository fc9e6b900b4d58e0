import { useTranslation } from 'react-i18next'
import ConfirmDialog from '../../components/ConfirmDialog'
import { useExportAttempt } from './useExportAttempt'

/** A ConfirmDialog that also offers Export, if given `exportFile`. Its question is still there afterwards. */
export default function DialogWithExport({ exportFile, ...question }) {
  const { t } = useTranslation()
  const { start, isBusy, problem, dismiss } = useExportAttempt(exportFile)
  if (problem) {
    return <ConfirmDialog {...problem} decline={t('common.back')} onDecline={dismiss} />
  }
  return (
    <ConfirmDialog
      {...question}
      // The data must outlast the export that is reading it.
      onConfirm={() => isBusy || question.onConfirm()}
      other={exportFile && { label: t(isBusy ? 'exporting.busy' : 'exporting.title'), onPress: start }}
    />
  )
}
