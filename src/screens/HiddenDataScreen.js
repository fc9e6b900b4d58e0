import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'
import { Text, useTheme } from 'react-native-paper'
import { useAccount, useAccountActions } from '../account/AccountContext'
import Button from '../components/Button'
import ConfirmDialog from '../components/ConfirmDialog'
import FormScroll from '../components/FormScroll'
import Heading from '../components/Heading'
import Hint from '../components/Hint'
import MessageCard from '../components/MessageCard'
import AccountPage from './shared/AccountPage'
import PasswordForm from './shared/PasswordForm'
import { useOverlayState } from './shared/useOverlayState'

const OUTCOMES = {
  opened: { icon: 'lock-open-outline', message: 'hiddenData.opened' },
  erased: { icon: 'delete-outline', message: 'hiddenData.erased' },
  notMerged: { icon: 'alert-outline', message: 'error.notMerged' },
}

/** Opens or erases the data that an earlier account with the user's e-mail left under another password. */
export default function HiddenDataScreen({ navigation }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { user, hiddenData, earlierVersions } = useAccount()
  const { openHiddenData, eraseHiddenData, dismissHiddenData } = useAccountActions()
  const [outcome, setOutcome] = useState(null)
  const [isAskingToErase, setIsAskingToErase] = useOverlayState()
  const [hasEraseFailed, setHasEraseFailed] = useState(false)
  const leave = () => navigation.goBack()

  const open = password =>
    openHiddenData(password).then(
      () => setOutcome('opened'),
      error => (error.kind === 'notMerged' ? setOutcome('notMerged') : Promise.reject(error)),
    )

  function erase() {
    setIsAskingToErase(null)
    eraseHiddenData().then(
      () => setOutcome('erased'),
      () => setHasEraseFailed(true),
    )
  }

  function keepHidden() {
    dismissHiddenData()
    leave()
  }

  if (outcome === 'opened' && earlierVersions.length > 0) {
    return (
      <AccountPage title={t('hiddenData.title')} onBack={leave}>
        <ScrollView>
          <MessageCard
            icon='call-split'
            message={t('hiddenData.openedInPart')}
            help={t('earlierVersions.notice', { count: earlierVersions.length })}
            action={t('earlierVersions.show')}
            onAction={() => navigation.replace('EarlierVersions')}
          />
        </ScrollView>
      </AccountPage>
    )
  }

  if (outcome) {
    return (
      <AccountPage title={t('hiddenData.title')} onBack={leave}>
        <ScrollView>
          <MessageCard
            icon={OUTCOMES[outcome].icon}
            message={t(OUTCOMES[outcome].message)}
            help={hiddenData && t('hiddenData.moreHidden')}
            action={t('common.close')}
            onAction={leave}
          />
        </ScrollView>
      </AccountPage>
    )
  }

  return (
    <AccountPage title={t('hiddenData.title')} onBack={leave}>
      <FormScroll>
        <Heading variant='headlineSmall'>{t('hiddenData.heading')}</Heading>
        <Text variant='bodyLarge'>{t('hiddenData.body', { email: user.email })}</Text>
        <PasswordForm label={t('hiddenData.password')} submitLabel={t('hiddenData.open')} onSubmit={open} />
        <Button mode='outlined' onPress={keepHidden}>
          {t('hiddenData.keep')}
        </Button>
        <Button textColor={colors.error} onPress={() => setIsAskingToErase(true)}>
          {t('hiddenData.erase')}
        </Button>
        <Hint isError>{hasEraseFailed && t('stopped.help.notErased')}</Hint>
      </FormScroll>
      {isAskingToErase && (
        <ConfirmDialog
          title={t('hiddenData.eraseTitle')}
          body={t(hiddenData?.isShared ? 'hiddenData.eraseBodyShared' : 'hiddenData.eraseBody')}
          confirm={t('account.erase')}
          decline={t('account.keepData')}
          onConfirm={erase}
          onDecline={() => setIsAskingToErase(null)}
        />
      )}
    </AccountPage>
  )
}
