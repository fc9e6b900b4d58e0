import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Hint from '../../components/Hint'
import { MINUTE } from '../../domain/time'
import { space } from '../../theme/tokens'

const MESSAGES = {
  wrong_password: 'error.wrong_password',
  offline: 'error.offline',
  email_taken: 'error.email_taken',
  rate_limited: 'error.rate_limited',
  invalid_input: 'error.invalid_input',
  unauthorized: 'error.unauthorized',
  insecure: 'error.insecure',
}

const TICK_MS = 1000
const minutesUntil = time => Math.max(0, Math.ceil((time - Date.now()) / MINUTE))

/** Counts the wait down in whole minutes, rounded up, and goes when it is over. */
function Wait({ endsAt }) {
  const { t } = useTranslation()
  const [count, setCount] = useState(() => minutesUntil(endsAt))
  useEffect(() => {
    const timer = setInterval(() => setCount(minutesUntil(endsAt)), TICK_MS)
    return () => clearInterval(timer)
  }, [endsAt])
  return <Hint isError>{count > 0 && t('error.wait', { count })}</Hint>
}

/** Why a sign-in failed. */
export default function Refusal({ kind, endsAt }) {
  const { t } = useTranslation()
  if (endsAt) return <Wait key={endsAt} endsAt={endsAt} />
  return (
    <View style={styles.lines}>
      <Hint isError>{t(MESSAGES[kind] ?? 'error.unknown')}</Hint>
      {kind === 'wrong_password' && <Hint>{t('welcome.waysBack')}</Hint>}
    </View>
  )
}

const styles = StyleSheet.create({ lines: { gap: space.xs } })
