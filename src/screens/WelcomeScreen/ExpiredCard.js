import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import Button from '../../components/Button'
import Heading from '../../components/Heading'
import Hint from '../../components/Hint'
import TintedCard from '../../components/TintedCard'
import { space } from '../../theme/tokens'
import DialogWithExport from '../shared/DialogWithExport'
import { useExportAttempt } from '../shared/useExportAttempt'

/** For a user who did not sign out: their data is still here, and they can take it or erase it. */
export default function ExpiredCard({ email, areCheckinsPaused, isShared, exportFile, eraseData }) {
  const { t } = useTranslation()
  const exporting = useExportAttempt(exportFile)
  const [isAsking, setIsAsking] = useState(false)

  function erase() {
    setIsAsking(false)
    eraseData()
  }

  return (
    <TintedCard style={styles.card}>
      <Heading>{t(areCheckinsPaused ? 'welcome.paused' : 'welcome.expired')}</Heading>
      <Text variant='bodyMedium'>{t(email ? 'welcome.stillHere' : 'welcome.stillHereForPlatform')}</Text>
      <Hint isError={exporting.outcome?.isProblem}>{exporting.outcome?.body}</Hint>
      <View style={styles.actions}>
        <Button onPress={() => exporting.isBusy || setIsAsking(true)}>{t('account.erase')}</Button>
        <Button loading={exporting.isBusy} onPress={exporting.start}>
          {t('exporting.title')}
        </Button>
      </View>
      {isAsking && (
        <DialogWithExport
          title={t('account.eraseTitle')}
          body={t(isShared ? 'account.eraseBodyShared' : 'account.eraseBody')}
          confirm={t('account.erase')}
          decline={t('account.keepData')}
          onConfirm={erase}
          onDecline={() => setIsAsking(false)}
          exportFile={exportFile}
        />
      )}
    </TintedCard>
  )
}

const styles = StyleSheet.create({
  card: { paddingBottom: space.xs, gap: space.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', marginRight: -space.m },
})
