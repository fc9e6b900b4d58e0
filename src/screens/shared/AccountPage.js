import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'
import { useStorage } from '../../account/AccountContext'
import Notice from '../../components/Notice'
import Page from '../../components/Page'
import { selectStorage } from '../../redux/StorageSlice'
import AppSnackbar from './AppSnackbar'

/** A page of a signed-in account: it tells of a failed save, and has the snackbar above its `footer`. */
export default function AccountPage({ footer, children, ...page }) {
  const { t } = useTranslation()
  const { flush } = useStorage()
  const { writeFailed } = useSelector(selectStorage)
  return (
    <Page {...page}>
      {writeFailed && (
        <Notice
          isWarning
          icon='content-save-alert-outline'
          text={t('storage.writeFailed')}
          action={t('common.retry')}
          onAction={flush}
        />
      )}
      <View style={styles.content}>{children}</View>
      <AppSnackbar isTab={page.isTab} />
      {footer}
    </Page>
  )
}

const styles = StyleSheet.create({ content: { flex: 1 } })
