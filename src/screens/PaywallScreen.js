import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text, useTheme } from 'react-native-paper'
import { useDispatch, useSelector } from 'react-redux'
import { useBilling } from '../account/AccountContext'
import Button from '../components/Button'
import FormScroll from '../components/FormScroll'
import Heading from '../components/Heading'
import Hint from '../components/Hint'
import Icon from '../components/Icon'
import TintedCard from '../components/TintedCard'
import { FREE_NOT_YET, FREE_OPEN } from '../domain/commitment/limits'
import { selectHasPro, unlockPro } from '../redux/EntitlementSlice'
import { selectPendingAnswer } from '../redux/PendingAnswerSlice'
import { space } from '../theme/tokens'
import AccountPage from './shared/AccountPage'
import { useApplyAnswer } from './shared/useAnswer'

// Why the Paywall opened: the Add button, saving a draft, Reopen or Not yet. From Settings there is no reason.
const REASONS = new Map([
  ['add', 'paywall.reason.add'],
  ['save', 'paywall.reason.add'],
  ['reopen', 'paywall.reason.reopen'],
  ['not_yet', 'paywall.reason.not_yet'],
])

const WAYS_TO_UNLOCK = {
  buy: { label: 'paywall.buy', refusal: 'paywall.refused.buy' },
  restore: { label: 'paywall.restore', refusal: 'paywall.refused.restore' },
}

export default function PaywallScreen({ navigation, route }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const dispatch = useDispatch()
  const hasPro = useSelector(selectHasPro)
  const pending = useSelector(selectPendingAnswer)
  const applyAnswer = useApplyAnswer(pending?.id)
  const { getPlan } = useBilling()
  const leave = () => navigation.goBack()
  const reason = route.params?.reason
  const isAboutOneRound = reason === 'not_yet' && pending?.action.round
  const reasonKey = isAboutOneRound ? 'paywall.reason.notYetOfRound' : REASONS.get(reason)
  const [price, setPrice] = useState(null)
  const [busyWith, setBusyWith] = useState(null)
  const [problem, setProblem] = useState(null)

  useEffect(() => {
    getPlan().then(setPrice, () => setProblem('paywall.failed'))
  }, [getPlan])

  /** Does what the free limit had blocked. */
  function resumeBlockedAction() {
    if (!navigation.isFocused()) return
    if (reason === 'add') return navigation.replace('Capture')
    const outcome = pending && pending.action.type === reason && applyAnswer(pending.action)
    // The time that the user chose for being asked again can pass while they are here.
    if (outcome === 'past') return navigation.replace('AskLater', { id: pending.id })
    leave()
  }

  async function unlock(how) {
    if (busyWith) return
    setProblem(null)
    setBusyWith(how)
    try {
      if (await dispatch(unlockPro(how))) resumeBlockedAction()
      else setProblem(WAYS_TO_UNLOCK[how].refusal)
    } catch {
      setProblem('paywall.failed')
    }
    setBusyWith(null)
  }

  return (
    <AccountPage title={t('paywall.title')} onBack={leave}>
      <FormScroll>
        {reasonKey && (
          <Text variant='bodyLarge'>{t(reasonKey, { open: FREE_OPEN, notYet: FREE_NOT_YET })}</Text>
        )}
        <TintedCard>
          <Heading variant='titleLarge'>{t('paywall.plan')}</Heading>
          <Hint variant='bodyLarge'>
            {price ? t('paywall.price', { price }) : !problem && t('paywall.loading')}
          </Hint>
          {['paywall.commitments', 'paywall.followUps'].map(benefit => (
            <View key={benefit} style={styles.benefit}>
              <Icon name='check' color={colors.accent} />
              <Text variant='bodyLarge' style={styles.words}>
                {t(benefit)}
              </Text>
            </View>
          ))}
        </TintedCard>
        <Hint isError>{problem && t(problem)}</Hint>
        {hasPro ? (
          <Text variant='bodyLarge'>{t('paywall.unlocked')}</Text>
        ) : (
          Object.keys(WAYS_TO_UNLOCK).map(how => (
            <Button
              key={how}
              mode={how === 'buy' ? 'contained' : 'outlined'}
              loading={busyWith === how}
              onPress={() => unlock(how)}
            >
              {t(WAYS_TO_UNLOCK[how].label)}
            </Button>
          ))
        )}
        <Hint>{t('paywall.noMoney')}</Hint>
      </FormScroll>
    </AccountPage>
  )
}

const styles = StyleSheet.create({
  benefit: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  words: { flex: 1 },
})
