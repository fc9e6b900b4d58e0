import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'
import Button from '../../components/Button'
import { alertAfterNotYet } from '../../domain/schedule/nextAlert'
import { dotted } from '../../i18n/phrases'
import { selectFormat, selectFreeNotYets, selectScheduleContext } from '../../redux/selectors'

function useConsequence(commitment) {
  const { t } = useTranslation()
  const format = useSelector(selectFormat)
  const scheduleContext = useSelector(selectScheduleContext)
  const left = useSelector(state => selectFreeNotYets(state, commitment))
  if (left === 0) return t('checkIn.noneLeft')

  const { kind, about, at, inAppOnly } = alertAfterNotYet(commitment, scheduleContext)
  const when = format.isToday(at) ? t('checkIn.atTime', { time: format.time(at) }) : format.when(at)
  if (about === 'nextRound') return t('askLater.nextRoundAsks', { when })
  const asks = inAppOnly ? 'checkIn.asksInApp' : 'checkIn.asks'
  return dotted(
    t(kind === 'reminder' ? 'checkIn.reminds' : asks, { when }),
    left && t('checkIn.left', { left }),
  )
}

/** Not yet, with a second line that says what it will do. */
export default function NotYetButton({ commitment, onPress }) {
  const { t } = useTranslation()
  const consequence = useConsequence(commitment)
  return (
    <Button mode='outlined' caption={consequence} onPress={onPress}>
      {t('answer.not_yet')}
    </Button>
  )
}
