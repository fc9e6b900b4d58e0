import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'
import Notice from '../../components/Notice'
import { FREE_OPEN } from '../../domain/commitment/limits'
import { toMs } from '../../domain/time'
import { selectNow } from '../../redux/ClockSlice'
import { selectOpenCount } from '../../redux/CommitmentsSlice'
import { selectEntitlement, selectHasPro } from '../../redux/EntitlementSlice'

// An import can pass the limit too, so being over it does not show that there was a Pro.
function selectWhyFree(state) {
  const { isPro, expiresAt } = selectEntitlement(state)
  if (expiresAt && toMs(expiresAt) <= selectNow(state)) return 'active.proEnded'
  return isPro ? 'active.proUnconfirmed' : null
}

/** How full the free plan is. */
export default function PlanNotice() {
  const { t } = useTranslation()
  const hasPro = useSelector(selectHasPro)
  const whyFree = useSelector(selectWhyFree)
  const used = useSelector(selectOpenCount)
  if (hasPro) return null
  const counts = { used, limit: FREE_OPEN }
  const text =
    used > FREE_OPEN
      ? [whyFree && t(whyFree), t('active.overLimit', counts)].filter(Boolean).join(' ')
      : t('active.used', counts)
  return <Notice icon='information-outline' text={text} />
}
