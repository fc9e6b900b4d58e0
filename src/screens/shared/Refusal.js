import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import Hint from '../../components/Hint'
import { MINUTE } from '../../domain/time'

const MESSAGES = {
  wrong_password: 'error.wrong_password',
  offline: 'error.offline',
  email_taken: 'error.email_taken',
  rate_limited: 'error.rate_limited',
  invalid_input: 'error.invalid_input',
  unauthorized: 'error.unauthorized',
  insecure: 'error.insecure',
  unsaved: 'error.unsaved',
}

const SECOND = 1000
const minutesUntil = time => Math.max(0, Math.ceil((time - Date.now()) / MINUTE))

/** Turns an error into the props of `Refusal`. `waitEndsAt` is set if the server said how long to wait. */
export const refusalFrom = ({ kind, retryAfterSeconds }) => ({
  kind,
  waitEndsAt: retryAfterSeconds && Date.now() + retryAfterSeconds * SECOND,
})

/** Counts down in whole minutes, rounded up, and disappears when the wait is over. */
function Countdown({ endsAt }) {
  const { t } = useTranslation()
  const [count, setCount] = useState(() => minutesUntil(endsAt))
  useEffect(() => {
    const timer = setInterval(() => setCount(minutesUntil(endsAt)), SECOND)
    return () => clearInterval(timer)
  }, [endsAt])
  return <Hint isError>{count > 0 && t('error.wait', { count })}</Hint>
}

/** Says why a form with a password did not go through. */
export default function Refusal({ kind, waitEndsAt }) {
  const { t } = useTranslation()
  if (waitEndsAt) return <Countdown key={waitEndsAt} endsAt={waitEndsAt} />
  return <Hint isError>{t(MESSAGES[kind] ?? 'error.unknown')}</Hint>
}
