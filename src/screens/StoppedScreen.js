import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import Button from '../components/Button'
import ConfirmDialog from '../components/ConfirmDialog'
import Hint from '../components/Hint'
import MessageCard from '../components/MessageCard'
import Page from '../components/Page'
import { space } from '../theme/tokens'

const TROUBLE = { icon: 'database-alert-outline', message: 'stopped.unreadable', action: 'common.retry' }
const REASONS = {
  unreadable: { ...TROUBLE, help: 'stopped.help.unreadable', offersSignOut: true },
  newer: { ...TROUBLE, help: 'stopped.help.newer', offersSignOut: true },
  notErased: { ...TROUBLE, message: 'stopped.notErased', help: 'stopped.help.notErased' },
  elsewhere: {
    icon: 'tab',
    message: 'stopped.elsewhere',
    help: 'stopped.help.elsewhere',
    action: 'stopped.useHere',
  },
}

/** The data is not open. Signing out lets another account use the phone meanwhile. */
export default function StoppedScreen({ reason, onRetry, onSignOut }) {
  const { t } = useTranslation()
  const [step, setStep] = useState(null)
  const { icon, message, help, action, offersSignOut } = REASONS[reason]

  function signOut() {
    setStep(null)
    onSignOut().catch(() => setStep('failed'))
  }

  return (
    <Page title={t('appName')}>
      <ScrollView>
        <MessageCard icon={icon} message={t(message)} help={t(help)} action={t(action)} onAction={onRetry} />
        {offersSignOut && (
          <View style={styles.signOut}>
            <Hint isError>{step === 'failed' && t('account.notSignedOut')}</Hint>
            <Button onPress={() => setStep('asking')}>{t('account.signOut')}</Button>
          </View>
        )}
      </ScrollView>
      {step === 'asking' && (
        <ConfirmDialog
          title={t('account.signOutTitle')}
          body={t('account.signOutBody')}
          confirm={t('account.signOut')}
          decline={t('account.stay')}
          onConfirm={signOut}
          onDecline={() => setStep(null)}
        />
      )}
    </Page>
  )
}

const styles = StyleSheet.create({ signOut: { alignItems: 'center', paddingHorizontal: space.l } })
