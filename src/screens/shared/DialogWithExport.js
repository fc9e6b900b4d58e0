import { useTranslation } from 'react-i18next'
import ConfirmDialog from '../../components/ConfirmDialog'
import { useExportAttempt } from './useExportAttempt'

/** A ConfirmDialog that also offers Export, if given `exportFile`. Its question is still there afterwards. */
export default function DialogWithExport({ exportFile, ...question }) {
  const { t } = useTranslation()
  const { start, isBusy, failure, dismiss } = useExportAttempt(exportFile)
  if (failure) {
    return (
      <ConfirmDialog
        title={t('exporting.failed')}
        body={failure}
        decline={t('common.back')}
        onDecline={dismiss}
      />
    )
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
