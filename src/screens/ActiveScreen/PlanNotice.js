import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'
import Notice from '../../components/Notice'
import { FREE_OPEN } from '../../domain/commitment/limits'
import { toMs } from '../../domain/time'
import { selectNow } from '../../redux/ClockSlice'
import { selectOpenCount } from '../../redux/CommitmentsSlice'
import { selectEntitlement, selectHasPro } from '../../redux/EntitlementSlice'

// An import can exceed the free limit too, so only the entitlement tells whether the user used to have Pro.
function selectWhyFree(state) {
  const { isPro, expiresAt } = selectEntitlement(state)
  if (expiresAt && toMs(expiresAt) <= selectNow(state)) return 'active.proEnded'
  return isPro ? 'active.proUnconfirmed' : null
}

/** Tells a free user how many of the plan's commitments are used. */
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
