import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'
import Notice from '../../components/Notice'
import { lossDismissed, selectStorage, selectUndismissedUnreadable } from '../../redux/StorageSlice'

function sentencesOn({ count, isUncounted, reset }, unreadable, t) {
  const lost = isUncounted ? t('storage.lostAtLeast', { count }) : t('storage.lost', { count })
  return [
    count > 0 ? lost : isUncounted && t('storage.lostUncounted'),
    (count > 0 || isUncounted) && t('storage.wayBack'),
    unreadable &&
      (unreadable.isUncounted
        ? t('storage.unreadableUncounted')
        : t('storage.unreadable', { count: unreadable.count })),
    reset.includes('settings') && t('storage.settingsReset'),
    reset.includes('draft') && t('storage.draftLost'),
  ].filter(Boolean)
}

/** Says what the phone's storage has lost, at every launch until it is dismissed. */
export default function StorageNotice() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { loss } = useSelector(selectStorage)
  const sentences = sentencesOn(loss, useSelector(selectUndismissedUnreadable), t)
  if (sentences.length === 0) return null
  return (
    <Notice
      isWarning
      icon='alert-outline'
      text={sentences.join(' ')}
      action={t('storage.dismiss')}
      onAction={() => dispatch(lossDismissed())}
    />
  )
}
