import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'
import Notice from '../../components/Notice'
import { selectStorage } from '../../redux/StorageSlice'

/** Says what the phone's storage has lost. */
export default function StorageNotice() {
  const { t } = useTranslation()
  const { damagedCount } = useSelector(selectStorage)
  if (damagedCount === 0) return null
  return <Notice isWarning icon='alert-outline' text={t('storage.damaged', { count: damagedCount })} />
}
